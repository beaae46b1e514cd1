import { isCompleted } from './breaks';
import { dateOfBreak } from './history';
import { dateKey } from './wallClock';

// Three days of notes from a full list of friends; a sender retries for one day at most.
const NOTES_REMEMBERED = 60;

export const FRIENDS_OFF = {
  status: 'off',
  registeredName: null,
  pushToken: null,
  list: [],
  lastFirstBreakSent: null,
  lastBreakSeen: null,
  queuedEvent: null,
  shownNotes: [],
};

/** Breaks finished before Friends was turned on are nobody's business. */
export const turnOn = (friends, breaks) => ({
  ...friends,
  status: 'on',
  lastBreakSeen: breaks.findLast(isCompleted)?.id ?? null,
});

/** `status` is "leaving" until the server has confirmed the deletion, then "off". */
export const turnOff = ({ lastFirstBreakSent }, status) => ({
  ...FRIENDS_OFF,
  lastFirstBreakSent,
  status,
});

export const eventToSend = ({ queuedEvent }, now) =>
  queuedEvent?.date === dateKey(now) ? queuedEvent : null;

/** Queues the day's first break and marks the day as sent in one step; drops yesterday's event. */
export function queueFirstBreak(friends, breaks, makeId, now) {
  if (friends.status !== 'on') return friends;
  const today = dateKey(now);
  const latest = breaks.findLast(isCompleted);
  const isFirstToday =
    latest !== undefined &&
    latest.id !== friends.lastBreakSeen &&
    dateOfBreak(latest) === today &&
    friends.lastFirstBreakSent !== today;

  const seen = { ...friends, lastBreakSeen: latest?.id ?? null };
  return isFirstToday
    ? { ...seen, lastFirstBreakSent: today, queuedEvent: { eventId: makeId(), date: today } }
    : { ...seen, queuedEvent: eventToSend(friends, now) };
}

/** The server knows nothing of ticks, so they are carried over from the cached list. */
export function mergeList(friends, fromServer) {
  const dates = new Map(friends.list.map((each) => [each.friendUserId, each.lastBreakDate]));
  const list = fromServer.map(({ friendUserId, firstName, linkedAt }) => ({
    friendUserId,
    firstName,
    linkedAt,
    lastBreakDate: dates.get(friendUserId) ?? null,
  }));
  return { ...friends, list };
}

export const withoutFriend = (friends, userId) => ({
  ...friends,
  list: friends.list.filter(({ friendUserId }) => friendUserId !== userId),
});

export const withFriend = (friends, friend) =>
  mergeList(friends, [...withoutFriend(friends, friend.friendUserId).list, friend]);

export const withNote = (friends, { id, fromUserId, sentAt }) => ({
  ...friends,
  shownNotes: [...friends.shownNotes, id].slice(-NOTES_REMEMBERED),
  list: friends.list.map((friend) =>
    friend.friendUserId === fromUserId
      ? { ...friend, lastBreakDate: dateKey(Date.parse(sentAt)) }
      : friend,
  ),
});
