import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { connectionTo } from './database.js';

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(url) {
  // Without the limits on a query's time: a migration, or the wait for one, may be long.
  const { connectionString, connectionTimeoutMillis } = connectionTo(url);
  await runner({
    databaseUrl: { connectionString, connectionTimeoutMillis },
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}
