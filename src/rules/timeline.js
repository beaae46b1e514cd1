import { isCompleted } from './breaks';
import { dateOfBreak } from './history';
import { nextMidnight, windowOn } from './homeState';
import { remindersUntil } from './reminders';
import { dateKey } from './wallClock';

/**
 * Today's breaks taken and reminders to come, as instants between `start` and `end`; null on an
 * empty day off. A reminder that went by untaken leaves no mark.
 */
export function todayTimeline(state, now) {
  const today = dateKey(now);
  const breaks = state.activity.breaks.filter(
    (each) => isCompleted(each) && dateOfBreak(each) === today,
  );
  const taken = breaks.map(({ startedAt }) => Date.parse(startedAt));
  const coming = state.access.notifications
    ? remindersUntil(state, now, nextMidnight(now) - 1).map(({ fireAt }) => fireAt)
    : [];

  const ends = breaks.map(({ endsAt }) => Date.parse(endsAt));
  const instants = [...windowOn(state.settings, now), ...taken, ...ends, ...coming];
  if (instants.length === 0) return null;
  return { start: Math.min(...instants), end: Math.max(...instants), taken, coming };
}
