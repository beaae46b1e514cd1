import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useLegroom } from '../../contexts/LegroomContext';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { longDate } from '../../i18n/formats';
import { homeState } from '../../rules/homeState';
import { isPausedAt } from '../../rules/pause';
import { Action } from '../ui/Action';
import { Card } from '../ui/Card';
import { Copy, Heading, Hint } from '../ui/Copy';
import { flex, Row } from '../ui/Row';
import { PausePrompt } from './PausePrompt';
import { stateLine } from './stateLine';

export function StatusCard({ state, now }) {
  const { actions } = useLegroom();
  const [isChoosingPause, setChoosingPause] = useState(false);
  const { line, details = [] } = stateLine(homeState(state, now), now, useCalendar().time);

  const button = isPausedAt(state.pause, now)
    ? { icon: 'play', label: words.pause.resume, onPress: actions.resume }
    : { icon: 'pause', label: words.pause.open, onPress: () => setChoosingPause(true) };

  return (
    <Card raised style={styles.card}>
      <Row wrap gap={0} justify="space-between">
        <Copy style={flex.shrink}>{longDate(now)}</Copy>
        <Action mode="text" style={styles.button} {...button} />
      </Row>
      <Heading variant="headlineSmall" tone="primary" aria-level={1}>
        {line}
      </Heading>
      {details.filter(Boolean).map((detail) => (
        <Hint key={detail} style={styles.detail}>
          {detail}
        </Hint>
      ))}
      {isChoosingPause && <PausePrompt onClose={() => setChoosingPause(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 0 },
  button: { marginHorizontal: -space.sm },
  detail: { marginTop: space.xs },
});
