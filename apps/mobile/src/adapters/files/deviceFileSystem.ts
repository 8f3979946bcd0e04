import * as RNFS from '@dr.pogodin/react-native-fs';
import {
  containsPath,
  FileSystemError,
  type DirectoryEntry,
  type EpochMs,
  type FileStat,
  type FileSystem,
} from '@pairfold/domain';
import pLimit from 'p-limit';
import BlobUtil from 'react-native-blob-util';

import NativePairfoldSystem from '../../../specs/NativePairfoldSystem';
import { createFileSystemError, getErrno, mapFileError } from './fileSystemErrors';
import { renamePath } from './renamePath';

/** blob-util's pool has five threads. Hashes of large videos must leave one for the state files. */
const limitHashConcurrency = pLimit(4);

function convertStat(item: RNFS.ReadDirResItemT | RNFS.StatResultT): FileStat {
  // `readDir` reports milliseconds, and `stat` seconds in a 32-bit integer that overflows in 2038.
  // Unsigned 32-bit seconds are equal for both.
  const modifiedSeconds = ((item.mtime?.getTime() ?? 0) / 1000) >>> 0;
  return item.isDirectory()
    ? { type: 'directory', size: 0, modifiedAt: modifiedSeconds * 1000 }
    : { type: 'file', size: item.size, modifiedAt: modifiedSeconds * 1000 };
}

async function readDirectory(path: string): Promise<DirectoryEntry[]> {
  const items = await mapFileError(path, RNFS.readDir(path));
  return items.map((item) => ({ name: item.name, ...convertStat(item) }));
}

function getStat(path: string): Promise<FileStat | null> {
  // `stat` rejects only when java.io.File.exists is false.
  return RNFS.stat(path).then(convertStat, () => null);
}

/** Resolves with false when nothing is at `path`, and rejects when an item of another type is. */
async function hasItem(path: string, expectedType: FileStat['type']): Promise<boolean> {
  const stat = await getStat(path);
  if (stat !== null && stat.type !== expectedType) {
    throw new FileSystemError(
      'io_failure',
      `${path} is a ${stat.type}, expected a ${expectedType}`,
    );
  }
  return stat !== null;
}

async function createDirectory(path: string): Promise<void> {
  // `mkdir` also resolves when a file is at `path`.
  if (!(await hasItem(path, 'directory'))) {
    await mapFileError(path, RNFS.mkdir(path));
  }
}

async function deleteItem(path: string, expectedType: FileStat['type']): Promise<void> {
  // The `unlink` of both libraries is recursive, so it would also delete a file that another app
  // adds after our last listing.
  if (await hasItem(path, expectedType)) {
    await mapFileError(path, NativePairfoldSystem.removePath(path));
  }
}

/**
 * No library here calls fsync. Without it, a power loss can keep a file's rename and index row but
 * not its content, and the next run would upload the damaged file as an edit.
 */
export function flushFile(path: string): Promise<void> {
  return mapFileError(path, NativePairfoldSystem.flushFile(path));
}

/** RNFS reads any path with a colon as a URI. It strips `file://`, so this URI has no authority. */
function toFileUri(path: string): string {
  return `file:${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  await mapFileError(sourcePath, RNFS.copyFile(toFileUri(sourcePath), toFileUri(targetPath)));
  await flushFile(targetPath);
}

async function movePath(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await renamePath(sourcePath, targetPath);
  } catch (error) {
    if (getErrno(error) !== 'EXDEV') {
      throw createFileSystemError(error, sourcePath);
    }
    await copyFile(sourcePath, targetPath);
    await deleteItem(sourcePath, 'file');
  }
}

async function setModifiedTime(path: string, modifiedAt: EpochMs): Promise<void> {
  // `touch` is typed as void, but resolves with the result of java.io.File.setLastModified.
  const isUpdated: unknown = await mapFileError(path, RNFS.touch(path, new Date(modifiedAt)));
  if (isUpdated === false) {
    throw new FileSystemError('inaccessible', `Cannot set the mtime of ${path} to ${modifiedAt}`);
  }
}

export const deviceFileSystem: FileSystem = {
  readDirectory,
  getStat,
  createDirectory,
  deleteFile: (path) => deleteItem(path, 'file'),
  deleteEmptyDirectory: (path) => deleteItem(path, 'directory'),
  movePath,
  copyFile,
  setModifiedTime,

  // blob-util encodes text and hashes on a thread pool. RNFS converts text through Base64 on the
  // JavaScript thread, and hashes on the one thread that all native calls share.
  readText: (path) => mapFileError(path, BlobUtil.fs.readFile(path, 'utf8') as Promise<string>),
  async writeText(path, text) {
    await mapFileError(path, BlobUtil.fs.writeFile(path, text, 'utf8'));
    await flushFile(path);
  },
  async appendText(path, text) {
    await mapFileError(path, BlobUtil.fs.appendFile(path, text, 'utf8'));
  },
  computeMd5: (path) =>
    limitHashConcurrency(() => mapFileError(path, BlobUtil.fs.hash(path, 'md5'))),

  async getFreeSpace(path) {
    // The app writes only to primary storage and to the data partition.
    const { freeSpace, freeSpaceEx } = await mapFileError(path, RNFS.getFSInfo());
    return containsPath(RNFS.ExternalStorageDirectoryPath, path) ? freeSpaceEx : freeSpace;
  },

  notifyMediaScanner(path) {
    // `scanFile` settles after the system has parsed the file, which no transfer should wait for.
    RNFS.scanFile(path).catch(() => undefined);
    return Promise.resolve();
  },
};
