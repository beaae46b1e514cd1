import { local, MONDAY } from './support/phone.mjs';
import { sampleBreaks } from './support/samples.mjs';
import { expect, test } from './support/test.mjs';

const nextReminder = async (phone) =>
  local((await phone.pending()).find(({ kind }) => kind === 'reminder').fireAt);

test('each kind of pause, and Resume', async ({ phone }) => {
  async function pause(choice) {
    await phone.press('Pause');
    await phone.press(choice);
  }
  async function expectThenResume(line, next) {
    await phone.sees(line);
    expect(await nextReminder(phone)).toBe(next);
    await phone.press('Resume');
    await phone.sees('Next break 09:55');
  }

  await phone.advanceTo(`${MONDAY}T09:30`);
  await pause('One hour');
  await expectThenResume('Paused until 10:30', `${MONDAY}T10:55`);
  await pause('Rest of today');
  await expectThenResume('Paused until Tuesday 12 Jan', '2027-01-12T09:55');
  await pause('Until a date');
  await phone.pick('Reminders come back on', '2027-01-18');
  await expectThenResume('Paused until Monday 18 Jan', '2027-01-18T09:55');
  await pause('Until I resume');
  await phone.sees('Paused until you resume');
  expect(await phone.pending()).toEqual([]);
});

test('lunch and a short Friday can be added, and removed', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.press('Lunch 12:00–13:00');
  await phone.press('Save');
  await phone.press('Different hours on some days');
  await phone.setTime('End time', '12:00');
  await phone.press('Save');
  await phone.sees('31 breaks a week');
  expect(await phone.pendingOn(MONDAY)).not.toContain('12:55');
  expect(await phone.pendingOn('2027-01-15')).toEqual(['09:55', '10:55', '11:55']);

  await phone.press(/^Lunch/);
  await phone.press('Remove');
  expect(await phone.pendingOn(MONDAY)).toContain('12:55');
});

test('a quiet time that removes every reminder is refused; leaving asks first', async ({
  phone,
}) => {
  await phone.openTab('Settings');
  await phone.press('Add a quiet time');
  await phone.setTime('Start time', '08:00');
  await phone.setTime('End time', '18:00');
  await phone.press('Save');
  await phone.sees('Quiet times would remove every reminder.');
  await phone.press('Back');
  await phone.press('Discard');
  await phone.sees('Add a quiet time');
  expect(await phone.stored('settings')).toMatchObject({ quietTimes: [] });
});

test('there are five quiet times at most', async ({ phone }) => {
  await phone.openTab('Settings');
  for (let count = 0; count < 5; count += 1) {
    await phone.press('Add a quiet time');
    await phone.press('Save');
  }
  await phone.sees('That is all five. Remove one to add another.');
  await expect(phone.text('Add a quiet time')).toBeHidden();
});

test('a break just taken skips the next reminder, and Cancel brings it back', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.press(/^Skip the reminder/, 'switch');
  await phone.openTab('Home');
  await phone.advanceTo(`${MONDAY}T10:47`);
  await phone.press('Take a break now');
  expect(await nextReminder(phone)).toBe(`${MONDAY}T11:55`);
  await phone.press('Cancel');
  expect(await nextReminder(phone)).toBe(`${MONDAY}T10:55`);
});

test('History pages through the weeks', async ({ phone }) => {
  await phone.relaunchWith({
    activity: { breaks: sampleBreaks({ '2026-12-30': 2, '2027-01-07': 6 }), handledTaps: [] },
  });
  await phone.finishBreak();
  await phone.press(/^History. This week: Monday: 1 break, Tuesday: 0/);
  await phone.sees('9 breaks, 45 minutes on the move');
  await phone.press('Previous week');
  await phone.sees('30');
  await phone.press('Previous week');
  await expect(phone.control('img', /Wednesday: 2 breaks/)).toBeVisible();
  await expect(phone.control('button', 'Previous week')).toBeDisabled();
});

test('a test reminder, the appearance, and erasing everything', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.press(/^Send a test reminder/);
  await expect.poll(phone.delivered).toMatchObject([{ title: 'Time to move' }]);

  await phone.press('Dark', 'radio');
  await expect(phone.control('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');

  await phone.press('Erase my data');
  await phone.press('Cancel');
  expect(await phone.pending()).toHaveLength(40);
  await phone.press('Erase my data');
  await phone.press('Erase');
  await phone.sees('Welcome to Legroom');
  expect([await phone.pending(), await phone.stored('settings')]).toEqual([[], undefined]);
});
