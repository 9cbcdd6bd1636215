import {withTimeout} from 'es-toolkit';

import {logger} from 'logging/logger';
import {Services} from 'services';
import {trackEvent} from 'store/analyticsListener';
import {BACKGROUND_TASK_PARTS, BackgroundTaskPart} from 'store/backgroundTaskParts';
import {createStore} from 'store/createStore';

// Their sum leaves a margin to the 30 s after which iOS can end the process.
const PART_TIMEOUT_MS = 22_000;
const ANALYTICS_TIMEOUT_MS = 2000;

/** Returns whether `operation` succeeded within `timeoutMs`. */
const attemptOperation = async (name: string, operation: () => Promise<unknown>, timeoutMs: number): Promise<boolean> => {
  try {
    await withTimeout(operation, timeoutMs);
    return true;
  } catch (error) {
    logger.warn(`Background operation "${name}" failed: ${String(error)}`);
    return false;
  }
};

/** Returns whether every part succeeded. It never rejects, and ends within 25 s. */
export const runBackgroundTask = async (services: Services, parts: BackgroundTaskPart[] = BACKGROUND_TASK_PARTS): Promise<boolean> => {
  const {dispatch} = createStore(services);
  const results = await Promise.all(
    parts.map(({name, runPart}) => attemptOperation(name, () => runPart(services, dispatch), PART_TIMEOUT_MS)),
  );
  const hasSucceeded = results.every(Boolean);
  if (!hasSucceeded) {
    // A store listener would not be awaited, and the system suspends the process when the task ends.
    await attemptOperation('analytics', () => trackEvent('background_task_failed', services), ANALYTICS_TIMEOUT_MS);
  }
  return hasSucceeded;
};
