import { Refusal } from 'legroom-server/protocol';
import { createMemoryBackend } from '../../dev/friends/memoryBackend.mjs';
import { MON, onboardedPhone, TUE } from '../support/phone';

const notesOn = (phone) => phone.deliveredOf('friend').map(({ body }) => body);
const listOn = (phone) => phone.stored('friends').list;

async function twoPhones() {
  const phones = {};
  const { backend } = createMemoryBackend({ now: () => phones.ana.now() });
  phones.ana = await onboardedPhone({ backend, settings: { firstName: 'Ana', pronoun: 'her' } });
  phones.ben = await onboardedPhone({ backend, settings: { firstName: 'Ben' } });
  return { ...phones, backend };
}

/** Ben's phone is left locked, so that it hears of things only when a test opens it. */
async function twoFriends() {
  const { ana, ben, backend } = await twoPhones();
  await ben.friends('redeemInvite', (await ana.friends('createInvite')).result.code);
  await ana.reopen();
  await ben.lock();
  return { ana, ben, backend };
}

test('with Friends off, a full day of use calls neither the server nor the keychain', async () => {
  const { ana } = await twoPhones();
  const calls = ana.watchCalls();
  for (let hour = 10; hour <= 17; hour += 1) {
    await ana.advanceTo(`${MON}T${hour}:00`);
    await ana.tapLatest();
    await ana.backgroundRefresh();
    await ana.restart();
  }
  expect(ana.breaks()).toHaveLength(8);
  expect(calls.filter((name) => /^(backend|secrets)/.test(name))).toEqual([]);
});

test('each day’s first break gives one note and a tick that a refresh keeps', async () => {
  const { ana, ben } = await twoFriends();
  await ana.finishBreak();
  await ana.finishBreak();
  await ben.backgroundRefresh();
  await ben.restart();
  expect(notesOn(ben)).toEqual(['Ana took her first break']);
  expect(listOn(ben)).toMatchObject([{ firstName: 'Ana', lastBreakDate: MON }]);

  await ana.advanceTo(`${TUE}T08:00`);
  await ana.finishBreak();
  await ben.reopen();
  expect(notesOn(ben)).toHaveLength(2);
});

test('a cancelled break, and one settled the next day, send nothing', async () => {
  const { ana, ben } = await twoFriends();
  await ana.act('takeBreak');
  await ana.act('cancelBreak');
  await ana.act('takeBreak');
  await ana.switchOffUntil(`${TUE}T08:00`);
  await ana.launch();
  await ben.reopen();
  expect(notesOn(ben)).toEqual([]);
});

test('a retry after a lost reply shows one note, even once the first was confirmed', async () => {
  const { ana, ben } = await twoFriends();
  ana.intercept = async (name, proceed) => {
    const reply = await proceed();
    if (name === 'backend.sendFirstBreak') throw new Refusal('offline');
    return reply;
  };
  await ana.finishBreak();
  await ben.backgroundRefresh();
  expect(ana.stored('friends').queuedEvent).not.toBeNull();

  ana.mend();
  await ana.advanceTo(`${MON}T08:06`);
  await ben.reopen();
  expect(ana.stored('friends').queuedEvent).toBeNull();
  expect(notesOn(ben)).toHaveLength(1);
});

test.each([
  [`${MON}T23:59`, 1],
  [`${TUE}T00:00`, 0],
])('killed with an event queued and opened at %s: %i notes', async (time, count) => {
  const { ana, ben } = await twoFriends();
  await ana.setOnline(false);
  await ana.finishBreak();
  await ana.switchOffUntil(time);
  await ana.setOnline(true);
  await ana.launch();
  await ben.reopen();
  expect(notesOn(ben)).toHaveLength(count);
  expect(ana.stored('friends').queuedEvent).toBeNull();
});

