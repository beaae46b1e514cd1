import { homeState } from '../../src/rules/homeState';
import { MON, onboardedPhone, SAT, SUN } from '../support/phone';

async function sessionFrom(now, settings) {
  const phone = await onboardedPhone({ now, settings });
  await phone.act('startSession');
  return phone;
}

test('from 22:30 it crosses midnight, starting on the whole minute', async () => {
  const phone = await sessionFrom(`${SAT}T22:30:41`);
  await phone.kill();
  await phone.advanceTo(`${SUN}T12:00`);
  expect(phone.remindersOn(SAT)).toEqual(['23:25']);
  expect(phone.remindersOn(SUN)).toEqual(['00:25', '01:25', '02:25']);
  expect(phone.delivered()[0].at).toBe(`${SAT}T23:25:00.000Z`);
});

test('at 35 minutes, the reminder at exactly four hours fires, and the session ends', async () => {
  const phone = await sessionFrom(`${SUN}T10:00`, { cadenceMinutes: 35 });
  await phone.advanceTo(`${SUN}T20:00`);
  await phone.reopen();
  expect(phone.remindersOn(SUN).at(-1)).toBe('14:00');
  expect(phone.stored('session').status).toBe('ended');
});

test('it lasts four real hours on the night that the clocks change', async () => {
  const phone = await sessionFrom('2027-03-28T00:00');
  await phone.advanceTo('2027-03-28T12:00');
  expect(phone.remindersOn('2027-03-28')).toEqual(['00:55', '02:55', '03:55', '04:55']);
});

test('it survives a restart, cannot be started twice, and ending it cancels the rest', async () => {
  const phone = await sessionFrom(`${SUN}T10:00`);
  const started = phone.stored('session');
  await phone.advanceTo(`${SUN}T11:00`);
  await phone.restart();
  await phone.act('startSession');
  expect(phone.appState().session).toEqual(started);

  await phone.act('endSession');
  await phone.advanceTo(`${SUN}T20:00`);
  expect(phone.stored('session').status).toBe('cancelled');
  expect(phone.remindersOn(SUN)).toEqual(['10:55']);
});

test('a new cadence counts from the start of the session', async () => {
  const phone = await sessionFrom(`${SUN}T10:00`);
  await phone.advanceTo(`${SUN}T10:40`);
  await phone.act('saveSettings', { cadenceMinutes: 90 });
  await phone.advanceTo(`${SUN}T20:00`);
  expect(phone.remindersOn(SUN)).toEqual(['11:25', '12:55']);
});

test.each([
  ['10:10', ['10:55'], true],
  ['10:11', ['10:55', '11:06'], false],
])('started at %s in working hours, the next are %j', async (time, expected, covered) => {
  const phone = await sessionFrom(`${MON}T${time}`);
  expect(homeState(phone.appState(), phone.now()).covered).toBe(covered);
  // A wake just after the 10:55 must not bring back the one that it displaced.
  await phone.advanceTo(`${MON}T10:56`);
  await phone.reopen();
  await phone.advanceTo(`${MON}T11:30`);
  expect(phone.remindersOn(MON)).toEqual(expected);
});
