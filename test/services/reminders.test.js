import { FRI, local, MON, newPhone, onboardedPhone, SUN, TUE, WHOLE_DAY } from '../support/phone';

const WRITES = /^(notifications\.(schedule|cancel)|storage\.(setItem|multiRemove))$/;

describe.each(['ios', 'android'])('on %s', (system) => {
  const start = (options) => onboardedPhone({ system, ...options });

  test('never opened again, 52 weeks deliver 2,080 reminders, all inside hours', async () => {
    const phone = await start();
    await phone.kill();
    expect(phone.pending()).toHaveLength(40);

    await phone.advanceTo('2028-01-10T08:00');

    const times = phone.delivered().map(({ at }) => new Date(at));
    expect(new Set(times.map(Number)).size).toBe(2080);
    expect(times).toHaveLength(2080);
    expect(new Set(times.map((time) => local(time).slice(11)))).toEqual(new Set(WHOLE_DAY));
    expect(new Set(times.map((time) => time.getDay()))).toEqual(new Set([1, 2, 3, 4, 5]));
    expect(new Set(times.map((time) => time.getTimezoneOffset())).size).toBe(2);
    expect(phone.pending()).toHaveLength(40);
  });

  test.each(['reopen', 'restart'])('planned in London, opened in New York by %s', async (open) => {
    const phone = await start();
    await phone.lock();
    setZone('America/New_York');
    await phone[open]();
    expect(phone.pending()[0].fireAt).toBe('2027-01-11T14:55:00.000Z');

    await phone.advanceTo(`${TUE}T00:00`);
    expect(phone.remindersOn(MON)).toEqual(WHOLE_DAY);
  });

  test('launch, foreground and a save at once leave one request a slot, and the chime', async () => {
    const phone = await start();
    await phone.act('takeBreak');
    await phone.kill();

    // Both arrive while the launch is still issuing its requests.
    let interruptions;
    phone.intercept = (name, proceed) => {
      if (name === 'notifications.schedule') {
        const { refresh, actions } = phone.app();
        interruptions ??= [refresh(), actions.saveSettings({ endTime: '16:00' })];
      }
      return proceed();
    };
    await phone.launch();
    await Promise.all(interruptions);

    expect(new Set(phone.pendingOf('reminder').map(({ fireAt }) => fireAt)).size).toBe(35);
    expect(phone.pendingOf('reminder')).toHaveLength(35);
    expect(phone.pendingOf('chime').map(({ fireAt }) => local(fireAt))).toEqual([`${MON}T08:05`]);
  });

  test('off from 10:30 to 13:10, it goes on at 13:55 and replays nothing', async () => {
    const phone = await start();
    await phone.advanceTo(`${MON}T10:30`);
    await phone.switchOffUntil(`${MON}T13:10`);
    await phone.launch();
    await phone.advanceTo(`${MON}T14:00`);
    expect(phone.remindersOn(MON)).toEqual(['09:55', '13:55']);
  });

  test('a Sunday to Thursday week on a Sunday-first phone', async () => {
    const phone = await start({ firstWeekday: 7, settings: { workDays: [7, 1, 2, 3, 4] } });
    await phone.kill();
    await phone.advanceTo(`${SUN}T23:00`);
    expect(phone.remindersOn(SUN)).toEqual(WHOLE_DAY);
    expect(phone.remindersOn(FRI)).toEqual([]);
  });

  test('a clock set back brings back the reminders of the repeated hours', async () => {
    const phone = await start();
    await phone.advanceTo(`${MON}T11:00`);
    await phone.setClock(`${MON}T09:00`);
    expect(local(phone.pending()[0].fireAt)).toBe(`${MON}T09:55`);
  });
});

test('nothing is scheduled before hours are saved', async () => {
  expect((await newPhone()).pending()).toEqual([]);
});

