import type { ForegroundService } from '../notifications/foregroundService';
import { isAutomaticJob } from '../queue/syncJob';
import type { SyncQueue } from '../queue/syncQueue';
import { holdWakeLock } from '../queue/wakeLock';
import type { ServiceContext } from '../serviceContext';
import { runDueCycle } from './autoSyncCycle';

/** The system ends a background task after 60 s. The rest is for saving the runs' progress. */
const DEADLINE_MS = 45_000;
const CHECKPOINT_TIMEOUT_MS = 4000;

interface BackgroundTask {
  /** Resolves when the triggers that are being handled now have ended. */
  waitUntilIdle(): Promise<unknown>;
}

interface TaskServices {
  queue: SyncQueue;
  foregroundService: ForegroundService;
  /** Hydrates the stores and restores the sign-in. */
  prepareState: () => Promise<void>;
}

type WaitResult = 'finished' | 'deadline' | 'aborted';

function waitForCycle(
  cycle: Promise<unknown>,
  durationMs: number,
  signal?: AbortSignal,
): Promise<WaitResult> {
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<WaitResult>((resolve) => {
    deadlineTimer = setTimeout(() => resolve('deadline'), durationMs);
    signal?.addEventListener('abort', () => resolve('aborted'));
    void cycle.then(() => resolve('finished'));
  }).finally(() => clearTimeout(deadlineTimer));
}

/** Sets the scheduler's handler, which runs Auto Sync with or without a UI. */
export function registerBackgroundTask(
  context: ServiceContext,
  { queue, foregroundService, prepareState }: TaskServices,
): BackgroundTask {
  const { stores, backgroundScheduler, errorLog } = context;
  const runningTasks = new Set<Promise<unknown>>();

  async function canOutliveTask(): Promise<boolean> {
    const isSyncing = stores.progress.getState().overallProgress !== null;
    return isSyncing && foregroundService.startService();
  }

  async function deferCycle(cycle: Promise<unknown>): Promise<void> {
    void queue.abortJobs('deadline', isAutomaticJob);
    // A job that the user has requested too keeps running, so the cycle may not end in time.
    await waitForCycle(cycle, CHECKPOINT_TIMEOUT_MS);
  }

  /** Android 15 and later limit the service's time per day, so it can end before the cycle. */
  async function monitorForegroundService(cycle: Promise<unknown>): Promise<void> {
    while ((await waitForCycle(cycle, DEADLINE_MS)) === 'deadline') {
      if (!(await canOutliveTask())) {
        return deferCycle(cycle);
      }
    }
  }

  async function runTask(timeoutSignal: AbortSignal): Promise<void> {
    const deadlineTime = Date.now() + DEADLINE_MS;
    await prepareState();
    const isSignedIn = stores.account.getState().status === 'signed_in';
    const { autoSync } = stores.configuration.getState().settings;
    if (!autoSync || !isSignedIn || timeoutSignal.aborted) {
      return;
    }

    const cycle = errorLog.runGuarded('runDueCycle', () => runDueCycle(context, queue));
    holdWakeLock(context, cycle);
    const waitResult = await waitForCycle(cycle, deadlineTime - Date.now(), timeoutSignal);
    if (waitResult === 'deadline' && (await canOutliveTask())) {
      void monitorForegroundService(cycle);
    } else if (waitResult !== 'finished') {
      await deferCycle(cycle);
    }
  }

  backgroundScheduler.setTaskHandler(async (timeoutSignal) => {
    const task = errorLog.runGuarded('runBackgroundTask', () => runTask(timeoutSignal));
    runningTasks.add(task);
    holdWakeLock(context, task);
    await task;
    runningTasks.delete(task);
  });

  return { waitUntilIdle: () => Promise.all(runningTasks) };
}
