import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expectRefusal } from './expectRefusal';

export function noteContract(world) {
  const { join, link, pair } = world;
  const notesOf = async (identity) => (await world.backend.collectNotes(identity)).notes;
  let ana;
  let ben;

  beforeEach(async () => {
    [ana, ben] = await pair();
  });

  async function takeBreak(identity, { eventId = randomUUID(), pronoun = 'her' } = {}) {
    await world.backend.sendFirstBreak(identity, { eventId, pronoun });
    return eventId;
  }

  /** Resolves once a wait is being held. News of the set-up may still end the first one. */
  async function hold(identity, signal) {
    for (let tries = 0; tries < 3; tries += 1) {
      const inbox = world.backend.collectNotes(identity, { wait: true, signal });
      if ((await Promise.race([inbox, sleep(100, 'held')])) === 'held') {
        await world.backend.listFriends(identity);
        return { inbox };
      }
    }
    throw new Error('The wait was never held');
  }

  test.each(['her', 'his', 'their'])('"%s first break" reaches friends only', async (pronoun) => {
    const [cai, friendOfBen] = [await join(), await join()];
    await link(cai, ana);
    await link(ben, friendOfBen);
    const id = await takeBreak(ana, { pronoun });
    for (const friend of [ben, cai]) {
      const [{ sentAt, ...note }, ...others] = await notesOf(friend);
      expect(note).toEqual({ id, fromUserId: ana.userId, text: `Ana took ${pronoun} first break` });
      expect(new Date(sentAt).toISOString()).toBe(sentAt);
      expect(others).toEqual([]);
    }
    expect([await notesOf(ana), await notesOf(friendOfBen)]).toEqual([[], []]);
  });

  test('a retry after a lost reply leaves the one note as it was', async () => {
    const eventId = await takeBreak(ana);
    await world.passMinutes(5);
    const [note] = await notesOf(ben);
    await takeBreak(ana, { eventId });
    expect(await notesOf(ben)).toEqual([note]);
  });

  test('a note stays until its own recipient confirms it', async () => {
    const cai = await join();
    await link(ana, cai);
    const id = await takeBreak(ana);
    await world.backend.confirmNotes(ben, [randomUUID()]);
    expect(await notesOf(ben)).toHaveLength(1);
    await world.backend.confirmNotes(ben, [id]);
    expect(await notesOf(ben)).toEqual([]);
    expect(await notesOf(cai)).toHaveLength(1);
  });

  test("a newer note replaces the sender's last, and survives its confirmation", async () => {
    const [older, newer] = [await takeBreak(ana), await takeBreak(ana)];
    expect(await notesOf(ben)).toMatchObject([{ id: newer }]);
    await world.backend.confirmNotes(ben, [older]);
    expect(await notesOf(ben)).toMatchObject([{ id: newer }]);
  });

  test('a note waits 24 hours at most', async () => {
    await takeBreak(ana);
    await world.passMinutes(24 * 60 - 1);
    expect(await notesOf(ben)).toHaveLength(1);
    await world.passMinutes(1);
    expect(await notesOf(ben)).toEqual([]);
  });

  test('removal drops the notes in both directions', async () => {
    await Promise.all([takeBreak(ana), takeBreak(ben)]);
    await world.backend.removeFriend(ana, ben.userId);
    expect([await notesOf(ana), await notesOf(ben)]).toEqual([[], []]);
  });

  test('a wait returns at once with a note that is already there', async () => {
    const id = await takeBreak(ana);
    expect((await world.backend.collectNotes(ben, { wait: true })).notes).toMatchObject([{ id }]);
  });

  test('a wait ends when a note comes', async () => {
    const { inbox } = await hold(ben);
    const id = await takeBreak(ana);
    expect(await inbox).toMatchObject({ notes: [{ id }], friendsChanged: false });
  });

  test.each([
    ['links', async () => link(ben, await join())],
    ['unlinks', () => world.backend.removeFriend(ana, ben.userId)],
    ['renames', () => world.backend.register(ana, 'Anna')],
    ['leaves', () => world.backend.deleteMe(ana)],
  ])('a wait ends when a friend %s', async (_change, change) => {
    const { inbox } = await hold(ben);
    await change();
    expect(await inbox).toEqual({ notes: [], friendsChanged: true });
  });

  test('a wait outlasts calls that change nothing, and ends when aborted', async () => {
    const leaving = new AbortController();
    const { inbox } = await hold(ben, leaving.signal);
    await world.backend.register(ana, 'Ana');
    await world.backend.removeFriend(await join(), ben.userId);
    await sleep(50);
    leaving.abort();
    await expectRefusal(inbox, 'offline');
    await expectRefusal(
      world.backend.collectNotes(ben, { wait: true, signal: leaving.signal }),
      'offline',
    );
  });
}
