import { runningBreak, settleBreaks } from '../rules/breaks';
import { nextMidnight } from '../rules/homeState';
import { settlePause } from '../rules/pause';
import { planReminders } from '../rules/plan';
import { pendingRequests } from '../rules/requests';
import { settleSession } from '../rules/session';
import { archiveOldBreaks } from './archive';
import { createClockWatch } from './clockWatch';
import { createQueue } from './queue';

const SETTLERS = {
  activity: (activity, now) => {
    const breaks = settleBreaks(activity.breaks, now);
    return breaks === activity.breaks ? activity : { ...activity, breaks };
  },
  session: settleSession,
  pause: settlePause,
};

/** For a step that the next wake does again anyway. */
const leaveForNextWake = () => {};

/**
 * The one routine behind launch, foreground, taps, saves and background refresh: settle what is
 * overdue, apply the change, re-plan, exchange friend notes. Wakes run one at a time.
 */
export function createWake(services) {
  const { platform, store, records, scheduler, friends } = services;
  const { clock, lifecycle, permissions } = platform;
  const inTurn = createQueue();
  const clockWatch = createClockWatch(services);
  let cancelAlarm;

  const reportFailedSave = () => store.dispatch({ type: 'saveFailed' });

  function readPhone() {
    const inForeground = lifecycle.isInForeground();
    store.dispatch({ type: 'phoneRead', phone: { ...clock.calendar(), inForeground } });
  }

  async function checkAccess() {
    const access = await permissions.check();
    if (JSON.stringify(access) === JSON.stringify(store.getState().access)) return;
    // Alarms set before a grant stay inexact, and a revocation removes them.
    scheduler.distrust();
    store.dispatch({ type: 'accessChecked', access });
  }

  const settleOverdue = () =>
    Promise.all(
      Object.entries(SETTLERS).map(([name, settle]) =>
        records.update(name, (value) => settle(value, clock.now())).catch(reportFailedSave),
      ),
    );

  async function replan() {
    const state = store.getState();
    // With the hours unknown, the reminders already set are the best there are.
    if (state.unreadable.settings) return;

    const now = clock.now();
    const plan = planReminders(state, now);
    const complete = await scheduler.sync(pendingRequests(state, plan, now)).catch(() => false);
    store.dispatch({ type: 'planned', plan: { ...plan, complete } });
  }

  function setAlarm() {
    const now = clock.now();
    const running = runningBreak(store.getState().activity.breaks, now);
    cancelAlarm?.();
    cancelAlarm = clock.setAlarm(running ? Date.parse(running.endsAt) : nextMidnight(now), () =>
      wake({ attended: false }),
    );
  }

  async function succeeds(step, reportFailure) {
    try {
      await step?.();
      return true;
    } catch {
      reportFailure();
      return false;
    }
  }

  async function run({ change, attended = lifecycle.isInForeground() }) {
    readPhone();
    clockWatch.distrustMovedRequests();
    const [isOpen] = await Promise.all([
      succeeds(records.openEssentials, () => store.dispatch({ type: 'openFailed' })),
      checkAccess().catch(leaveForNextWake),
    ]);
    if (!isOpen) return false;

    await settleOverdue();
    const isSaved = await succeeds(change, reportFailedSave);
    store.dispatch({ type: 'opened' });
    setAlarm();

    await replan();
    await friends.queueFirstBreak().catch(leaveForNextWake);
    // Not awaited: a slow server must never hold up the next tap.
    friends.exchange();

    await scheduler.dismissSpent({ attended }).catch(leaveForNextWake);
    await archiveOldBreaks(services, clock.now()).catch(leaveForNextWake);
    await clockWatch.reloadIfZoneIsStale().catch(leaveForNextWake);
    return isSaved;
  }

  /** Resolves to whether `change` was saved. It never rejects: failures show in the state. */
  const wake = (options = {}) => inTurn(() => run(options));

  return { wake, readPhone, whenIdle: () => inTurn(() => {}) };
}
