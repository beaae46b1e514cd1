import { useDeferredValue } from 'react';
import { GoButton } from '../components/home/GoButton';
import { StatusCard } from '../components/home/StatusCard';
import { TodayCard } from '../components/home/TodayCard';
import { WeekCard } from '../components/home/WeekCard';
import { ReminderNotice, UnreadableNotices } from '../components/Notices';
import { Action } from '../components/ui/Action';
import { Notice } from '../components/ui/Notice';
import { Page } from '../components/ui/Page';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { useCalendar } from '../hooks/useCalendar';
import { useNow } from '../hooks/useNow';
import { words } from '../i18n/en';
import { runningBreak } from '../rules/breaks';
import { countByDate, weekOf } from '../rules/history';
import { nextHomeChange } from '../rules/homeState';
import { isSessionActive } from '../rules/session';
import { todayTimeline } from '../rules/timeline';
import { dateKey } from '../rules/wallClock';

export default function Home({ navigation }) {
  const { actions } = useLegroom();
  const { time, firstWeekday } = useCalendar();
  const state = {
    settings: useSelected(({ settings }) => settings),
    activity: useSelected(({ activity }) => activity),
    session: useSelected(({ session }) => session),
    pause: useSelected(({ pause }) => pause),
    access: useSelected(({ access }) => access),
  };
  const now = useNow((instant) => nextHomeChange(state, instant));
  const running = runningBreak(state.activity.breaks, now);
  // False in the first render only, so that the state line and the buttons are committed first.
  const showsSummaryCards = useDeferredValue(true, false);

  const sessionButton = isSessionActive(state.session, now)
    ? { icon: 'stop-circle-outline', label: words.home.endSession, onPress: actions.endSession }
    : { icon: 'timer-sand', label: words.home.startSession, onPress: actions.startSession };

  return (
    <Page inTabs tinted>
      <UnreadableNotices />
      <ReminderNotice />
      {running && (
        <Notice
          kind="go"
          icon="walk"
          text={words.home.breakRunning(time(Date.parse(running.endsAt)))}
          action={words.home.backToBreak}
          onPress={() => navigation.navigate('Break')}
        />
      )}
      <StatusCard state={state} now={now} />
      <GoButton label={words.home.takeBreak} onPress={actions.takeBreak} />
      <Action {...sessionButton} />
      {showsSummaryCards && (
        <>
          <TodayCard timeline={todayTimeline(state, now)} />
          <WeekCard
            week={weekOf(now, firstWeekday, countByDate(state.activity.breaks))}
            today={dateKey(now)}
            onPress={() => navigation.navigate('History')}
          />
        </>
      )}
    </Page>
  );
}
