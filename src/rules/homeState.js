import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { isPausedAt, pauseEnd } from './pause';
import { hoursRemindersAfter, isSessionCoveredByHours, remindersUntil } from './reminders';
import { isSessionActive } from './session';
import { atMinute, toMinute } from './wallClock';
import { hoursOn } from './workingWeek';

export const nextMidnight = (now) => atMinute(addDays(atMinute(now, 0), 1), 0);

/** A day's working hours as `[start, end]` instants; empty on a day off. */
export function windowOn(settings, day) {
  const hours = hoursOn(settings, getISODay(day));
  return hours ? [hours.startTime, hours.endTime].map((time) => atMinute(day, toMinute(time))) : [];
}

/** What Home's state line says. The first match wins. */
export function homeState(state, now) {
  const { settings, session, pause, access } = state;
  if (!access.notifications) return { kind: 'muted' };

  if (isSessionActive(session, now)) {
    const until = Date.parse(session.endsAt);
    const [next] = remindersUntil(state, now, until);
    const covered = isSessionCoveredByHours(state, now);
    return { kind: 'session', until, nextAt: next?.fireAt, covered };
  }
  if (isPausedAt(pause, now)) return { kind: 'paused', until: pauseEnd(pause) };

  const [next] = hoursRemindersAfter(state, now);
  if (!next) return { kind: 'muted' };

  const [start, end] = windowOn(settings, now);
  const inHours = start <= now && now < end;
  if (inHours && next.fireAt <= end) return { kind: 'nextBreak', nextAt: next.fireAt };

  const [backAt] = windowOn(settings, next.fireAt);
  return { kind: inHours ? 'doneForToday' : 'outsideHours', backAt };
}

/** The next instant at which Home could read differently, so that nothing has to poll. */
export function nextHomeChange(state, now) {
  const midnight = nextMidnight(now);
  const boundaries = [
    midnight,
    ...windowOn(state.settings, now),
    remindersUntil(state, now, midnight)[0]?.fireAt,
    state.session && Date.parse(state.session.endsAt),
    state.pause && pauseEnd(state.pause),
  ];
  return Math.min(...boundaries.filter((instant) => instant > now));
}
