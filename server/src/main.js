import closeWithGrace from 'close-with-grace';

import { createLog } from './log.js';
import { createServer } from './server.js';
import { readSettings } from './settings.js';

try {
  const { host, port, ...settings } = readSettings(process.env);
  const log = createLog();
  const app = await createServer({ ...settings, log });
  closeWithGrace({ logger: log }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
  });
  await app.listen({ host, port });
} catch (error) {
  console.error(`Legroom's server cannot start: ${error.message}`);
  process.exit(1);
}
