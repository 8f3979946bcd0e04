import type { StorageAccess, StorageVolume } from '@pairfold/mobile/src/ports/storageAccess';

export const APP_DIRECTORY_PATH = '/data/user/0/app.pairfold/files';
export const PRIMARY_STORAGE_PATH = '/storage/emulated/0';
export const SD_CARD_PATH = '/storage/1A2B-3C4D';
export const SYSTEM_DIRECTORY_PATHS = ['/system/fonts', '/system/media'];

/** Android's symbolic links to primary storage. */
const PRIMARY_STORAGE_ALIAS = /^\/(sdcard|storage\/self\/primary)(?=\/|$)/;

/** Tests and the preview assign the fields directly. */
export interface FakeStorageAccess extends StorageAccess {
  isPermissionGranted: boolean;
  /** The user's answer to the next `requestPermission`. */
  grantsPermissionOnRequest: boolean;
  isSdCardMounted: boolean;
  mediaLocationRequestCount: number;
  settingsOpenCount: number;
}

function resolveDotSegments(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}`;
}

export function createFakeStorageAccess(): FakeStorageAccess {
  const fake: FakeStorageAccess = {
    isPermissionGranted: true,
    grantsPermissionOnRequest: true,
    isSdCardMounted: false,
    mediaLocationRequestCount: 0,
    settingsOpenCount: 0,
    primaryStoragePath: PRIMARY_STORAGE_PATH,
    systemDirectoryPaths: SYSTEM_DIRECTORY_PATHS,
    hasPermission: () => Promise.resolve(fake.isPermissionGranted),
    requestPermission() {
      fake.isPermissionGranted ||= fake.grantsPermissionOnRequest;
      return fake.hasPermission();
    },
    openPermissionSettings() {
      fake.settingsOpenCount += 1;
      return Promise.resolve();
    },
    requestMediaLocationPermission() {
      fake.mediaLocationRequestCount += 1;
      return Promise.resolve(true);
    },
    listVolumes() {
      const volumes: StorageVolume[] = [{ path: PRIMARY_STORAGE_PATH, kind: 'primary' }];
      if (fake.isSdCardMounted) {
        volumes.push({ path: SD_CARD_PATH, kind: 'sdcard' });
      }
      return Promise.resolve(volumes);
    },
    getCanonicalPath: (path) =>
      Promise.resolve(
        resolveDotSegments(path).replace(PRIMARY_STORAGE_ALIAS, PRIMARY_STORAGE_PATH),
      ),
  };
  return fake;
}
