import { atStartOf, inOneHour } from '../../src/rules/pause';
import { FRI, local, MON, onboardedPhone, THU, TUE, WED, WHOLE_DAY } from '../support/phone';

const without = (time) => WHOLE_DAY.filter((each) => each !== time);
const startOf = (date) => atStartOf(new Date(`${date}T12:00`));
const quiet = (startTime, endTime) => ({
  label: '',
  startTime,
  endTime,
  weekdays: [1, 2, 3, 4, 5],
});

async function leftAlone(phone, until) {
  await phone.kill();
  await phone.advanceTo(`${until}T23:00`);
}

test('lunch from 12:00 to 13:00, and a Friday that ends at 12:00', async () => {
  const phone = await onboardedPhone({
    settings: {
      quietTimes: [quiet('12:00', '13:00')],
      dayHours: [{ startTime: '09:00', endTime: '12:00', weekdays: [5] }],
    },
  });
  await leftAlone(phone, FRI);
  expect(phone.remindersOn(MON)).toEqual(without('12:55'));
  expect(phone.remindersOn(FRI)).toEqual(['09:55', '10:55', '11:55']);
});

test('a quiet time includes its start, excludes its end, and holds for sessions', async () => {
  const phone = await onboardedPhone({ settings: { quietTimes: [quiet('10:55', '11:55')] } });
  await phone.advanceTo(`${MON}T10:00`);
  await phone.act('startSession');
  await leftAlone(phone, MON);
  expect(phone.remindersOn(MON)).toEqual(without('10:55'));
});

test('paused for one hour, app killed', async () => {
  const phone = await onboardedPhone({ now: `${MON}T09:30` });
  await phone.act('pause', inOneHour(phone.now()));
  await leftAlone(phone, MON);
  expect(phone.remindersOn(MON)).toEqual(without('09:55'));
});

test('"Rest of today" on Wednesday at 11:00, app killed', async () => {
  const phone = await onboardedPhone({ now: `${WED}T11:00` });
  await phone.act('pause', startOf(THU));
  await leftAlone(phone, '2027-01-20');
  expect(local(phone.delivered()[0].at)).toBe(`${THU}T09:55`);
  expect(phone.remindersOn('2027-01-20')).toEqual(WHOLE_DAY);
});

test('paused for three weeks, app killed', async () => {
  const phone = await onboardedPhone();
  await phone.act('pause', startOf('2027-02-01'));
  await leftAlone(phone, '2027-02-01');
  expect(phone.delivered()).toHaveLength(8);
  expect(phone.remindersOn('2027-02-01')).toEqual(WHOLE_DAY);
});

test('a pause until a date ends at midnight where the phone then is', async () => {
  setZone('Asia/Tokyo');
  const phone = await onboardedPhone();
  await phone.act('pause', startOf(WED));
  setZone('America/New_York');
  await phone.reopen();
  expect(local(phone.pending()[0].fireAt)).toBe(`${WED}T09:55`);
});

test('paused until resumed, with a session at 10:00 on a Tuesday', async () => {
  const phone = await onboardedPhone();
  await phone.act('pause', null);
  await phone.advanceTo(`${TUE}T10:00`);
  await phone.act('startSession');
  await leftAlone(phone, FRI);
  expect(phone.delivered()).toHaveLength(4);
  expect(phone.remindersOn(TUE)).toEqual(['10:55', '11:55', '12:55', '13:55']);

  await phone.launch();
  await phone.act('resume');
  await phone.setClock(`${FRI}T08:00`);
  expect(phone.pending().filter(({ repeats }) => repeats)).toHaveLength(40);
});

describe('a break from 10:47 to 10:52', () => {
  async function onBreak(settings) {
    const phone = await onboardedPhone({ settings });
    await phone.advanceTo(`${MON}T10:47`);
    await phone.act('takeBreak');
    return phone;
  }

  test('with skipping on, drops only that day’s 10:55', async () => {
    const phone = await onBreak({ skipAfterBreak: true });
    await leftAlone(phone, '2027-01-18');
    expect(phone.remindersOn(MON)).toEqual(without('10:55'));
    expect(phone.remindersOn('2027-01-18')).toEqual(WHOLE_DAY);
  });

  test('gives the 10:55 back when it is cancelled', async () => {
    const phone = await onBreak({ skipAfterBreak: true });
    await phone.act('cancelBreak');
    await leftAlone(phone, MON);
    expect(phone.remindersOn(MON)).toEqual(WHOLE_DAY);
  });

  test('drops nothing by default', async () => {
    const phone = await onBreak();
    await leftAlone(phone, MON);
    expect(phone.remindersOn(MON)).toEqual(WHOLE_DAY);
  });
});
