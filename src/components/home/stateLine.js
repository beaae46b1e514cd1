import { words } from '../../i18n/en';
import { longDate, weekdayName } from '../../i18n/formats';
import { dateKey, minuteOfDay } from '../../rules/wallClock';

/** Puts a `homeState` into words: `{ line, details }`. */
export function stateLine({ kind, until, nextAt, backAt, covered }, now, time) {
  const back = () => [
    dateKey(backAt) === dateKey(now) ? words.calendar.today : weekdayName(backAt),
    time(backAt),
  ];

  switch (kind) {
    case 'session':
      return {
        line: words.home.session(time(until)),
        details: [
          nextAt && words.home.nextBreak(time(nextAt)),
          covered && words.home.sessionCovered,
        ],
      };
    case 'paused':
      if (until === Infinity) return { line: words.home.pausedOpenEnded };
      return { line: words.home.pausedUntil(minuteOfDay(until) ? time(until) : longDate(until)) };
    case 'nextBreak':
      return { line: words.home.nextBreak(time(nextAt)) };
    case 'doneForToday':
      return { line: words.home.doneForToday(...back()) };
    case 'outsideHours':
      return { line: words.home.outsideHours(...back()) };
    default:
      return { line: words.home.muted };
  }
}
