import { containsPath, type LocalStorage } from '@pairfold/domain';

import { REMOVABLE_VOLUME_PATTERN, type StorageAccess } from '../../ports/storageAccess';
import type { LocalSelection } from '../appServices';

async function getLocalStorage(storageAccess: StorageAccess, path: string): Promise<LocalStorage> {
  if (containsPath(storageAccess.primaryStoragePath, path)) {
    return 'primary';
  }
  const volumes = await storageAccess.listVolumes();
  const isOnVolume = volumes.some((volume) => containsPath(volume.path, path));
  if (isOnVolume || REMOVABLE_VOLUME_PATTERN.test(path)) {
    return 'sdcard';
  }
  return containsPath('/data', path) ? 'internal' : 'system';
}

export async function resolveLocalSelection(
  storageAccess: StorageAccess,
  path: string,
): Promise<LocalSelection> {
  const localUri = await storageAccess.getCanonicalPath(path);
  return { localUri, localStorage: await getLocalStorage(storageAccess, localUri) };
}
