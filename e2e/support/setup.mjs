import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createScratchDatabase } from '../../server/test/support/database.js';
import { PREVIEW_FOLDER, serve } from './browser.mjs';

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const [address] = line.match(/http:\S+$/) ?? [];
    if (address) return address;
  }
  throw new Error('The Friends server did not start');
}

/** Serves the built preview, and the real Friends server on a database of its own. */
export default async function setup() {
  const preview = await serve(PREVIEW_FOLDER);
  const database = await createScratchDatabase();
  const server = spawn(process.execPath, ['dev/friends/serve.mjs'], {
    env: { ...process.env, DATABASE_URL: database.url, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  process.env.PREVIEW_URL = preview.url;
  process.env.FRIENDS_URL = await addressOf(server);
  process.env.FRIENDS_DATABASE_URL = database.url;

  return async () => {
    preview.close();
    server.kill();
    await once(server, 'exit');
    await database.drop();
  };
}
