import { isTwoWay, type Conflict, type ConflictChoice, type SyncSide } from '@pairfold/domain';

import { toStorableName } from '../names/localName';
import { getPathKey } from '../names/pathKey';
import { decideFileAction, getAutomaticChoice } from './decisionTable';
import { getNodePath, type PathNode } from './pathNode';
import { getCurrentPresence, planRowDrop, type Planner, type Presence } from './planner';
import {
  findCopyName,
  planCopyRename,
  planDeletion,
  planDownload,
  planIndexUpdate,
  planUpload,
} from './planOperations';

/** Turns the decision table's action for one file into operations. */
export function planFile(planner: Planner, node: PathNode): Presence {
  const { syncType } = planner.input;
  // A one-way type overwrites only what it has written, which an assumed row does not prove.
  const keepsTarget = !isTwoWay(syncType) && node.row?.isAssumed;
  switch (decideFileAction(node, syncType)) {
    case 'nothing':
      return getCurrentPresence(node);
    case 'upload':
      return keepsTarget ? planKeepBoth(planner, node, 'remote') : planUpload(planner, node);
    case 'download':
      return keepsTarget ? planKeepBoth(planner, node, 'local') : planDownload(planner, node);
    case 'index_only':
      return planIndexUpdate(planner, node);
    case 'conflict':
      return planConflict(planner, node);
    case 'rename_remote_and_upload':
      return planKeepBoth(planner, node, 'remote');
    case 'rename_local_and_download':
      return planKeepBoth(planner, node, 'local');
    case 'delete_remote':
    case 'delete_local':
      return planDeletion(planner, node);
    case 'drop_row':
      return planRowDrop(planner, node);
    case 'list_as_missing':
      planner.plan.unsyncedItems.push({
        relativePath: getNodePath(node),
        category: 'missing',
        reason: node.local ? 'missing_remote' : 'missing_local',
      });
      return getCurrentPresence(node);
  }
}

function planConflict(planner: Planner, node: PathNode): Presence {
  const conflict = describeConflict(node);
  const choice = getAutomaticChoice(node, planner.input.syncType) ?? getAnswer(planner, conflict);
  switch (choice) {
    case 'keep_local':
      return node.local
        ? planUpload(planner, node, { resolution: choice })
        : planDeletion(planner, node, choice);
    case 'keep_remote':
      return node.remote
        ? planDownload(planner, node, choice)
        : planDeletion(planner, node, choice);
    case 'keep_both':
      return planKeepBoth(planner, node, 'remote');
    case 'skip':
      planner.plan.conflicts.push(conflict);
      return getCurrentPresence(node);
  }
}

/** An answer applies only to the versions that were shown. */
function getAnswer({ input }: Planner, { relativePath, local, remote }: Conflict): ConflictChoice {
  const answer = input.conflictAnswers.get(getPathKey(relativePath));
  const isCurrent =
    answer?.conflict.local?.md5 === local?.md5 && answer?.conflict.remote?.md5 === remote?.md5;
  return answer && isCurrent ? answer.choice : 'skip';
}

function describeConflict(node: PathNode): Conflict {
  const { local, remote } = node;
  return {
    relativePath: getNodePath(node),
    local: local && { size: local.size, modifiedAt: local.modifiedAt, md5: local.md5 ?? '' },
    remote: remote && { size: remote.size, modifiedAt: remote.modifiedTime, md5: remote.md5 ?? '' },
    remoteCopyName:
      local && remote && toStorableName(findCopyName(node, { local, remote }, 'remote')),
  };
}

/** Renames the version on `renamedSide`, and transfers the other version to the vacated path. */
function planKeepBoth(planner: Planner, node: PathNode, renamedSide: SyncSide): Presence {
  const { local, remote } = node;
  if (!local) {
    return planDownload(planner, node, 'keep_remote');
  }
  if (!remote) {
    return planUpload(planner, node, { resolution: 'keep_local' });
  }

  planRowDrop(planner, node);
  const { copyNode, copyName } = planCopyRename(planner, node, { local, remote }, renamedSide);
  node[renamedSide] = null;
  if (renamedSide === 'local') {
    return planDownload(planner, node);
  }
  // The copy is now a new remote file, which is planned in its turn.
  copyNode.remote = { ...remote, name: copyName };
  return planUpload(planner, node, { remoteName: remote.name });
}
