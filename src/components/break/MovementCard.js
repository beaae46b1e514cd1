import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ROUTINES } from '../../constants/routines';
import { space } from '../../constants/theme';
import { useSelected } from '../../contexts/LegroomContext';
import { words } from '../../i18n/en';
import { movements } from '../../i18n/routine';
import { movementsAt } from '../../rules/guide';
import { Card } from '../ui/Card';
import { Copy, Heading, Hint } from '../ui/Copy';
import { Row } from '../ui/Row';
import { MovementFigure } from './MovementFigure';

export function MovementCard({ elapsedSeconds }) {
  const { colors } = useTheme();
  const posture = useSelected(({ guide }) => guide.posture);
  const { current, next } = movementsAt(ROUTINES[posture], elapsedSeconds);

  return (
    <Card>
      <Row gap={space.md}>
        <MovementFigure
          movement={current}
          size={96}
          color={colors.primary}
          accentColor={colors.secondary}
          furnitureColor={colors.outline}
        />
        <View style={styles.words}>
          <Heading tone="primary">{movements[current].title}</Heading>
          <Copy variant="bodyMedium">{movements[current].hint}</Copy>
          {next && <Hint>{words.break.next(movements[next].title)}</Hint>}
        </View>
      </Row>
      <Hint variant="bodySmall" centered>
        {words.break.caution}
      </Hint>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
