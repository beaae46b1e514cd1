import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { BREAK_MINUTES } from '../../constants/timing';
import { words } from '../../i18n/en';
import { Card } from '../ui/Card';
import { Copy, Hint } from '../ui/Copy';
import { Row } from '../ui/Row';

const Tile = ({ value, label, tone }) => (
  <Card accessible style={styles.tile}>
    <Copy variant="displaySmall" tone={tone} centered>
      {value}
    </Copy>
    <Hint centered>{label}</Hint>
  </Card>
);

export const Tiles = ({ breaks }) => (
  <Row wrap gap={space.md}>
    <Tile value={breaks} label={words.history.breaks} tone="secondary" />
    <Tile value={breaks * BREAK_MINUTES} label={words.history.minutes} tone="primary" />
  </Row>
);

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '45%', gap: 0 } });