test('where 48 leave a gap, only the last asks to open the app, and a refresh sets more', async () => {
  const phone = await onboardedPhone({ settings: { cadenceMinutes: 30 } });
  expect(local(phone.appState().plan.setThrough)).toBe('2027-01-13T16:55');
  await phone.kill();
  await phone.advanceTo('2027-01-13T20:00');

  const asks = phone
    .delivered()
    .map(({ body }) => /Open Legroom to keep reminders coming/.test(body));
  expect(asks).toEqual([...Array(47).fill(false), true]);

  await phone.backgroundRefresh();
  expect(local(phone.pending()[0].fireAt)).toBe('2027-01-14T09:25');
});

test('a foreground wake with nothing changed schedules, cancels and writes nothing', async () => {
  const phone = await onboardedPhone();
  await phone.finishBreak();
  await phone.advanceTo(`${MON}T12:00`);
  const calls = phone.watchCalls();
  await phone.reopen();
  expect(calls).toContain('notifications.listPending');
  expect(calls.filter((name) => WRITES.test(name))).toEqual([]);
});

test('a launch after a force-stop sets the alarms that Android still lists', async () => {
  const phone = await onboardedPhone({ system: 'android' });
  await phone.act('takeBreak');
  await phone.forceStop();
  expect(phone.pending()).toEqual([]);
  await phone.launch();
  expect(phone.pending()).toHaveLength(41);
});

test('a change adds before it removes, as far as the 48 allow', async () => {
  const phone = await onboardedPhone();
  const counts = [];
  phone.intercept = (name, proceed) => (counts.push(phone.pending().length), proceed());
  await phone.act('saveSettings', { startTime: '09:05' });
  expect([Math.min(...counts), Math.max(...counts), phone.pending().length]).toEqual([40, 48, 40]);
});

test('one failed request stops no other, is reported, and is made good at the next wake', async () => {
  const phone = await newPhone();
  phone.failCalls((name, request) => request?.id === 'weekly-1-10:55');
  await phone.act('finishOnboarding');
  expect(phone.pending()).toHaveLength(39);
  expect(phone.appState().plan.complete).toBe(false);

  phone.mend();
  await phone.reopen();
  expect(phone.pending()).toHaveLength(40);
  expect(phone.appState().plan.complete).toBe(true);
});

test('allowing exact alarms issues every request again', async () => {
  const phone = await onboardedPhone({ system: 'android', exactAlarms: false });
  const calls = phone.watchCalls();
  await phone.configure({ exactAlarms: true });
  expect(calls.filter((name) => name === 'notifications.schedule')).toHaveLength(40);
});

test('a launch one second before a dated reminder leaves it to fire', async () => {
  const phone = await onboardedPhone({ now: `${SUN}T13:00` });
  await phone.act('startSession');
  await phone.advanceTo(`${SUN}T13:54:59`);
  await phone.restart();
  await phone.advanceTo(`${SUN}T14:00`);
  expect(phone.remindersOn(SUN)).toEqual(['13:55']);
});

test('opening clears delivered reminders; a background refresh spares a fresh one', async () => {
  const phone = await onboardedPhone();
  await phone.lock();
  await phone.advanceTo(`${MON}T11:56`);
  await phone.backgroundRefresh();
  expect(phone.state.shown.map(({ id }) => id)).toEqual(['weekly-1-11:55']);
  await phone.unlock();
  expect(phone.state.shown).toEqual([]);
});

test('an engine stuck in the old zone is reloaded once, and not during a break', async () => {
  const phone = await onboardedPhone({ cachesZone: true });
  await phone.act('takeBreak');
  const calls = phone.watchCalls();
  const reloads = () => calls.filter((name) => name === 'lifecycle.reload').length;

  setZone('Asia/Tokyo');
  await phone.reopen();
  expect(reloads()).toBe(0);
  await phone.advanceTo(phone.now() + 300_000);
  await phone.reopen();
  expect(reloads()).toBe(1);
});

test('a test reminder arrives in five seconds, inside the 48', async () => {
  const phone = await onboardedPhone({ settings: { cadenceMinutes: 20 } });
  await phone.act('sendTestReminder');
  expect(phone.pending()).toHaveLength(48);
  await phone.advanceTo(`${MON}T08:01`);
  expect(phone.delivered()).toMatchObject([{ title: 'Time to move', at: `${MON}T08:00:05.000Z` }]);
});
