import {
  assertTreeLimits,
  BACKUP_DIRECTORY_NAME,
  getBaseName,
  getParentPath,
  joinPath,
  type DriveFile,
} from '@pairfold/domain';

import { appendValue } from '../multimap';
import type { ExclusionTest } from '../names/exclusions';
import { toStorableName } from '../names/localName';
import type { LocalItem } from '../scan/localTree';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import type { FileIndex, IndexRow } from '../state/fileIndex';
import type { RemoteTree } from '../state/remoteTree';
import { assignLocalNames } from './assignLocalNames';
import { createNode, getNodePath, getOrCreateChild, type PathNode } from './pathNode';

/** The read-only inputs of planning. */
export interface SyncTrees {
  localItems: ReadonlyMap<string, LocalItem>;
  remoteRoot: DriveFile;
  remoteTree: Pick<RemoteTree, 'files' | 'isInsideRoot'>;
  fileIndex: Pick<FileIndex, 'getRowByFileId'> & { rows: Iterable<[string, IndexRow]> };
  isExcluded: ExclusionTest;
  excludedRemoteIds: ReadonlySet<string>;
  /** Unchanged items that the trees leave out. They count towards the item limit. */
  omittedItemCount: number;
}

/** Matches the two sides and the FileIndex by path, and returns the root of the merged tree. */
export function* mergeTrees(trees: SyncTrees): Sliced<PathNode> {
  const root = createNode(null, '');
  const parentsByKey = new Map([['', root]]);

  function getNode(key: string, path: string): PathNode {
    const parentKey = getParentPath(key);
    let parent = parentsByKey.get(parentKey);
    if (!parent) {
      parent = getNode(parentKey, getParentPath(path));
      parentsByKey.set(parentKey, parent);
    }
    return getOrCreateChild(parent, getBaseName(key), getBaseName(path));
  }

  // The first source to reach a node names it, so the local spelling wins.
  yield* visitEach(trees.localItems, ([key, item]) => {
    getNode(key, item.path).local = item;
  });
  yield* attachRemoteTree(root, trees);
  yield* visitEach(trees.fileIndex.rows, ([key, row]) => {
    getNode(key, row.path).row = row;
  });
  return root;
}

function* attachRemoteTree(root: PathNode, trees: SyncTrees): Sliced {
  const filesByParentId = new Map<string | null, DriveFile[]>();
  yield* visitEach(trees.remoteTree.files.values(), (file) => {
    if (!file.trashed) {
      appendValue(filesByParentId, file.parentId, file);
    }
  });

  let itemCount = trees.omittedItemCount;
  const queue = [{ node: root, id: trees.remoteRoot.id, depth: 0 }];
  for (const { node, id, depth } of queue) {
    const files = filesByParentId.get(id) ?? [];
    itemCount += files.length;
    assertTreeLimits(trees.remoteRoot.id, itemCount, depth);
    yield* assignLocalNames(node, files, trees.fileIndex);

    const directoryPath = getNodePath(node);
    yield* visitEach(node.children?.values() ?? [], (child) => {
      const { remote, name } = child;
      child.isRemoteExcluded = remote !== null && isExcluded(trees, directoryPath, name, remote);
      if (remote?.type === 'directory' && !child.isRemoteExcluded) {
        queue.push({ node: child, id: remote.id, depth: depth + 1 });
      }
    });
  }
}

function isExcluded(
  trees: SyncTrees,
  directoryPath: string,
  localName: string,
  file: DriveFile,
): boolean {
  const isInDriveRoot = directoryPath === '' && trees.remoteRoot.parentId === null;
  return (
    (isInDriveRoot && file.type === 'directory' && file.name === BACKUP_DIRECTORY_NAME) ||
    trees.excludedRemoteIds.has(file.id) ||
    trees.isExcluded(joinPath(directoryPath, localName), file) ||
    // The suffix of a duplicate must not let it escape a rule that matches its name.
    (localName !== file.name &&
      trees.isExcluded(joinPath(directoryPath, toStorableName(file.name)), file))
  );
}
