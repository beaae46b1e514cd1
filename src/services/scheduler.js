import { BREAK_LENGTH, MAX_PENDING_REMINDERS, SECOND } from '../constants/timing';

// iOS rejects a date that has passed by the time it is read.
const MIN_LEAD = 2 * SECOND;

const isReminder = ({ kind }) => kind === 'reminder';
const fingerprint = (request) => JSON.stringify({ ...request, firstAt: undefined });

/** Makes the phone's pending notifications match a list of requests. */
export function createScheduler({ notifications, clock }) {
  // Android lists requests whose alarms are gone, so only those issued by this run are trusted.
  const trusted = new Map();

  /** Resolves to whether every call succeeded. One that fails does not stop the rest. */
  async function sync(requests) {
    const pending = (await notifications.listPending()).filter(({ kind }) => kind !== 'friend');
    const isPending = (request) => pending.some(({ id }) => id === request.id);
    distrust((request) => !isPending(request));
    if (notifications.rearmsWeekly) await distrustRearmed();
    // One that is overdue is about to ring, unless the clock has moved since it was issued.
    const wanted = requests.filter(({ id, at }) => !at || at > clock.now() || trusted.has(id));
    const unwanted = pending.filter(({ id }) => !wanted.some((request) => request.id === id));
    let room = MAX_PENDING_REMINDERS - pending.filter(isReminder).length;
    let complete = true;

    const noteFailure = () => (complete = false);

    async function cancel(request) {
      trusted.delete(request.id);
      await notifications.cancel(request.id);
      if (isReminder(request)) room += 1;
    }

    async function issue(request) {
      if (isReminder(request) && !isPending(request)) {
        while (room <= 0 && unwanted.length > 0) await cancel(unwanted.pop()).catch(noteFailure);
        if (room <= 0) return noteFailure();
        room -= 1;
      }
      trusted.delete(request.id);
      await notifications.schedule(request);
      trusted.set(request.id, request);
    }

    for (const request of wanted) {
      const isInPlace = fingerprint(trusted.get(request.id)) === fingerprint(request);
      const isTooLate = request.at < clock.now() + MIN_LEAD;
      if (!isInPlace && !isTooLate) await issue(request).catch(noteFailure);
    }
    for (const request of unwanted) await cancel(request).catch(noteFailure);
    return complete;
  }

  /** Has the next sync issue the matching requests again. */
  function distrust(matches = () => true) {
    for (const [id, request] of trusted) if (matches(request)) trusted.delete(id);
  }

  // After each firing, Android arms a weekly request again by the zone and clock of that moment.
  // One shown "in the future" fired while the clock was set ahead.
  async function distrustRearmed() {
    const early = (await notifications.listShown()).filter(
      (each) => each.deliveredAt > clock.now(),
    );
    distrust(({ id, firstAt }) => firstAt <= clock.now() || early.some((each) => each.id === id));
  }

  async function dismiss(matches) {
    const shown = await notifications.listShown();
    await Promise.all(shown.filter(matches).map(({ id }) => notifications.dismiss(id)));
  }

  return {
    sync,
    distrust,
    dismissAll: () => dismiss(() => true),

    /** When nobody is looking, a reminder that has only just arrived is left to be seen. */
    dismissSpent: ({ attended }) =>
      dismiss((shown) => {
        const isOld = clock.now() - shown.deliveredAt > BREAK_LENGTH;
        return isReminder(shown) ? attended || isOld : shown.kind === 'chime' && isOld;
      }),
  };
}
