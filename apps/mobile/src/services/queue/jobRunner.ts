import { createSyncRun, type SyncErrorCode, type SyncRun } from '@pairfold/domain';
import { getErrorCode } from '@pairfold/sync-engine';
import { v4 as createUuid } from 'uuid';

import type { ConflictPrompter } from '../decisions/conflictPrompter';
import type { ReportPublisher } from '../decisions/reportPublisher';
import type { SyncPermissions } from '../device/syncPermissions';
import type { AlertService } from '../notifications/alertService';
import type { ForegroundService } from '../notifications/foregroundService';
import { patchPair } from '../pairs/pairRecords';
import { prepareSyncTarget } from '../pairs/syncTarget';
import type { ServiceContext } from '../serviceContext';
import { INITIAL_PROGRESS, type ProgressTracker } from './progressTracker';
import { findUnmetCondition } from './runConditions';
import { isRunComplete, saveRun } from './runHistory';
import { abortJob, type SyncJob } from './syncJob';

/** Performs the jobs that the queue starts. No method rejects. */
export interface JobRunner {
  /** Resolves with false, and leaves `job` aborted, when it may not run now. */
  prepareJob(job: SyncJob): Promise<boolean>;
  /** Runs the engine and records the SyncRun. */
  runJob(job: SyncJob): Promise<SyncRun>;
  /** Call when the last active job has ended. */
  releaseResources(): Promise<void>;
}

export interface RunnerServices {
  reports: ReportPublisher;
  prompter: ConflictPrompter;
  alerts: AlertService;
  progress: ProgressTracker;
  foregroundService: ForegroundService;
  permissions: SyncPermissions;
}

const CONNECTION_ERRORS: (SyncErrorCode | null)[] = ['offline', 'drive_unavailable'];

export function createJobRunner(
  context: ServiceContext,
  { reports, prompter, alerts, progress, foregroundService, permissions }: RunnerServices,
): JobRunner {
  const { stores, errorLog, getEngine } = context;

  async function runEngine(job: SyncJob, { id: runId, trigger }: SyncRun): Promise<SyncRun> {
    const { pairId } = job;
    const engine = await getEngine();
    const target = await prepareSyncTarget(context, pairId, job.abortController.signal);
    return engine.runSync({
      ...target,
      runId,
      trigger,
      decisions: job.options.decisions,
      async canTransfer() {
        const unmetCondition = await findUnmetCondition(context, job);
        if (unmetCondition) {
          abortJob(job, unmetCondition);
        }
        return unmetCondition === null;
      },
      onReport(report) {
        reports.setReport(pairId, report);
        if (job.options.trigger === 'manual' && job.abortReason === null) {
          prompter.promptNewConflicts(pairId);
        }
      },
      onProgress(pairProgress) {
        progress.updatePair(pairId, pairProgress);
        if (pairProgress.totalFileCount > 0) {
          foregroundService.startServiceOnce();
        }
      },
    });
  }

  /** Makes the result independent of whether the engine or the queue noticed a network change. */
  async function classifyRun(job: SyncJob, run: SyncRun): Promise<SyncRun> {
    const isAbortedOffline = run.result === 'cancelled' && job.abortReason === 'offline';
    if (!isAbortedOffline && !CONNECTION_ERRORS.includes(run.errorCode)) {
      return run;
    }
    // Leaving Wi-Fi drops the connection first; cellular data takes over a moment later.
    if ((await findUnmetCondition(context, job)) === 'metered' && job.abortReason !== 'stopped') {
      job.abortReason = 'metered';
      return { ...run, result: 'cancelled', errorCode: null };
    }
    return isAbortedOffline ? { ...run, result: 'failed', errorCode: 'offline' } : run;
  }

  function recordStart({ pairId, options }: SyncJob): SyncRun {
    const run = createSyncRun(createUuid(), pairId, options.trigger);
    saveRun(stores, run);
    patchPair(stores, pairId, { lastError: null });
    progress.updatePair(pairId, INITIAL_PROGRESS);
    if (options.trigger === 'manual') {
      void foregroundService.startService();
    }
    prompter.prepareRun(pairId, options.decisions !== undefined);
    return run;
  }

  async function recordEnd(job: SyncJob, run: SyncRun): Promise<void> {
    progress.finishPair(job.pairId);
    saveRun(stores, run);
    const completionTime = isRunComplete(run) && { lastSyncAt: run.endedAt };
    patchPair(stores, job.pairId, { lastError: run.errorCode, ...completionTime });
    await alerts.updatePairAlerts(run, job.options.trigger);
  }

  return {
    async prepareJob(job) {
      const unmetCondition = await errorLog.runGuarded('findUnmetCondition', () =>
        findUnmetCondition(context, job),
      );
      // An offline job runs, so that the engine records and logs the failure.
      if (unmetCondition && unmetCondition !== 'offline') {
        abortJob(job, unmetCondition);
      } else {
        await permissions.requestPermissions();
      }
      return job.abortReason === null;
    },

    async runJob(job) {
      const startedRun = recordStart(job);
      const run = await runEngine(job, startedRun)
        .then((endedRun) => classifyRun(job, endedRun))
        .catch((error: unknown): SyncRun => {
          errorLog.recordError('runSync', error);
          const endedAt = new Date().toISOString();
          return { ...startedRun, endedAt, result: 'failed', errorCode: getErrorCode(error) };
        });
      await recordEnd(job, run);
      return run;
    },

    async releaseResources() {
      progress.resetProgress();
      await foregroundService.stopService();
    },
  };
}
