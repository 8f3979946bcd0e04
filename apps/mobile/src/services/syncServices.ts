import { createAutoSyncSchedule, type AutoSyncSchedule } from './autoSync/autoSyncSchedule';
import { createConflictPrompter } from './decisions/conflictPrompter';
import { createReportPublisher } from './decisions/reportPublisher';
import { createSyncPermissions } from './device/syncPermissions';
import { createAlertService } from './notifications/alertService';
import { createForegroundService } from './notifications/foregroundService';
import { createPairCleanup, type PairCleanup } from './pairs/pairCleanup';
import { createJobRunner, type RunnerServices } from './queue/jobRunner';
import { createProgressTracker } from './queue/progressTracker';
import { createSyncQueue, type SyncQueue } from './queue/syncQueue';
import type { ServiceContext } from './serviceContext';

/** The stateful services behind `AppServices`. Screens do not see them. */
export interface SyncServices extends RunnerServices {
  queue: SyncQueue;
  cleanup: PairCleanup;
  schedule: AutoSyncSchedule;
}

export function createSyncServices(context: ServiceContext): SyncServices {
  const runnerServices: RunnerServices = {
    reports: createReportPublisher(context.stores),
    prompter: createConflictPrompter(context.stores, (pairId, conflictAnswers) => {
      void queue.enqueuePair(pairId, { trigger: 'manual', decisions: { conflictAnswers } });
    }),
    alerts: createAlertService(context),
    progress: createProgressTracker(context.stores.progress),
    foregroundService: createForegroundService(context),
    permissions: createSyncPermissions(context),
  };
  const runner = createJobRunner(context, runnerServices);
  const queue = createSyncQueue(context, runner, runnerServices.reports);
  return {
    ...runnerServices,
    queue,
    cleanup: createPairCleanup(context, runnerServices),
    schedule: createAutoSyncSchedule(context),
  };
}
