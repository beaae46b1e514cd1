import { allCounts } from '../../src/rules/history';
import { RECORDS } from '../../src/services/storage/table';
import fixture from '../fixtures/storage-v1.json';
import { MON, newPhone, onboardedPhone } from '../support/phone';

const NAMES = Object.keys(RECORDS);
const dataOf = (name) => fixture[`legroom.${name}`].data;

async function phoneWithFixture(replacements = {}) {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  const disk = new Map([...entries, ...Object.entries(replacements)]);
  const phone = await newPhone({ disk, permission: 'granted' });
  await phone.app().openHistory();
  return phone;
}

test('format 1 opens whole', async () => {
  const phone = await phoneWithFixture();
  expect(phone.appState().unreadable).toEqual({});
  for (const name of NAMES) expect(phone.appState()[name]).toEqual(dataOf(name));
  expect(phone.pendingOf('chime')).toMatchObject([{ id: 'chime-b3' }]);
});

describe.each(NAMES)('the %s record', (name) => {
  const key = `legroom.${name}`;

  test.each([
    ['truncated', JSON.stringify(fixture[key]).slice(0, 40), 'damaged'],
    ['emptied', '', 'damaged'],
    ['null', 'null', 'damaged'],
    ['of the wrong shape', '{"version":1,"data":{"breaks":7}}', 'damaged'],
    ['from a newer format', JSON.stringify({ version: 2, data: dataOf(name) }), 'newer'],
  ])('%s is reported and kept, and the rest loads', async (_, text, fault) => {
    const phone = await phoneWithFixture({ [key]: text });
    expect(phone.appState()).toMatchObject({ phase: 'ready', unreadable: { [name]: fault } });
    const other = name === 'settings' ? 'session' : 'settings';
    expect(phone.appState()[other]).toEqual(dataOf(other));
    expect(phone.disk.get(key)).toBe(text);

    await phone.act('acknowledgeUnreadable', name);
    await phone.restart();
    const aside = [...phone.disk].filter(([each]) => each.startsWith(`legroom.aside.${name}.`));
    expect(aside.map(([, value]) => value)).toEqual([text]);
    expect(phone.appState().unreadable).toEqual({});
  });
});

test('one bad break does not take the others with it', async () => {
  const { breaks } = dataOf('activity');
  const data = { breaks: [{ id: 3 }, ...breaks], handledTaps: [] };
  const phone = await phoneWithFixture({
    'legroom.activity': JSON.stringify({ version: 1, data }),
  });
  expect(phone.appState().activity.breaks).toEqual(breaks);
});

test('an unreadable record is not overwritten unless its copy was saved', async () => {
  const phone = await phoneWithFixture({ 'legroom.activity': '{"vers' });
  phone.failCalls((name, key) => name === 'storage.setItem' && key.includes('aside'));
  expect(await phone.act('takeBreak')).toBe(false);
  expect(phone.disk.get('legroom.activity')).toBe('{"vers');
});

test('unreadable settings leave the reminders standing', async () => {
  const phone = await onboardedPhone();
  phone.disk.set('legroom.settings', '');
  await phone.restart();
  expect(phone.pending()).toHaveLength(40);
});

test('a failed read is not taken for an empty phone', async () => {
  const phone = await onboardedPhone();
  phone.failCalls((name) => name === 'storage.getItem');
  await phone.restart();
  expect([phone.appState().phase, phone.pending().length]).toEqual(['unavailable', 40]);

  phone.mend();
  await phone.reopen();
  expect(phone.appState()).toMatchObject({ phase: 'ready', settings: { onboarded: true } });
});

test('a failed save says so, and changes neither the settings nor the reminders', async () => {
  const phone = await onboardedPhone();
  const before = phone.pending();
  phone.failCalls((name) => name === 'storage.setItem');
  expect(await phone.act('saveSettings', { cadenceMinutes: 30 })).toBe(false);
  expect(phone.appState()).toMatchObject({ saveFailed: true, settings: { cadenceMinutes: 60 } });
  expect(phone.pending()).toEqual(before);
});

test.each([1, 2, 3, 4])('old breaks fold into counts, killed at write %i or not', async (nth) => {
  const phone = await onboardedPhone();
  await phone.finishBreak();
  await phone.finishBreak();
  await phone.switchOffUntil('2027-04-20T08:00');

  let writes = 0;
  phone.intercept = (name, proceed) =>
    name === 'storage.setItem' && (writes += 1) === nth ? phone.kill() : proceed();
  await phone.launch();
  await phone.launch();

  expect(phone.breaks()).toEqual([]);
  expect(allCounts(phone.stored('history'), [])).toEqual({ [MON]: 2 });
  if (nth !== 3) expect(phone.stored('history')).toEqual({ breaks: [], counts: { [MON]: 2 } });
});

test('erasing cancels every notification and leaves nothing personal', async () => {
  const phone = await phoneWithFixture({ 'legroom.aside.settings.1': 'José' });
  await phone.act('eraseEverything');
  expect(phone.pending()).toEqual([]);
  expect(phone.appState().settings.onboarded).toBe(false);
  expect([...phone.disk.keys()]).toEqual(['legroom.friends']);
  expect(phone.disk.get('legroom.friends')).not.toMatch(/José|美咲|2027/);
});
