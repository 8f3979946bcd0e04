import { isTwoWay, type BackupPair, type FolderPair } from '@pairfold/domain';

import type { ServiceContext } from '../serviceContext';

/**
 * A new phone lacks the local roots into which restored pairs download. `unindexedPairs` must have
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

/** Acts once for each recorded pair, as soon as the storage permission allows it. */
export async function createRestoredRoot(
  { persisted, storageAccess, fileSystem, errorLog }: ServiceContext,
  pair: FolderPair,
): Promise<void> {
  const isRecorded = persisted.background.store.getState().restoredRootPairIds.includes(pair.id);
  if (!isRecorded || !(await storageAccess.hasPermission())) {
    return;
  }
  // The record must be gone from the disk before the run can write a FileIndex.
  await persisted.background.saveChange(({ restoredRootPairIds }) => ({
    restoredRootPairIds: restoredRootPairIds.filter((pairId) => pairId !== pair.id),
  }));
  await errorLog.runGuarded('createRestoredRoot', () => fileSystem.createDirectory(pair.localUri));
}
