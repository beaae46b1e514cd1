import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { words } from '../../i18n/en';
import { describeWeek, shortWeekdayName } from '../../i18n/formats';
import { Card } from '../ui/Card';
import { Copy, Hint } from '../ui/Copy';
import { Row } from '../ui/Row';

const TALLEST = 140;
const FLAT = 3;

// A fixed floor to the scale, so that ordinary weeks can be compared by eye.
const FULL_DAY = 8;

export function WeekBars({ week }) {
  const { colors } = useTheme();
  const most = Math.max(FULL_DAY, ...week.map(({ count }) => count));
  const barOf = (count) => ({
    height: Math.max((count / most) * TALLEST, FLAT),
    backgroundColor: count > 0 ? colors.secondary : colors.outlineVariant,
  });

  return (
    <Card title={words.history.chart}>
      <Row accessible role="img" aria-label={describeWeek(week)} gap={0} style={styles.chart}>
        {week.map(({ day, date, count }) => (
          <View key={date} style={styles.column}>
            {count > 0 && <Copy variant="titleSmall">{count}</Copy>}
            <View style={[styles.bar, barOf(count)]} />
            <Hint variant="labelMedium">{shortWeekdayName(day).slice(0, 2)}</Hint>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end', minHeight: TALLEST + 2 * space.lg },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: '60%', borderRadius: space.xs },
});
