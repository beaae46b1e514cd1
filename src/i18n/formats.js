import { getISODay } from 'date-fns/getISODay';
import { words } from './en';

const twoDigits = (number) => String(number).padStart(2, '0');

export const weekdayName = (day) => words.calendar.weekdays[getISODay(day) - 1];
export const shortWeekdayName = (day) => words.calendar.shortWeekdays[getISODay(day) - 1];

/** "18 Jan" */
export const shortDate = (day) =>
  `${new Date(day).getDate()} ${words.calendar.months[new Date(day).getMonth()]}`;

/** "Monday 18 Jan" */
export const longDate = (day) => `${weekdayName(day)} ${shortDate(day)}`;

/** Not Intl, which on iOS ignores the phone's 24-hour switch. */
export function timeFormats(uses24Hours) {
  const format = (hour, minute) =>
    uses24Hours
      ? `${twoDigits(hour)}:${twoDigits(minute)}`
      : words.calendar.twelveHour(`${hour % 12 || 12}:${twoDigits(minute)}`, hour < 12);
  const clockTime = (stored) => format(...stored.split(':').map(Number));

  return {
    time: (instant) => format(new Date(instant).getHours(), new Date(instant).getMinutes()),
    clockTime,
    range: ({ startTime, endTime }) => words.common.range(clockTime(startTime), clockTime(endTime)),
  };
}

/** A week's counts, as a screen reader should say them. */
export const describeWeek = (week) =>
  words.common.list(week.map(({ day, count }) => words.common.breaksOn(weekdayName(day), count)));

/** 299 → "4:59" */
export const countdown = (seconds) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
