import { SECOND } from '../constants/timing';
import { words } from '../i18n/en';

// A request is what the phone is asked to show: `{ id, kind, title, body, timeSensitive }`, plus
// `at` (an instant) or `weekly` (an ISO weekday and a time, first due at `firstAt`). With neither
// it shows at once.

// The break's end wakes an open app at the very moment that the system is about to ring.
const CHIME_GRACE = 10 * SECOND;

function reminderRequest({ notificationId, fireAt, repeats, weekday, minute }, isLast) {
  return {
    id: notificationId,
    kind: 'reminder',
    title: words.notification.reminderTitle,
    body: isLast ? words.notification.lastReminderBody : words.notification.reminderBody,
    ...(repeats
      ? { weekly: { weekday, hour: Math.floor(minute / 60), minute: minute % 60 }, firstAt: fireAt }
      : { at: fireAt }),
  };
}

const awaitsChime = (latest, now) =>
  latest.status !== 'cancelled' &&
  (latest.status === 'running' || now >= Date.parse(latest.endsAt)) &&
  now < Date.parse(latest.endsAt) + CHIME_GRACE;

const chimeRequest = ({ chimeNotificationId, endsAt }) => ({
  id: chimeNotificationId,
  kind: 'chime',
  title: words.break.done,
  body: words.notification.chimeBody,
  // iOS drops the milliseconds, which would ring before the end.
  at: Math.ceil(Date.parse(endsAt) / SECOND) * SECOND,
});

/** Everything that should be pending, the most urgent first. */
export function pendingRequests({ settings, activity }, plan, now) {
  const chime = activity.breaks.slice(-1).filter((latest) => awaitsChime(latest, now));
  return [
    ...chime.map(chimeRequest),
    ...plan.reminders.map((each) => reminderRequest(each, each.fireAt === plan.setThrough)),
  ].map((request) => ({ ...request, timeSensitive: settings.timeSensitive }));
}

export const friendNoteRequest = ({ id, text }) => ({
  id: `friend-${id}`,
  kind: 'friend',
  title: words.friends.title,
  body: text,
  timeSensitive: false,
});
