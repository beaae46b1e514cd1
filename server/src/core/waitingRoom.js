import { HOLD_MS } from '../../protocol/index.js';

/** This process's held requests. A seat costs a timer and no database connection. */
export function createWaitingRoom() {
  const seatsByUser = new Map();
  let isClosed = false;

  /** `called` resolves on news for the user, at the end of the hold, or when `signal` aborts. */
  function enter(userId, signal) {
    const seats = seatsByUser.get(userId) ?? new Set();
    const seat = { friendsChanged: false, leave };
    seat.called = new Promise((resolve) => {
      seat.call = resolve;
    });
    seatsByUser.set(userId, seats.add(seat));
    const timer = setTimeout(seat.call, HOLD_MS);
    signal?.addEventListener('abort', seat.call);
    if (isClosed || signal?.aborted) seat.call();

    function leave() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', seat.call);
      seats.delete(seat);
      if (seats.size === 0) seatsByUser.delete(userId);
    }

    return seat;
  }

  /** Calls the seats of `userIds`, or everyone's. */
  function wake({ userIds = seatsByUser.keys(), friendsChanged }) {
    for (const userId of userIds) {
      for (const seat of seatsByUser.get(userId) ?? []) {
        seat.friendsChanged ||= friendsChanged;
        seat.call();
      }
    }
  }

  function close() {
    isClosed = true;
    wake({ friendsChanged: false });
  }

  return { enter, wake, close };
}
