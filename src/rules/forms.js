import { cleanName, nameProblem, readCode } from 'legroom-server/protocol';
import { array, number, object, string } from 'yup';
import { CADENCE, ISO_WEEKDAYS, MAX_LABEL_LENGTH } from '../constants/settings';
import { words } from '../i18n/en';
import { isClockTime } from './wallClock';
import { hoursOn, remindersPerWeek, spanOf } from './workingWeek';

// The schedule and range schemas take the rest of the settings as yup's context.

/** Makes a yup test of `(value, form, settings) => message`, where no message means valid. */
const unless =
  (findProblem) =>
  (value, { parent, options, createError }) => {
    const message = findProblem(value, parent, options.context);
    return message ? createError({ message }) : true;
  };

const clockTime = string().test('clockTime', words.invalid.time, isClockTime);
const weekdays = array(number().oneOf(ISO_WEEKDAYS)).min(1, words.invalid.noDays);

const orderProblem = (range) => spanOf(range) <= 0 && words.invalid.endBeforeStart;

const hoursProblem = (hours, cadenceMinutes) =>
  orderProblem(hours) || (spanOf(hours) < cadenceMinutes && words.invalid.tooShort(cadenceMinutes));

export const silenceProblem = (settings) =>
  remindersPerWeek(settings) === 0 && words.invalid.allQuiet;

/** How new main hours clash with the saved quiet times and hours of single days. */
function weekProblem(settings) {
  const { workDays, cadenceMinutes } = settings;
  const isReportedElsewhere = workDays.length === 0 || hoursProblem(settings, cadenceMinutes);
  if (isReportedElsewhere) return null;
  const shortDay = workDays.find((day) => hoursProblem(hoursOn(settings, day), cadenceMinutes));
  return shortDay
    ? words.invalid.dayTooShort(words.calendar.weekdays[shortDay - 1], cadenceMinutes)
    : silenceProblem(settings);
}

const isCadence = (minutes) =>
  minutes >= CADENCE.min && minutes <= CADENCE.max && minutes % CADENCE.step === 0;

export const scheduleSchema = object({
  startTime: clockTime,
  endTime: clockTime.test(unless((_, form) => hoursProblem(form, form.cadenceMinutes))),
  workDays: weekdays,
  cadenceMinutes: number().test(
    unless((minutes, form, settings) =>
      isCadence(minutes) ? weekProblem({ ...settings, ...form }) : words.invalid.cadence,
    ),
  ),
});

export const quietTimeSchema = object({
  label: string()
    .trim()
    .test(unless((label) => [...label].length > MAX_LABEL_LENGTH && words.invalid.name.tooLong)),
  startTime: clockTime,
  endTime: clockTime.test(
    unless(
      (_, range, settings) =>
        orderProblem(range) ||
        silenceProblem({ ...settings, quietTimes: [...settings.quietTimes, range] }),
    ),
  ),
  weekdays,
});

export const dayHoursSchema = object({
  startTime: clockTime,
  endTime: clockTime.test(
    unless(
      (_, range, settings) =>
        hoursProblem(range, settings.cadenceMinutes) ||
        silenceProblem({ ...settings, dayHours: [...settings.dayHours, range] }),
    ),
  ),
  weekdays: weekdays.test(
    unless((chosen, _, { dayHours }) => {
      const taken = chosen.find((day) => dayHours.some((range) => range.weekdays.includes(day)));
      return taken && words.invalid.dayTaken(words.calendar.weekdays[taken - 1]);
    }),
  ),
});

export const nameSchema = object({
  firstName: string()
    .transform((typed) => cleanName(typed))
    .test(unless((name) => words.invalid.name[nameProblem(name)])),
});

export const codeSchema = object({
  code: string()
    .transform((typed) => readCode(typed) ?? '')
    .required(words.invalid.code),
});
