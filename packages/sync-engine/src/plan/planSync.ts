import { isTwoWay, type SyncSide } from '@pairfold/domain';

import { visitEach, type Sliced } from '../scheduling/timeSlices';
import { mergeTrees } from './mergeTrees';
import {
  createNode,
  getOtherSide,
  isSyncable,
  moveSubtree,
  SYNC_SIDES,
  walkNodes,
  type PathNode,
} from './pathNode';
import { planFile } from './planFile';
import { planMoves } from './planMoves';
import {
  getCurrentPresence,
  ON_BOTH_SIDES,
  planRowDrop,
  type PlanInput,
  type Planner,
  type Presence,
} from './planner';
import {
  planCopyRename,
  planDeletion,
  planDirectoryCreation,
  planIndexUpdate,
} from './planOperations';
import { planUnsyncable } from './planUnsyncable';
import type { RenameCopyOperation, SyncPlan } from './syncPlan';

/**
 * Decides what a run does. Pure: it performs no I/O, reads no clock and changes none of its input.
 * The rules for files are in `decisionTable.ts`, and those for directories are below.
 */
export function* planSync(input: PlanInput): Sliced<SyncPlan> {
  const plan: SyncPlan = {
    operations: [],
    replacements: [],
    conflicts: [],
    unsyncedItems: [],
    isScanComplete: true,
  };
  const root = yield* mergeTrees(input);
  if (isTwoWay(input.syncType) && !input.isLeavingOneWay) {
    yield* planMoves(plan, root);
  }
  yield* planChildren({ input, plan }, root);
  return plan;
}

/** Returns the sides on which any child exists once the plan has run. */
function* planChildren(planner: Planner, node: PathNode): Sliced<Presence> {
  const presence = { local: false, remote: false };
  for (const child of node.children?.values() ?? []) {
    const childPresence = yield* planNode(planner, child);
    presence.local ||= childPresence.local;
    presence.remote ||= childPresence.remote;
    yield;
  }
  return presence;
}

function* planNode(planner: Planner, node: PathNode): Sliced<Presence> {
  if (!isSyncable(node)) {
    return yield* planUnsyncable(planner, node);
  }
  if (isRowObsolete(planner, node)) {
    planRowDrop(planner, node);
  }
  const { local, remote } = node;
  if (local && remote && local.type !== remote.type) {
    yield* planTypeSwap(planner, node, { local, remote });
    return ON_BOTH_SIDES;
  }
  if ((local ?? remote)?.type === 'directory') {
    return planDirectory(planner, node, yield* planChildren(planner, node));
  }
  if (node.children) {
    // Only the rows of a former directory are left here.
    yield* planChildren(planner, node);
  }
  return planFile(planner, node);
}

/** True when the row cannot show that a missing side was deleted. */
function isRowObsolete({ input }: Planner, { local, remote, row }: PathNode): boolean {
  if (!row) {
    return false;
  }
  const isLocalMissing = local?.type !== row.type;
  const isRemoteMissing = remote?.type !== row.type;
  if (isLocalMissing === isRemoteMissing) {
    return isLocalMissing;
  }
  if (input.isLeavingOneWay || row.isAssumed) {
    return true;
  }
  // The item was moved on the drive, in a combination that `planMoves` does not mirror.
  return (
    isTwoWay(input.syncType) &&
    isRemoteMissing &&
    (row.remoteFileId === null || input.remoteTree.isInsideRoot(row.remoteFileId))
  );
}

function planDirectory(planner: Planner, node: PathNode, contents: Presence): Presence {
  const { local, remote, row } = node;
  if (local && remote) {
    return planIndexUpdate(planner, node);
  }
  const { syncType } = planner.input;
  const missingSide = local ? 'remote' : 'local';
  if (!isTwoWay(syncType) && missingSide !== getOneWayTarget(planner)) {
    return planRowDrop(planner, node);
  }
  if (!row || contents[missingSide]) {
    return planDirectoryCreation(planner, node);
  }
  if (isTwoWay(syncType) && !contents[getOtherSide(missingSide)]) {
    return planDeletion(planner, node);
  }
  // The row stays, so that the directory is not created again where it was deleted.
  return getCurrentPresence(node);
}

function getOneWayTarget({ input }: Planner): SyncSide {
  return input.syncType === 'download_only' ? 'local' : 'remote';
}

/** Plans a path that is a file on one side and a directory on the other. */
function* planTypeSwap(
  planner: Planner,
  node: PathNode,
  versions: Pick<RenameCopyOperation, 'local' | 'remote'>,
): Sliced {
  const { input, plan } = planner;
  const detachedNode = createNode(node.parent, node.name);

  if (!isTwoWay(input.syncType)) {
    // The item on the target side is renamed only when something is written to its path.
    const side = getOneWayTarget(planner);
    yield* moveSubtree(node, detachedNode, { side, includesRows: false });
    if ((yield* planNode(planner, node))[side]) {
      planCopyRename(planner, node, versions, side);
    }
    return;
  }

  for (const side of SYNC_SIDES) {
    if (yield* isSubtreeUnchanged(planner, node, side)) {
      // Mirror the swap: delete the unchanged item, then create the other side's in its place.
      yield* moveSubtree(node, detachedNode, { side: getOtherSide(side), includesRows: false });
      yield* planNode(planner, node);
      yield* planNode({ input, plan: { ...plan, operations: plan.replacements } }, detachedNode);
      return;
    }
  }

  // Both sides changed, so both are kept. The copy is planned in its turn.
  yield* visitEach(walkNodes(node), (descendant) => planRowDrop(planner, descendant));
  const { copyNode, copyName } = planCopyRename(planner, node, versions, 'remote');
  yield* moveSubtree(node, copyNode, { side: 'remote', includesRows: false });
  copyNode.remote = { ...versions.remote, name: copyName };
  yield* planNode(planner, node);
}

function* isSubtreeUnchanged(planner: Planner, root: PathNode, side: SyncSide): Sliced<boolean> {
  for (const node of walkNodes(root, (descendant) => descendant[side] !== null)) {
    const { row, [side]: item } = node;
    const matchesRow = row?.type === item?.type && row?.md5 === item?.md5;
    if (!matchesRow || !isSyncable(node) || isRowObsolete(planner, node)) {
      return false;
    }
    yield;
  }
  return true;
}
