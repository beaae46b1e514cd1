import { createRelay } from './core/relay.js';
import { createService } from './core/service.js';
import { buildApp } from './http/app.js';
import { openPostgresStore } from './postgres/store.js';

/** The whole server on PostgreSQL and its own relay, as a Fastify app that is yet to listen. */
export async function createServer({ databaseUrl, trustProxy, log, now }) {
  const store = await openPostgresStore(databaseUrl, log).catch((cause) => {
    const [problem] = (cause.message || cause.code).split('\n');
    throw new Error(`the database at DATABASE_URL is not usable: ${problem}`, { cause });
  });
  const service = createService({ store, pushChannel: createRelay({ store, now }), now });
  return buildApp({ service, log, trustProxy }).addHook('onClose', store.close);
}
