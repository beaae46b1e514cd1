import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import which from 'which';

export const launchOptions = { executablePath: process.env.CHROMIUM || which.sync('chromium') };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Europe/London',
  locale: 'en-GB',
};

export const PREVIEW_FOLDER = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Serves a web export on a free loopback port. */
export async function serve(folder) {
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
