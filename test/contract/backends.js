import { createMemoryBackend } from '../../dev/friends/memoryBackend.mjs';
import { createScratchDatabase, queryOnce } from '../../server/test/support/database';
import { startProcess } from '../../server/test/support/process';
import { createBackend } from '../../src/services/friends/backend';

async function inMemory() {
  let skipped = 0;
  const now = () => Date.now() + skipped;
  return {
    backend: createMemoryBackend({ now }).backend,
    now,
    passMinutes: async (minutes) => (skipped += minutes * 60_000),
    close: async () => {},
  };
}

async function onPostgres() {
  const database = await createScratchDatabase();
  const server = await startProcess(require.resolve('../../server/src/main'), {
    DATABASE_URL: database.url,
  });
  return {
    backend: createBackend({ url: server.url, fetch }),
    now: Date.now,
    // The real server keeps the real time, so its rows grow older instead.
    passMinutes: (minutes) =>
      queryOnce(
        database.url,
        `UPDATE invites SET expires_at = expires_at - interval '${minutes} minutes';
         UPDATE notes SET sent_at = sent_at - interval '${minutes} minutes'`,
      ),
    close: () => server.stop().then(database.drop),
  };
}

export const BACKENDS = [
  ['in memory', inMemory],
  ['client, server and PostgreSQL', onPostgres],
];
