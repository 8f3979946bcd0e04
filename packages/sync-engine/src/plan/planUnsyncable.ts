import { getParentPath, joinPath, type UnsyncedItem } from '@pairfold/domain';

import { visitEach, type Sliced } from '../scheduling/timeSlices';
import { getNodePath, walkNodes, type PathNode } from './pathNode';
import { getCurrentPresence, planRowDrop, type Planner, type Presence } from './planner';

/** Plans an excluded, unreadable or unsupported path: both sides stay as they are. */
export function* planUnsyncable(planner: Planner, node: PathNode): Sliced<Presence> {
  const { local, remote, row } = node;
  if (local?.status !== 'excluded' && !node.isRemoteExcluded) {
    planner.plan.unsyncedItems.push(...listUnsyncedItems(planner, node));
    planner.plan.isScanComplete &&= row === null;
  } else if (local?.type !== 'file' || remote?.type !== 'file') {
    // Without rows, whatever disappears during the exclusion is not a deletion after it.
    yield* visitEach(walkNodes(node), (descendant) => planRowDrop(planner, descendant));
  }
  return getCurrentPresence(node);
}

function listUnsyncedItems({ input }: Planner, node: PathNode): UnsyncedItem[] {
  const { local, remote } = node;
  const relativePath = getNodePath(node);
  switch (local?.status) {
    case 'unreadable':
      return [{ relativePath, category: 'failed', reason: 'local_unreadable' }];
    case 'special_file':
      return [{ relativePath, category: 'unsupported', reason: 'special_file' }];
    case 'name_collision':
      return [local.name, ...(local.collidingNames ?? [])].map((name) => ({
        relativePath: joinPath(getParentPath(relativePath), name),
        category: 'unsupported',
        reason: 'name_collision',
      }));
    default: {
      const reason = remote?.type === 'shortcut' ? 'shortcut' : 'online_document';
      return input.syncType === 'upload_only'
        ? []
        : [{ relativePath, category: 'unsupported', reason }];
    }
  }
}
