import { EMPTY_PAIR_REPORT, type FolderPair, type PairReport } from '@pairfold/domain';

import { useAppStore } from './useAppStore';

/** Undefined once the pair is removed, while a screen that shows it is still closing. */
export function usePair(pairId: string): FolderPair | undefined {
  return useAppStore('configuration', ({ pairs }) => pairs.find(({ id }) => id === pairId));
}

export function usePairReport(pairId: string): PairReport {
  return useAppStore('reports', (state) => state.reportsByPairId[pairId] ?? EMPTY_PAIR_REPORT);
}
