import { countByDate } from '../../src/rules/history';
import { local, MON, onboardedPhone, SAT, TUE } from '../support/phone';

async function remindedPhone(options) {
  const phone = await onboardedPhone(options);
  await phone.advanceTo(`${MON}T09:56`);
  return phone;
}

describe.each(['ios', 'android'])('on %s', (system) => {
  test('killed, tapped, and opened again at 10:20: exactly one break', async () => {
    const phone = await remindedPhone({ system });
    await phone.kill();
    await phone.tapLatest();
    expect(phone.appState().routeToOpen).toBe('Break');
    await phone.kill();
    await phone.advanceTo(`${MON}T10:20`);
    await phone.launch();

    expect(phone.breaks()).toMatchObject([{ source: 'reminder', status: 'completed' }]);
    expect(phone.appState().routeToOpen).toBeNull();
  });

  test('a clock set back leaves five minutes at most, and the chime follows', async () => {
    const phone = await remindedPhone({ system });
    await phone.tapLatest();
    await phone.setClock(`${MON}T07:00`);
    expect(local(phone.breaks()[0].endsAt)).toBe(`${MON}T07:05`);
    expect(phone.pendingOf('chime').map(({ fireAt }) => local(fireAt))).toEqual([`${MON}T07:05`]);
  });

  test('a clock set past the end completes the break once, and leaves no chime', async () => {
    const phone = await remindedPhone({ system });
    await phone.tapLatest();
    await phone.setClock(`${MON}T10:30`);
    await phone.setClock(`${MON}T09:58`);
    expect(phone.breaks()).toMatchObject([{ status: 'completed' }]);
    expect(phone.pendingOf('chime')).toEqual([]);
  });
});

test('an old reminder starts five minutes from the tap; tapping it again starts nothing', async () => {
  const phone = await remindedPhone();
  const { id } = phone.delivered()[0];
  await phone.advanceTo(`${MON}T10:40`);
  await phone.tap(id);
  await phone.advanceTo(`${MON}T10:50`);
  await phone.tap(id);
  expect(phone.breaks().map(({ endsAt }) => local(endsAt))).toEqual([`${MON}T10:45`]);

  await phone.advanceTo('2027-01-18T09:56');
  await phone.tap(id);
  expect(phone.breaks()).toHaveLength(2);
});

test('a tap, or the button, during a break opens that break', async () => {
  const phone = await remindedPhone();
  await phone.act('takeBreak');
  await phone.act('takeBreak');
  await phone.act('routeOpened');
  await phone.tapLatest();
  expect(phone.breaks()).toMatchObject([{ source: 'manual' }]);
  expect(phone.appState().routeToOpen).toBe('Break');
});

test('a tap on the chime starts no break', async () => {
  const phone = await onboardedPhone();
  await phone.finishBreak();
  await phone.tapLatest();
  expect(phone.breaks()).toMatchObject([{ status: 'completed' }]);
});

test('the wake at the end of a break does not cancel a chime that is about to ring', async () => {
  const phone = await onboardedPhone({ now: `${MON}T08:00:00.300` });
  await phone.finishBreak();
  expect(phone.breaks()[0].status).toBe('completed');
  await phone.advanceTo(`${MON}T08:06`);
  expect(phone.deliveredOf('chime')).toMatchObject([{ at: `${MON}T08:05:01.000Z` }]);
});

test('a break settled on Tuesday counts on the Monday that it ended', async () => {
  const phone = await onboardedPhone({ now: `${MON}T16:55` });
  await phone.act('takeBreak');
  await phone.kill();
  await phone.advanceTo(`${TUE}T08:00`);
  await phone.launch();
  expect(countByDate(phone.breaks())).toEqual({ [MON]: 1 });
});

test('a break outside hours chimes and counts, and a late Cancel does not undo it', async () => {
  const phone = await onboardedPhone({ now: `${SAT}T20:00` });
  await phone.act('takeBreak');
  await phone.lock();
  await phone.advanceTo(`${SAT}T20:05`);
  await phone.act('cancelBreak');
  expect(phone.deliveredOf('chime')).toHaveLength(1);
  expect(countByDate(phone.breaks())).toEqual({ [SAT]: 1 });
});
