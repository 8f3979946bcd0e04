import { getBaseName, type SyncSide } from '@pairfold/domain';

import { toStorableName } from '../names/localName';
import { getNameKey, isSpellingDifferent } from '../names/pathKey';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import {
  isMoveSource,
  isMoveTarget,
  matchByFileId,
  matchLocalDirectories,
  matchLocalFiles,
  type MoveCandidates,
  type MoveMatch,
} from './matchMoves';
import {
  getNodePath,
  getOtherSide,
  isSyncable,
  listAncestors,
  moveSubtree,
  SYNC_SIDES,
  walkSyncableNodes,
  type PathNode,
} from './pathNode';
import type { SyncPlan } from './syncPlan';

type ItemType = 'file' | 'directory';
type CandidatesBySide = Record<SyncSide, MoveCandidates>;

/**
 * Plans the mirror image of each move, and applies it to the tree, so that the decision table then
 * finds both sides and the row at the new path. Directory moves must run in the order planned.
 */
export function* planMoves(plan: SyncPlan, root: PathNode): Sliced {
  let candidates: CandidatesBySide;
  let operationCount: number;
  // A directory move can reveal further moves inside the directory.
  do {
    candidates = yield* collectCandidates(plan, root);
    operationCount = plan.operations.length;
    yield* planMatchedMoves(plan, candidates, 'directory');
  } while (plan.operations.length > operationCount);
  yield* planMatchedMoves(plan, candidates, 'file');
}

/** Also plans the case-only renames, whose source and target are one node. */
function* collectCandidates(plan: SyncPlan, root: PathNode): Sliced<CandidatesBySide> {
  const candidates: CandidatesBySide = {
    local: { sources: [], targets: [] },
    remote: { sources: [], targets: [] },
  };
  yield* visitEach(walkSyncableNodes(root), (node) => {
    if (node.local?.type === node.remote?.type) {
      planCaseRename(plan, node);
      return;
    }
    for (const side of SYNC_SIDES) {
      if (isMoveSource(node, side)) {
        candidates[side].sources.push(node);
      } else if (isMoveTarget(node, side)) {
        candidates[side].targets.push(node);
      }
    }
  });
  return candidates;
}

function planCaseRename(plan: SyncPlan, node: PathNode): void {
  const { local, remote, row } = node;
  if (!row || local?.type !== row.type || remote?.id !== row.remoteFileId) {
    return;
  }
  const isLocalRenamed = isSpellingDifferent(node.name, getBaseName(row.path));
  const isRemoteRenamed = isSpellingDifferent(remote.name, row.remoteName);
  if (isLocalRenamed === isRemoteRenamed) {
    return;
  }
  const remoteSpelling = toStorableName(remote.name);
  const isSameKey = getNameKey(remoteSpelling) === getNameKey(node.name);
  if (isSameKey && isSpellingDifferent(remoteSpelling, node.name)) {
    const sourcePath = getNodePath(node);
    node.name = isRemoteRenamed ? remoteSpelling : node.name;
    addMove(plan, node, sourcePath, isRemoteRenamed ? 'local' : 'remote');
  }
}

function* planMatchedMoves(plan: SyncPlan, candidates: CandidatesBySide, type: ItemType): Sliced {
  const matchers = {
    local: type === 'file' ? matchLocalFiles : matchLocalDirectories,
    remote: matchByFileId,
  };
  for (const movedSide of SYNC_SIDES.filter((side) => candidates[side].sources.length > 0)) {
    const side = getOtherSide(movedSide);
    for (const match of yield* matchers[movedSide](candidates[movedSide])) {
      if (canMirrorMove(match, movedSide, type)) {
        const sourcePath = getNodePath(match.source);
        yield* moveSubtree(match.source, match.target, { side, includesRows: true });
        addMove(plan, match.target, sourcePath, side);
      }
      yield;
    }
  }
}

/** Tests the nodes again, because an earlier move can have changed them since they were matched. */
function canMirrorMove(
  { source, target }: MoveMatch,
  movedSide: SyncSide,
  type: ItemType,
): boolean {
  function canContainTarget(ancestor: PathNode): boolean {
    const counterpart = ancestor[getOtherSide(movedSide)];
    // An indexed directory without its counterpart may be the source of a later directory move.
    return counterpart ? counterpart.type === 'directory' : type === 'file' || !ancestor.row;
  }
  return (
    source.row?.type === type &&
    isMoveSource(source, movedSide) &&
    isMoveTarget(target, movedSide) &&
    listAncestors(target).every((ancestor) => isSyncable(ancestor) && canContainTarget(ancestor))
  );
}

/** `node` already holds both sides and the row. `side` is the one that has yet to move. */
function addMove(plan: SyncPlan, node: PathNode, sourcePath: string, side: SyncSide): void {
  const { remote, row } = node;
  if (!remote || !row) {
    return;
  }
  const path = getNodePath(node);
  // A drive name that had to be substituted locally survives a move that keeps the local name.
  const isRenamed = side === 'remote' && isSpellingDifferent(node.name, getBaseName(row.path));
  const remoteName = isRenamed ? node.name : remote.name;
  node.row = {
    ...row,
    path,
    remoteFileId: remote.id,
    remoteParentId: remote.parentId,
    remoteName,
    deletion: undefined,
  };
  node.remote = { ...remote, name: remoteName };
  plan.operations.push({ type: 'move', side, sourcePath, path, remote, row: node.row });
}
