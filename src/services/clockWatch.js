import { SECOND } from '../constants/timing';
import { runningBreak } from '../rules/breaks';

const TOLERANCE = 2 * SECOND;

/** Notices changes of zone and clock, for which React Native has no event. */
export function createClockWatch({ platform: { clock, lifecycle }, store, scheduler }) {
  const read = () => ({ zone: clock.calendar().zone, skew: clock.now() - clock.uptime() });
  let last = read();
  let zoneOfEngine = last.zone;

  return {
    distrustMovedRequests() {
      const { zone, skew } = read();
      if (zone !== last.zone || skew < last.skew - TOLERANCE) scheduler.distrust();
      // Sleep looks like a jump ahead too. Only dated requests, which iOS counts down, mind one.
      else if (skew > last.skew + TOLERANCE) scheduler.distrust((request) => !request.weekly);
      last = { zone, skew };
    },

    /** Hermes keeps the zone that it started in, and only a reload gives it the new one. */
    async reloadIfZoneIsStale() {
      const isOnBreak = runningBreak(store.getState().activity.breaks, clock.now());
      if (last.zone === zoneOfEngine || isOnBreak || !lifecycle.isInForeground()) return;
      zoneOfEngine = last.zone;
      if (!clock.followsZone(last.zone)) await lifecycle.reload();
    },
  };
}
