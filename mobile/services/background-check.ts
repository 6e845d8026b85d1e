import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'saved-searches';
/** The least pause. The system chooses the time, and iOS often waits for the night. */
const INTERVAL_MINUTES = 60;

/** Call it as the bundle loads: the system unregisters a task that it finds undefined. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Expo Go and the iOS simulator run no background tasks. */
export async function scheduleBackgroundCheck(wanted: boolean): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  if (wanted) await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  else await unregisterTaskAsync(TASK);
}
