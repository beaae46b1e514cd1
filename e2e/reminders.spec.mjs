import { local, MONDAY } from './support/phone.mjs';
import { expect, test } from './support/test.mjs';

test('a newcomer gets from hours to a finished break with the panel alone', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 1280, height: 900 });
  await phone.press('Jump to next reminder');
  await phone.press(/Time to move/);
  await phone.press('Lock');
  const sound = phone.page.evaluate(
    () =>
      new Promise(
        (resolve) =>
          (Audio.prototype.play = async function () {
            resolve(this.src);
          }),
      ),
  );
  await phone.press('Jump to the chime');
  expect(await sound).toMatch(/chime.*\.wav$/);
  await phone.press(/Break done/);
  await phone.sees('Break done');
  await phone.sees('1 break today');
});

test('09:00–04:00 in Settings names the cause, and the old reminders stand', async ({ phone }) => {
  const before = await phone.pending();
  await phone.openTab('Settings');
  await phone.setTime('End time', '04:00');
  await phone.sees('End time must be later than start time, on the same day.');
  expect(await phone.stored('settings')).toMatchObject({ endTime: '17:00' });
  expect(await phone.pending()).toEqual(before);

  await phone.setTime('Start time', '02:00');
  await phone.sees('2 breaks a day, 02:55 to 03:55');
  expect(await phone.pending()).toHaveLength(10);
});

test('a 12-hour, Sunday-first phone shows its own way and stores the plain one', async ({
  newPhone,
}) => {
  const phone = await newPhone({ now: `${MONDAY}T16:00` });
  await phone.configure({ uses24Hours: false, firstWeekday: 7 });
  await expect(phone.control('checkbox').first()).toHaveAccessibleName('Sunday');
  await phone.press('Sunday', 'checkbox');
  await phone.press('Friday', 'checkbox');
  await phone.onboard();
  await phone.sees('Next break 4:55 PM');
  expect(await phone.stored('settings')).toMatchObject({
    endTime: '17:00',
    workDays: [1, 2, 3, 4, 7],
  });
});

test('Home changes at the boundary by itself', async ({ phone }) => {
  await phone.advanceTo(`${MONDAY}T16:54:57`);
  await phone.sees('Next break 16:55');
  await phone.sees('No more breaks today, back Tuesday 09:00');
});

test('denied notifications show a banner that leads to the system’s page', async ({ newPhone }) => {
  const phone = await newPhone({ now: `${MONDAY}T10:00` });
  await phone.configure({ answerToPrompt: 'denied' });
  await phone.onboard();
  await phone.sees('Notifications are off, so reminders cannot fire.');
  await phone.sees('Reminders are off');
  await phone.press('Open settings');
  await phone.sees('System settings: Notifications');
  await phone.press('Allow');
  await phone.sees('Next break 10:55');
});

test('Android asks for exact alarms, from onboarding on', async ({ newPhone }) => {
  const phone = await newPhone({ system: 'android' });
  await phone.configure({ exactAlarms: false });
  await phone.sees('Allow alarms');
  await phone.onboard();
  await phone.press('Allow alarms');
  await phone.sees('System settings: Alarms & reminders');
  await phone.press('Allow');
  await expect(phone.text('Allow alarms')).toBeHidden();
});

test('a tap launches a killed app into the break; leaving the screen keeps it', async ({
  phone,
}) => {
  await phone.kill();
  await phone.advanceTo(`${MONDAY}T09:55`);
  await phone.tapLatest();
  await phone.press('Back');
  await phone.sees('On a break until 10:00');
  await phone.press('Back to break');

  await phone.setClock(`${MONDAY}T07:00`);
  await expect(phone.control('timer', '5 minutes left')).toHaveText(/5:00|4:5\d/);
  expect(local((await phone.pending())[0].fireAt)).toBe(`${MONDAY}T07:05`);
});

test('Home says when working hours cover a session', async ({ phone }) => {
  await phone.advanceTo(`${MONDAY}T10:00`);
  await phone.press('Start 4-hour session');
  await phone.sees('Your working hours already cover this session’s reminders.');
  await phone.press('End session');
  await phone.sees('Start 4-hour session');
});

test('a render error shows the recovery screen, and reminders go on', async ({ newPhone }) => {
  const phone = await (await newPhone({ expectedError: /Broken on purpose/ })).onboard();
  await phone.page.evaluate(() => {
    window.devPhone.view().legroom.platform.picker.Control = () => {
      throw new Error('Broken on purpose');
    };
  });
  await phone.openTab('Settings');
  await phone.press(/^Start time/);
  await phone.sees('Something went wrong');

  await phone.advanceTo(`${MONDAY}T10:00`);
  expect(await phone.deliveredTimes('reminder')).toEqual([`${MONDAY}T09:55`]);
  await phone.press('Try again');
  await phone.sees('Next break 10:55');
});
