import { containsPath, getBaseName, joinPath, type FolderPair } from '@pairfold/domain';
import type { TFunction } from 'i18next';

import { REMOVABLE_VOLUME_PATTERN } from '../ports/storageAccess';

export interface PairLabels {
  /** "Camera", or the storage's name for the root of a volume. */
  getPairName: (pair: Pick<FolderPair, 'localUri'>) => string;
  /** "DCIM/Camera", "SD card/Photos" or "/system/fonts" */
  formatLocalPath: (absolutePath: string) => string;
  /** "My Drive/Notes" */
  formatRemotePath: (remotePath: string) => string;
  /** "DCIM/Camera and My Drive/Phone Camera" */
  describeLocations: (pair: Pick<FolderPair, 'localUri' | 'remotePath'>) => string;
}

export function createPairLabels(t: TFunction, primaryStoragePath: string): PairLabels {
  function formatLocalPath(absolutePath: string): string {
    if (containsPath(primaryStoragePath, absolutePath)) {
      return absolutePath.slice(primaryStoragePath.length + 1) || t('pair.storage.primary');
    }
    return absolutePath.replace(REMOVABLE_VOLUME_PATTERN, t('pair.storage.sdcard'));
  }

  function formatRemotePath(remotePath: string): string {
    return joinPath(t('pair.driveRoot'), remotePath.slice(1));
  }

  return {
    getPairName: ({ localUri }) => getBaseName(formatLocalPath(localUri)),
    formatLocalPath,
    formatRemotePath,
    describeLocations: ({ localUri, remotePath }) =>
      t('pair.locations', {
        localPath: formatLocalPath(localUri),
        remotePath: formatRemotePath(remotePath),
      }),
  };
}
