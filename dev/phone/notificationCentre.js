const IOS_PENDING_LIMIT = 64;

/** The first time after `now` that the wall clock shows a weekly trigger's day and time. */
function nextWeekly({ weekday, hour, minute }, now) {
  const today = new Date(now);
  for (let days = (weekday - today.getDay() + 7) % 7; ; days += 7) {
    const next = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + days,
      hour,
      minute,
    );
    if (next > now && next.getHours() === hour && next.getMinutes() === minute) {
      return next.getTime();
    }
  }
}

/** The system's side of notifications. It keeps its lists in `state`, and needs no running app. */
export function createNotificationCentre(state, now) {
  const isIos = state.system === 'ios';
  const without = (list, id) => list.filter((each) => each.id !== id);
  const rearmed = (request) => ({ ...request, fireAt: nextWeekly(request.weekly, now()) });
  const armed = () => state.pending.filter(({ fireAt }) => fireAt !== null);

  function deliver({ id, kind, title, body }, deliveredAt) {
    if (state.permission !== 'granted') return;
    const delivery = { id, kind, title, body, deliveredAt };
    state.delivered.push(delivery);
    state.shown = [...without(state.shown, id), delivery];
  }

  return {
    schedule(request) {
      if (!request.at && !request.weekly) return deliver(request, now());
      const fireAt = request.weekly
        ? nextWeekly(request.weekly, now())
        : request.at - (isIos ? request.at % 1000 : 0);
      if (isIos && fireAt <= now()) throw new Error('The time interval must be greater than 0');

      state.pending = without(state.pending, request.id);
      const isFull = isIos && state.pending.length === IOS_PENDING_LIMIT;
      if (fireAt > now() && !isFull) state.pending.push({ ...request, fireAt });
    },

    cancel: (id) => void (state.pending = without(state.pending, id)),
    dismiss: (id) => void (state.shown = without(state.shown, id)),
    listPending: () => state.pending.map(({ id, kind }) => ({ id, kind })),
    listShown: () => state.shown,

    armed: () => armed().sort((a, b) => a.fireAt - b.fireAt),
    nextDue: () => Math.min(...armed().map(({ fireAt }) => fireAt)),

    deliverDue() {
      for (const request of armed().filter(({ fireAt }) => fireAt <= now())) {
        state.pending = without(state.pending, request.id);
        if (request.weekly) state.pending.push(rearmed(request));
        deliver(request, request.fireAt);
      }
    },

    /** iOS counts dated requests down and matches weekly ones afresh. Android keeps its instants. */
    followWallClock(jump) {
      if (!isIos) return;
      state.pending = state.pending.map((request) =>
        request.weekly ? rearmed(request) : { ...request, fireAt: request.fireAt + jump },
      );
    },

    /** What fell due while the phone was off is dropped, not replayed. */
    boot() {
      state.pending = state.pending
        .map((request) => (request.weekly ? rearmed(request) : request))
        .filter(({ fireAt }) => fireAt > now());
    },

    /** After a force-stop, Android has no alarms left, yet still lists their requests. */
    loseAlarms() {
      if (!isIos) state.pending = state.pending.map((request) => ({ ...request, fireAt: null }));
    },
  };
}
