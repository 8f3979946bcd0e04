import { getBaseName, type SyncSide } from '@pairfold/domain';

import { findFreeName, formatCopyLabel, toStorableName } from '../names/localName';
import { getNameKey } from '../names/pathKey';
import { createRow, DIRECTORY_TIMES, isRowCurrent } from '../state/fileIndex';
import { createNode, getNodePath, type PathNode } from './pathNode';
import { ON_BOTH_SIDES, ON_NEITHER_SIDE, type Planner, type Presence } from './planner';
import type { Operation, RenameCopyOperation } from './syncPlan';

type Resolution = Operation['resolution'];
type BothVersions = Pick<RenameCopyOperation, 'local' | 'remote'>;

export function planUpload(
  { plan }: Planner,
  node: PathNode,
  {
    resolution,
    remoteName = getRemoteName(node),
  }: { resolution?: Resolution; remoteName?: string } = {},
): Presence {
  const { local, remote } = node;
  if (local) {
    const transfer = describeTransfer(node, resolution);
    plan.operations.push({ type: 'upload', local, remote, remoteName, ...transfer });
  }
  return ON_BOTH_SIDES;
}

export function planDownload({ plan }: Planner, node: PathNode, resolution?: Resolution): Presence {
  const { local, remote, row } = node;
  if (remote) {
    const transfer = describeTransfer(node, resolution);
    // A drive file with another ID is not a later version of the local file that it replaces.
    transfer.savesReplacedFile ||= row?.remoteFileId !== remote.id;
    plan.operations.push({ type: 'download', local, remote, ...transfer });
  }
  return ON_BOTH_SIDES;
}

/** Creates the directory on the side that lacks it. */
export function planDirectoryCreation({ plan }: Planner, node: PathNode): Presence {
  const path = getNodePath(node);
  plan.operations.push(
    node.remote
      ? { type: 'create_local_directory', path, remote: node.remote }
      : { type: 'create_remote_directory', path, remoteName: getRemoteName(node) },
  );
  return ON_BOTH_SIDES;
}

/** An item that is created again on the drive gets its former name, without the local substitutes. */
function getRemoteName({ name, row }: PathNode): string {
  return row && toStorableName(row.remoteName) === name ? row.remoteName : name;
}

function describeTransfer(
  node: PathNode,
  resolution: Resolution,
): { path: string; resolution: Resolution; savesReplacedFile: boolean } {
  const savesReplacedFile = resolution !== undefined || node.row?.isAssumed === true;
  return { path: getNodePath(node), resolution, savesReplacedFile };
}

/** Deletes the one side of an indexed item that still exists. */
export function planDeletion({ plan }: Planner, node: PathNode, resolution?: Resolution): Presence {
  const { local, remote, row } = node;
  const path = getNodePath(node);
  if (row && local) {
    plan.operations.push({ type: 'delete', side: 'local', path, local, row, resolution });
  } else if (row && remote) {
    plan.operations.push({ type: 'delete', side: 'remote', path, remote, row, resolution });
  }
  return ON_NEITHER_SIDE;
}

/** Records that both sides agree, unless the row already says so. */
export function planIndexUpdate({ plan }: Planner, node: PathNode): Presence {
  const { local, remote, row } = node;
  const isNameIndexed = row !== null && getBaseName(row.path) === node.name;
  if (local && remote && !(isNameIndexed && isRowCurrent(row, local, remote))) {
    const path = getNodePath(node);
    const times =
      local.type === 'directory'
        ? DIRECTORY_TIMES
        : { localModifiedAt: local.modifiedAt, syncedAt: local.hashedAt ?? row?.syncedAt ?? 0 };
    plan.operations.push({ type: 'put_row', path, row: createRow(path, remote, times) });
  }
  return ON_BOTH_SIDES;
}

/** The name under which the version on `side` is kept beside the other. Free on both sides. */
export function findCopyName(node: PathNode, versions: BothVersions, side: SyncSide): string {
  const modifiedAt = side === 'local' ? versions.local.modifiedAt : versions.remote.modifiedTime;
  return findFreeName(
    versions[side],
    formatCopyLabel(side, modifiedAt),
    (name) => node.parent?.children?.has(getNameKey(name)) === true,
  );
}

/** Renames the version on `side`. Returns the empty node for its new name, beside `node`. */
export function planCopyRename(
  { plan }: Planner,
  node: PathNode,
  versions: BothVersions,
  side: SyncSide,
): { copyNode: PathNode; copyName: string } {
  const copyName = findCopyName(node, versions, side);
  const copyNode = createNode(node.parent, toStorableName(copyName));
  node.parent?.children?.set(getNameKey(copyName), copyNode);
  plan.operations.push({
    type: 'rename_copy',
    side,
    sourcePath: getNodePath(node),
    path: getNodePath(copyNode),
    copyName,
    ...versions,
    resolution: 'keep_both',
  });
  return { copyNode, copyName };
}
