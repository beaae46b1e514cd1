import { runningBreak, startBreak } from './breaks';

const TAPS_REMEMBERED = 100;

// A weekly request fires under one id for ever, so its delivery time tells the firings apart.
const keyOf = ({ id, deliveredAt }) => `${id}@${deliveredAt}`;

/** The system reports some taps twice, and Android replays old ones on later launches. */
export const isNewTap = (activity, tap) => !activity.handledTaps.includes(keyOf(tap));

export function applyTap({ breaks, handledTaps }, tap, breakId, now) {
  return {
    breaks:
      tap.kind === 'reminder'
        ? startBreak(breaks, { id: breakId, source: 'reminder' }, now)
        : breaks,
    handledTaps: [...handledTaps, keyOf(tap)].slice(-TAPS_REMEMBERED),
  };
}

/** The screen that a tap leads to, or null to stay put. Takes the activity before the tap. */
export function routeForTap(activity, tap, now) {
  const isNew = isNewTap(activity, tap);
  if (tap.kind === 'friend') return isNew ? 'Friends' : null;
  if (runningBreak(activity.breaks, now)) return 'Break';

  const isLatestChime = activity.breaks.at(-1)?.chimeNotificationId === tap.id;
  return isNew && (tap.kind === 'reminder' || isLatestChime) ? 'Break' : null;
}
