import { SECOND } from '../constants/timing';
import { cancelBreak, startBreak } from '../rules/breaks';
import { endPause, startPause } from '../rules/pause';
import { cancelSession, startSession } from '../rules/session';
import { applyTap, isNewTap, routeForTap } from '../rules/taps';

const TEST_DELAY = 5 * SECOND;

/** What a user can do. Each is a wake with a change, and resolves to whether it was saved. */
export function createActions({ platform, store, records, scheduler, friends }, wake) {
  const { clock, random, permissions } = platform;

  const action = (change) => (argument) => wake({ change: () => change(argument) });
  const update = (name, rule) => records.update(name, (value) => rule(value, clock.now()));
  const updateBreaks = (rule) =>
    update('activity', (activity, now) => ({ ...activity, breaks: rule(activity.breaks, now) }));
  const open = (route) => store.dispatch({ type: 'routeRequested', route });

  const saveSettings = action((fields) => update('settings', (old) => ({ ...old, ...fields })));

  return {
    saveSettings,

    async finishOnboarding(schedule) {
      // If the prompt fails, Home's banner offers it again.
      await permissions.request().catch(() => {});
      return saveSettings({ ...schedule, onboarded: true });
    },

    askForNotifications: () => permissions.request().finally(wake),

    takeBreak: action(async () => {
      const details = { id: random.uuid(), source: 'manual' };
      await updateBreaks((breaks, now) => startBreak(breaks, details, now));
      open('Break');
    }),

    cancelBreak: action(() => updateBreaks(cancelBreak)),

    handleTap: action(async (tap) => {
      if (!store.getState().settings.onboarded) return;
      const route = routeForTap(store.getState().activity, tap, clock.now());
      await update('activity', (activity, now) =>
        isNewTap(activity, tap) ? applyTap(activity, tap, random.uuid(), now) : activity,
      );
      if (route) open(route);
    }),

    startSession: action(() =>
      update('session', (session, now) => startSession(session, random.uuid(), now)),
    ),
    endSession: action(() => update('session', cancelSession)),

    pause: action((until) => update('pause', (_, now) => startPause(until, now))),
    resume: action(() => update('pause', endPause)),

    sendTestReminder: action(() =>
      store.dispatch({ type: 'testRequested', at: clock.now() + TEST_DELAY }),
    ),

    acknowledgeUnreadable: action(records.setAside),

    eraseEverything: action(async () => {
      // The friends record stays behind, emptied, to retry the deletion on the server.
      await friends.forget();
      await records.eraseAllBut('friends');
      store.dispatch({ type: 'testRequested', at: null });
      await scheduler.dismissAll();
    }),

    routeOpened: () => open(null),
    dismissSaveFailure: () => store.dispatch({ type: 'saveFailureSeen' }),
  };
}
