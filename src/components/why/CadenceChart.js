import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { why } from '../../i18n/why';
import { Card } from '../ui/Card';
import { Copy, Hint } from '../ui/Copy';
import { flex, Row } from '../ui/Row';

// Diaz and others, British Journal of Sports Medicine 2026.
const FINDINGS = [
  { minutes: 30, benefit: 1.55, ease: 3.41 },
  { minutes: 60, benefit: 1.41, ease: 3.8 },
  { minutes: 120, benefit: 1.19, ease: 4.01 },
];

const MEASURES = [
  { key: 'benefit', label: why.chart.benefit, tone: 'secondary' },
  { key: 'ease', label: why.chart.ease, tone: 'primary' },
];

// Bars start at zero, and each measure's best result fills the width.
const widthOf = (finding, key) =>
  `${(finding[key] / Math.max(...FINDINGS.map((each) => each[key]))) * 100}%`;

function Bar({ tone, width }) {
  return <View style={[styles.bar, { width, backgroundColor: useTheme().colors[tone] }]} />;
}

export function CadenceChart() {
  return (
    <Card title={why.chart.title}>
      <Row wrap aria-hidden>
        {MEASURES.map(({ key, label, tone }) => (
          <Row key={key} gap={space.xs}>
            <Bar tone={tone} width={12} />
            <Hint>{label}</Hint>
          </Row>
        ))}
      </Row>
      {FINDINGS.map((finding) => (
        <View
          key={finding.minutes}
          accessible
          role="img"
          aria-label={why.chart.row(finding.minutes, finding.benefit, finding.ease)}
        >
          <Copy variant="titleSmall">{why.chart.cadence(finding.minutes)}</Copy>
          {MEASURES.map(({ key, tone }) => (
            <Row key={key}>
              <View style={flex.fill}>
                <Bar tone={tone} width={widthOf(finding, key)} />
              </View>
              <Hint variant="labelMedium">{finding[key].toFixed(2)}</Hint>
            </Row>
          ))}
        </View>
      ))}
      <Hint variant="bodySmall">{why.chart.caption}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 12, borderRadius: space.xs } });
