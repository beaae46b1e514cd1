import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';

import { setStage } from './support/stage.js';

test('a server that cannot start says why in one line', async (t) => {
  const stage = await setStage(t);
  const gone = await stage.proxyDatabase();
  gone.close();
  const withPassword = Object.assign(new URL(gone.url), { password: 'swordfish' }).href;
  const takenPort = new URL((await stage.serve()).url).port;

  for (const [env, cause] of [
    [{ DATABASE_URL: '' }, /set DATABASE_URL/],
    [{ DATABASE_URL: withPassword }, /DATABASE_URL is not usable: connect ECONNREFUSED/],
    [{ DATABASE_URL: stage.databaseUrl.replace('scratch', 'absent') }, /does not exist/],
    [{ PORT: 'http' }, /PORT must be a number/],
    [{ PORT: takenPort }, /address already in use/],
    [{ TRUST_PROXY: 'true' }, /invalid IP address: true/],
  ]) {
    await assert.rejects(stage.spawn(env), ({ message, exitCode }) => {
      assert.match(message, /^Legroom's server cannot start: .+\n$/);
      assert.match(message, cause);
      assert.doesNotMatch(message, /swordfish/);
      return exitCode === 1;
    });
  }
});

test('SIGTERM answers waiting phones, finishes requests under way and exits with 0', async (t) => {
  const stage = await setStage(t);
  const api = await stage.spawn();
  const [ana, ben] = await api.pair();
  const { reply } = await stage.hold(api, ben);
  const block = await stage.block('LOCK invites');
  const invited = api.send(ana, 'POST /invites');
  await block.untilHit();
  // Browsers and proxies open connections ahead of need.
  await once(connect(new URL(api.url).port, '127.0.0.1'), 'connect');
  await api.health();

  const exitCode = api.stop('SIGTERM');
  assert.deepEqual((await reply).inbox, { notes: [], friendsChanged: false });
  await block.release();
  assert.equal((await invited).status, 200);
  assert.equal(await exitCode, 0);
});

test('more phones can wait than the pool has connections', async (t) => {
  const stage = await setStage(t);
  const api = await stage.serve();
  const [ana, ...friends] = await api.crowd(16);
  const held = [];
  for (const friend of friends) {
    await api.link(ana, friend);
    held.push(await stage.hold(api, friend));
  }
  await api.takeBreak(ana);
  for (const { reply } of held) assert.equal((await reply).inbox.notes.length, 1);
});
