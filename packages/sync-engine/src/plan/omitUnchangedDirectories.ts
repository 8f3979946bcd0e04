import { getParentPath, type DriveFile } from '@pairfold/domain';

import { appendValue } from '../multimap';
import { isProvenUnchanged, type LocalItem } from '../scan/localTree';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import { isRowCurrent, type FileIndex, type IndexRow } from '../state/fileIndex';
import type { SyncTrees } from './mergeTrees';

type CompleteTrees = Omit<SyncTrees, 'omittedItemCount'> & { fileIndex: FileIndex };

/**
 * Leaves out the contents of every directory in and below which both sides match the FileIndex.
 * They would add nothing to the plan, and in most runs they are almost the whole tree. Pure.
 */
export function* omitUnchangedDirectories(trees: CompleteTrees): Sliced<SyncTrees> {
  const { fileIndex, remoteTree } = trees;
  const localItems = new Map<string, LocalItem>();
  const remoteFiles = new Map<string, DriveFile>();
  const rowKeys: string[] = [];

  /** The drive IDs of the root and of the directories that are themselves unchanged. */
  const directoryIdsByKey = new Map([['', trees.remoteRoot.id]]);
  const unchangedIds = new Set<string | null>();
  const unchangedItemsByParentId = new Map<string, [string, LocalItem, DriveFile][]>();
  const changedDirectoryIds = new Set<string>();

  function markDirectoryChanged(directoryId: string | null | undefined): void {
    let id = directoryId;
    while (id && !changedDirectoryIds.has(id)) {
      changedDirectoryIds.add(id);
      id = remoteTree.files.get(id)?.parentId;
    }
  }

  function findEnclosingDirectoryId(key: string): string {
    const parentKey = getParentPath(key);
    return directoryIdsByKey.get(parentKey) ?? findEnclosingDirectoryId(parentKey);
  }

  // A directory precedes its contents, so everything below a changed directory counts as changed.
  yield* visitEach(trees.localItems, ([key, local]) => {
    const parentId = directoryIdsByKey.get(getParentPath(key));
    const remote = findUnchangedCounterpart(trees, key, local);
    if (!remote || remote.parentId !== parentId) {
      localItems.set(key, local);
      markDirectoryChanged(findEnclosingDirectoryId(key));
      return;
    }
    unchangedIds.add(remote.id);
    appendValue(unchangedItemsByParentId, parentId, [key, local, remote]);
    if (local.type === 'directory') {
      directoryIdsByKey.set(key, remote.id);
    }
  });
  yield* visitEach(fileIndex.rows, ([key, row]) => {
    if (!unchangedIds.has(row.remoteFileId)) {
      rowKeys.push(key);
      markDirectoryChanged(findEnclosingDirectoryId(key));
    }
  });
  yield* visitEach(remoteTree.files.values(), (remote) => {
    if (!remote.trashed && !unchangedIds.has(remote.id)) {
      remoteFiles.set(remote.id, remote);
      markDirectoryChanged(remote.parentId);
    }
  });

  // The unchanged siblings of a change stay, because their names are taken.
  for (const directoryId of changedDirectoryIds) {
    yield* visitEach(unchangedItemsByParentId.get(directoryId) ?? [], ([key, local, remote]) => {
      localItems.set(key, local);
      remoteFiles.set(remote.id, remote);
      rowKeys.push(key);
    });
  }

  return {
    ...trees,
    localItems,
    remoteTree: { files: remoteFiles, isInsideRoot: (id) => remoteTree.isInsideRoot(id) },
    fileIndex: {
      // Read on each use, because hashing updates the times in rows before they are planned.
      rows: { [Symbol.iterator]: () => listRows(fileIndex, rowKeys) },
      getRowByFileId: (id) => fileIndex.getRowByFileId(id),
    },
    omittedItemCount: trees.localItems.size - localItems.size,
  };
}

/** Returns the drive item of `local` when both are syncable and exactly as their row has them. */
function findUnchangedCounterpart(
  { fileIndex, remoteTree, excludedRemoteIds }: CompleteTrees,
  key: string,
  local: LocalItem,
): DriveFile | null {
  const row = fileIndex.rows.get(key);
  const remote = remoteTree.files.get(row?.remoteFileId ?? '');
  if (!row || !remote || remote.trashed || excludedRemoteIds.has(remote.id)) {
    return null;
  }
  const isUnchanged =
    local.status === 'syncable' &&
    local.path === row.path &&
    // A filter can match the drive's spelling of a name and not the local one.
    local.name === remote.name &&
    local.type === row.type &&
    (local.type === 'directory' || isProvenUnchanged(local, row)) &&
    isRowCurrent(row, local, remote);
  return isUnchanged ? remote : null;
}

function* listRows(fileIndex: FileIndex, keys: string[]): Generator<[string, IndexRow]> {
  for (const key of keys) {
    const row = fileIndex.rows.get(key);
    if (row) {
      yield [key, row];
    }
  }
}
