import { expectRefusal } from './expectRefusal';

const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

export function inviteContract(world) {
  const { join, codeOf, link, pair, friendNames } = world;
  const redeem = (guest, code) => world.backend.redeemInvite(guest, code);
  let ana;
  let code;

  beforeEach(async () => {
    ana = await join('Ana');
    code = await codeOf(ana);
  });

  test('a code has six unmistakable characters and lasts 24 hours', async () => {
    const invite = await world.backend.createInvite(ana);
    expect(invite).toEqual({
      code: expect.stringMatching(/^[A-HJKMNP-TV-Y234679]{6}$/),
      expiresAt: INSTANT,
    });
    expect((Date.parse(invite.expiresAt) - world.now()) / 3_600_000).toBeCloseTo(24, 1);
  });

  test('redeeming links both, however the code was typed', async () => {
    const ben = await join('Ben');
    const friend = await redeem(ben, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
    expect(friend).toEqual({ friendUserId: ana.userId, firstName: 'Ana', linkedAt: INSTANT });
    expect(await world.backend.listFriends(ben)).toEqual([friend]);
    expect(await world.backend.listFriends(ana)).toEqual([
      { friendUserId: ben.userId, firstName: 'Ben', linkedAt: friend.linkedAt },
    ]);
  });

  test('a code is given again until it has under an hour left, then replaced', async () => {
    await world.passMinutes(23 * 60 - 1);
    expect(await codeOf(ana)).toBe(code);
    await world.passMinutes(2);
    expect(await codeOf(ana)).not.toBe(code);
    await expectRefusal(redeem(await join(), code), 'codeNotFound');
  });

  test('a code works in its last minute', async () => {
    await world.passMinutes(24 * 60 - 1);
    expect(await redeem(await join(), code)).toHaveProperty('firstName', 'Ana');
  });

  test('an expired code is not found and adds no friend', async () => {
    await world.passMinutes(24 * 60);
    await expectRefusal(redeem(await join(), code), 'codeNotFound');
    expect(await friendNames(ana)).toEqual([]);
  });

  test('a wrong code is not found, and a malformed one is invalid', async () => {
    await expectRefusal(redeem(ana, 'OOOOOO'), 'codeNotFound');
    await expectRefusal(redeem(ana, 'ABC'), 'invalid');
  });

  test("a code works once, but its redeemer's retry succeeds, even after a new code", async () => {
    const ben = await join('Ben');
    const friend = await redeem(ben, code);
    expect(await codeOf(ana)).not.toBe(code);
    expect(await redeem(ben, code)).toEqual(friend);
    await expectRefusal(redeem(await join(), code), 'codeNotFound');
    expect(await friendNames(ana)).toEqual(['Ben']);
  });

  test('a removed friend cannot come back on the old code', async () => {
    const ben = await join();
    await redeem(ben, code);
    await world.backend.removeFriend(ana, ben.userId);
    await expectRefusal(redeem(ben, code), 'codeNotFound');
  });

  test('a used code stays used after its redeemer leaves', async () => {
    const ben = await join();
    await redeem(ben, code);
    await world.backend.deleteMe(ben);
    await expectRefusal(redeem(await join(), code), 'codeNotFound');
  });

  test("one's own code and a friend's code are refused, and not used up", async () => {
    const [host, friend] = await pair();
    const second = await codeOf(host);
    await expectRefusal(redeem(host, second), 'ownCode');
    await expectRefusal(redeem(friend, second), 'alreadyFriends');
    await redeem(await join('Cai'), second);
    expect(await friendNames(host)).toEqual(['Ben', 'Cai']);
  });

  test('neither side gets a 21st friend, and the codes are not used up', async () => {
    const full = await join('Flo');
    for (let count = 0; count < 20; count += 1) await link(await join(), full);
    const codeOfFull = await codeOf(full);
    await expectRefusal(redeem(full, code), 'youAreFull');
    await expectRefusal(redeem(ana, codeOfFull), 'theyAreFull');

    const [oldest] = await world.backend.listFriends(full);
    await world.backend.removeFriend(full, oldest.friendUserId);
    await redeem(ana, codeOfFull);
    await redeem(await join('Cai'), code);
    expect(await friendNames(ana)).toEqual(['Flo', 'Cai']);
  });
}
