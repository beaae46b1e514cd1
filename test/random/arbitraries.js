import {
  array,
  boolean,
  constant,
  constantFrom,
  integer,
  record,
  subarray,
  tuple,
} from 'fast-check';
import { ISO_WEEKDAYS } from '../../src/constants/settings';
import { toClockTime } from '../../src/rules/wallClock';

/** The same cases on every run, unless SEED or RUNS ask for others. */
export const runOptions = (usualRuns) => ({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? usualRuns),
});
export const NO_TIME_LIMIT = 3_600_000;

// Among them: a half-hour offset, a half-hour clock change, and a change at midnight.
export const anyZone = constantFrom(
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
);

const someDays = subarray(ISO_WEEKDAYS, { minLength: 1 });

const spanOfAtLeast = (shortest, longest) =>
  tuple(integer({ min: 0, max: 1439 - shortest }), integer({ min: shortest, max: longest })).map(
    ([start, length]) => ({
      startTime: toClockTime(start),
      endTime: toClockTime(Math.min(start + length, 1439)),
    }),
  );

const merged = (...parts) => tuple(...parts).map((values) => Object.assign({}, ...values));
const workingHours = spanOfAtLeast(120, 720);

export const anySettings = merged(
  workingHours,
  record({
    workDays: someDays,
    cadenceMinutes: integer({ min: 4, max: 24 }).map((steps) => steps * 5),
    dayHours: array(merged(workingHours, record({ weekdays: someDays })), { maxLength: 1 }),
    quietTimes: array(
      merged(spanOfAtLeast(5, 180), record({ weekdays: someDays, label: constant('') })),
      { maxLength: 5 },
    ),
    skipAfterBreak: boolean(),
    timeSensitive: boolean(),
  }),
);
