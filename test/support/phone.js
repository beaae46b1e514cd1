import { randomBytes, randomUUID } from 'node:crypto';
import { lightFormat } from 'date-fns/lightFormat';
import { createSimulatedPhone, newPhoneState } from '../../dev/phone/simulatedPhone';

export const [MON, TUE, WED, THU, FRI, SAT, SUN] = [11, 12, 13, 14, 15, 16, 17].map(
  (day) => `2027-01-${day}`,
);
export const WHOLE_DAY = ['09:55', '10:55', '11:55', '12:55', '13:55', '14:55', '15:55', '16:55'];

/** An instant as local time, "2027-01-11T09:55". */
export const local = (instant) => lightFormat(new Date(instant), "yyyy-MM-dd'T'HH:mm");

const livePhones = new Set();

export async function killPhones() {
  for (const phone of livePhones) await phone.kill();
  livePhones.clear();
}
afterEach(killPhones);

const storageOn = (disk) => ({
  getItem: (key) => disk.get(key) ?? null,
  setItem: (key, value) => void disk.set(key, value),
  getAllKeys: () => [...disk.keys()],
  multiRemove: (keys) => keys.forEach((key) => disk.delete(key)),
});

/** A simulated phone with the app just launched. Its clock moves only when it is told to. */
export async function newPhone(options = {}) {
  const { now = `${MON}T08:00`, disk = new Map(), backend = null, loadAudio, ...state } = options;
  const random = { uuid: randomUUID, secret: async () => randomBytes(32).toString('hex') };
  const phone = createSimulatedPhone({
    state: { ...newPhoneState(), clockOffset: new Date(now).getTime(), ...state },
    parts: { storage: storageOn(disk), random, backend, loadAudio },
    realNow: () => 0,
  });
  livePhones.add(phone);

  const caller = (service) => async (name, argument) => {
    const result = await phone.app()[service][name](argument);
    await phone.settle();
    return result;
  };
  const ofKind = (list, kind) => list.filter((each) => each.kind === kind);

  Object.assign(phone, {
    disk,
    app: () => phone.view().legroom,
    appState: () => phone.app().store.getState(),
    act: caller('actions'),
    friends: caller('friends'),
    stored: (name) => JSON.parse(disk.get(`legroom.${name}`) ?? null)?.data,
    breaks: () => phone.stored('activity')?.breaks ?? [],
    pendingOf: (kind) => ofKind(phone.pending(), kind),
    deliveredOf: (kind) => ofKind(phone.delivered(), kind),
    tapLatest: () => phone.tap(phone.delivered().at(-1).id),

    remindersOn: (date) =>
      phone
        .deliveredOf('reminder')
        .map(({ at }) => local(at))
        .filter((time) => time.startsWith(date))
        .map((time) => time.slice(11)),

    async finishBreak() {
      await phone.act('takeBreak');
      await phone.advanceTo(phone.now() + 300_000);
    },

    /** Starts listing the calls that the app makes of the phone. */
    watchCalls() {
      const calls = [];
      phone.intercept = (name, proceed) => (calls.push(name), proceed());
      return calls;
    },

    failCalls(shouldFail) {
      phone.intercept = (name, proceed, args) =>
        shouldFail(name, ...args) ? Promise.reject(new Error(`${name} failed`)) : proceed();
    },
    mend: () => phone.failCalls(() => false),

    async reopen() {
      await phone.lock();
      await phone.launch();
    },
    async restart() {
      await phone.kill();
      await phone.launch();
    },
  });

  await phone.launch();
  return phone;
}

/** A phone past onboarding: Monday to Friday, 09:00 to 17:00, hourly, unless `settings` differ. */
export async function onboardedPhone({ settings, ...options } = {}) {
  const phone = await newPhone(options);
  await phone.act('finishOnboarding', settings);
  return phone;
}
