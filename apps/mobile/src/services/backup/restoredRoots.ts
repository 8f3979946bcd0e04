import { isTwoWay, type BackupPair } from '@pairfold/domain';

import type { ServiceContext } from '../serviceContext';

/**
 * A new device lacks the local roots into which restored pairs download. `unindexedPairs` must have
 * no FileIndex, because an empty root would otherwise read as the deletion of every file.
 */
export function recordRestoredRoots(
  { persisted }: ServiceContext,
  unindexedPairs: BackupPair[],
): void {
  const restoredRootPairIds = unindexedPairs
    .filter(({ syncType }) => isTwoWay(syncType) || syncType === 'download_only')
    .map(({ id }) => id);
  persisted.background.store.setState({ restoredRootPairIds });
}

/**
 * Call before any pair runs. All roots are created together, while no pair has a FileIndex: a
 * later one could recreate another pair's missing root, empty, as its parent directory.
 */
export async function createRestoredRoots(context: ServiceContext): Promise<void> {
  const { stores, persisted, storageAccess, fileSystem, errorLog } = context;
  const { restoredRootPairIds } = persisted.background.store.getState();
  if (restoredRootPairIds.length === 0 || !(await storageAccess.hasPermission())) {
    return;
  }
  for (const { id, localUri } of stores.configuration.getState().pairs) {
    if (restoredRootPairIds.includes(id)) {
      await errorLog.runGuarded('createRestoredRoot', () => fileSystem.createDirectory(localUri));
    }
  }
  // The record must be gone from the disk before a run can write a FileIndex.
  await persisted.background.saveChange(() => ({ restoredRootPairIds: [] }));
}
