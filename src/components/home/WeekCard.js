import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { words } from '../../i18n/en';
import { describeWeek, shortWeekdayName } from '../../i18n/formats';
import { Card } from '../ui/Card';
import { Copy, Hint } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';

function DayCell({ day, count, isToday }) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderColor: isToday ? colors.primary : colors.surface,
  };
  return (
    <View style={[styles.cell, look]}>
      <Hint variant="labelMedium">{shortWeekdayName(day)}</Hint>
      <Copy variant="titleSmall" tone={isToday ? 'primary' : 'onSurface'}>
        {day.getDate()}
      </Copy>
      {count > 0 ? (
        <View style={[styles.count, { backgroundColor: colors.secondary }]}>
          <Copy variant="labelMedium" tone="onSecondary" centered>
            {count}
          </Copy>
        </View>
      ) : (
        <View style={[styles.blank, { backgroundColor: colors.outlineVariant }]} />
      )}
    </View>
  );
}

export function WeekCard({ week, today, onPress }) {
  return (
    <Card style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={words.home.openHistory(describeWeek(week))}
        borderless
        style={styles.touchable}
        onPress={onPress}
      >
        <View style={styles.content}>
          <Row wrap justify="space-between">
            <Copy variant="titleMedium">{words.history.thisWeek}</Copy>
            <Row gap={0}>
              <Copy variant="labelLarge" tone="primary">
                {words.history.title}
              </Copy>
              <Glyph icon="chevron-right" size={20} tone="primary" />
            </Row>
          </Row>
          <Row wrap gap={2} style={styles.cells}>
            {week.map(({ day, date, count }) => (
              <DayCell key={date} day={day} count={count} isToday={date === today} />
            ))}
          </Row>
        </View>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  touchable: { borderRadius: radius.card },
  content: { padding: space.md, gap: space.sm },
  cells: { alignItems: 'stretch' },
  cell: {
    flexGrow: 1,
    minWidth: 34,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
  },
  count: { minWidth: 20, padding: 2, borderRadius: radius.round },
  blank: { width: 6, height: 6, margin: 7, borderRadius: radius.round },
});
