import { useEffect, useReducer } from 'react';
import { useLegroom, useSelected } from '../contexts/LegroomContext';

/** The time. Renders again at each wake, and at the instant that `nextChange(now)` gives, if any. */
export function useNow(nextChange) {
  const { clock } = useLegroom().platform;
  const phone = useSelected((state) => state.phone);
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const now = clock.now();
  const changeAt = nextChange(now);

  useEffect(() => {
    if (changeAt && phone.inForeground) return clock.setAlarm(changeAt, renderAgain);
  }, [clock, changeAt, phone]);

  return now;
}
