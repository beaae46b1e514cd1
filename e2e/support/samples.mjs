import { randomBytes, randomUUID } from 'node:crypto';
import { SECRET_HEADER, USER_ID_HEADER } from 'legroom-server/protocol';

/** Completed breaks on the hour from 09:55, `{ date: count }`. */
export const sampleBreaks = (counts) =>
  Object.entries(counts).flatMap(([date, length]) =>
    Array.from({ length }, (_, hour) => {
      const start = Date.parse(`${date}T09:55Z`) + hour * 3_600_000;
      const id = randomUUID();
      return {
        id,
        startedAt: new Date(start).toISOString(),
        endsAt: new Date(start + 300_000).toISOString(),
        status: 'completed',
        source: 'reminder',
        guidedPlayed: false,
        chimeNotificationId: `chime-${id}`,
      };
    }),
  );

/** A sample person who exists only on the server. Resolves to a function that calls it as them. */
export async function samplePerson(firstName) {
  const headers = {
    [USER_ID_HEADER]: randomUUID(),
    [SECRET_HEADER]: randomBytes(32).toString('hex'),
    'content-type': 'application/json',
  };
  const call = async (path, body = {}, method = 'POST') => {
    const request = { method, headers, body: JSON.stringify(body) };
    return (await fetch(`${process.env.FRIENDS_URL}/v1${path}`, request)).json();
  };
  await call('/me', { firstName }, 'PUT');
  return call;
}
