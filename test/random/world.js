import { randomUUID } from 'node:crypto';
import { createMemoryBackend } from '../../dev/friends/memoryBackend.mjs';
import { SECOND } from '../../src/constants/timing';
import { allCounts } from '../../src/rules/history';
import { planReminders } from '../../src/rules/plan';
import { dateKey, toIso } from '../../src/rules/wallClock';
import { EMPTY_RECORDS } from '../../src/services/storage/table';
import { onboardedPhone } from '../support/phone';

/** A phone with one friend, and a ledger of what has happened, kept from outside the app. */
export async function createWorld(system) {
  const { backend } = createMemoryBackend({ now: () => Date.parse('2027-01-11T08:00Z') });
  const phone = await onboardedPhone({ system, backend, settings: { firstName: 'Ana' } });
  const friend = { userId: randomUUID(), secret: 'ab'.repeat(32) };
  await backend.register(friend, 'Ben');
  await phone.friends('redeemInvite', (await backend.createInvite(friend)).code);

  const ledger = { completed: new Set(), eventsByDay: new Map(), latestNote: null };
  // Setting the clock or crossing zones can make a date come round twice.
  let era = 0;

  function observe(name, args) {
    if (name === 'storage.setItem' && args[0] === 'legroom.activity') {
      const completed = phone.breaks().filter(({ status }) => status === 'completed');
      completed.forEach(({ id }) => ledger.completed.add(id));
    }
    if (name === 'backend.sendFirstBreak') {
      const day = `${era} ${dateKey(phone.now())}`;
      ledger.eventsByDay.set(day, new Set(ledger.eventsByDay.get(day)).add(args[1].eventId));
    }
  }

  /** Makes the `nth` call that matches `target` go wrong, before or after it takes effect. */
  function arm(fault) {
    let seen = 0;
    phone.intercept = (name, proceed, args) => {
      const matches = fault && name.startsWith(fault.target);
      const strikes =
        matches && (fault.how === 'keepFailing' ? ++seen >= fault.nth : ++seen === fault.nth);
      const how = strikes && fault.how;
      if (how === 'killBefore') return phone.kill();
      if (how === 'fail' || how === 'keepFailing') throw new Error(`${name} failed`);

      const result = proceed();
      observe(name, args);
      if (how === 'killAfter') phone.kill();
      return result;
    };
  }

  return {
    phone,
    ledger,
    arm,
    startNewEra: () => (era += 1),
    hearFromFriend(isRetry) {
      if (!isRetry || !ledger.latestNote) ledger.latestNote = randomUUID();
      return backend.sendFirstBreak(friend, { eventId: ledger.latestNote, pronoun: 'his' });
    },
  };
}

/** What must hold after a wake in which nothing went wrong. */
export function expectSoundness({ phone, ledger }) {
  const now = phone.now();
  const stored = Object.fromEntries(
    Object.entries(EMPTY_RECORDS).map(([name, empty]) => [name, phone.stored(name) ?? empty]),
  );

  const running = stored.activity.breaks.filter(({ status }) => status === 'running');
  const ends = running.map(({ endsAt }) => Date.parse(endsAt));
  expect(running.length).toBeLessThanOrEqual(1);
  expect(ends.filter((end) => end <= now || end > now + 300 * SECOND)).toEqual([]);
  expect(phone.pendingOf('chime').map(({ fireAt }) => Date.parse(fireAt))).toEqual(ends);

  // The planner has a reference of its own; here it says what the phone should be holding.
  const level = stored.settings.timeSensitive ? 'timeSensitive' : 'active';
  const planned = planReminders(stored, now).reminders;
  expect(
    phone.pendingOf('reminder').map((each) => `${each.fireAt} ${each.interruptionLevel}`),
  ).toEqual(planned.map(({ fireAt }) => `${toIso(fireAt)} ${level}`));

  const counts = Object.values(allCounts(stored.history, stored.activity.breaks));
  expect(counts.reduce((sum, count) => sum + count, 0)).toBe(ledger.completed.size);

  expect([...ledger.eventsByDay.values()].filter(({ size }) => size > 1)).toEqual([]);
  const notes = phone.deliveredOf('friend').map(({ id }) => id);
  expect(notes).toEqual([...new Set(notes)]);
  if (phone.state.isOnline) expect(stored.friends.queuedEvent).toBeNull();
}