test('a server that hangs does not hold up a break', async () => {
  const { ana } = await twoFriends();
  ana.intercept = (name, proceed) => (/^backend/.test(name) ? new Promise(() => {}) : proceed());
  await ana.app().actions.saveSettings({ guidedMusic: false });
  await ana.app().actions.takeBreak();
  expect(ana.pendingOf('chime')).toHaveLength(1);
});

test('a new name reaches friends, and removal is mutual', async () => {
  const { ana, ben } = await twoFriends();
  await ana.act('saveSettings', { firstName: 'Anabel' });
  await ben.reopen();
  expect(listOn(ben)).toMatchObject([{ firstName: 'Anabel' }]);

  await ben.friends('removeFriend', listOn(ben)[0].friendUserId);
  await ana.reopen();
  expect([listOn(ana), listOn(ben)]).toEqual([[], []]);
});

test('a friend added while a listFriends response is in flight appears without a wake', async () => {
  const { ana, ben } = await twoPhones();
  const { code } = (await ana.friends('createInvite')).result;
  await ana.lock();

  let isRedeemed = false;
  ana.intercept = async (callName, proceed) => {
    const response = await proceed();
    if (callName === 'backend.listFriends' && !isRedeemed) {
      isRedeemed = true;
      await ben.friends('redeemInvite', code);
    }
    return response;
  };
  await ana.unlock();
  // Lets the long poll's promise chain finish, which `settle` does not wait for.
  await new Promise(setImmediate);

  expect(listOn(ana)).toMatchObject([{ firstName: 'Ben' }]);
});

test('a failing server keeps the cached list, and does not read as offline', async () => {
  const { ana } = await twoFriends();
  ana.intercept = (name, proceed) =>
    /^backend/.test(name) ? Promise.reject(new Refusal('unavailable')) : proceed();
  await ana.reopen();
  expect(ana.appState().friendsLink.problem).toBe('unavailable');
  expect(listOn(ana)).toHaveLength(1);
});

test.each([
  ['turning Friends off', (phone) => phone.friends('turnOff')],
  ['erasing all data', (phone) => phone.act('eraseEverything')],
])('offline, %s stops sharing at once and deletes the record later', async (_, leave) => {
  const { ana, ben } = await twoFriends();
  await ana.setOnline(false);
  await ana.finishBreak();
  await leave(ana);
  await ana.restart();
  expect(ana.stored('friends')).toMatchObject({ status: 'leaving', list: [], queuedEvent: null });

  await ana.setOnline(true);
  await ben.reopen();
  expect([ana.stored('friends').status, ana.state.keychain]).toEqual(['off', {}]);
  expect([listOn(ben), notesOn(ben)]).toEqual([[], []]);
});

test('a failed keychain read never makes a new identity', async () => {
  const { ana } = await twoFriends();
  const keychain = { ...ana.state.keychain };
  ana.disk.delete('legroom.friends');
  ana.failCalls((name) => name === 'secrets.read');
  await ana.restart();
  expect(await ana.friends('createInvite')).toEqual({ refusal: 'phone' });
  expect(ana.state.keychain).toEqual(keychain);
});

test('an identity that outlives a reinstall gets its friends back', async () => {
  const { ana } = await twoFriends();
  ana.disk.clear();
  await ana.restart();
  await ana.act('finishOnboarding', { firstName: 'Ana' });
  await ana.friends('createInvite');
  expect(listOn(ana)).toMatchObject([{ firstName: 'Ben' }]);
});

test('a list that outlives its identity turns Friends off, and says why', async () => {
  const { ana } = await twoFriends();
  ana.state.keychain = {};
  await ana.restart();
  expect(ana.stored('friends').status).toBe('off');
  expect(ana.appState().friendsLink.problem).toBe('identityLost');
});

test('a phone that the server has forgotten registers again', async () => {
  const { ana, backend } = await twoFriends();
  await backend.deleteMe(JSON.parse(ana.state.keychain['legroom.identity']));
  expect((await ana.friends('createInvite')).result.code).toHaveLength(6);
});
