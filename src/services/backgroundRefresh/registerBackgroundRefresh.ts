import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'versweise.backgroundRefresh';
const MIN_INTERVAL_MINUTES = 12 * 60;

/**
 * Lets the system run `refresh` periodically while the app is closed. The entry point calls this
 * at module scope, because a background launch mounts no component. Never rejects.
 */
export async function registerBackgroundRefresh(refresh: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });

  try {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  } catch {
    // The system may refuse background work. The app also refreshes in the foreground.
  }
}
