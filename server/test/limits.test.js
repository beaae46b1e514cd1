import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tally } from './support/api.js';
import { newIdentity } from './support/identity.js';
import { setStage } from './support/stage.js';

const WRONG_CODE = 'OOOOOO';
const from = (address) => ({ 'x-forwarded-for': address });
const impostorOf = ({ userId }) => ({ ...newIdentity(), userId });
const times = async (count, act) =>
  tally(await Promise.all(Array.from({ length: count }, (_, i) => act(i))));

/** Eleven users guess ten times each, which is ten more than one address may. */
async function guessAsCrowd(api, headersFor) {
  const crowd = await api.crowd(11);
  return times(110, (i) => api.redeem(crowd[i % 11], WRONG_CODE, headersFor(i)));
}

test('behind a trusted proxy', async (t) => {
  const api = await (await setStage(t)).serve({ trustProxy: 'loopback' });
  const freshCode = async () => api.codeOf(await api.join());

  await t.test('ten wrong codes stop a user, but not a colleague, and use up no code', async () => {
    const [guesser, colleague] = await api.crowd(2);
    const guesses = await times(30, () => api.redeem(guesser, WRONG_CODE));
    assert.deepEqual(guesses, { codeNotFound: 10, tooManyTries: 20 });
    const code = await freshCode();
    assert.equal((await api.redeem(guesser, code)).status, 429);
    assert.equal((await api.redeem(colleague, code)).status, 200);
  });

  await t.test('new users and forged addresses buy no more guesses', async () => {
    const guesses = await guessAsCrowd(api, (i) => from(`198.51.100.${i}, 192.0.2.1`));
    assert.deepEqual(guesses, { codeNotFound: 100, tooManyTries: 10 });
    const elsewhere = await api.redeem(await api.join(), await freshCode(), from('192.0.2.2'));
    assert.equal(elsewhere.status, 200);
  });

  await t.test("a stranger at the same address spends nothing in a user's name", async () => {
    const ana = await api.join();
    const code = await freshCode();
    for (const act of [
      (caller) => api.redeem(caller, code),
      (caller) => api.takeBreak(caller),
      (caller) => api.send(caller, 'PUT /me', { firstName: 'Anna' }),
    ]) {
      assert.deepEqual(await times(110, () => act(impostorOf(ana))), { unauthorized: 110 });
      assert.equal((await act(ana)).status, 200);
    }
  });

  await t.test('sending and renaming are limited for each user', async () => {
    const [ana, ben] = await api.pair();
    const rename = (caller) => api.send(caller, 'PUT /me', { firstName: 'Sam' });
    assert.deepEqual(await times(31, () => api.takeBreak(ana)), { ok: 30, tooManyTries: 1 });
    assert.deepEqual(await times(61, () => rename(ana)), { ok: 60, tooManyTries: 1 });
    assert.deepEqual(tally([await api.takeBreak(ben), await rename(ben)]), { ok: 2 });
  });

  await t.test('a network that has registered a thousand can still rename', async () => {
    const register = (identity, i) =>
      api.send(identity, 'PUT /me', { firstName: 'Sam' }, from(`2001:db8::${i}`));
    for (let batch = 0; batch < 10; batch += 1) {
      assert.deepEqual(await times(100, (i) => register(newIdentity(), i)), { ok: 100 });
    }
    assert.equal((await register(newIdentity(), 999)).status, 429);
    assert.equal((await register(await api.join(), 999)).status, 200);
  });
});

test('by default a forwarded address is not believed', async (t) => {
  const api = await (await setStage(t)).serve();
  const guesses = await guessAsCrowd(api, (i) => from(`198.51.100.${i}`));
  assert.deepEqual(guesses, { codeNotFound: 100, tooManyTries: 10 });
});
