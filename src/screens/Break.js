import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreakDone } from '../components/break/BreakDone';
import { CountdownRing } from '../components/break/CountdownRing';
import { GuideControls } from '../components/break/GuideControls';
import { MovementCard } from '../components/break/MovementCard';
import { Action } from '../components/ui/Action';
import { Copy } from '../components/ui/Copy';
import { Page } from '../components/ui/Page';
import { space } from '../constants/theme';
import { BREAK_LENGTH, SECOND } from '../constants/timing';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNow } from '../hooks/useNow';
import { words } from '../i18n/en';
import { runningBreak, settleBreaks, timeLeft } from '../rules/breaks';
import { isGuideOn } from '../rules/guide';
import { countByDate } from '../rules/history';
import { dateKey } from '../rules/wallClock';

/** When the countdown next shows another number. */
function nextTick(breaks, now) {
  const running = runningBreak(breaks, now);
  return running && now + (timeLeft(running, now) % SECOND || SECOND);
}

function Countdown({ left }) {
  const { actions } = useLegroom();
  const isGuided = useSelected(isGuideOn);
  const willChime = useSelected(({ access }) => access.notifications);
  const invitation = willChime ? words.break.invitation : words.break.noChime;
  useAnnouncement(invitation);

  return (
    <>
      <View style={styles.stage}>
        <CountdownRing left={left} />
        {isGuided ? (
          <MovementCard elapsedSeconds={(BREAK_LENGTH - left) / SECOND} />
        ) : (
          <Copy role="alert" tone="onSurfaceVariant" centered>
            {invitation}
          </Copy>
        )}
      </View>
      <GuideControls />
      <Action label={words.common.cancel} onPress={actions.cancelBreak} />
    </>
  );
}

export default function Break({ navigation }) {
  const breaks = useSelected(({ activity }) => activity.breaks);
  const now = useNow((instant) => nextTick(breaks, instant));
  const settled = settleBreaks(breaks, now);
  const latest = settled.at(-1);
  const goHome = useCallback(() => navigation.popTo('Tabs', { screen: 'Home' }), [navigation]);

  useEffect(() => {
    if (latest.status === 'cancelled') goHome();
  }, [latest.status, goHome]);

  return (
    <Page tinted title={words.break.title} onBack={navigation.goBack} contentStyle={styles.page}>
      {latest.status === 'completed' ? (
        <BreakDone countToday={countByDate(settled)[dateKey(now)]} onLeave={goHome} />
      ) : (
        <Countdown left={timeLeft(latest, now)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center' },
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
