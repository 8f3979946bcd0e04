import type { FolderPair, PairStatus, SyncResult } from '@pairfold/domain';
import type { SyncDecisions } from '@pairfold/sync-engine';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import type { NetworkStatus } from '../../ports/networkMonitor';
import type { ReportPublisher } from '../decisions/reportPublisher';
import { hasLocalOverlap, hasRemoteOverlap } from '../pairs/pairOverlap';
import {
  getCurrentError,
  getInactiveStatus,
  getPair,
  listSyncablePairs,
  patchPairs,
} from '../pairs/pairRecords';
import type { ServiceContext } from '../serviceContext';
import type { JobRunner } from './jobRunner';
import { findNetworkCondition } from './runConditions';
import {
  abortJob,
  createJob,
  getAbortOutcome,
  isJobActive,
  mergeDecisions,
  mergeJobOptions,
  type AbortReason,
  type JobOptions,
  type JobOutcome,
  type SyncJob,
} from './syncJob';
import { holdWakeLock } from './wakeLock';

const MAX_ACTIVE_JOB_COUNT = 2;

/** Decides which pairs run when, and is the only writer of `FolderPair.status`. */
export interface SyncQueue {
  /** Never rejects. A pair that is disabled or belongs to another account gets no run. */
  enqueuePair(pairId: string, options: JobOptions): Promise<JobOutcome>;
  /** Resolves when the matching jobs have ended. */
  abortJobs(reason: AbortReason, isMatch?: (job: SyncJob) => boolean): Promise<void>;
  /** Drops the jobs and answers of `pairIds`, then runs `task` exclusively, starting no job. */
  runWhileStopped(pairIds: string[], task: () => Promise<void>): Promise<void>;
  /** Applies Wi-Fi only to the active and the waiting jobs, as each network event does. */
  refreshNetworkStatus(): Promise<void>;
  /** Derives every pair's status again, after its report or the account has changed. */
  publishStatuses(): void;
}

