import type { FolderPair } from '@pairfold/domain';
import type { SyncTarget } from '@pairfold/sync-engine';

import type { AppStores } from '../../stores/appStores';
import { hasLocalOverlap, hasRemoteOverlap } from './pairOverlap';
import { listSyncablePairs } from './pairRecords';

export function createSyncTarget(
  stores: AppStores,
  pair: FolderPair,
  signal?: AbortSignal,
): SyncTarget {
  // Pairs that overlap on both sides would otherwise copy each other's roots without end.
  const excludedRoots = listSyncablePairs(stores).filter(
    (other) =>
      other.id !== pair.id && hasLocalOverlap(pair, other) && hasRemoteOverlap(pair, other),
  );
  return { pair, excludedRoots, signal };
}
