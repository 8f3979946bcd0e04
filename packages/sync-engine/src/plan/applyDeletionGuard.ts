import { visitEach, type Sliced } from '../scheduling/timeSlices';
import type { IndexRow } from '../state/fileIndex';
import { BlockedPaths } from './blockedPaths';
import type { DeleteOperation, Operation, SyncPlan } from './syncPlan';

const MAX_DELETION_COUNT = 100;
const MIN_MAJORITY_COUNT = 5;

export interface GuardedPlan extends SyncPlan {
  /** Removed from `operations` until the user answers. */
  heldOperations: DeleteOperation[];
}

/** True for a deletion that the user has not asked for, in a review or by a conflict choice. */
function isUnconfirmedDeletion(operation: Operation): operation is DeleteOperation {
  return (
    operation.type === 'delete' &&
    !operation.resolution &&
    operation.row.deletion !== `approved_${operation.side}`
  );
}

/** Holds a mass deletion, and every deletion that an earlier run has held. Pure. */
export function* applyDeletionGuard(plan: SyncPlan, rows: Iterable<IndexRow>): Sliced<GuardedPlan> {
  let indexedCount = 0;
  let deletionCount = 0;
  let wasAnyHeld = false;
  yield* visitEach(plan.operations, (operation) => {
    if (isUnconfirmedDeletion(operation) && operation.row.type === 'file') {
      deletionCount += 1;
      wasAnyHeld ||= operation.row.deletion === 'held';
    }
  });
  yield* visitEach(deletionCount > 0 ? rows : [], ({ type }) => {
    indexedCount += type === 'file' ? 1 : 0;
  });
  const isMassDeletion =
    deletionCount > MAX_DELETION_COUNT ||
    (deletionCount >= MIN_MAJORITY_COUNT && deletionCount > indexedCount / 2);
  if (!isMassDeletion && !wasAnyHeld) {
    return { ...plan, heldOperations: [] };
  }

  const guarded: GuardedPlan = { ...plan, operations: [], replacements: [], heldOperations: [] };
  const heldPaths = new BlockedPaths();
  // A directory is planned after its contents, so a held file blocks the directories above it.
  const isHeld = (operation: DeleteOperation): boolean =>
    isMassDeletion || operation.row.deletion === 'held' || heldPaths.isBlocked(operation);
  yield* visitEach(plan.operations, (operation) => {
    if (isUnconfirmedDeletion(operation) && isHeld(operation)) {
      guarded.heldOperations.push(operation);
      heldPaths.addOperation(operation);
    } else {
      guarded.operations.push(operation);
    }
  });
  yield* visitEach(plan.replacements, (operation) => {
    if (!heldPaths.isBlocked(operation)) {
      guarded.replacements.push(operation);
    }
  });
  return guarded;
}
