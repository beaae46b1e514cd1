import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { headersOf, newIdentity } from './identity.js';

/** Plain HTTP against a server. A reply is its JSON with `status` added. */
export function apiAt(url) {
  async function send(identity, route, body, headers) {
    const [method, path] = route.split(' ');
    const response = await fetch(`${url}/v1${path}`, {
      method,
      headers: {
        ...headersOf(identity),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }

  async function accepted(...request) {
    const reply = await send(...request);
    assert.equal(reply.status, 200, reply.message);
    return reply;
  }

  const api = {
    send,
    async join(firstName = 'Sam') {
      const identity = newIdentity();
      await accepted(identity, 'PUT /me', { firstName });
      return identity;
    },
    crowd: (size) => Promise.all(Array.from({ length: size }, () => api.join())),
    codeOf: async (identity) => (await accepted(identity, 'POST /invites')).invite.code,
    redeem: (identity, code, headers) => send(identity, 'POST /friends', { code }, headers),
    link: async (host, guest) => accepted(guest, 'POST /friends', { code: await api.codeOf(host) }),
    async pair() {
      const [ana, ben] = [await api.join('Ana'), await api.join('Ben')];
      await api.link(ana, ben);
      return [ana, ben];
    },
    friendsOf: async (identity) => (await accepted(identity, 'GET /friends')).friends,
    takeBreak: (identity, eventId = randomUUID()) =>
      send(identity, 'POST /first-breaks', { eventId, pronoun: 'her' }),
    noteIdsOf: async (identity) =>
      (await accepted(identity, 'GET /notes')).inbox.notes.map((note) => note.id),
    wait: (identity) => send(identity, 'GET /notes?wait=true'),
    health: async () => (await fetch(`${url}/health`)).status,
  };
  return api;
}

/** Counts replies by their refusal, and the accepted ones as `ok`. */
export function tally(replies) {
  const counts = {};
  for (const { refusal = 'ok' } of replies) counts[refusal] = (counts[refusal] ?? 0) + 1;
  return counts;
}
