import {
  DEFAULT_CHUNK_BYTES,
  FileSystemError,
  type DriveStore,
  type FileSystem,
} from '@pairfold/domain';

import { listBackups, readBackup, writeBackup } from './backups';
import { listChanges } from './changes';
import { createDriveApi, type DriveApiOptions } from './driveApi';
import { listDirectory } from './listing';
import { createFolder, generateIds, getMeta, getQuota, moveFile, trashFile } from './metadata';
import { downloadFile, uploadFile } from './transfers';
import { listTree } from './treeListing';

const CHUNK_ALIGNMENT_BYTES = 256 * 1024;

export interface DriveClientOptions extends DriveApiOptions {
  fileSystem: Pick<FileSystem, 'getStat'>;
  /** The size of an upload chunk. Drive requires a multiple of 256 KiB. */
  chunkSize?: number;
}

/** A `DriveStore` over the Google Drive v3 REST API. */
export function createDriveClient(clientOptions: DriveClientOptions): DriveStore {
  const { fileSystem, chunkSize = DEFAULT_CHUNK_BYTES } = clientOptions;
  if (chunkSize <= 0 || chunkSize % CHUNK_ALIGNMENT_BYTES !== 0) {
    throw new RangeError(
      `chunkSize is ${chunkSize}, expected a positive multiple of ${CHUNK_ALIGNMENT_BYTES}`,
    );
  }
  const api = createDriveApi(clientOptions);

  async function getFileSize(localPath: string): Promise<number> {
    const stat = await fileSystem.getStat(localPath);
    if (stat?.type !== 'file') {
      throw new FileSystemError('inaccessible', `No file exists at localPath ${localPath}`);
    }
    return stat.size;
  }

  return {
    list: (folderId, options) => listDirectory(api, folderId, options),
    listTree: (folderId, options) => listTree(api, folderId, options),
    listChanges: (cursor, options) => listChanges(api, cursor, options),
    getMeta: (fileId, options) => getMeta(api, fileId, options),
    generateIds: (count, options) => generateIds(api, count, options),
    createFolder: (parentId, name, options) => createFolder(api, parentId, name, options),
    async upload(parentId, name, localPath, onProgress, options) {
      const size = options?.size ?? (await getFileSize(localPath));
      return uploadFile(
        api,
        { ...options, parentId, name },
        { localPath, size, chunkSize, onProgress },
      );
    },
    download: (fileId, localPath, options) => downloadFile(api, fileId, localPath, options),
    moveFile: (fileId, move, options) => moveFile(api, fileId, move, options),
    trash: (fileId, options) => trashFile(api, fileId, options),
    listBackups: () => listBackups(api),
    readBackup: (fileId) => readBackup(api, fileId),
    writeBackup: (json) => writeBackup(api, json),
    getQuota: () => getQuota(api),
  };
}
