import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../src/constants/timing';
import { atStartOf, inOneHour } from '../../src/rules/pause';
import { killPhones, onboardedPhone } from '../support/phone';
import { anySettings, anyZone, NO_TIME_LIMIT, runOptions } from './arbitraries';
import { referenceReminders } from './reference';

// The weeks before each zone's clock changes, and a plain one.
const WEEKS = ['01-11', '03-08', '03-22', '03-29', '08-30', '09-27', '10-25', '11-01'];
const wholeMinute = (instant) => instant - (instant % MINUTE);

// Each does something on the phone, and returns what the reference needs to know of it.
const EVENTS = {
  async session(phone, now) {
    await phone.act('startSession');
    return [wholeMinute(now), wholeMinute(now) + 4 * HOUR];
  },
  async lastBreak(phone, now) {
    await phone.act('takeBreak');
    return [now, now + 5 * MINUTE];
  },
  async pause(phone, now, length) {
    const midnight = new Date(now).setHours(24 * length, 0, 0, 0);
    const [until, end] = {
      hour: [inOneHour(now), wholeMinute(now) + HOUR],
      open: [null, Infinity],
    }[length] ?? [atStartOf(midnight), midnight];
    await phone.act('pause', until);
    return [now, end];
  },
};

const anyCase = fc.record({
  zone: anyZone,
  system: fc.constantFrom('ios', 'android'),
  week: fc.constantFrom(...WEEKS),
  minutesIn: fc.noBias(fc.nat(7 * 24 * 60)),
  settings: anySettings,
  events: fc.shuffledSubarray(Object.keys(EVENTS)),
  pauseLength: fc.oneof(fc.constantFrom('hour', 'open', 1), fc.integer({ min: 2, max: 15 })),
  minutesBetween: fc.nat(45),
});

async function check({ zone, system, week, minutesIn, settings, events, ...timing }) {
  setZone(zone);
  const start = Date.parse(`2027-${week}T00:00:20`) + minutesIn * MINUTE;
  const phone = await onboardedPhone({ now: start, system, settings });
  let mostPending = phone.pendingOf('reminder').length;
  phone.intercept = (name, proceed) => {
    const result = proceed();
    const reminders = phone.state.pending.filter(({ kind }) => kind === 'reminder');
    mostPending = Math.max(mostPending, reminders.length);
    return result;
  };

  const facts = { settings };
  for (const event of events) {
    facts[event] = await EVENTS[event](phone, phone.now(), timing.pauseLength);
    await phone.advanceTo(phone.now() + timing.minutesBetween * MINUTE);
  }
  await phone.reopen();

  const [from, to] = [phone.now(), phone.now() + 22 * DAY];
  const setThrough = phone.appState().plan.setThrough ?? Infinity;
  await killPhones();
  await phone.advanceTo(to);

  const expected = referenceReminders(facts, from, to);
  const delivered = phone.deliveredOf('reminder').map(({ at }) => Date.parse(at));
  const promised = (times) => times.filter((at) => from < at && at <= setThrough);
  expect(promised(delivered)).toEqual(promised(expected));
  expect(delivered.filter((at) => at > from && !expected.includes(at))).toEqual([]);
  expect(new Set(delivered).size).toBe(delivered.length);
  expect(mostPending).toBeLessThanOrEqual(48);
}

test(
  'the phone delivers what a minute-by-minute reference says',
  () => fc.assert(fc.asyncProperty(anyCase, check), runOptions(200)),
  NO_TIME_LIMIT,
);
