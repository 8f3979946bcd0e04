import { AppRegistry } from 'react-native';

import NativePairfoldSystem from '../../../specs/NativePairfoldSystem';

const TASK_KEY = 'PairfoldWakeLock';

/** Limits the battery cost of a task that never settles. */
const TIMEOUT_MS = 12 * 60 * 60 * 1000;

/** Must be called before `runWithWakeLock`. */
export function registerWakeLockTask(): void {
  // React Native ends a task whose promise resolves. Only `finishHeadlessTask` may end this one.
  AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise(() => undefined));
}

/** In the background, JavaScript timers and `fetch` run only while a headless task is active. */
export async function runWithWakeLock<Result>(task: () => Promise<Result>): Promise<Result> {
  const taskId = await NativePairfoldSystem.startHeadlessTask(TASK_KEY, TIMEOUT_MS);
  try {
    return await task();
  } finally {
    NativePairfoldSystem.finishHeadlessTask(taskId);
  }
}
