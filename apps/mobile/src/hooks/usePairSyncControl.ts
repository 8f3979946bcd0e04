import type { FolderPair } from '@pairfold/domain';

import { useServices } from './useServices';

interface PairSyncControl {
  isActive: boolean;
  isAvailable: boolean;
  /** Stops an active pair, and starts any other. */
  toggleSync: () => void;
}

/** False for a pair that the queue would skip. */
export function canSyncPair({ syncType, lastError }: FolderPair): boolean {
  return syncType !== 'disabled' && lastError !== 'account_mismatch';
}

export function usePairSyncControl(pair: FolderPair): PairSyncControl {
  const { id, status } = pair;
  const { sync } = useServices();
  const isActive = status === 'queued' || status === 'syncing';
  return {
    isActive,
    isAvailable: canSyncPair(pair),
    toggleSync: () => void (isActive ? sync.stopPair(id) : sync.syncPair(id)),
  };
}
