import { expect } from '@playwright/test';

export const MONDAY = '2027-01-11';

const DEV_PHONE_CALLS = [
  ...['advanceTo', 'setClock', 'pending', 'delivered', 'tap', 'lock', 'unlock', 'kill', 'launch'],
  ...['backgroundRefresh', 'setOnline', 'configure', 'settle', 'now'],
];

/** An instant as local time in London, "2027-01-11T09:55". */
export const local = (instant, timeZone = 'Europe/London') =>
  new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16).replace(' ', 'T');

/** Opens the preview, and gives `window.devPhone`'s calls beside what a user does on screen. */
export async function openPhone(page, options = {}) {
  const query = { now: `${MONDAY}T08:00`, friends: process.env.FRIENDS_URL, ...options };
  await page.goto(`${process.env.PREVIEW_URL}/?${new URLSearchParams(query)}`);
  await page.getByRole('main').waitFor();

  const call = (name) => (argument) =>
    page.evaluate(([method, value]) => window.devPhone[method](value), [name, argument]);
  const keyOf = (record) => `${query.phone ?? 'a'}/legroom.${record}`;
  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });

  const phone = {
    ...Object.fromEntries(DEV_PHONE_CALLS.map((name) => [name, call(name)])),
    page,
    control,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    sees: (text) => expect(phone.text(text)).toBeVisible(),

    async press(name, role = 'button') {
      await control(role, name).click();
      await phone.settle();
    },
    openTab: (name) => phone.press(name, 'tab'),

    async pick(label, value) {
      await page.getByRole('dialog').getByLabel(label).fill(value);
      await phone.press('Done');
    },
    async setTime(label, time) {
      await phone.press(new RegExp(`^${label}`));
      await phone.pick(label, time);
    },

    async onboard() {
      await phone.press('Save');
      await phone.sees('Take a break now');
      await phone.sees('This week');
      return phone;
    },

    async advanceMinutes(minutes) {
      await phone.advanceTo((await phone.now()) + minutes * 60_000);
    },

    async finishBreak() {
      await phone.press('Take a break now');
      await page.getByRole('timer').waitFor();
      await phone.advanceMinutes(5.1);
      await phone.sees('Break done');
      await control('button', 'Take a break now').waitFor();
    },

    tapLatest: async () => phone.tap((await phone.delivered()).at(-1).id),

    deliveredTimes: async (kind) =>
      (await phone.delivered()).filter((each) => each.kind === kind).map(({ at }) => local(at)),
    pendingOn: async (date) =>
      (await phone.pending())
        .map(({ fireAt }) => local(fireAt))
        .filter((time) => time.startsWith(date))
        .map((time) => time.slice(11)),

    stored: (record) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, keyOf(record)),

    /** Restarts the app on other stored records: data, or a string to store as it is. */
    async relaunchWith(records) {
      await phone.kill();
      for (const [record, data] of Object.entries(records)) {
        const text = typeof data === 'string' ? data : JSON.stringify({ version: 1, data });
        await page.evaluate((entry) => localStorage.setItem(...entry), [keyOf(record), text]);
      }
      await phone.launch();
    },
  };
  return phone;
}
