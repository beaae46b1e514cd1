import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

export const clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),

  calendar() {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    // Expo counts weekdays from Sunday.
    return { zone: timeZone, uses24Hours: uses24hourClock, firstWeekday: firstWeekday - 1 || 7 };
  },

  /** Whether `Date` shows the time of a zone. */
  followsZone(timeZone) {
    const now = new Date();
    const style = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    try {
      return new Intl.DateTimeFormat('en-GB', style).format(now) === lightFormat(now, 'HH:mm');
    } catch {
      // Hermes rejects some real zone names.
      return false;
    }
  },

  /** Calls back at an instant, never before it. Returns a function that cancels. */
  setAlarm(at, callback) {
    // Timers count on another clock than `Date`, and can come a moment early by it.
    const ringOrWait = () => (Date.now() >= at ? callback() : wait());
    const wait = () => (timer = setTimeout(ringOrWait, at - Date.now()));
    let timer;
    wait();
    return () => clearTimeout(timer);
  },
};
