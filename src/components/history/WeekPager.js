import { View } from 'react-native';
import { space } from '../../constants/theme';
import { words } from '../../i18n/en';
import { shortDate } from '../../i18n/formats';
import { GlyphAction } from '../ui/Action';
import { Card } from '../ui/Card';
import { Copy, Heading } from '../ui/Copy';
import { flex, Row } from '../ui/Row';

const tone = 'onPrimaryContainer';

export function WeekPager({ week, weeksAgo, hasEarlier, onChange }) {
  const [first, last] = [week[0].day, week.at(-1).day];
  const name =
    [words.history.thisWeek, words.history.lastWeek][weeksAgo] ?? words.history.weeksAgo(weeksAgo);

  return (
    <Card tone="primaryContainer" style={{ paddingHorizontal: space.xs }}>
      <Row gap={0}>
        <GlyphAction
          icon="chevron-left"
          tone={tone}
          label={words.history.earlier}
          disabled={!hasEarlier}
          onPress={() => onChange(weeksAgo + 1)}
        />
        <View aria-live="polite" style={flex.fill}>
          <Heading variant="titleLarge" tone={tone} centered>
            {name}
          </Heading>
          <Copy variant="bodyMedium" tone={tone} centered>
            {words.history.dates(shortDate(first), shortDate(last), last.getFullYear())}
          </Copy>
        </View>
        <GlyphAction
          icon="chevron-right"
          tone={tone}
          label={words.history.later}
          disabled={weeksAgo === 0}
          onPress={() => onChange(weeksAgo - 1)}
        />
      </Row>
    </Card>
  );
}
