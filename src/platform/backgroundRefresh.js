import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'legroom-refresh';

// Registering again is ignored, so a new interval needs a new task name.
const INTERVAL_MINUTES = 60;

/** Call this as the bundle loads: a background launch mounts no views. */
export function refreshInBackground(refresh) {
  defineTask(TASK, async () => {
    await refresh();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
