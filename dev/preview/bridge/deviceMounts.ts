import { lstatSync } from 'node:fs';
import { join } from 'node:path';

import { containsPath, FileSystemError } from '@pairfold/domain';

import {
  APP_DIRECTORY_PATH,
  PRIMARY_STORAGE_PATH,
  SD_CARD_PATH,
} from '../../fakes/fakeStorageAccess';

/** The subdirectories of the data directory that the app sees, and their Android paths. */
export const DEVICE_MOUNTS = [
  { devicePath: PRIMARY_STORAGE_PATH, directoryName: 'device-storage' },
  { devicePath: SD_CARD_PATH, directoryName: 'sd-card' },
  { devicePath: '/system', directoryName: 'system' },
  { devicePath: APP_DIRECTORY_PATH, directoryName: 'app-data' },
];

const UNSAFE_SEGMENT = /^\.\.$|[\\\0]/;

function hasSymbolicLink(directory: string, [name, ...remainingNames]: string[]): boolean {
  if (name === undefined) {
    return false;
  }
  const path = join(directory, name);
  try {
    return lstatSync(path).isSymbolicLink() || hasSymbolicLink(path, remainingNames);
  } catch {
    // Nothing below an unreadable path can be followed, and the operation reports the cause.
    return false;
  }
}

/** Throws `FileSystemError` for a `path` that is outside every mount or could leave its mount. */
export function resolveDevicePath(dataDirectory: string, path: string): string {
  const mount = DEVICE_MOUNTS.find(({ devicePath }) => containsPath(devicePath, path));
  if (mount) {
    const mountDirectory = join(dataDirectory, mount.directoryName);
    const segments = path.slice(mount.devicePath.length).split('/').filter(Boolean);
    const isSafe = !segments.some((segment) => UNSAFE_SEGMENT.test(segment));
    if (isSafe && !hasSymbolicLink(mountDirectory, segments)) {
      return join(mountDirectory, ...segments);
    }
  }
  throw new FileSystemError('inaccessible', `${path} is outside the preview's device storage`);
}
