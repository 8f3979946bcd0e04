import type { ForegroundService } from '../notifications/foregroundService';
import type { SyncQueue } from '../queue/syncQueue';
import { holdWakeLock } from '../queue/wakeLock';
import type { ServiceContext } from '../serviceContext';
import { runDueCycle } from './autoSyncCycle';

/** The system ends a background task after 60 s. The rest is for saving the runs' progress. */
export const BACKGROUND_DEADLINE_MS = 45_000;
const CHECKPOINT_TIMEOUT_MS = 4000;

export interface BackgroundTask {
  isRunning(): boolean;
}

interface TaskServices {
  queue: SyncQueue;
  foregroundService: ForegroundService;
  /** Hydrates the stores and restores the sign-in. */
  prepareState: () => Promise<void>;
}

type WindowEnd = 'finished' | 'deadline' | 'timeout';

function waitForWindowEnd(
  work: Promise<unknown>,
  remainingMs: number,
  timeoutSignal: AbortSignal,
): Promise<WindowEnd> {
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<WindowEnd>((resolve) => {
    deadlineTimer = setTimeout(() => resolve('deadline'), remainingMs);
    timeoutSignal.addEventListener('abort', () => resolve('timeout'));
    void work.then(() => resolve('finished'));
  }).finally(() => clearTimeout(deadlineTimer));
}

/** Sets the scheduler's handler, which runs Auto Sync with or without a UI. */
export function registerBackgroundTask(
  context: ServiceContext,
  { queue, foregroundService, prepareState }: TaskServices,
): BackgroundTask {
  const { stores, backgroundScheduler, errorLog } = context;
  let runningTaskCount = 0;

  async function canOutliveWindow(): Promise<boolean> {
    const isSyncing = stores.progress.getState().overallProgress !== null;
    return isSyncing && foregroundService.startService({ retriesRefusal: true });
  }

  async function runTask(timeoutSignal: AbortSignal): Promise<void> {
    const deadlineTime = Date.now() + BACKGROUND_DEADLINE_MS;
    await prepareState();
    const isSignedIn = stores.account.getState().status === 'signed_in';
    const { autoSync } = stores.configuration.getState().settings;
    if (!autoSync || !isSignedIn || timeoutSignal.aborted) {
      return;
    }

    const cycle = errorLog.runGuarded('runDueCycle', () => runDueCycle(context, queue));
    holdWakeLock(context, cycle);
    const windowEnd = await waitForWindowEnd(cycle, deadlineTime - Date.now(), timeoutSignal);
    if (windowEnd === 'finished' || (windowEnd === 'deadline' && (await canOutliveWindow()))) {
      return;
    }
    await queue.abortJobs('deadline', ({ options }) => options.trigger === 'auto');
    // A job that the user has requested too keeps running, so the cycle may not end in time.
    await waitForWindowEnd(cycle, CHECKPOINT_TIMEOUT_MS, timeoutSignal);
  }

  backgroundScheduler.setTaskHandler(async (timeoutSignal) => {
    runningTaskCount += 1;
    const task = errorLog.runGuarded('runBackgroundTask', () => runTask(timeoutSignal));
    holdWakeLock(context, task);
    await task;
    runningTaskCount -= 1;
  });

  return { isRunning: () => runningTaskCount > 0 };
}
