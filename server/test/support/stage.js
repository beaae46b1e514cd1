import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { Client } from 'pg';

import { createLog } from '../../src/log.js';
import { createServer } from '../../src/server.js';
import { apiAt } from './api.js';
import { createScratchDatabase, queryOnce } from './database.js';
import { startProcess } from './process.js';
import { startProxy } from './proxy.js';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** A scratch database and what a test starts on it, all cleared away after the test `t`. */
export async function setStage(t) {
  const database = await createScratchDatabase();
  const cleanUps = [database.drop];
  t.after(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });
  const query = (text, values) => queryOnce(database.url, text, values);

  const untilSession = (condition, values) =>
    eventually(async () => {
      const ours = 'SELECT FROM pg_stat_activity WHERE datname = current_database()';
      return (await query(`${ours} AND ${condition}`, values)).length > 0;
    });

  return {
    databaseUrl: database.url,
    query,

    /** A server inside the test's process. */
    async serve(options) {
      let output = '';
      const log = createLog({ write: (line) => (output += line) });
      const app = await createServer({ databaseUrl: database.url, log, ...options });
      cleanUps.push(() => app.close());
      const url = await app.listen({ host: '127.0.0.1', port: 0 });
      return { ...apiAt(url), url, output: () => output };
    },

    /** A server as `npm start` runs it. */
    async spawn(env) {
      const server = await startProcess(MAIN, { DATABASE_URL: database.url, ...env });
      cleanUps.push(server.stop);
      return { ...apiAt(server.url), ...server };
    },

    async proxyDatabase() {
      const proxy = await startProxy(database.url);
      cleanUps.push(proxy.close);
      return proxy;
    },

    /** Starts a wait for notes, and resolves once the server has found none and holds it. */
    async hold(api, identity) {
      const [{ since }] = await query('SELECT now()::text AS since');
      const reply = api.wait(identity);
      await untilSession(`state = 'idle' AND query ~ 'SELECT event_id' AND query_start > $1`, [
        since,
      ]);
      return { reply };
    },

    /** Takes the lock of `statement`, to stop a request half-way. */
    async block(statement) {
      const client = new Client(database.url);
      await client.connect();
      cleanUps.push(() => client.end());
      await client.query(`BEGIN; ${statement}`);
      return {
        untilHit: () => untilSession(`wait_event_type = 'Lock'`),
        release: () => client.query('ROLLBACK'),
      };
    },

    /** Every row of every table, as text. */
    async dump() {
      const [{ xml }] = await query(`SELECT schema_to_xml('public', true, false, '') AS xml`);
      return xml;
    },
  };
}

export async function eventually(isSo) {
  for (let tries = 0; tries < 500; tries += 1) {
    if (await isSo()) return;
    await sleep(20);
  }
  assert.fail(`Never came true: ${isSo}`);
}
