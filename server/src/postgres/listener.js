import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { connectionTo } from './database.js';

export const CHANNEL = 'legroom';
const HEARTBEAT_MS = 5000;
const RETRY_MS = 500;

/** Passes every process's announcements to `hear`, over one connection that mends itself. */
export async function listen(url, hear, log) {
  let isClosed = false;
  let client = await connect();

  // A connection that a firewall dropped says nothing until it is used.
  const endIfSilent = (probed) => probed.query('SELECT').catch(() => probed.end());
  const heartbeat = setInterval(() => endIfSilent(client), HEARTBEAT_MS);

  async function connect() {
    const fresh = new Client({ ...connectionTo(url), application_name: 'legroom listener' });
    fresh.on('error', () => fresh.end());
    fresh.on('notification', ({ payload }) => hear(JSON.parse(payload)));
    try {
      await fresh.connect();
      await fresh.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await fresh.end();
      throw error;
    }
    return fresh.once('end', reconnect);
  }

  async function reconnect() {
    if (isClosed) return;
    log.warn('Lost the connection to the database');
    let fresh;
    while (!fresh && !isClosed) {
      await sleep(RETRY_MS);
      fresh = await connect().catch(() => null);
    }
    if (isClosed) return fresh?.end();
    client = fresh;
    log.info('Connected to the database again');
    // Whatever was announced in the gap is lost, so every waiting phone has to look.
    hear({ friendsChanged: true });
  }

  return {
    async close() {
      isClosed = true;
      clearInterval(heartbeat);
      await client.end();
    },
  };
}
