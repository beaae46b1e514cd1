import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tally } from './support/api.js';
import { newIdentity } from './support/identity.js';
import { setStage } from './support/stage.js';

test('two processes that start together on one database', async (t) => {
  const stage = await setStage(t);
  const servers = await Promise.all([stage.spawn(), stage.spawn()]);
  const [api, other] = servers;
  const atOnce = (items, act) => Promise.all(items.map((item, i) => act(servers[i % 2], item)));

  async function joinWithFriends(count) {
    const host = await api.join();
    for (const guest of await api.crowd(count)) await api.link(host, guest);
    return host;
  }

  await t.test('a note sent through one reaches a phone waiting on the other', async () => {
    const [ana, ben] = await api.pair();
    const { reply } = await stage.hold(other, ben);
    await api.takeBreak(ana);
    assert.equal((await reply).inbox.notes[0].text, 'Ana took her first break');
  });

  await t.test('fifty simultaneous redeems of a code link exactly one', async () => {
    const host = await api.join();
    const code = await api.codeOf(host);
    const replies = await atOnce(await api.crowd(50), (via, guest) => via.redeem(guest, code));
    assert.deepEqual(tally(replies), { ok: 1, codeNotFound: 49 });
    assert.equal((await api.friendsOf(host)).length, 1);
  });

  await t.test('redeems by and of someone with 19 friends give no 21st', async () => {
    const popular = await joinWithFriends(19);
    const attempts = [[await api.join(), await api.codeOf(popular)]];
    for (const host of await api.crowd(8)) attempts.push([popular, await api.codeOf(host)]);
    const replies = await atOnce(attempts, (via, attempt) => via.redeem(...attempt));
    const { ok, youAreFull, theyAreFull = 0 } = tally(replies);
    assert.deepEqual([ok, youAreFull + theyAreFull], [1, 8]);
    assert.equal((await api.friendsOf(popular)).length, 20);
  });

  await t.test("two who redeem each other's codes are linked once", async () => {
    for (let round = 0; round < 10; round += 1) {
      const [ana, ben] = await api.crowd(2);
      const attempts = [
        [ana, await api.codeOf(ben)],
        [ben, await api.codeOf(ana)],
      ];
      const replies = await atOnce(attempts, (via, attempt) => via.redeem(...attempt));
      assert.deepEqual(tally(replies), { ok: 1, alreadyFriends: 1 });
    }
  });

  await t.test('simultaneous requests for a code get the same one', async () => {
    const codes = await atOnce(Array(10).fill(await api.join()), (via, ana) => via.codeOf(ana));
    assert.equal(new Set(codes).size, 1);
  });

  await t.test('of simultaneous claims to an id, one secret wins', async () => {
    const { userId } = newIdentity();
    const claims = Array.from({ length: 10 }, () => ({ ...newIdentity(), userId }));
    const replies = await atOnce(claims, (via, claim) =>
      via.send(claim, 'PUT /me', { firstName: 'Ana' }),
    );
    assert.deepEqual(tally(replies), { ok: 1, unauthorized: 9 });
  });

  await t.test('friends who send, invite, unlink and leave at once leave no row', async () => {
    const group = await api.crowd(8);
    for (const [i, host] of group.entries()) {
      for (const guest of group.slice(i + 1)) await api.link(host, guest);
    }
    const replies = await atOnce(group, (via, member) =>
      Promise.all([
        via.takeBreak(member),
        via.send(member, 'POST /invites'),
        via.send(member, `DELETE /friends/${group[0].userId}`),
        via.send(member, 'DELETE /me'),
      ]),
    );
    const { ok, unauthorized, ...failures } = tally(replies.flat());
    assert.deepEqual(failures, {});
    const rows = await stage.dump();
    assert.deepEqual(
      group.filter(({ userId }) => rows.includes(userId)),
      [],
    );
  });
});
