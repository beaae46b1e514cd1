import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { eventually, setStage } from './support/stage.js';

/** Stops Ana's send to Ben and Cai while the database is writing it. */
async function sendHalfWay(stage, api) {
  const [ana, ben] = await api.pair();
  const cai = await api.join('Cai');
  await api.link(ana, cai);
  const eventId = randomUUID();
  const block = await stage.block(
    `SELECT FROM friendships WHERE user_id = '${cai.userId}' FOR UPDATE`,
  );
  const outcome = api.takeBreak(ana, eventId).then(
    ({ status }) => status,
    () => 'no reply',
  );
  await block.untilHit();

  async function assertRetryGivesOneEach(via) {
    await block.release();
    assert.equal((await via.takeBreak(ana, eventId)).status, 200);
    assert.deepEqual([await via.noteIdsOf(ben), await via.noteIdsOf(cai)], [[eventId], [eventId]]);
  }
  return { outcome, assertRetryGivesOneEach };
}

async function spawnBehindProxy(t) {
  const stage = await setStage(t);
  const proxy = await stage.proxyDatabase();
  return { stage, proxy, api: await stage.spawn({ DATABASE_URL: proxy.url }) };
}

describe('outages', { concurrency: 3 }, () => {
  test('a database that falls silent gives a 503, and the listener notices too', async (t) => {
    const { stage, proxy, api } = await spawnBehindProxy(t);
    const [ana, ben] = await api.pair();
    const { reply } = await stage.hold(api, ben);
    proxy.swallow();
    assert.equal((await api.send(ana, 'POST /invites')).status, 503);
    await eventually(() => api.output().includes('Lost the connection'));
    proxy.mend();
    assert.equal((await reply).inbox.friendsChanged, true);
  });

  test('a server killed in mid-send, then a retry: one note each', async (t) => {
    const stage = await setStage(t);
    const api = await stage.spawn();
    const { outcome, assertRetryGivesOneEach } = await sendHalfWay(stage, api);
    await api.stop('SIGKILL');
    assert.equal(await outcome, 'no reply');
    await assertRetryGivesOneEach(await stage.spawn());
  });

  test('connections dropped in mid-send, then a retry: one note each', async (t) => {
    const { stage, proxy, api } = await spawnBehindProxy(t);
    const { outcome, assertRetryGivesOneEach } = await sendHalfWay(stage, api);
    proxy.cut();
    assert.equal(await outcome, 503);
    assert.equal(await api.health(), 503);
    proxy.mend();
    assert.equal(await api.health(), 200);
    await assertRetryGivesOneEach(api);
  });

  test('a redeem cut in mid-transaction links nobody and keeps the code', async (t) => {
    const { stage, proxy, api } = await spawnBehindProxy(t);
    const [ana, ben] = await api.crowd(2);
    const code = await api.codeOf(ana);
    const block = await stage.block('SELECT FROM invites FOR UPDATE');
    const redeemed = api.redeem(ben, code);
    await block.untilHit();
    proxy.cut();
    assert.equal((await redeemed).status, 503);
    await block.release();
    proxy.mend();
    assert.deepEqual(await api.friendsOf(ana), []);
    assert.equal((await api.redeem(ben, code)).status, 200);
  });

  test('what is sent while the listener is cut off arrives, and so does the next', async (t) => {
    const { stage, proxy, api } = await spawnBehindProxy(t);
    const other = await stage.serve();
    const [ana, ben] = await api.pair();
    const during = await stage.hold(api, ben);
    proxy.cut();
    await other.takeBreak(ana);
    proxy.mend();
    assert.equal((await during.reply).inbox.notes.length, 1);

    const after = await stage.hold(api, ana);
    await other.takeBreak(ben);
    assert.equal((await after.reply).inbox.notes.length, 1);
  });

  test('sessions that PostgreSQL ends, as at its restart, are replaced', async (t) => {
    const stage = await setStage(t);
    const api = await stage.spawn();
    const [ana, ben] = await api.pair();
    const { reply } = await stage.hold(api, ben);
    await stage.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name LIKE 'legroom%'`);
    assert.deepEqual((await reply).inbox, { notes: [], friendsChanged: true });
    assert.equal((await api.takeBreak(ana)).status, 200);
  });
});
