import {
  joinPath,
  LimitExceededError,
  MAX_DIRECTORY_DEPTH,
  MAX_ITEMS_PER_PAIR,
  MS_PER_DAY,
  type DirectoryEntry,
} from '@pairfold/domain';

import { getNameKey, getPathKey } from '../names/pathKey';
import { getTemporaryPrefix, TEMPORARY_NAME_PATTERN } from '../names/temporaryName';
import type { RunContext } from '../runContext';
import { forEachInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { ignoreFileSystemError, RootUnavailableError } from '../syncErrors';
import { checkLocalRoot } from './checkRoots';
import type { LocalItem, LocalTree } from './localTree';

const CONCURRENCY = 8;
const ABANDONED_DOWNLOAD_AGE_MS = 7 * MS_PER_DAY;

/** Lists the local root, one level at a time. Reads no file content. */
export async function scanLocalTree(context: RunContext): Promise<LocalTree> {
  const tree: LocalTree = { items: new Map(), temporaryPaths: [] };
  let directories: LocalItem[] = [];

  async function scanDirectory(path: string): Promise<boolean> {
    context.cancellation.assertActive();
    const entries = await context.fileSystem
      .readDirectory(context.getAbsolutePath(path))
      .catch(ignoreFileSystemError);
    const directory = { path, key: getPathKey(path) };
    await forEachInSlices(entries ?? [], (entry) => {
      const item = addEntry(context, tree, directory, entry);
      if (item?.type === 'directory') {
        directories.push(item);
      }
    });
    return entries !== null;
  }

  if (!(await scanDirectory(''))) {
    const message = `Local root ${context.pair.localUri} cannot be listed`;
    throw new RootUnavailableError('local_root_inaccessible', message);
  }
  for (let depth = 1; directories.length > 0; depth += 1) {
    const level = directories.filter(({ status }) => status === 'syncable');
    directories = [];
    await forEachConcurrently(level, CONCURRENCY, async (directory) => {
      if (depth > MAX_DIRECTORY_DEPTH) {
        const message = `${directory.path} is more than ${MAX_DIRECTORY_DEPTH} levels deep`;
        throw new LimitExceededError('depth', message);
      }
      if (!(await scanDirectory(directory.path))) {
        directory.status = 'unreadable';
      }
    });
  }
  await checkLocalRoot(context);
  return tree;
}

/** Returns the new item, or null when `entry` does not become one. */
function addEntry(
  context: RunContext,
  { items, temporaryPaths }: LocalTree,
  directory: { path: string; key: string },
  entry: DirectoryEntry,
): LocalItem | null {
  const { name, type, size, modifiedAt } = entry;
  const path = joinPath(directory.path, name);
  if (isDisposableDownload(context, entry)) {
    temporaryPaths.push(path);
    return null;
  }

  const key = joinPath(directory.key, getNameKey(name));
  const sibling = items.get(key);
  if (sibling) {
    if (sibling.status !== 'excluded') {
      sibling.status = 'name_collision';
      sibling.collidingNames = [...(sibling.collidingNames ?? []), name];
    }
    return null;
  }

  const item: LocalItem = {
    name,
    type,
    size,
    modifiedAt,
    path,
    status: getStatus(context, path, entry),
    md5: null,
    hashedAt: null,
  };
  if (items.set(key, item).size > MAX_ITEMS_PER_PAIR) {
    const message = `${context.pair.localUri} holds more than ${MAX_ITEMS_PER_PAIR} items`;
    throw new LimitExceededError('item_count', message);
  }
  return item;
}

function getStatus(context: RunContext, path: string, entry: DirectoryEntry): LocalItem['status'] {
  if (context.isExcluded(path, entry)) {
    return 'excluded';
  }
  return entry.type === 'special' ? 'special_file' : 'syncable';
}

/** True for this pair's partial downloads, and for those that another pair has abandoned. */
function isDisposableDownload({ pair }: RunContext, entry: DirectoryEntry): boolean {
  return (
    entry.type === 'file' &&
    TEMPORARY_NAME_PATTERN.test(entry.name) &&
    (entry.name.startsWith(getTemporaryPrefix(pair)) ||
      Date.now() - entry.modifiedAt > ABANDONED_DOWNLOAD_AGE_MS)
  );
}
