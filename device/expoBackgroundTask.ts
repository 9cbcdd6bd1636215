import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {logger} from 'logging/logger';

const TASK_NAME = 'clearspell-refresh';
// Android's lower bound. Both systems run the task less often to save power.
const MIN_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads, because a background launch mounts no component. `runTask` returns whether it succeeded. */
export const registerBackgroundTask = (runTask: () => Promise<boolean>): void => {
  defineTask(TASK_NAME, async () => ((await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  registerTaskAsync(TASK_NAME, {minimumInterval: MIN_INTERVAL_MINUTES}).catch((error: unknown) =>
    logger.warn(`Cannot register the background task: ${String(error)}`),
  );
};
