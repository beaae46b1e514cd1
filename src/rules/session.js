import { MINUTE, SESSION_MINUTES } from '../constants/timing';
import { toIso } from './wallClock';

function fourHoursFrom(now) {
  const start = now - (now % MINUTE);
  return { startedAt: toIso(start), endsAt: toIso(start + SESSION_MINUTES * MINUTE) };
}

export const isSessionActive = (session, now) =>
  session?.status === 'active' && now < Date.parse(session.endsAt);

export const startSession = (session, id, now) =>
  isSessionActive(session, now) ? session : { id, ...fourHoursFrom(now), status: 'active' };

export const cancelSession = (session, now) =>
  isSessionActive(session, now) ? { ...session, status: 'cancelled' } : session;

export function settleSession(session, now) {
  if (session?.status !== 'active') return session;
  if (!isSessionActive(session, now)) return { ...session, status: 'ended' };
  // A clock set back must not stretch it past four hours.
  return now < Date.parse(session.startedAt) ? { ...session, ...fourHoursFrom(now) } : session;
}
