import type { SyncTrigger } from '@pairfold/domain';
import type { SyncDecisions } from '@pairfold/sync-engine';

export interface JobOptions {
  trigger: SyncTrigger;
  decisions?: SyncDecisions;
  /** "Sync anyway once". */
  allowsMeteredNetwork?: boolean;
}

/** `waiting` is for Wi-Fi. `deferred` is an automatic job that a later background window repeats. */
export type JobOutcome = 'ended' | 'waiting' | 'deferred';

export type UnmetCondition = 'offline' | 'metered' | 'not_charging';
export type AbortReason = UnmetCondition | 'deadline' | 'stopped';

/** A request for one run of one pair. */
export interface SyncJob {
  readonly pairId: string;
  options: JobOptions;
  /** A `starting` job occupies a slot while its conditions are checked, and has no SyncRun yet. */
  state: 'queued' | 'waiting' | 'starting' | 'running';
  abortReason: AbortReason | null;
  readonly abortController: AbortController;
  readonly outcome: Promise<JobOutcome>;
  readonly resolveOutcome: (outcome: JobOutcome) => void;
}

export function createJob(pairId: string, options: JobOptions): SyncJob {
  let resolveOutcome!: SyncJob['resolveOutcome'];
  const outcome = new Promise<JobOutcome>((resolve) => {
    resolveOutcome = resolve;
  });
  return {
    pairId,
    options,
    state: 'queued',
    abortReason: null,
    abortController: new AbortController(),
    outcome,
    resolveOutcome,
  };
}

export function isJobActive({ state }: SyncJob): boolean {
  return state === 'starting' || state === 'running';
}

export function isAutomaticJob({ options }: SyncJob): boolean {
  return options.trigger === 'auto';
}

/** The first reason decides the outcome, except that `stopped` overrides any other. */
export function abortJob(job: SyncJob, reason: AbortReason): void {
  if (job.abortReason === null || reason === 'stopped') {
    job.abortReason = reason;
  }
  job.abortController.abort();
}

export function getAbortOutcome({ abortReason }: SyncJob): JobOutcome {
  if (abortReason === 'metered') {
    return 'waiting';
  }
  return abortReason === 'deadline' || abortReason === 'not_charging' ? 'deferred' : 'ended';
}

export function mergeDecisions(
  earlier?: SyncDecisions,
  later?: SyncDecisions,
): SyncDecisions | undefined {
  if (!earlier || !later) {
    return later ?? earlier;
  }
  const answers = [...(earlier.conflictAnswers ?? []), ...(later.conflictAnswers ?? [])];
  const answersByPath = new Map(answers.map((answer) => [answer.conflict.relativePath, answer]));
  return {
    conflictAnswers: [...answersByPath.values()],
    deletionAnswer: later.deletionAnswer ?? earlier.deletionAnswer,
    retransferPaths: [...(earlier.retransferPaths ?? []), ...(later.retransferPaths ?? [])],
  };
}

/** Combines two requests for the same pair into one. */
export function mergeJobOptions(earlier: JobOptions, later: JobOptions): JobOptions {
  return {
    trigger: earlier.trigger === 'manual' ? 'manual' : later.trigger,
    decisions: mergeDecisions(earlier.decisions, later.decisions),
    allowsMeteredNetwork: later.allowsMeteredNetwork ?? earlier.allowsMeteredNetwork,
  };
}
