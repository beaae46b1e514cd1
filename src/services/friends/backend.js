import {
  HOLD_MS,
  REFUSAL_STATUS,
  Refusal,
  SECRET_HEADER,
  USER_ID_HEADER,
} from 'legroom-server/protocol';

const TIMEOUT_MS = 10_000;

/** The Friends server's calls, as docs/api.md lists them. Each fails only with a Refusal. */
export function createBackend({ url, fetch }) {
  const root = `${url.replace(/\/+$/, '')}/v1`;

  async function call(identity, method, path, { body, answer, holdMs = 0, signal } = {}) {
    const request = {
      method,
      headers: {
        [USER_ID_HEADER]: identity.userId,
        [SECRET_HEADER]: identity.secret,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      // Following a redirect would hand the secret to whoever it names.
      redirect: 'manual',
    };
    const text = await withinDeadline(holdMs + TIMEOUT_MS, signal, async (deadline) => {
      const response = await fetch(root + path, { ...request, signal: deadline });
      return response.text();
    });
    return readReply(text, answer);
  }

  async function command(identity, method, path, body) {
    await call(identity, method, path, { body, answer: 'done' });
  }

  return {
    register: (identity, firstName) =>
      call(identity, 'PUT', '/me', { body: { firstName }, answer: 'registration' }),
    deleteMe: (identity) => command(identity, 'DELETE', '/me'),
    createInvite: (identity) => call(identity, 'POST', '/invites', { body: {}, answer: 'invite' }),
    redeemInvite: (identity, code) =>
      call(identity, 'POST', '/friends', { body: { code }, answer: 'friend' }),
    listFriends: (identity) => call(identity, 'GET', '/friends', { answer: 'friends' }),
    removeFriend: (identity, friendUserId) =>
      command(identity, 'DELETE', `/friends/${encodeURIComponent(friendUserId)}`),
    sendFirstBreak: (identity, { eventId, pronoun }) =>
      command(identity, 'POST', '/first-breaks', { eventId, pronoun }),
    collectNotes: (identity, { wait = false, signal } = {}) =>
      call(identity, 'GET', `/notes?wait=${wait}`, {
        answer: 'inbox',
        holdMs: wait ? HOLD_MS : 0,
        signal,
      }),
    confirmNotes: (identity, ids) => command(identity, 'POST', '/notes/confirm', { ids }),
  };
}

/** Runs `exchange`, which is 'offline' once it fails, `ms` pass or the caller's signal aborts. */
async function withinDeadline(ms, signal, exchange) {
  if (signal?.aborted) throw new Refusal('offline');
  const deadline = new AbortController();
  const giveUp = () => deadline.abort();
  const timer = setTimeout(giveUp, ms);
  signal?.addEventListener('abort', giveUp);
  try {
    return await new Promise((resolve, reject) => {
      deadline.signal.addEventListener('abort', () => reject(deadline.signal.reason));
      exchange(deadline.signal).then(resolve, reject);
    });
  } catch (cause) {
    throw new Refusal('offline', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
}

// The status proves nothing: a captive portal says 200 and a proxy may say 401.
function readReply(text, answer) {
  const reply = parseJson(text);
  if (reply?.[answer]) return reply[answer];
  const isOurs = Object.keys(REFUSAL_STATUS).includes(reply?.refusal);
  throw new Refusal(isOurs ? reply.refusal : 'unavailable');
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
