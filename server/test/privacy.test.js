import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { setStage } from './support/stage.js';

const DAY_MS = 86_400_000;

test('the privacy page lists exactly the stored columns', async (t) => {
  const stage = await setStage(t);
  await stage.serve();
  const columns = await stage.query(`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'migrations'`);
  const page = await readFile(new URL('../../docs/privacy.md', import.meta.url), 'utf8');
  const section = page.split(/^## /m).find((text) => text.startsWith('On the server'));
  const listed = section.match(/(?<=^\| `)\w+\.\w+/gm);
  assert.deepEqual(listed.sort(), columns.map(({ name }) => name).sort());
});

test('a secret is stored only as its hash', async (t) => {
  const stage = await setStage(t);
  const { secret } = await (await stage.serve()).join();
  assert.equal(
    (await stage.query('SELECT FROM users WHERE secret_hash = sha256($1)', [secret])).length,
    1,
  );
  assert.ok(!(await stage.dump()).includes(secret));
});

test("no row holds a deleted user's id or name", async (t) => {
  const stage = await setStage(t);
  const api = await stage.serve();
  const leaver = await api.join('Anaïs');
  const [ben, cai] = await api.crowd(2);
  await api.link(leaver, ben);
  await api.link(cai, leaver);
  await api.codeOf(leaver);
  for (const sender of [leaver, ben, cai]) await api.takeBreak(sender);
  const traces = new RegExp(`${leaver.userId}|Anaïs`);
  assert.match(await stage.dump(), traces);

  await api.send(leaver, 'DELETE /me');
  assert.doesNotMatch(await stage.dump(), traces);
});

test('codes and notes are swept at 24 hours, however many there are', async (t) => {
  const stage = await setStage(t);
  const start = Date.now();
  const api = await stage.serve({ now: () => start });
  const [ana] = await api.pair();
  await api.takeBreak(ana);
  await stage.query(
    `WITH crowd AS (
       INSERT INTO users SELECT gen_random_uuid(), '', 'Sam' FROM generate_series(1, 6000) RETURNING id
     ) INSERT INTO invites SELECT id, id, $1 FROM crowd`,
    [new Date(start + DAY_MS)],
  );
  async function leftAt(time) {
    await stage.serve({ now: () => time });
    const rowsOf = async (table) => (await stage.query(`SELECT FROM ${table}`)).length;
    return [await rowsOf('invites'), await rowsOf('notes'), await rowsOf('friendships')];
  }
  assert.deepEqual(await leftAt(start + DAY_MS - 1), [6001, 1, 2]);
  assert.deepEqual(await leftAt(start + DAY_MS), [0, 0, 2]);
});

test('the log names no caller, even when PostgreSQL quotes one in an error', async (t) => {
  const stage = await setStage(t);
  const api = await stage.serve();
  const atStart = api.output();
  const [ana, ben] = await api.pair();
  await api.takeBreak(ana);
  await api.send(ana, `DELETE /friends/${ben.userId}`);
  await api.send(ana, `GET /users/${ben.userId}`);
  await api.send(ana, 'PUT /me', '{"firstName": Ana}');
  await api.send({ ...ana, secret: ben.secret }, 'GET /friends');
  assert.equal(api.output(), atStart);

  await stage.query(`ALTER TABLE users ADD CHECK (first_name <> 'Anaïs')`);
  const reply = await api.send(ana, 'PUT /me', { firstName: 'Anaïs' });
  assert.deepEqual(reply, { status: 500, refusal: 'unavailable', message: 'Internal error' });
  const logged = api.output().slice(atStart.length);
  assert.equal(JSON.parse(logged).err.code, '23514');
  assert.doesNotMatch(logged, new RegExp(`${ana.userId}|${ana.secret}|Anaïs|127\\.0\\.0\\.1`));
});
