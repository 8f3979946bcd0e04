import type { FolderPair } from '@pairfold/domain';
import type { SyncTarget } from '@pairfold/sync-engine';
import { shallow } from 'zustand/vanilla/shallow';

import { createRestoredRoots } from '../backup/restoredRoots';
import { readDirectoryChain } from '../directories/directoryChain';
import type { ServiceContext } from '../serviceContext';
import { hasLocalOverlap, hasRemoteOverlap } from './pairOverlap';
import { getPair, listSyncablePairs, patchPair } from './pairRecords';

/** A remote root can have been moved on the drive since it was selected. */
async function refreshRemoteAncestors(
  { stores, driveStore }: ServiceContext,
  pair: FolderPair,
  signal?: AbortSignal,
): Promise<void> {
  const chain = await readDirectoryChain(driveStore, pair.remoteFolderId, { signal });
  const isFound = chain.pop()?.id === pair.remoteFolderId;
  const remoteAncestorIds = chain.map(({ id }) => id);
  if (isFound && !shallow(remoteAncestorIds, pair.remoteAncestorIds)) {
    patchPair(stores, pair.id, { remoteAncestorIds });
  }
}

/** Prepares the pair for a run or a preview, so that both plan from the same input. */
export async function prepareSyncTarget(
  context: ServiceContext,
  pairId: string,
  signal?: AbortSignal,
): Promise<SyncTarget> {
  const { stores, errorLog } = context;
  const storedPair = getPair(stores, pairId);
  const listLocalOverlaps = (): FolderPair[] =>
    listSyncablePairs(stores).filter(
      (other) => other.id !== pairId && hasLocalOverlap(storedPair, other),
    );

  await createRestoredRoots(context);
  if (listLocalOverlaps().length > 0) {
    // On failure the stored ancestors apply, and the engine reports the state of the drive.
    await Promise.all(
      [storedPair, ...listLocalOverlaps()].map((pair) =>
        errorLog.runGuarded('refreshAncestors', () =>
          refreshRemoteAncestors(context, pair, signal),
        ),
      ),
    );
  }

  const pair = getPair(stores, pairId);
  // Pairs that overlap on both sides would otherwise copy each other's roots without end.
  const excludedRoots = listLocalOverlaps().filter((other) => hasRemoteOverlap(pair, other));
  return { pair, excludedRoots, signal };
}
