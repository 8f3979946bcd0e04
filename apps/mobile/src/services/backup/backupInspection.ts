import { isSyncTypeAllowed, type BackupPair } from '@pairfold/domain';

import type { StorageAccess } from '../../ports/storageAccess';
import type { BackupInspection } from '../appServices';
import { resolveLocalSelection } from '../directories/localSelection';
import { getLocationKey } from '../pairs/pairOverlap';

/** Validates `text`, and derives each pair's storage from its path on this device. */
export async function inspectBackupText(
  storageAccess: StorageAccess,
  text: string,
): Promise<BackupInspection> {
  // Evaluating joi is slow and needs web globals, so startup must not depend on it.
  const { parseBackup } = await import('./backupParser');
  const backup = parseBackup(text);
  if (typeof backup === 'string') {
    return { isReadable: false, cause: backup };
  }

  const pairs: BackupPair[] = [];
  const restrictedPairs: BackupPair[] = [];
  for (const storedPair of backup.pairs) {
    const selection = await resolveLocalSelection(storageAccess, storedPair.localUri);
    const pair = { ...storedPair, ...selection };
    if (!isSyncTypeAllowed(pair.syncType, pair.localStorage)) {
      pair.syncType = 'upload_only';
      restrictedPairs.push(pair);
    }
    pairs.push(pair);
  }
  if (new Set(pairs.map(getLocationKey)).size < pairs.length) {
    return { isReadable: false, cause: 'invalid_schema' };
  }
  return { isReadable: true, backup: { ...backup, pairs }, restrictedPairs };
}
