import {
  DRIVE_ROOT_ALIAS,
  MAX_DIRECTORY_DEPTH,
  NotFoundError,
  type DriveFile,
  type DriveStore,
  type RequestOptions,
} from '@pairfold/domain';
import { retryTransient } from '@pairfold/sync-engine';

/**
 * The directories from the drive root down to `directoryId`. Only the root when that directory is
 * trashed, deleted or outside the account's tree.
 */
export async function readDirectoryChain(
  driveStore: DriveStore,
  directoryId: string,
  options?: RequestOptions,
): Promise<DriveFile[]> {
  const getMeta = (fileId: string): Promise<DriveFile> =>
    retryTransient(() => driveStore.getMeta(fileId, options), options);

  const root = await getMeta(DRIVE_ROOT_ALIAS);
  const descendants: DriveFile[] = [];
  let currentId = directoryId;
  while (currentId !== root.id) {
    const directory: DriveFile | null = await getMeta(currentId).catch((error: unknown) => {
      if (error instanceof NotFoundError) {
        return null;
      }
      throw error;
    });
    if (!directory?.parentId || directory.trashed || descendants.length > MAX_DIRECTORY_DEPTH) {
      return [root];
    }
    descendants.unshift(directory);
    currentId = directory.parentId;
  }
  return [root, ...descendants];
}
