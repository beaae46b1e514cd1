import { useSelected } from '../contexts/LegroomContext';
import { timeFormats } from '../i18n/formats';
import { weekdaysFrom } from '../rules/workingWeek';

/** Time formats and the order of weekdays, as the phone is set. */
export function useCalendar() {
  const uses24Hours = useSelected(({ phone }) => phone.uses24Hours);
  const firstWeekday = useSelected(({ phone }) => phone.firstWeekday);
  return {
    ...timeFormats(uses24Hours),
    uses24Hours,
    firstWeekday,
    weekdays: weekdaysFrom(firstWeekday),
  };
}
