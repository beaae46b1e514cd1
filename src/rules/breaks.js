import { BREAK_LENGTH } from '../constants/timing';
import { toIso } from './wallClock';

// Breaks are listed in the order they were started, so only the last can be running.

const fiveMinutesFrom = (now) => ({ startedAt: toIso(now), endsAt: toIso(now + BREAK_LENGTH) });

const amendLatest = (breaks, fields) => [...breaks.slice(0, -1), { ...breaks.at(-1), ...fields }];

export const isCompleted = ({ status }) => status === 'completed';

export const timeLeft = ({ endsAt }, now) =>
  Math.min(Math.max(Date.parse(endsAt) - now, 0), BREAK_LENGTH);

export function runningBreak(breaks, now) {
  const latest = breaks.at(-1);
  return latest?.status === 'running' && timeLeft(latest, now) > 0 ? latest : null;
}

export function settleBreaks(breaks, now) {
  const latest = breaks.at(-1);
  if (latest?.status !== 'running') return breaks;
  if (timeLeft(latest, now) === 0) return amendLatest(breaks, { status: 'completed' });
  // A clock set back must not stretch it past five minutes.
  return now < Date.parse(latest.startedAt) ? amendLatest(breaks, fiveMinutesFrom(now)) : breaks;
}

export function startBreak(breaks, { id, source }, now) {
  if (runningBreak(breaks, now)) return breaks;
  const started = {
    id,
    ...fiveMinutesFrom(now),
    status: 'running',
    source,
    guidedPlayed: false,
    chimeNotificationId: `chime-${id}`,
  };
  return [...settleBreaks(breaks, now), started];
}

const amendRunning = (fields) => (breaks, now) =>
  runningBreak(breaks, now) ? amendLatest(breaks, fields) : breaks;

export const cancelBreak = amendRunning({ status: 'cancelled' });
export const markGuided = amendRunning({ guidedPlayed: true });
