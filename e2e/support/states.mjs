import { randomUUID } from 'node:crypto';
import { createCode, enterCode, giveName } from './friends.mjs';
import { sampleBreaks, samplePerson } from './samples.mjs';

export const STATES_BEGIN_AT = '2027-01-14T12:20';

const inOrder =
  (...steps) =>
  async (phone) => {
    for (const step of steps) await step(phone);
  };
const press = (name, role) => (phone) => phone.press(name, role);
const sees = (text) => (phone) => phone.sees(text);
const configure = (fields) => (phone) => phone.configure(fields);
const failStorage = (method) => (phone) =>
  phone.page.evaluate((name) => {
    window.devPhone.intercept = (call, proceed) => (call === name ? Promise.reject() : proceed());
  }, `storage.${method}`);

const home = (phone) => phone.onboard();
const lived = inOrder(home, (phone) =>
  phone.relaunchWith({
    activity: {
      breaks: sampleBreaks({ '2027-01-11': 7, '2027-01-12': 5, '2027-01-13': 8, '2027-01-14': 3 }),
      handledTaps: [],
    },
    history: { breaks: [], counts: { '2026-09-01': 6 } },
  }),
);
const onBreak = inOrder(home, press('Take a break now'), sees('Cancel'));
const settings = inOrder(home, press('Settings', 'tab'), sees('Working hours'));
const lunch = inOrder(settings, press('Lunch 12:00–13:00'), sees('Days'));
const named = inOrder(home, (phone) => giveName(phone, 'Sam'));

const befriended = inOrder(named, async (phone) => {
  for (const name of ['Ana', '美咲', 'Maximiliana-Wilhelmina Josefin']) {
    const call = await samplePerson(name);
    await call('/friends', { code: await createCode(phone) });
    if (name === 'Ana') await call('/first-breaks', { eventId: randomUUID(), pronoun: 'her' });
    await phone.sees(name);
  }
});

/** Every screen and state, each as the steps that lead to it from a new phone. */
export const STATES = {
  onboarding: sees('Welcome to Legroom'),
  'onboarding-invalid': inOrder(configure({ exactAlarms: false, uses24Hours: false }), (phone) =>
    phone.setTime('End time', '04:00'),
  ),
  'home-new': home,
  home: inOrder(lived, sees('3 breaks today')),
  'home-day-off': inOrder(lived, (phone) => phone.setClock('2027-01-16T10:00')),
  'home-session': inOrder(lived, press('Start 4-hour session')),
  'home-on-break': inOrder(onBreak, press('Back')),
  'home-denied': inOrder(home, configure({ permission: 'denied' })),
  'home-damaged': inOrder(
    home,
    (phone) => phone.relaunchWith({ activity: '{' }),
    sees('OK'),
    sees('This week'),
  ),
  'home-save-failed': inOrder(home, failStorage('setItem'), press('Start 4-hour session')),
  'pause-choices': inOrder(home, press('Pause'), sees('One hour')),
  'pause-date': inOrder(home, press('Pause'), press('Until a date')),
  'home-paused': inOrder(lived, press('Pause'), press('Rest of today')),
  break: onBreak,
  'break-guided': inOrder(
    onBreak,
    (phone) => phone.advanceMinutes(2.9),
    press('Guided break', 'switch'),
  ),
  'break-no-audio': inOrder(
    onBreak,
    (phone) => phone.page.route('**/*.m4a', (route) => route.abort()),
    press('Guided break', 'switch'),
    sees('Guided audio unavailable'),
  ),
  'break-done': inOrder(
    onBreak,
    // Holds the screen, which would otherwise return to Home.
    (phone) =>
      phone.page.evaluate(() => {
        const { setTimeout } = window;
        window.setTimeout = (run, ms, ...rest) => (ms === 3000 ? 0 : setTimeout(run, ms, ...rest));
      }),
    (phone) => phone.advanceMinutes(5.1),
    sees('Break done'),
  ),
  history: inOrder(lived, press(/^History/), sees('All time')),
  'history-empty': inOrder(home, press(/^History/), sees('All time')),
  settings,
  'settings-filled': inOrder(
    lunch,
    press('Save'),
    press('Different hours on some days'),
    (phone) => phone.setTime('End time', '12:00'),
    press('Save'),
    ...Array(6).fill(press(/^Decrease/)),
  ),
  'settings-erase': inOrder(settings, press('Erase my data')),
  'quiet-time': lunch,
  'day-hours': inOrder(settings, press('Different hours on some days'), sees('Days')),
  why: inOrder(settings, press(/^Why move/), sees('Sources')),
  'friends-name': inOrder(home, press('Friends', 'tab'), sees('Save name')),
  'friends-empty': named,
  friends: inOrder(befriended, sees('took a break today')),
  'friends-offline': inOrder(befriended, (phone) => phone.setOnline(false)),
  'friends-remove': inOrder(befriended, press('Remove Ana')),
  'invite-create': inOrder(named, press('Create code'), sees('Share')),
  'invite-refused': inOrder(
    named,
    (phone) => enterCode(phone, '222222'),
    sees('Code not found or expired'),
  ),
  'invite-linked': inOrder(
    named,
    async (phone) => enterCode(phone, (await (await samplePerson('Ana'))('/invites')).invite.code),
    sees('Now friends with Ana'),
  ),
  recovery: inOrder(
    home,
    failStorage('getItem'),
    (phone) => phone.relaunchWith({}),
    sees('Something went wrong'),
  ),
};
