import type { AppStores } from '../../stores/appStores';
import type { SyncCommands } from '../appServices';
import { listSyncablePairs } from '../pairs/pairRecords';
import type { SyncQueue } from './syncQueue';

export function createSyncCommands(stores: AppStores, queue: SyncQueue): SyncCommands {
  async function syncPairs(pairIds: string[], allowsMeteredNetwork?: boolean): Promise<void> {
    const options = { trigger: 'manual', allowsMeteredNetwork } as const;
    await Promise.all(pairIds.map((pairId) => queue.enqueuePair(pairId, options)));
  }

  return {
    syncAll: () => syncPairs(listSyncablePairs(stores).map(({ id }) => id)),
    syncPair: (pairId) => syncPairs([pairId]),
    syncWaitingPairs: () => syncPairs(stores.queue.getState().waitingPairIds, true),
    stopAll: () => queue.abortJobs('stopped'),
    stopPair: (pairId) => queue.abortJobs('stopped', (job) => job.pairId === pairId),
  };
}
