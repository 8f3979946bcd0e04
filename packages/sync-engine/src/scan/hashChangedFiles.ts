import { isTwoWay } from '@pairfold/domain';

import { mergeTrees, type SyncTrees } from '../plan/mergeTrees';
import { walkSyncableNodes, type PathNode } from '../plan/pathNode';
import type { RunContext } from '../runContext';
import { forEachInSlices, runInSlices, visitEach, type Sliced } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { ignoreFileSystemError } from '../syncErrors';
import { isProvenUnchanged, type LocalItem } from './localTree';

const CONCURRENCY = 4;

/** Sets `md5` on every local file whose plan depends on it, from its row where that is safe. */
export async function hashChangedFiles(context: RunContext, trees: SyncTrees): Promise<void> {
  let unknownCount = 0;
  await forEachInSlices(trees.localItems, ([key, item]) => {
    if (item.type === 'file' && item.status === 'syncable') {
      const row = context.state.fileIndex.rows.get(key);
      item.md5 = row && isProvenUnchanged(item, row) ? row.md5 : null;
      unknownCount += item.md5 === null ? 1 : 0;
    }
  });
  if (unknownCount > 0) {
    const files = await runInSlices(selectFilesToHash(trees, isTwoWay(context.pair.syncType)));
    await forEachConcurrently(files, CONCURRENCY, (item) => hashFile(context, item));
  }
}

/** Leaves out the files that are uploaded whatever their MD5: those are hashed beside the upload. */
function* selectFilesToHash(trees: SyncTrees, detectsMoves: boolean): Sliced<LocalItem[]> {
  const selectedFiles: LocalItem[] = [];
  const newFiles: { file: LocalItem; parent: PathNode | null }[] = [];
  // Hashes decide the local names of duplicates, so any file beside them can gain a counterpart.
  const parentsOfDuplicates = new Set<PathNode | null>();
  const vacatedSizes = new Set<number>();
  let isDirectoryVacated = false;

  yield* visitEach(walkSyncableNodes(yield* mergeTrees(trees)), (node) => {
    const { name, parent, local, remote, row } = node;
    if (remote && remote.id !== row?.remoteFileId && remote.name !== name) {
      parentsOfDuplicates.add(parent);
    }
    if (row?.type === 'directory') {
      isDirectoryVacated ||= local?.type !== 'directory' || remote?.type !== 'directory';
    } else if (row && local?.type !== 'file') {
      vacatedSizes.add(row.size);
    }
    if (local?.type !== 'file' || local.md5 !== null) {
      return;
    }
    if (!row && !remote) {
      newFiles.push({ file: local, parent });
    } else if (row?.type !== 'file' || local.size === row.size || remote?.md5 !== row.md5) {
      selectedFiles.push(local);
    }
  });

  yield* visitEach(newFiles, ({ file, parent }) => {
    const isMoveCandidate = detectsMoves && (isDirectoryVacated || vacatedSizes.has(file.size));
    if (isMoveCandidate || parentsOfDuplicates.has(parent)) {
      selectedFiles.push(file);
    }
  });
  return selectedFiles;
}

async function hashFile(context: RunContext, item: LocalItem): Promise<void> {
  context.cancellation.assertActive();
  item.hashedAt = Date.now();
  item.md5 = await context.fileSystem
    .computeMd5(context.getAbsolutePath(item.path))
    .catch(ignoreFileSystemError);

  const { fileIndex } = context.state;
  const row = fileIndex.getRow(item.path);
  if (item.md5 === null) {
    item.status = 'unreadable';
  } else if (row?.md5 === item.md5) {
    fileIndex.putRow({ ...row, localModifiedAt: item.modifiedAt, syncedAt: item.hashedAt });
  }
}
