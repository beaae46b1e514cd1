import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { headersOf } from './support/identity.js';
import { setStage } from './support/stage.js';

const BAD_REQUESTS = [
  ['malformed JSON', 400, /not valid JSON/, 'PUT /me', '{"firstName":'],
  ['a poisoned prototype', 400, /not valid JSON/, 'PUT /me', '{"firstName":"A","__proto__":{}}'],
  ['a 1 MB body', 413, /too large/, 'PUT /me', { firstName: 'a'.repeat(2 ** 20) }],
  ['a null body', 400, /must be object/, 'PUT /me', 'null'],
  ['no body', 400, /must be object/, 'POST /friends'],
  ['XML', 415, /Media Type/, 'PUT /me', '<a/>', { 'content-type': 'text/xml' }],
  ['a number for a name', 400, /firstName must be string/, 'PUT /me', { firstName: 7 }],
  ['a NUL in a name', 400, /badCharacters/, 'PUT /me', { firstName: 'A\0na' }],
  ['a lone surrogate in a name', 400, /badCharacters/, 'PUT /me', { firstName: 'Ana\uD83D' }],
  ['a NUL in a code', 400, /6 letters or digits/, 'POST /friends', { code: 'ABC23\0' }],
  ['a bad friend id', 400, /friendUserId/, "DELETE /friends/1'OR'1"],
  ['a long friend id', 414, /param/, `DELETE /friends/${'a'.repeat(200)}`],
  ['a broken escape in the path', 400, /url/, 'DELETE /friends/%E0%A4%A'],
  ['a bad event id', 400, /eventId/, 'POST /first-breaks', { eventId: '1', pronoun: 'her' }],
  [
    'free text for a pronoun',
    400,
    /pronoun/,
    'POST /first-breaks',
    { eventId: randomUUID(), pronoun: 'a' },
  ],
  ['a bad note id', 400, /ids\/0/, 'POST /notes/confirm', { ids: ['{}'] }],
  ['a bad wait', 400, /wait/, 'GET /notes?wait=9999'],
  ['a bad user id', 400, /legroom-user-id/, 'GET /friends', undefined, { 'legroom-user-id': '1' }],
  ['a short secret', 400, /legroom-secret/, 'GET /friends', undefined, { 'legroom-secret': 'ab' }],
  ['an unknown route', 404, /No such route/, 'GET /users'],
];

test('bad input', async (t) => {
  const stage = await setStage(t);
  const api = await stage.serve();
  const [ana] = await api.pair();
  const before = await stage.dump();

  for (const [name, status, cause, ...request] of BAD_REQUESTS) {
    await t.test(`${name} gets a ${status} that names the cause`, async () => {
      const { message, ...reply } = await api.send(ana, ...request);
      assert.deepEqual(reply, { status, refusal: 'invalid' });
      assert.match(message, cause);
    });
  }

  await t.test('none of it changed a row', async () => assert.equal(await stage.dump(), before));
});

test('replies are closed to caches and to web pages', async (t) => {
  const api = await (await setStage(t)).serve();
  const { headers } = await fetch(`${api.url}/v1/friends`, {
    headers: { ...headersOf(await api.join()), origin: 'http://localhost:8081' },
  });
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('access-control-allow-origin'), null);
});
