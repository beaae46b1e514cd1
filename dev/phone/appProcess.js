import { Refusal } from 'legroom-server/protocol';
import { startLegroom } from '../../src/services/legroom';

const never = () => new Promise(() => {});

/**
 * One run of the app's JavaScript, on a platform made of the simulated phone and the `parts`
 * handed in. Once it is killed, none of its calls does anything or returns.
 */
export function startAppProcess({ state, centre, now, isInForeground, parts, launchTaps, hooks }) {
  const listeners = { lifecycle: [], network: [], tap: [] };
  const alarms = new Set();
  let isAlive = true;
  let announceDeath;
  const died = new Promise((resolve) => (announceDeath = resolve));

  // Every call out of the app passes here, where a test can fail it, count it or kill the app.
  const gate = (group, calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...args) => {
          if (!isAlive) return never();
          try {
            return await hooks.intercept(`${group}.${name}`, () => call(...args), args);
          } finally {
            hooks.changed();
            if (!isAlive) await never();
          }
        },
      ]),
    );

  const overTheAir = ([name, call]) => [
    name,
    async (...args) => {
      const reply = state.isOnline && (await call(...args));
      if (!state.isOnline) throw new Refusal('offline');
      return reply;
    },
  ];

  const { schedule, cancel, dismiss, listPending, listShown } = centre;
  const legroom = startLegroom({
    ...parts,
    storage: gate('storage', parts.storage),
    backend:
      parts.backend &&
      gate('backend', Object.fromEntries(Object.entries(parts.backend).map(overTheAir))),

    clock: {
      now,
      uptime: () => now() - state.clockError,
      calendar: () => ({
        zone: state.zone,
        uses24Hours: state.uses24Hours,
        firstWeekday: state.firstWeekday,
      }),
      followsZone: () => !state.cachesZone,
      setAlarm(at, callback) {
        const alarm = { at, callback };
        alarms.add(alarm);
        hooks.changed();
        return () => alarms.delete(alarm);
      },
    },

    lifecycle: {
      isInForeground,
      onChange: (listener) => listeners.lifecycle.push(listener),
      ...gate('lifecycle', { reload: hooks.reload }),
    },

    network: {
      onChange(listener) {
        listeners.network.push(listener);
        listener(state.isOnline);
      },
    },

    notifications: {
      ...gate('notifications', { schedule, cancel, dismiss, listPending, listShown }),
      hasTimeSensitive: state.system === 'ios',
      rearmsWeekly: state.system === 'android',
      onTap(listener) {
        listeners.tap.push(listener);
        launchTaps.forEach((tap) => listener(tap));
      },
    },

    permissions: gate('permissions', {
      check: () => ({
        notifications: state.permission === 'granted',
        canAsk: state.permission === 'unasked',
        exactAlarms: state.exactAlarms,
      }),
      request() {
        if (state.permission === 'unasked') state.permission = state.answerToPrompt;
      },
      openNotificationSettings: () => void (state.systemPage = { name: 'notifications' }),
      openAlarmSettings: () => void (state.systemPage = { name: 'alarms' }),
    }),

    secrets: gate('secrets', {
      read: (key) => state.keychain[key] ?? null,
      write: (key, value) => void (state.keychain[key] = value),
      remove: (key) => void delete state.keychain[key],
    }),

    ...gate('system', { share: (message) => void (state.systemPage = { name: 'share', message }) }),
  });

  return {
    legroom,
    alarms,
    emit: (event, value) => listeners[event].forEach((listener) => listener(value)),
    untilDead: (promise) => Promise.race([promise, died]),
    kill() {
      isAlive = false;
      // A dead process's connections close.
      legroom.friends.rest();
      legroom.guide.stop();
      announceDeath();
    },
  };
}
