import { foldOldBreaks, isDueForHistory, withBreaks } from '../rules/history';

/** Copies, then removes, then folds: a kill between any two loses nothing and doubles nothing. */
export async function archiveOldBreaks({ store, records }, now) {
  const old = store.getState().activity.breaks.filter((each) => isDueForHistory(each, now));
  if (old.length === 0) return;

  await records.update('history', (history) => withBreaks(history, old));
  await records.update('activity', (activity) => ({
    ...activity,
    breaks: activity.breaks.filter((each) => !old.includes(each)),
  }));
  await records.update('history', (history) => foldOldBreaks(history, now));
}
