import { BACKUP_DIRECTORY_NAME, DRIVE_ROOT_ALIAS, type DriveFile } from '@pairfold/domain';
import { retryTransient } from '@pairfold/sync-engine';

import type { DriveService } from '../appServices';
import type { ServiceContext } from '../serviceContext';
import { readDirectoryChain } from './directoryChain';
import { isNameTaken, sortByName } from './directoryNames';

export function createDriveService({ driveStore, i18n }: ServiceContext): DriveService {
  function getRootDirectory(): Promise<DriveFile> {
    return retryTransient(() => driveStore.getMeta(DRIVE_ROOT_ALIAS));
  }

  function listChildren(directoryId: string): Promise<DriveFile[]> {
    return driveStore.list(directoryId, { runRequest: retryTransient });
  }

  async function omitBackupDirectory(directories: DriveFile[]): Promise<DriveFile[]> {
    if (!directories.some(({ name }) => name === BACKUP_DIRECTORY_NAME)) {
      return directories;
    }
    const root = await getRootDirectory();
    return directories.filter(
      ({ name, parentId }) => name !== BACKUP_DIRECTORY_NAME || parentId !== root.id,
    );
  }

  return {
    getRootDirectory,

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

    getDirectoryChain: (directoryId) => readDirectoryChain(driveStore, directoryId),
    getQuota: () => retryTransient(() => driveStore.getQuota()),
  };
}
