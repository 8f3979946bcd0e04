import {
  BACKUP_DIRECTORY_NAME,
  DRIVE_ROOT_ALIAS,
  MAX_DIRECTORY_DEPTH,
  NotFoundError,
  type DriveFile,
} from '@pairfold/domain';
import { retryTransient } from '@pairfold/sync-engine';

import type { DriveService } from '../appServices';
import type { ServiceContext } from '../serviceContext';
import { isNameTaken, sortByName } from './directoryNames';

export function createDriveService({ driveStore, i18n }: ServiceContext): DriveService {
  function getMeta(fileId: string): Promise<DriveFile> {
    return retryTransient(() => driveStore.getMeta(fileId));
  }

  function listChildren(directoryId: string): Promise<DriveFile[]> {
    return driveStore.list(directoryId, { runRequest: retryTransient });
  }

  /** Resolves with null when the directory is trashed, deleted or in another account. */
  async function findDirectory(directoryId: string): Promise<DriveFile | null> {
    try {
      const directory = await getMeta(directoryId);
      return directory.trashed ? null : directory;
    } catch (error) {
      if (error instanceof NotFoundError) {
        return null;
      }
      throw error;
    }
  }

  async function omitBackupDirectory(directories: DriveFile[]): Promise<DriveFile[]> {
    if (!directories.some(({ name }) => name === BACKUP_DIRECTORY_NAME)) {
      return directories;
    }
    const root = await getMeta(DRIVE_ROOT_ALIAS);
    return directories.filter(
      ({ name, parentId }) => name !== BACKUP_DIRECTORY_NAME || parentId !== root.id,
    );
  }

  return {
    getRootDirectory: () => getMeta(DRIVE_ROOT_ALIAS),

    async listDirectory(directoryId) {
      const children = await listChildren(directoryId);
      const directories = children.filter(({ type }) => type === 'directory');
      return {
        directories: sortByName(await omitBackupDirectory(directories), i18n.language),
        fileCount: children.length - directories.length,
      };
    },

    async createDirectory(parentId, name) {
      if (isNameTaken(await listChildren(parentId), name)) {
        return null;
      }
      // With a pre-generated ID, the retry after a lost response creates no second directory.
      const [generatedId] = await retryTransient(() => driveStore.generateIds(1));
      return retryTransient(() => driveStore.createFolder(parentId, name, { generatedId }));
    },

    async getDirectoryChain(directoryId) {
      const root = await getMeta(DRIVE_ROOT_ALIAS);
      const descendants: DriveFile[] = [];
      let currentId = directoryId;
      while (currentId !== root.id) {
        const directory = await findDirectory(currentId);
        if (!directory?.parentId || descendants.length > MAX_DIRECTORY_DEPTH) {
          return [root];
        }
        descendants.unshift(directory);
        currentId = directory.parentId;
      }
      return [root, ...descendants];
    },

    getQuota: () => retryTransient(() => driveStore.getQuota()),
  };
}
