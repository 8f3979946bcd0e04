import type { SyncType } from '@pairfold/domain';

import type { ConflictAnswer } from '../syncEngine';
import type { SyncTrees } from './mergeTrees';
import { getNodePath, type PathNode } from './pathNode';
import type { SyncPlan } from './syncPlan';

export interface PlanInput extends SyncTrees {
  syncType: SyncType;
  /** By path key. */
  conflictAnswers: ReadonlyMap<string, ConflictAnswer>;
  /** The rows date from a one-way type, so a missing side is not a deletion. */
  isLeavingOneWay: boolean;
}

/** The input of `planSync`, and the plan that it is building. */
export interface Planner {
  input: PlanInput;
  plan: SyncPlan;
}

/** The sides that have an item at a path once the plan has run. */
export interface Presence {
  local: boolean;
  remote: boolean;
}

export const ON_BOTH_SIDES: Presence = { local: true, remote: true };
export const ON_NEITHER_SIDE: Presence = { local: false, remote: false };

export function getCurrentPresence({ local, remote }: PathNode): Presence {
  return { local: local !== null, remote: remote !== null };
}

/** Whatever the node has on either side is new from here on. */
export function planRowDrop({ plan }: Planner, node: PathNode): Presence {
  if (node.row) {
    plan.operations.push({ type: 'drop_row', path: getNodePath(node) });
    node.row = null;
  }
  return getCurrentPresence(node);
}
