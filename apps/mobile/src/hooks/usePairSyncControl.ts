import type { FolderPair } from '@pairfold/domain';

import { useServices } from './useServices';

interface PairSyncControl {
  isActive: boolean;
  /** False for a pair that the queue would skip. */
  isAvailable: boolean;
  /** Stops an active pair, and starts any other. */
  toggleSync: () => void;
}

export function usePairSyncControl({
  id,
  status,
  syncType,
  lastError,
}: FolderPair): PairSyncControl {
  const { sync } = useServices();
  const isActive = status === 'queued' || status === 'syncing';
  return {
    isActive,
    isAvailable: syncType !== 'disabled' && lastError !== 'account_mismatch',
    toggleSync: () => void (isActive ? sync.stopPair(id) : sync.syncPair(id)),
  };
}
