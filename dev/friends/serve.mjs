// The Friends server for the browser preview: in memory, or on DATABASE_URL when that is set.
import cors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';

import { buildApp } from '../../server/src/http/app.js';
import { createLog } from '../../server/src/log.js';
import { createServer } from '../../server/src/server.js';
import { createMemoryBackend } from './memoryBackend.mjs';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const databaseUrl = process.env.DATABASE_URL;
const log = createLog().child({}, { level: 'warn' });
const app = databaseUrl
  ? await createServer({ databaseUrl, log })
  : buildApp({ service: createMemoryBackend().service, log });

app.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'PUT', 'POST', 'DELETE'] });
closeWithGrace({ logger: log }, async ({ err }) => {
  if (err) console.error(err);
  await app.close();
});

const address = await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT || 8787) });
console.log(`Friends server (${databaseUrl ? 'PostgreSQL' : 'in memory'}) at ${address}`);
