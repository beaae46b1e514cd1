import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { MINUTE, SESSION_MINUTES, TOO_CLOSE } from '../constants/timing';
import { isPausedAt, pauseEnd } from './pause';
import { isSessionActive } from './session';
import { atMinute, minuteOfDay } from './wallClock';
import { cadenceOffsets, isQuiet, reminderMinutesOn, remindersPerWeek } from './workingWeek';

// A reminder is `{ fireAt, origin }`. `state` holds `settings`, `pause`, `session` and `activity`.

const NOON = 12 * 60;

// More than can fit in the minutes that a skip looks back over.
const BREAKS_TO_CHECK = 6;

/** The one filter that removes reminders: quiet times, a pause, and a break just taken. */
function willFire({ settings, pause, activity }) {
  const skipped = (settings.skipAfterBreak ? activity.breaks : [])
    .filter(({ status }) => status !== 'cancelled')
    .slice(-BREAKS_TO_CHECK)
    .map(({ startedAt, endsAt }) => [Date.parse(startedAt), Date.parse(endsAt) + TOO_CLOSE]);

  return ({ fireAt, origin }) =>
    !isQuiet(settings, getISODay(fireAt), minuteOfDay(fireAt)) &&
    !(origin === 'hours' && isPausedAt(pause, fireAt)) &&
    !skipped.some(([from, to]) => from < fireAt && fireAt <= to);
}

function hoursRemindersOn(settings, day) {
  const weekday = getISODay(day);
  return (
    reminderMinutesOn(settings, weekday)
      .map((minute) => ({ fireAt: atMinute(day, minute), origin: 'hours', weekday, minute }))
      // A time that the clocks jump over does not exist on this day.
      .filter(({ fireAt, minute }) => minuteOfDay(fireAt) === minute)
  );
}

/** The working-hours reminders that fire after an instant, in order. Usually endless. */
export function* hoursRemindersAfter(state, instant) {
  const { settings, pause } = state;
  if (remindersPerWeek(settings) === 0) return;
  const fires = willFire(state);

  // Days are stepped at noon, which no clock change skips.
  for (let day = atMinute(instant, NOON); ; day = addDays(day, 1).getTime()) {
    if (isPausedAt(pause, atMinute(day, 0))) {
      if (pause.until === null) return;
      day = atMinute(pauseEnd(pause), NOON);
    }
    yield* hoursRemindersOn(settings, day).filter((each) => each.fireAt > instant && fires(each));
  }
}

function isCoveredByHours(state, { fireAt }) {
  const [nearest] = hoursRemindersAfter(state, fireAt - TOO_CLOSE - 1);
  return nearest !== undefined && nearest.fireAt <= fireAt + TOO_CLOSE;
}

function sessionTimesAfter(state, now) {
  if (!isSessionActive(state.session, now)) return [];
  const start = Date.parse(state.session.startedAt);
  return cadenceOffsets(SESSION_MINUTES, state.settings.cadenceMinutes)
    .map((offset) => ({ fireAt: start + offset * MINUTE, origin: 'session' }))
    .filter(({ fireAt }) => fireAt > now)
    .filter(willFire(state));
}

export const sessionRemindersAfter = (state, now) =>
  sessionTimesAfter(state, now).filter((reminder) => !isCoveredByHours(state, reminder));

export const isSessionCoveredByHours = (state, now) =>
  sessionTimesAfter(state, now).length > 0 && sessionRemindersAfter(state, now).length === 0;

export const byFireAt = (a, b) => a.fireAt - b.fireAt;

/** Reminders of both origins from `now` up to and including `end`. */
export function remindersUntil(state, now, end) {
  const reminders = sessionRemindersAfter(state, now).filter(({ fireAt }) => fireAt <= end);
  for (const reminder of hoursRemindersAfter(state, now)) {
    if (reminder.fireAt > end) break;
    reminders.push(reminder);
  }
  return reminders.sort(byFireAt);
}
