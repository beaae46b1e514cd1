import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

/** Runs one statement on a connection of its own, and gives its rows. */
export async function queryOnce(url, text, values) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database beside the one in DATABASE_URL, which is itself left untouched. */
export async function createScratchDatabase() {
  const name = `legroom_scratch_${randomBytes(6).toString('hex')}`;
  await queryOnce(SERVER_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return { url: url.href, drop: () => queryOnce(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`) };
}
