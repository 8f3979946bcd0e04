import { MS_PER_DAY, RETENTION_DAYS, type SyncRun } from '@pairfold/domain';

import type { AppStores } from '../../stores/appStores';

/** Five pairs at the shortest interval add 14,400 runs a month, and each save writes them all. */
export const MAX_UNCHANGED_RUN_COUNT = 1000;

export function countChanges(run: SyncRun): number {
  return run.uploaded + run.downloaded + run.deleted + run.moved + run.changedDirectories;
}

export function hasChanges(run: SyncRun): boolean {
  return countChanges(run) > 0;
}

/** True when `run` went through its whole plan, so that its pair's report is current. */
export function isRunComplete({ result }: SyncRun): boolean {
  return result === 'success' || result === 'partial';
}

/** Adds `run` as the newest, or replaces the run that has its ID. */
export function saveRun(stores: AppStores, run: SyncRun): void {
  stores.history.setState(({ runs }) => ({
    runs: runs.some(({ id }) => id === run.id)
      ? runs.map((candidate) => (candidate.id === run.id ? run : candidate))
      : [run, ...runs],
  }));
}

export function deletePairRuns(stores: AppStores, pairId: string): void {
  stores.history.setState(({ runs }) => ({ runs: runs.filter((run) => run.pairId !== pairId) }));
}

/** Ends the runs that were `running` when the previous process died. */
export function cancelUnfinishedRuns(stores: AppStores): void {
  for (const run of stores.history.getState().runs) {
    if (run.result === 'running') {
      saveRun(stores, { ...run, result: 'cancelled', endedAt: run.startedAt });
    }
  }
}

export function pruneRuns(stores: AppStores): void {
  const { runs } = stores.history.getState();
  const cutoffTime = Date.now() - RETENTION_DAYS * MS_PER_DAY;
  const excessRuns = new Set(runs.filter((run) => !hasChanges(run)).slice(MAX_UNCHANGED_RUN_COUNT));
  const keptRuns = runs.filter(
    (run) => Date.parse(run.startedAt) >= cutoffTime && !excessRuns.has(run),
  );
  if (keptRuns.length < runs.length) {
    stores.history.setState({ runs: keptRuns });
  }
}
