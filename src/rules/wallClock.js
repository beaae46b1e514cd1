import { lightFormat } from 'date-fns/lightFormat';

const twoDigits = (number) => String(number).padStart(2, '0');

/** "09:55" → 595 */
export const toMinute = (clockTime) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** 595 → "09:55" */
export const toClockTime = (minute) =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export const isClockTime = (value) =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export function minuteOfDay(instant) {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** Built from calendar fields, so 09:55 stays 09:55 on the day the clocks change. */
export const atMinute = (day, minute) => new Date(day).setHours(0, minute, 0, 0);

/** The local date, as "2027-01-11". */
export const dateKey = (instant) => lightFormat(instant, 'yyyy-MM-dd');

export const toIso = (instant) => new Date(instant).toISOString();
