import { ISO_WEEKDAYS } from '../constants/settings';
import { BREAK_MINUTES } from '../constants/timing';
import { toMinute } from './wallClock';

/** The window `{ startTime, endTime }` of an ISO weekday, or null on a day off. */
export function hoursOn(settings, weekday) {
  if (!settings.workDays.includes(weekday)) return null;
  return settings.dayHours.find(({ weekdays }) => weekdays.includes(weekday)) ?? settings;
}

/** Minutes into a span at which reminders fall. The span's end is included. */
export function cadenceOffsets(spanMinutes, cadenceMinutes) {
  const length = Math.floor((spanMinutes + BREAK_MINUTES) / cadenceMinutes);
  return Array.from({ length }, (_, index) => (index + 1) * cadenceMinutes - BREAK_MINUTES);
}

export const spanOf = ({ startTime, endTime }) => toMinute(endTime) - toMinute(startTime);

export const reminderMinutes = (hours, cadenceMinutes) =>
  cadenceOffsets(spanOf(hours), cadenceMinutes).map((offset) => toMinute(hours.startTime) + offset);

export function reminderMinutesOn(settings, weekday) {
  const hours = hoursOn(settings, weekday);
  return hours ? reminderMinutes(hours, settings.cadenceMinutes) : [];
}

export const isQuiet = (settings, weekday, minute) =>
  settings.quietTimes.some(
    ({ weekdays, startTime, endTime }) =>
      weekdays.includes(weekday) && toMinute(startTime) <= minute && minute < toMinute(endTime),
  );

export const remindersPerWeek = (settings) =>
  ISO_WEEKDAYS.flatMap((weekday) =>
    reminderMinutesOn(settings, weekday).filter((minute) => !isQuiet(settings, weekday, minute)),
  ).length;

/** The ISO weekdays in the order that the phone shows them. */
export const weekdaysFrom = (firstWeekday) =>
  ISO_WEEKDAYS.map((_, index) => ((firstWeekday + index - 1) % 7) + 1);
