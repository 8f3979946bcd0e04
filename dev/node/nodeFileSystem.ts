import { createHash } from 'node:crypto';
import { createReadStream, lstatSync, promises as fs, type Stats } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { joinPath, type DirectoryEntry, type FileStat, type FileSystem } from '@pairfold/domain';

import { getErrno, throwFileSystemError, toFileSystemError } from './fileSystemErrors';

const STATS_PER_TASK = 250;

function getFileType(stats: Stats): FileStat['type'] {
  if (stats.isFile()) {
    return 'file';
  }
  return stats.isDirectory() ? 'directory' : 'special';
}

function toFileStat(stats: Stats): FileStat {
  // utimes takes seconds as a double, so a time can read back a fraction below what was set.
  return { type: getFileType(stats), size: stats.size, modifiedAt: Math.round(stats.mtimeMs) };
}

function ignoreMissingPath(error: unknown): void {
  if (!['ENOENT', 'ENOTDIR'].includes(getErrno(error))) {
    throwFileSystemError(error);
  }
}

async function readDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for (const name of await fs.readdir(path)) {
    // One lstat is several times cheaper than the thread pool round trip of its async form.
    const stats = lstatSync(joinPath(path, name), { throwIfNoEntry: false });
    if (stats) {
      entries.push({ name, ...toFileStat(stats) });
    }
    if (entries.length % STATS_PER_TASK === 0) {
      await setImmediate();
    }
  }
  return entries;
}

async function getStat(path: string): Promise<FileStat | null> {
  try {
    return toFileStat(await fs.lstat(path));
  } catch (error) {
    return toFileSystemError(error).code === 'inaccessible' ? null : throwFileSystemError(error);
  }
}

async function deleteEmptyDirectory(path: string): Promise<void> {
  try {
    await fs.rmdir(path);
  } catch (error) {
    // ENOTDIR also means that `path` itself is a file, which must not count as deleted.
    return (await getStat(path)) ? throwFileSystemError(error) : ignoreMissingPath(error);
  }
}

async function movePath(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await fs.rename(sourcePath, targetPath);
  } catch (error) {
    if (getErrno(error) !== 'EXDEV') {
      throw error;
    }
    await fs.copyFile(sourcePath, targetPath);
    await fs.unlink(sourcePath);
  }
}

async function computeMd5(path: string): Promise<string> {
  const hash = createHash('md5');
  for await (const block of createReadStream(path)) {
    hash.update(block as Buffer);
  }
  return hash.digest('hex');
}

/** A `FileSystem` on the real disk. Symbolic links are `special`, and times are in milliseconds. */
export function createNodeFileSystem(): FileSystem {
  return {
    readDirectory: (path) => readDirectory(path).catch(throwFileSystemError),
    getStat,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true }).catch(throwFileSystemError);
    },
    deleteFile: (path) => fs.unlink(path).catch(ignoreMissingPath),
    deleteEmptyDirectory,
    movePath: (sourcePath, targetPath) =>
      movePath(sourcePath, targetPath).catch(throwFileSystemError),
    copyFile: (sourcePath, targetPath) =>
      fs.copyFile(sourcePath, targetPath).catch(throwFileSystemError),
    readText: (path) => fs.readFile(path, 'utf8').catch(throwFileSystemError),
    writeText: (path, text) => fs.writeFile(path, text).catch(throwFileSystemError),
    appendText: (path, text) => fs.appendFile(path, text).catch(throwFileSystemError),
    computeMd5: (path) => computeMd5(path).catch(throwFileSystemError),
    setModifiedTime: (path, modifiedAt) =>
      fs.utimes(path, new Date(), new Date(modifiedAt)).catch(throwFileSystemError),
    async getFreeSpace(path) {
      const { bavail, bsize } = await fs.statfs(path).catch(throwFileSystemError);
      return bavail * bsize;
    },
    notifyMediaScanner: () => Promise.resolve(),
  };
}
