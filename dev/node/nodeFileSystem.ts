import { createHash } from 'node:crypto';
import fs, { type Stats } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { joinPath, type DirectoryEntry, type FileStat, type FileSystem } from '@pairfold/domain';
import pLimit from 'p-limit';

import { getErrno, toFileSystemError } from './fileSystemErrors';

const STATS_PER_TASK = 100;

/** As on Android. Unlimited hashes would all end together, and so delay the first upload. */
const limitHashing = pLimit(4);
/** Shared by all hashes, each of which consumes its block before it yields. */
const hashBuffer = Buffer.allocUnsafe(256 * 1024);

/**
 * Runs `operation` in a task of its own, as a native module would. Short operations use the
 * synchronous calls, each of which is several times cheaper than a call on the thread pool.
 */
async function runOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  await setImmediate();
  try {
    return await operation();
  } catch (error) {
    throw toFileSystemError(error);
  }
}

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

async function readDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for (const name of fs.readdirSync(path)) {
    const stats = fs.lstatSync(joinPath(path, name), { throwIfNoEntry: false });
    if (stats) {
      entries.push({ name, ...toFileStat(stats) });
    }
    if (entries.length % STATS_PER_TASK === 0) {
      await setImmediate();
    }
  }
  return entries;
}

function getStat(path: string): FileStat | null {
  try {
    const stats = fs.lstatSync(path, { throwIfNoEntry: false });
    return stats ? toFileStat(stats) : null;
  } catch (error) {
    if (toFileSystemError(error).code !== 'inaccessible') {
      throw error;
    }
    return null;
  }
}

function deletePath(path: string, deleteEntry: (path: string) => void): void {
  try {
    deleteEntry(path);
  } catch (error) {
    // From rmdir, ENOTDIR can also mean that `path` itself is a file.
    if (!['ENOENT', 'ENOTDIR'].includes(getErrno(error)) || getStat(path)) {
      throw error;
    }
  }
}

async function movePath(sourcePath: string, targetPath: string): Promise<void> {
  try {
    fs.renameSync(sourcePath, targetPath);
  } catch (error) {
    if (getErrno(error) !== 'EXDEV') {
      throw error;
    }
    await fs.promises.copyFile(sourcePath, targetPath);
    fs.unlinkSync(sourcePath);
  }
}

async function computeMd5(path: string): Promise<string> {
  const hash = createHash('md5');
  const descriptor = fs.openSync(path, 'r');
  try {
    let byteCount: number;
    while ((byteCount = fs.readSync(descriptor, hashBuffer)) > 0) {
      hash.update(hashBuffer.subarray(0, byteCount));
      if (byteCount === hashBuffer.length) {
        await setImmediate();
      }
    }
  } finally {
    fs.closeSync(descriptor);
  }
  return hash.digest('hex');
}

function getFreeSpace(path: string): number {
  const { bavail, bsize } = fs.statfsSync(path);
  return bavail * bsize;
}

/** A `FileSystem` on the real disk. Symbolic links are `special`, and times are in milliseconds. */
export function createNodeFileSystem(): FileSystem {
  return {
    readDirectory: (path) => runOperation(() => readDirectory(path)),
    getStat: (path) => runOperation(() => getStat(path)),
    createDirectory: (path) => runOperation(() => void fs.mkdirSync(path, { recursive: true })),
    deleteFile: (path) => runOperation(() => deletePath(path, fs.unlinkSync)),
    deleteEmptyDirectory: (path) => runOperation(() => deletePath(path, fs.rmdirSync)),
    movePath: (sourcePath, targetPath) => runOperation(() => movePath(sourcePath, targetPath)),
    copyFile: (sourcePath, targetPath) =>
      runOperation(() => fs.promises.copyFile(sourcePath, targetPath)),
    readText: (path) => runOperation(() => fs.readFileSync(path, 'utf8')),
    writeText: (path, text) => runOperation(() => fs.writeFileSync(path, text)),
    appendText: (path, text) => runOperation(() => fs.appendFileSync(path, text)),
    computeMd5: (path) => limitHashing(() => runOperation(() => computeMd5(path))),
    setModifiedTime: (path, modifiedAt) =>
      runOperation(() => fs.utimesSync(path, new Date(), new Date(modifiedAt))),
    getFreeSpace: (path) => runOperation(() => getFreeSpace(path)),
    notifyMediaScanner: () => Promise.resolve(),
  };
}
