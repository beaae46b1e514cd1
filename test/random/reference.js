const MINUTE = 60_000;
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * Which minutes in (from, to] should have a reminder, found by looking at each one in turn. Shares
 * no code with the planner. `pause`, `session` and `lastBreak` are `[start, end]` or undefined.
 */
export function referenceReminders({ settings, pause, session, lastBreak }, from, to) {
  const isOnBeat = (elapsed) => elapsed > 0 && (elapsed + 5) % settings.cadenceMinutes === 0;
  const fromHours = [];
  const fromSession = [];
  let latestWallTime = 0;

  for (let at = from - (from % MINUTE) - 120 * MINUTE; at <= to; at += MINUTE) {
    const date = new Date(at);
    const weekday = date.getDay() || 7;
    const minute = date.getHours() * 60 + date.getMinutes();
    const wallTime = at - date.getTimezoneOffset() * MINUTE;
    const isRepeatedTime = wallTime <= latestWallTime;
    latestWallTime = Math.max(latestWallTime, wallTime);

    const appliesToday = (range) => range.weekdays.includes(weekday);
    const hours = settings.dayHours.find(appliesToday) ?? settings;
    const isHoursBeat =
      settings.workDays.includes(weekday) &&
      isOnBeat(minute - minutesOf(hours.startTime)) &&
      minute <= minutesOf(hours.endTime) &&
      !isRepeatedTime &&
      !(pause && pause[0] <= at && at < pause[1]);
    const isSessionBeat = session && at <= session[1] && isOnBeat((at - session[0]) / MINUTE);
    if (!isHoursBeat && !isSessionBeat) continue;

    const isQuiet = settings.quietTimes
      .filter(appliesToday)
      .some((range) => minutesOf(range.startTime) <= minute && minute < minutesOf(range.endTime));
    const isSkipped =
      settings.skipAfterBreak && lastBreak && lastBreak[0] < at && at <= lastBreak[1] + 10 * MINUTE;
    if (!isQuiet && !isSkipped) (isHoursBeat ? fromHours : fromSession).push(at);
  }

  const standsAlone = (at) => fromHours.every((other) => Math.abs(other - at) > 10 * MINUTE);
  return [...fromHours, ...fromSession.filter(standsAlone)]
    .filter((at) => at > from)
    .sort((a, b) => a - b);
}
