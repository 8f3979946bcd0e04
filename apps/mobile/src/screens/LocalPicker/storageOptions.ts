import { containsPath, getParentPath, type FolderPair } from '@pairfold/domain';
import type { TFunction } from 'i18next';

import type { StorageVolume } from '../../ports/storageAccess';

export interface StorageOption {
  key: string;
  kind: 'primary' | 'sdcard' | 'system';
  label: string;
  /** Null for the SD card option while no card is mounted. */
  rootPath: string | null;
}

/** Primary storage is always first. */
type StorageOptions = [StorageOption, ...StorageOption[]];

interface BrowserLocation {
  storageKey: string;
  /** Absolute paths of the opened directories below the storage's root, outermost first. */
  openedPaths: string[];
}

export function listStorageOptions(
  t: TFunction,
  primaryStoragePath: string,
  volumes: StorageVolume[],
): StorageOptions {
  const cardLabel = t('pair.storage.sdcard');
  const cardOptions = volumes
    .filter(({ kind }) => kind === 'sdcard')
    .map(({ kind, path }, index): StorageOption => {
      const label = index === 0 ? cardLabel : `${cardLabel} ${index + 1}`;
      return { key: `sdcard-${index}`, kind, label, rootPath: path };
    });
  if (cardOptions.length === 0) {
    cardOptions.push({ key: 'sdcard-0', kind: 'sdcard', label: cardLabel, rootPath: null });
  }
  return [
    {
      key: 'primary',
      kind: 'primary',
      label: t('pair.storage.primary'),
      rootPath: primaryStoragePath,
    },
    ...cardOptions,
    { key: 'system', kind: 'system', label: t('pair.storage.system'), rootPath: '/' },
  ];
}

function listPathsBelow(rootPath: string, path: string): string[] {
  return path === rootPath ? [] : [...listPathsBelow(rootPath, getParentPath(path)), path];
}

/** Returns the directory of `editedPair`, or the root of primary storage for a new pair. */
export function getInitialLocation(
  options: StorageOptions,
  editedPair: FolderPair | undefined,
): BrowserLocation {
  if (!editedPair) {
    return { storageKey: 'primary', openedPaths: [] };
  }
  const { localUri, localStorage } = editedPair;
  for (const { key, kind, rootPath } of options) {
    if (kind !== 'system' && rootPath !== null && containsPath(rootPath, localUri)) {
      return { storageKey: key, openedPaths: listPathsBelow(rootPath, localUri) };
    }
  }
  // The parents of a system directory are usually unreadable, so they are left out.
  return localStorage === 'sdcard'
    ? { storageKey: 'sdcard-0', openedPaths: [] }
    : { storageKey: 'system', openedPaths: [localUri] };
}
