import {
  EMPTY_PAIR_REPORT,
  type FolderPair,
  type PairReport,
  type SyncRun,
} from '@pairfold/domain';

import { useAppStore } from './useAppStore';

/** Undefined once the pair is removed, while a screen that shows it is still closing. */
export function usePair(pairId: string | undefined): FolderPair | undefined {
  return useAppStore('configuration', ({ pairs }) => pairs.find(({ id }) => id === pairId));
}

export function usePairReport(pairId: string): PairReport {
  return useAppStore('reports', (state) => state.reportsByPairId[pairId] ?? EMPTY_PAIR_REPORT);
}

/** Returns the pair's newest run that has ended. */
export function findLastRun(runs: SyncRun[], pairId: string): SyncRun | undefined {
  return runs.find((run) => run.pairId === pairId && run.result !== 'running');
}

export function useLastRun(pairId: string): SyncRun | undefined {
  return useAppStore('history', ({ runs }) => findLastRun(runs, pairId));
}
