import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { Card } from '../ui/Card';
import { Copy, Heading, Hint } from '../ui/Copy';
import { Row } from '../ui/Row';

const DOT = 12;

function Timeline({ start, end, taken, coming }) {
  const { colors } = useTheme();
  const { time } = useCalendar();
  const leftOf = (instant) => `${((instant - start) / (end - start || 1)) * 100}%`;
  const series = [
    {
      label: words.home.taken,
      instants: taken,
      look: { backgroundColor: colors.secondary, borderColor: colors.secondary },
    },
    {
      label: words.home.coming,
      instants: coming,
      look: { backgroundColor: colors.surfaceVariant, borderColor: colors.primary },
    },
  ];

  return (
    <View accessible role="img" aria-label={words.home.timeline(taken.length, coming.length)}>
      <View style={styles.lane}>
        <View style={[styles.track, { backgroundColor: colors.outlineVariant }]} />
        {series.map(({ instants, look }) =>
          instants.map((instant, index) => (
            <View
              key={index}
              style={[styles.dot, styles.placed, look, { left: leftOf(instant) }]}
            />
          )),
        )}
      </View>
      <Row justify="space-between">
        <Hint variant="bodySmall">{time(start)}</Hint>
        <Hint variant="bodySmall">{end > start && time(end)}</Hint>
      </Row>
      <Row wrap gap={space.md} justify="center">
        {series.map(({ label, look }) => (
          <Row key={label} gap={space.xs}>
            <View style={[styles.dot, look]} />
            <Hint variant="bodySmall">{label}</Hint>
          </Row>
        ))}
      </Row>
    </View>
  );
}

export function TodayCard({ timeline }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Heading>{words.home.today}</Heading>
        <Copy variant="titleMedium" tone="secondary">
          {words.home.breaksToday(timeline?.taken.length ?? 0)}
        </Copy>
      </Row>
      {timeline ? <Timeline {...timeline} /> : <Hint>{words.home.emptyDay}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  lane: { height: space.lg, marginHorizontal: DOT / 2, justifyContent: 'center' },
  track: { height: 4, borderRadius: radius.round },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, borderWidth: 2 },
  placed: { position: 'absolute', marginLeft: -DOT / 2 },
});