export function createSyncQueue(
  context: ServiceContext,
  runner: JobRunner,
  reports: ReportPublisher,
): SyncQueue {
  const { stores, persisted, networkMonitor, errorLog } = context;
  const runExclusively = pLimit(1);
  /** In order of arrival. A pair has at most one active job, followed by one inactive job. */
  const jobs = new Set<SyncJob>();
  /** The answers of failed and deferred jobs, which the pair's next job applies. */
  const unappliedDecisionsByPairId = new Map<string, SyncDecisions>();
  let suspensionCount = 0;

  function listPairJobs(pairId: string): SyncJob[] {
    return [...jobs].filter((job) => job.pairId === pairId);
  }

  function isSyncable(pairId: string): boolean {
    return listSyncablePairs(stores).some(({ id }) => id === pairId);
  }

  function getStatus(pair: FolderPair): PairStatus {
    const pairJobs = listPairJobs(pair.id);
    if (pairJobs.length === 0) {
      return getInactiveStatus(stores, pair);
    }
    return pairJobs.some(({ state }) => state === 'running') ? 'syncing' : 'queued';
  }

  function publishStatuses(): void {
    for (const { id } of stores.configuration.getState().pairs) {
      const decisions = [
        unappliedDecisionsByPairId.get(id),
        ...listPairJobs(id).map(({ options }) => options.decisions),
      ];
      reports.setPendingDecisions(
        id,
        decisions.filter((decision) => decision !== undefined),
      );
    }
    const waitingPairIds = [...jobs].flatMap((job) => (job.state === 'waiting' ? job.pairId : []));
    if (!shallow(waitingPairIds, stores.queue.getState().waitingPairIds)) {
      stores.queue.setState({ waitingPairIds });
    }
    patchPairs(stores, (pair) => {
      const lastError = getCurrentError(stores, pair);
      return { lastError, status: getStatus({ ...pair, lastError }) };
    });
  }

  function canStart(job: SyncJob): boolean {
    const pair = getPair(stores, job.pairId);
    const activePairs = [...jobs].filter(isJobActive).map(({ pairId }) => getPair(stores, pairId));
    // A pair overlaps itself, which limits it to one run.
    return (
      activePairs.length < MAX_ACTIVE_JOB_COUNT &&
      !activePairs.some((other) => hasLocalOverlap(pair, other) || hasRemoteOverlap(pair, other))
    );
  }

  function discardJob(job: SyncJob): void {
    jobs.delete(job);
    job.resolveOutcome(getAbortOutcome(job));
  }

  function dispatchJobs(): void {
    const inactiveJobs = suspensionCount > 0 ? [] : [...jobs].filter((job) => !isJobActive(job));
    for (const job of inactiveJobs) {
      if (!isSyncable(job.pairId)) {
        discardJob(job);
      } else if (job.state === 'queued' && canStart(job)) {
        job.state = 'starting';
        holdWakeLock(context, executeJob(job));
      }
    }
    publishStatuses();
  }

  /** Replaces an aborted job, whose `outcome` and `abortController` cannot be used again. */
  function addWaitingJob({ pairId, options }: SyncJob): void {
    const [followUpJob] = listPairJobs(pairId);
    if (followUpJob) {
      followUpJob.options = mergeJobOptions(options, followUpJob.options);
      return;
    }
    jobs.add({ ...createJob(pairId, options), state: 'waiting' });
    // Wi-Fi may have returned while the aborted run was ending.
    void refreshNetworkStatus();
  }

  async function executeJob(job: SyncJob): Promise<void> {
    const { pairId } = job;
    const decisions = mergeDecisions(unappliedDecisionsByPairId.get(pairId), job.options.decisions);
    unappliedDecisionsByPairId.delete(pairId);
    job.options = { ...job.options, decisions };

    let result: SyncResult = 'cancelled';
    if (await runner.prepareJob(job)) {
      job.state = 'running';
      publishStatuses();
      result = (await runner.runJob(job)).result;
    }
    const outcome = result === 'cancelled' ? getAbortOutcome(job) : 'ended';
    jobs.delete(job);
    if (outcome === 'waiting') {
      addWaitingJob(job);
    } else if (decisions && (result === 'failed' || outcome === 'deferred')) {
      unappliedDecisionsByPairId.set(pairId, decisions);
    }
    dispatchJobs();
    if (![...jobs].some(isJobActive)) {
      await runner.releaseResources();
    }
    await persisted.flushWrites();
    job.resolveOutcome(outcome);
  }

  function applyNetworkStatus(networkStatus: NetworkStatus): void {
    for (const job of jobs) {
      const unmetCondition = findNetworkCondition(stores, job, networkStatus);
      if (job.state === 'waiting' && unmetCondition === null) {
        job.state = 'queued';
      } else if (isJobActive(job) && unmetCondition === 'metered') {
        abortJob(job, unmetCondition);
      }
    }
    dispatchJobs();
  }

  async function refreshNetworkStatus(): Promise<void> {
    await errorLog.runGuarded('refreshNetworkStatus', async () =>
      applyNetworkStatus(await networkMonitor.getStatus()),
    );
  }

  networkMonitor.addListener(applyNetworkStatus);

  const abortJobs: SyncQueue['abortJobs'] = async (reason, isMatch = () => true) => {
    const matchingJobs = [...jobs].filter(isMatch);
    for (const job of matchingJobs) {
      abortJob(job, reason);
      if (!isJobActive(job)) {
        discardJob(job);
      }
    }
    publishStatuses();
    await Promise.all(matchingJobs.map(({ outcome }) => outcome));
  };

  return {
    enqueuePair(pairId, options) {
      // A run in progress satisfies a plain request, but it cannot apply new decisions.
      let job = listPairJobs(pairId).findLast(
        (candidate) => !isJobActive(candidate) || (!options.decisions && !candidate.abortReason),
      );
      if (job) {
        job.options = mergeJobOptions(job.options, options);
        job.state = job.state === 'waiting' ? 'queued' : job.state;
      } else {
        job = createJob(pairId, options);
        jobs.add(job);
      }
      dispatchJobs();
      return job.outcome;
    },

    async runWhileStopped(pairIds, task) {
      suspensionCount += 1;
      try {
        await abortJobs('stopped', ({ pairId }) => pairIds.includes(pairId));
        pairIds.forEach((pairId) => unappliedDecisionsByPairId.delete(pairId));
        await runExclusively(task);
      } finally {
        suspensionCount -= 1;
        dispatchJobs();
      }
    },

    abortJobs,
    refreshNetworkStatus,
    publishStatuses,
  };
}
