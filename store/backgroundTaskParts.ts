import {Services} from 'services';
import {AppDispatch} from 'store/createStore';

export interface BackgroundTaskPart {
  /** For the log. */
  name: string;
  /** Runs with no screen mounted, and possibly with the phone locked. It reports a failure by throwing. */
  runPart: (services: Services, dispatch: AppDispatch) => Promise<unknown>;
}

/** The parts run concurrently, so steps that depend on each other belong in one part. */
export const BACKGROUND_TASK_PARTS: BackgroundTaskPart[] = [];
