import { addDays } from 'date-fns/addDays';
import { MAX_PENDING_REMINDERS } from '../constants/timing';
import { byFireAt, hoursRemindersAfter, sessionRemindersAfter } from './reminders';
import { toClockTime, toIso } from './wallClock';
import { remindersPerWeek } from './workingWeek';

const dated = (reminder) => ({
  ...reminder,
  notificationId: `${reminder.origin}-${toIso(reminder.fireAt)}`,
  repeats: false,
});

/** Stops once weekly requests cover the whole week, or one past the limit, which proves a gap. */
function planWorkingHours(state, now) {
  const wholeWeek = remindersPerWeek(state.settings);
  const weeklyIds = new Set();
  const planned = [];

  for (const reminder of hoursRemindersAfter(state, now)) {
    const weeklyId = `weekly-${reminder.weekday}-${toClockTime(reminder.minute)}`;
    if (weeklyIds.has(weeklyId)) continue;

    // A weekly request cannot be told to sit out its first firing.
    const isNextOccurrence = addDays(reminder.fireAt, -7) <= now;
    if (isNextOccurrence) {
      weeklyIds.add(weeklyId);
      planned.push({ ...reminder, notificationId: weeklyId, repeats: true });
    } else {
      planned.push(dated(reminder));
    }
    if (weeklyIds.size === wholeWeek || planned.length > MAX_PENDING_REMINDERS) break;
  }
  return planned;
}

/**
 * The reminders that should be pending now, soonest first. `setThrough` is the last one's time
 * when the limit leaves a gap after it, and null when they never run dry.
 */
export function planReminders(state, now) {
  if (!state.settings.onboarded) return { reminders: [], setThrough: null };

  const test = state.testReminderAt > now ? [{ fireAt: state.testReminderAt, origin: 'test' }] : [];
  const oneOffs = [...sessionRemindersAfter(state, now), ...test].map(dated);
  const wanted = [...planWorkingHours(state, now), ...oneOffs].sort(byFireAt);

  const reminders = wanted.slice(0, MAX_PENDING_REMINDERS);
  return {
    reminders,
    setThrough: wanted.length > reminders.length ? reminders.at(-1).fireAt : null,
  };
}
