import { joinPath, type DriveFile, type SyncSide } from '@pairfold/domain';

import type { LocalItem } from '../scan/localTree';
import type { Sliced } from '../scheduling/timeSlices';
import type { IndexRow } from '../state/fileIndex';

export const SYNC_SIDES = ['local', 'remote'] as const;

/** What the two sides and the FileIndex hold at one path. */
export interface PathNode {
  /** The name that the item has, or would get, on the local side. */
  name: string;
  parent: PathNode | null;
  /** By name key. */
  children: Map<string, PathNode> | null;
  local: LocalItem | null;
  remote: DriveFile | null;
  row: IndexRow | null;
  isRemoteExcluded: boolean;
}

export function getOtherSide(side: SyncSide): SyncSide {
  return side === 'local' ? 'remote' : 'local';
}

/** The new node is not yet among the children of `parent`. */
export function createNode(parent: PathNode | null, name: string): PathNode {
  return {
    name,
    parent,
    children: null,
    local: null,
    remote: null,
    row: null,
    isRemoteExcluded: false,
  };
}

export function getOrCreateChild(parent: PathNode, key: string, name: string): PathNode {
  parent.children ??= new Map();
  let child = parent.children.get(key);
  if (!child) {
    child = createNode(parent, name);
    parent.children.set(key, child);
  }
  return child;
}

export function getNodePath({ parent, name }: PathNode): string {
  return parent ? joinPath(getNodePath(parent), name) : '';
}

/** Innermost first, without the root. */
export function listAncestors({ parent }: PathNode): PathNode[] {
  const ancestors: PathNode[] = [];
  for (let ancestor = parent; ancestor?.parent; ancestor = ancestor.parent) {
    ancestors.push(ancestor);
  }
  return ancestors;
}

export function hasNoContent({ type }: DriveFile): boolean {
  return type === 'document' || type === 'shortcut';
}

/** False when either side is excluded, unreadable or unsupported. Neither side is then touched. */
export function isSyncable({ local, remote, isRemoteExcluded }: PathNode): boolean {
  return (
    (!local || local.status === 'syncable') &&
    !isRemoteExcluded &&
    !(remote && hasNoContent(remote))
  );
}

/** Yields `root` and its descendants, level by level, without the subtrees that are not included. */
export function* walkNodes(
  root: PathNode,
  isIncluded: (node: PathNode) => boolean = () => true,
): Generator<PathNode> {
  const queue = [root];
  yield root;
  for (const parent of queue) {
    for (const child of parent.children?.values() ?? []) {
      if (isIncluded(child)) {
        yield child;
        if (child.children) {
          queue.push(child);
        }
      }
    }
  }
}

export function walkSyncableNodes(root: PathNode): Generator<PathNode> {
  return walkNodes(root, isSyncable);
}

/** Moves one side's items, and optionally the rows, from the subtree `source` to `target`. */
export function* moveSubtree(
  source: PathNode,
  target: PathNode,
  parts: { side: SyncSide; includesRows: boolean },
): Sliced {
  if (parts.side === 'remote') {
    target.remote = source.remote;
    target.isRemoteExcluded = source.isRemoteExcluded;
    source.remote = null;
    source.isRemoteExcluded = false;
  } else {
    target.local = source.local;
    source.local = null;
  }
  if (parts.includesRows && source.row) {
    target.row = source.row;
    source.row = null;
  }
  yield;
  for (const [key, sourceChild] of source.children ?? []) {
    const targetChild = getOrCreateChild(target, key, sourceChild.name);
    if (parts.side === 'local' && sourceChild.local) {
      targetChild.name = sourceChild.name;
    }
    yield* moveSubtree(sourceChild, targetChild, parts);
  }
}
