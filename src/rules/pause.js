import { HOUR, MINUTE, TOO_CLOSE } from '../constants/timing';
import { dateKey, toIso } from './wallClock';

// A pause is `{ from, until, resumed }`; an `until` of null means "until I resume".

export const inOneHour = (now) => toIso(now - (now % MINUTE) + HOUR);

/** Carries no offset, so it stays midnight wherever the holiday takes the phone. */
export const atStartOf = (day) => `${dateKey(day)}T00:00:00`;

export const pauseEnd = ({ until }) => (until === null ? Infinity : Date.parse(until));

export const isPausedAt = (pause, instant) =>
  pause !== null && Date.parse(pause.from) <= instant && instant < pauseEnd(pause);

export const startPause = (until, now) => ({ from: toIso(now), until, resumed: false });

export const endPause = (pause, now) =>
  isPausedAt(pause, now) ? { ...pause, until: toIso(now), resumed: true } : pause;

export function settlePause(pause, now) {
  if (pause === null) return null;
  // A session still needs to know whether the reminders of the last few minutes fired.
  if (now > pauseEnd(pause) + TOO_CLOSE) return null;
  // A clock set back neither revives a pause nor postpones one.
  if (pause.resumed) return now < pauseEnd(pause) ? null : pause;
  return now < Date.parse(pause.from) ? { ...pause, from: toIso(now) } : pause;
}
