import {
  EMPTY_PAIR_REPORT,
  type FolderPair,
  type PairReport,
  type SyncRun,
} from '@pairfold/domain';

import { useAppStore } from './useAppStore';
import { findLastRun, useLastRun, usePairReport } from './usePair';

/** `PairStatus`, refined by what the pair's last run has left undone. */
export type PairCondition =
  | 'disabled'
  | 'waiting'
  | 'queued'
  | 'syncing'
  | 'error'
  | 'conflicts'
  | 'deletions_held'
  | 'files_failed'
  | 'incomplete'
  | 'never_synced'
  | 'up_to_date';

export function countFailedItems({ unsyncedItems }: PairReport): number {
  return unsyncedItems.filter(({ category }) => category === 'failed').length;
}

function getPairCondition(
  { syncType, status, lastSyncAt }: FolderPair,
  report: PairReport,
  lastRun: SyncRun | undefined,
  isWaiting: boolean,
): PairCondition {
  if (syncType === 'disabled') {
    return 'disabled';
  }
  if (isWaiting) {
    return 'waiting';
  }
  if (status === 'queued' || status === 'syncing' || status === 'error') {
    return status;
  }
  if (report.conflicts.length > 0) {
    return 'conflicts';
  }
  if (report.heldDeletions.length > 0) {
    return 'deletions_held';
  }
  if (countFailedItems(report) > 0) {
    return 'files_failed';
  }
  if (lastRun && lastRun.result !== 'success') {
    return 'incomplete';
  }
  return lastSyncAt === null ? 'never_synced' : 'up_to_date';
}

export function usePairCondition(pair: FolderPair): PairCondition {
  const report = usePairReport(pair.id);
  const lastRun = useLastRun(pair.id);
  const isWaiting = useAppStore('queue', ({ waitingPairIds }) => waitingPairIds.includes(pair.id));
  return getPairCondition(pair, report, lastRun, isWaiting);
}

export function useAllPairConditions(): PairCondition[] {
  const pairs = useAppStore('configuration', (state) => state.pairs);
  const reportsByPairId = useAppStore('reports', (state) => state.reportsByPairId);
  const runs = useAppStore('history', (state) => state.runs);
  const waitingPairIds = useAppStore('queue', (state) => state.waitingPairIds);
  return pairs.map((pair) =>
    getPairCondition(
      pair,
      reportsByPairId[pair.id] ?? EMPTY_PAIR_REPORT,
      findLastRun(runs, pair.id),
      waitingPairIds.includes(pair.id),
    ),
  );
}
