import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import { DAY } from '../constants/timing';
import { isCompleted } from './breaks';
import { dateKey } from './wallClock';

// A break ages through three places: the recent list that Home reads, the history's own list, and
// finally the history's `counts` of completed breaks by date.

const olderThan = (days) => (each, now) => Date.parse(each.endsAt) < now - days * DAY;
const isPastHome = olderThan(8);
const isDueForFolding = olderThan(90);

export const isDueForHistory = (each, now) => each.status !== 'running' && isPastHome(each, now);

export const dateOfBreak = ({ endsAt }) => dateKey(Date.parse(endsAt));

/** Completed breaks by local date, added to any earlier counts. */
export function countByDate(breaks, earlier = {}) {
  const counts = { ...earlier };
  for (const date of breaks.filter(isCompleted).map(dateOfBreak)) {
    counts[date] = (counts[date] ?? 0) + 1;
  }
  return counts;
}

/** Safe to repeat: a kill can leave a break both here and in the recent list. */
export function withBreaks(history, breaks) {
  const known = new Set(history.breaks.map(({ id }) => id));
  return { ...history, breaks: [...history.breaks, ...breaks.filter(({ id }) => !known.has(id))] };
}

export function foldOldBreaks({ breaks, counts }, now) {
  const old = breaks.filter((each) => isDueForFolding(each, now));
  return { breaks: breaks.filter((each) => !old.includes(each)), counts: countByDate(old, counts) };
}

export function allCounts(history, recentBreaks) {
  const { breaks, counts } = withBreaks(history, recentBreaks);
  return countByDate(breaks, counts);
}

/** The seven days of the week around an instant, each as `{ day, date, count }`. */
export function weekOf(instant, firstWeekday, counts) {
  const first = startOfWeek(instant, { weekStartsOn: firstWeekday % 7 });
  return Array.from({ length: 7 }, (_, index) => {
    const day = addDays(first, index);
    const date = dateKey(day);
    return { day, date, count: counts[date] ?? 0 };
  });
}
