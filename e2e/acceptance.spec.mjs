import { queryOnce } from '../server/test/support/database.js';
import { tracksOf, watchAudio } from './support/audio.mjs';
import { createCode, enterCode, twoFriends, twoStrangers } from './support/friends.mjs';
import { MONDAY } from './support/phone.mjs';
import { expect, test } from './support/test.mjs';

const hourly = (first, last, ...minutes) =>
  Array.from({ length: last - first + 1 }, (_, index) =>
    minutes.map((minute) => `${String(first + index).padStart(2, '0')}:${minute}`),
  ).flat();

test('check 1: 09:00–17:00 hourly schedules eight reminders, 09:55 to 16:55', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.sees('8 breaks a day, 09:55 to 16:55');
  await phone.onboard();
  expect(await phone.pendingOn(MONDAY)).toEqual(hourly(9, 16, 55));
});

test('check 2: 09:00–09:10 at 60 minutes shows an error and saves nothing', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.setTime('End time', '09:10');
  await phone.press('Save');
  await phone.sees('Working hours must span at least one cadence (60 minutes).');
  expect(await phone.stored('settings')).toBeUndefined();
  expect(await phone.pending()).toEqual([]);
});

test('check 3: on Saturday, Home says back Monday and nothing fires', async ({ newPhone }) => {
  const phone = await (await newPhone({ now: '2027-01-16T08:00' })).onboard();
  await phone.sees('Outside working hours, back Monday 09:00');
  await phone.advanceTo('2027-01-17T00:00');
  expect(await phone.delivered()).toEqual([]);
});

test('check 4: tapped and locked, the chime comes 5:00 later and the break is done', async ({
  phone,
}) => {
  await phone.advanceTo(`${MONDAY}T09:55`);
  await phone.press(/Time to move/);
  await expect(phone.control('timer')).toHaveText(/5:00|4:5\d/);
  await phone.lock();
  await phone.advanceTo(`${MONDAY}T10:01`);

  const [{ startedAt }] = (await phone.stored('activity')).breaks;
  const chime = (await phone.delivered()).at(-1);
  expect(chime.kind).toBe('chime');
  expect(Math.floor((Date.parse(chime.at) - Date.parse(startedAt)) / 1000)).toBe(300);

  await phone.unlock();
  await phone.sees('Break done');
  await phone.sees('Next break 10:55');
  await phone.sees('1 break today');
  expect((await phone.stored('activity')).breaks).toMatchObject([{ status: 'completed' }]);
});

test('check 5: Cancel cancels the break and its chime', async ({ phone }) => {
  await phone.press('Take a break now');
  await phone.press('Cancel');
  await phone.advanceMinutes(10);
  await phone.sees('0 breaks today');
  expect(await phone.delivered()).toEqual([]);
  expect((await phone.stored('activity')).breaks).toMatchObject([{ status: 'cancelled' }]);
});

test('check 6: a Sunday session at 30 minutes fires 13:25 to 16:55, then stops', async ({
  newPhone,
}) => {
  const phone = await newPhone({ now: '2027-01-17T12:00' });
  for (let step = 0; step < 6; step += 1) await phone.press(/^Decrease cadence/);
  await phone.onboard();
  await phone.advanceTo('2027-01-17T13:00');
  await phone.press('Start 4-hour session');
  await phone.sees('Session until 17:00');
  await phone.sees('End session');

  await phone.advanceTo('2027-01-17T23:59');
  const times = (await phone.deliveredTimes('reminder')).map((time) => time.slice(11));
  expect(times).toEqual(hourly(13, 16, 25, 55));
  await phone.sees('Start 4-hour session');
});

test('check 7: the cadence slider stops at 20 and at 120', async ({ phone }) => {
  await phone.openTab('Settings');
  const { mouse } = phone.page;
  for (const [x, limit] of [
    [0, 20],
    [389, 120],
  ]) {
    await phone.control('slider').hover();
    const { y } = await phone.control('slider').boundingBox();
    await mouse.down();
    await mouse.move(x, y, { steps: 8 });
    await mouse.up();
    await expect(phone.control('slider')).toHaveAttribute(
      'aria-valuetext',
      `Every ${limit} minutes`,
    );
    await expect.poll(() => phone.stored('settings')).toMatchObject({ cadenceMinutes: limit });
  }
});

test('check 8: Time Sensitive marks reminders and the chime', async ({ phone }) => {
  const levels = async () =>
    new Set((await phone.pending()).map((each) => `${each.kind} ${each.interruptionLevel}`));
  expect(await levels()).toEqual(new Set(['reminder active']));

  await phone.openTab('Settings');
  await phone.press(/^Time Sensitive/, 'switch');
  await phone.openTab('Home');
  await phone.press('Take a break now');
  expect(await levels()).toEqual(new Set(['reminder timeSensitive', 'chime timeSensitive']));
});

test('check 9: the guided routine plays on while locked, until the break ends', async ({
  phone,
}) => {
  await watchAudio(phone);
  await phone.press('Take a break now');
  await phone.advanceMinutes(4.75);
  await phone.press('Guided break', 'switch');
  await expect.poll(() => tracksOf(phone)).toMatchObject({ standing: { isPlaying: true } });

  await phone.lock();
  const position = async () => (await tracksOf(phone)).standing.seconds;
  await expect.poll(position).toBeGreaterThan((await position()) + 1);
  await expect.poll(position, { intervals: [200], timeout: 20_000 }).toBeGreaterThan(297);
  await expect.poll(() => phone.deliveredTimes('chime')).toHaveLength(1);
  await expect
    .poll(() => tracksOf(phone))
    .toMatchObject({ standing: { isPlaying: false }, music: { isPlaying: false } });
});

test('check 10: Ana’s first break reaches Ben, and her second does not', async ({ newPhone }) => {
  const { ana, ben } = await twoFriends(newPhone);
  await ana.openTab('Home');
  await ana.finishBreak();
  await ben.sees('took a break today');
  await ana.finishBreak();
  await ben.backgroundRefresh();
  expect(await ben.delivered()).toMatchObject([
    { kind: 'friend', body: 'Ana took her first break' },
  ]);
});

test('check 11: an expired code is refused and adds no friend', async ({ newPhone }) => {
  const { ana, ben } = await twoStrangers(newPhone, { expectedError: /status of 404/ });
  const code = await createCode(ana);
  const expire =
    'UPDATE invites SET expires_at = now() - interval $$1 second$$ WHERE code = $1 RETURNING code';
  expect(await queryOnce(process.env.FRIENDS_DATABASE_URL, expire, [code])).toHaveLength(1);

  await enterCode(ben, code);
  await ben.sees('Code not found or expired');
  await ben.press('Back');
  await ben.sees('Invite a friend to share first breaks');
});

test('check 12: in airplane mode, cached friends show and the buttons are disabled', async ({
  newPhone,
}) => {
  const { ben } = await twoFriends(newPhone);
  await ben.setOnline(false);
  await ben.relaunchWith({});
  await ben.openTab('Friends');
  await ben.sees('Ana');
  await ben.sees("You're offline");
  for (const name of ['Create code', 'Enter code', 'Remove Ana']) {
    await expect(ben.control('button', name)).toBeDisabled();
  }

  await ben.setOnline(true);
  await expect(ben.control('button', 'Create code')).toBeEnabled();
});
