import { ExternalStorageDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Linking, PermissionsAndroid } from 'react-native';

import NativePairfoldSystem from '../../specs/NativePairfoldSystem';
import type { StorageAccess, StorageVolume } from '../ports/storageAccess';
import { isAndroidAtLeast } from './androidVersion';
import { deviceAppLifecycle } from './deviceAppLifecycle';

const { ACCESS_MEDIA_LOCATION, READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } =
  PermissionsAndroid.PERMISSIONS;

/** Android 7 to 10. Later versions use all-files access. */
const LEGACY_PERMISSIONS = [READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE];

/** Vendors differ, so the picker shows only those that it can read. */
const SYSTEM_DIRECTORY_PATHS = [
  '/product/fonts',
  '/product/media',
  '/system/etc',
  '/system/fonts',
  '/system/media',
];

async function hasPermission(): Promise<boolean> {
  if (isAndroidAtLeast(11)) {
    return NativePairfoldSystem.hasAllFilesAccess();
  }
  const grants = await Promise.all(
    LEGACY_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

function openPermissionSettings(): Promise<void> {
  return isAndroidAtLeast(11)
    ? NativePairfoldSystem.openAllFilesAccessSettings()
    : Linking.openSettings();
}

/** The settings page returns no result, so this resolves when the app is in the foreground again. */
function openSettingsUntilReturn(): Promise<void> {
  let removeListener: () => void;
  return new Promise<void>((resolve, reject) => {
    removeListener = deviceAppLifecycle.addListener((isInForeground) => {
      if (isInForeground) {
        resolve();
      }
    });
    openPermissionSettings().catch(reject);
  }).finally(() => removeListener());
}

async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) {
    return true;
  }
  if (isAndroidAtLeast(11)) {
    await openSettingsUntilReturn();
  } else {
    await PermissionsAndroid.requestMultiple(LEGACY_PERMISSIONS);
  }
  return hasPermission();
}

async function requestMediaLocationPermission(): Promise<boolean> {
  if (!isAndroidAtLeast(10)) {
    return true;
  }
  const status = await PermissionsAndroid.request(ACCESS_MEDIA_LOCATION);
  return status === PermissionsAndroid.RESULTS.GRANTED;
}

async function listVolumes(): Promise<StorageVolume[]> {
  const volumePaths = await NativePairfoldSystem.listVolumePaths();
  const removableVolumes = volumePaths
    .filter((path) => path !== ExternalStorageDirectoryPath)
    .map((path): StorageVolume => ({ path, kind: 'sdcard' }));
  return [{ path: ExternalStorageDirectoryPath, kind: 'primary' }, ...removableVolumes];
}

export const deviceStorageAccess: StorageAccess = {
  primaryStoragePath: ExternalStorageDirectoryPath,
  systemDirectoryPaths: SYSTEM_DIRECTORY_PATHS,
  hasPermission,
  requestPermission,
  openPermissionSettings,
  requestMediaLocationPermission,
  listVolumes,
  getCanonicalPath: (path) => NativePairfoldSystem.getCanonicalPath(path),
};
