import { randomUUID } from 'node:crypto';

import { newIdentity } from '../../server/test/support/identity';
import { expectRefusal } from './expectRefusal';

export function userContract(world) {
  const { join, codeOf, pair, friendNames } = world;

  test('a new user has no push token and no friends', async () => {
    const ana = newIdentity();
    expect(await world.backend.register(ana, 'Ana')).toEqual({ pushToken: null });
    expect(await world.backend.listFriends(ana)).toEqual([]);
  });

  test.each([
    [' Jose\u0301 ', 'José'],
    ['美咲', '美咲'],
    ["'); DROP TABLE users;--", "'); DROP TABLE users;--"],
    ['<b>"$1\\', '<b>"$1\\'],
  ])('registering again as %j renames to %j', async (typed, shown) => {
    const [ana, ben] = await pair();
    await world.backend.register(ana, typed);
    expect(await friendNames(ben)).toEqual([shown]);
  });

  test.each([' ', 'a'.repeat(31), 'A\0na', 'Ana\u202E'])('the name %j is invalid', async (name) => {
    await expectRefusal(world.backend.register(newIdentity(), name), 'invalid');
  });

  test('nobody can read, remove, rename or send as another', async () => {
    const { backend } = world;
    const [ana, ben] = await pair();
    const event = { eventId: randomUUID(), pronoun: 'his' };
    await backend.sendFirstBreak(ben, event);
    const code = await codeOf(await join());
    const impostor = { userId: ana.userId, secret: ben.secret };

    await expectRefusal(backend.register(impostor, 'Eve'), 'unauthorized');
    await expectRefusal(backend.deleteMe(impostor), 'unauthorized');
    for (const caller of [impostor, newIdentity()]) {
      await expectRefusal(backend.createInvite(caller), 'unauthorized');
      await expectRefusal(backend.redeemInvite(caller, code), 'unauthorized');
      await expectRefusal(backend.redeemInvite(caller, 'OOOOOO'), 'unauthorized');
      await expectRefusal(backend.listFriends(caller), 'unauthorized');
      await expectRefusal(backend.removeFriend(caller, ben.userId), 'unauthorized');
      await expectRefusal(backend.sendFirstBreak(caller, event), 'unauthorized');
      await expectRefusal(backend.collectNotes(caller, { wait: true }), 'unauthorized');
      await expectRefusal(backend.confirmNotes(caller, [event.eventId]), 'unauthorized');
    }
    const outsider = await join();
    await backend.removeFriend(outsider, ana.userId);
    await backend.confirmNotes(outsider, [event.eventId]);

    expect(await friendNames(ben)).toEqual(['Ana']);
    expect((await backend.collectNotes(ana)).notes).toHaveLength(1);
    expect((await backend.collectNotes(ben)).notes).toEqual([]);
  });

  test('removing a friend is mutual, and can be repeated', async () => {
    const [ana, ben] = await pair();
    await world.backend.removeFriend(ben, ana.userId);
    await expect(world.backend.removeFriend(ben, ana.userId)).resolves.toBeUndefined();
    expect([await friendNames(ana), await friendNames(ben)]).toEqual([[], []]);
  });

  test('leaving ends the record, its links and its code, and can be repeated', async () => {
    const [ana, ben] = await pair();
    const code = await codeOf(ana);
    await world.backend.deleteMe(ana);
    await expect(world.backend.deleteMe(ana)).resolves.toBeUndefined();
    expect(await friendNames(ben)).toEqual([]);
    await expectRefusal(world.backend.listFriends(ana), 'unauthorized');
    await expectRefusal(world.backend.redeemInvite(ben, code), 'codeNotFound');
  });
}
