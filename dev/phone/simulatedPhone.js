import { toIso } from '../../src/rules/wallClock';
import { startAppProcess } from './appProcess';
import { createNotificationCentre } from './notificationCentre';

/** Identifies the time zone by two UTC offsets. Initialising Intl would add to start-up time. */
function getZoneKey() {
  const januaryOffset = new Date(2027, 0).getTimezoneOffset();
  const julyOffset = new Date(2027, 6).getTimezoneOffset();
  return `${januaryOffset},${julyOffset}`;
}

function toInstant(localTime) {
  const instant = new Date(localTime).getTime();
  if (Number.isNaN(instant)) throw new Error(`Not a time like 2027-01-11T08:00: ${localTime}`);
  return instant;
}

/** Plain data, so that the preview can keep it across reloads. */
export const newPhoneState = () => ({
  system: 'ios',
  zone: getZoneKey(),
  cachesZone: false,
  uses24Hours: true,
  firstWeekday: 1,
  clockOffset: 0,
  clockError: 0,
  isOnline: true,
  permission: 'unasked',
  answerToPrompt: 'granted',
  exactAlarms: true,
  systemPage: null,
  pending: [],
  delivered: [],
  shown: [],
  launchTap: null,
  keychain: {},
});

/**
 * A phone that runs the app's services, for the browser preview and for Jest. Its clock is
 * `realNow()` plus an offset. Each action resolves once the app has settled.
 */
export function createSimulatedPhone({ state, parts, realNow, onChange = () => {} }) {
  const now = () => realNow() + state.clockOffset;
  const centre = createNotificationCentre(state, now);
  let app = null;
  let isLocked = false;
  let isAppOpen = false;
  let launches = 0;

  const isInForeground = () => isAppOpen && !isLocked;
  const runningAlarms = () => (isInForeground() ? [...app.alarms] : []);
  const nextEvent = () => Math.min(centre.nextDue(), ...runningAlarms().map(({ at }) => at));

  function kill() {
    app?.kill();
    app = null;
  }

  function start(launchTaps = []) {
    const hooks = {
      changed: onChange,
      intercept: (...call) => phone.intercept(...call),
      reload: () => (kill(), start()),
    };
    launches += 1;
    app = startAppProcess({ state, centre, now, isInForeground, parts, launchTaps, hooks });
  }

  function setScreen(next) {
    const wasInForeground = isInForeground();
    ({ isLocked = isLocked, isAppOpen = isAppOpen } = next);
    if (isInForeground() !== wasInForeground) app?.emit('lifecycle', isInForeground());
  }

  /** The user leaves the app for the system's settings, changes something and comes back. */
  function inSystemSettings(change) {
    const before = { isAppOpen };
    setScreen({ isAppOpen: false });
    change();
    centre.deliverDue();
    setScreen(before);
  }

  async function settle() {
    // A reload replaces the process part-way.
    for (let settled = null; app !== null && app !== settled;) {
      settled = app;
      await app.untilDead(app.legroom.settled());
    }
  }

  async function advanceTo(target) {
    while (nextEvent() <= target) {
      state.clockOffset += Math.max(nextEvent() - now(), 0);
      centre.deliverDue();
      for (const alarm of runningAlarms().filter(({ at }) => at <= now())) {
        if (app?.alarms.delete(alarm)) alarm.callback();
      }
      await settle();
    }
    state.clockOffset += Math.max(target - now(), 0);
  }

  const action =
    (act) =>
    async (...args) => {
      if (state.zone !== getZoneKey()) {
        state.zone = getZoneKey();
        centre.followWallClock(0);
      }
      await settle();
      await act(...args);
      await settle();
      onChange();
    };

  const phone = {
    state,
    now,
    nextEvent,
    view: () => ({ isLocked, launches, legroom: isAppOpen ? app.legroom : null }),
    intercept: (name, proceed) => proceed(),
    settle: action(() => {}),

    pending: () =>
      centre.armed().map(({ id, kind, fireAt, weekly, timeSensitive }) => ({
        id,
        kind,
        fireAt: toIso(fireAt),
        repeats: Boolean(weekly),
        interruptionLevel: timeSensitive ? 'timeSensitive' : 'active',
      })),
    delivered: () =>
      state.delivered.map(({ deliveredAt, ...content }) => ({
        ...content,
        at: toIso(deliveredAt),
      })),

    advanceTo: action((localTime) => advanceTo(toInstant(localTime))),

    setClock: action((localTime) => {
      const jump = toInstant(localTime) - now();
      inSystemSettings(() => {
        state.clockOffset += jump;
        state.clockError += jump;
        centre.followWallClock(jump);
      });
    }),

    tap: action((id) => {
      const delivery = state.delivered.findLast((each) => each.id === id);
      if (!delivery) throw new Error(`Nothing was delivered with the id ${id}`);
      const tap = { id, kind: delivery.kind, deliveredAt: delivery.deliveredAt };
      centre.dismiss(id);
      setScreen({ isLocked: false, isAppOpen: true });
      if (app) return app.emit('tap', tap);
      state.launchTap = tap;
      // Both the listener and the last response report a tap that launches the app.
      start([tap, tap]);
    }),

    lock: action(() => setScreen({ isLocked: true })),
    unlock: action(() => setScreen({ isLocked: false })),

    launch: action(() => {
      setScreen({ isLocked: false, isAppOpen: true });
      // Android replays the last tap that launched the app.
      if (!app) start(state.system === 'android' && state.launchTap ? [state.launchTap] : []);
    }),

    /** Takes effect at once, whatever the app is in the middle of. */
    async kill() {
      isAppOpen = false;
      kill();
      onChange();
    },

    backgroundRefresh: action(() => {
      if (!app) start();
      return app.untilDead(app.legroom.refresh());
    }),

    setOnline: action((isOnline) => {
      state.isOnline = isOnline;
      app?.emit('network', isOnline);
    }),

    /** Changes the phone's own settings: any of the fields of `newPhoneState`. */
    configure: action((fields) => inSystemSettings(() => Object.assign(state, fields))),

    forceStop: action(() => phone.kill().then(centre.loseAlarms)),

    switchOffUntil: action(async (localTime) => {
      await phone.kill();
      state.clockOffset += toInstant(localTime) - now();
      centre.boot();
    }),
  };
  return phone;
}
