import type { PlannedChange, PlannedChangeKind } from '@pairfold/domain';

import type { GuardedPlan } from '../plan/applyDeletionGuard';
import { getSubject, listOperations, type Operation } from '../plan/syncPlan';
import type { EngineResources } from '../runContext';
import { runLimited } from '../scheduling/cancellation';
import { runInSlices, visitEach, type Sliced } from '../scheduling/timeSlices';
import type { PairStores } from '../state/pairStores';
import type { SyncPreview, SyncTarget } from '../syncEngine';
import { getErrorCode } from '../syncErrors';
import { preparePlan } from './preparePlan';
import { withRunContext } from './withRunContext';

export async function previewSync(
  resources: EngineResources,
  { indexLock }: PairStores,
  target: SyncTarget,
): Promise<SyncPreview> {
  if (target.pair.syncType === 'disabled') {
    return { errorCode: null, changes: [] };
  }
  try {
    const plan = await runLimited(indexLock, target.signal, () =>
      withRunContext(resources, target, preparePlan),
    );
    return { errorCode: null, changes: await runInSlices(listChanges(plan)) };
  } catch (error) {
    return { errorCode: getErrorCode(error) };
  }
}

function* listChanges(plan: GuardedPlan): Sliced<PlannedChange[]> {
  const changes: PlannedChange[] = [];
  function addChange(operation: Operation, kind: PlannedChangeKind | null): void {
    if (kind) {
      const previousPath = 'sourcePath' in operation ? operation.sourcePath : null;
      changes.push({ kind, relativePath: operation.path, previousPath, ...getSubject(operation) });
    }
  }
  yield* visitEach(listOperations(plan), (operation) => addChange(operation, getKind(operation)));
  yield* visitEach(plan.heldOperations, (operation) =>
    addChange(operation, operation.row.type === 'file' ? 'held_deletion' : null),
  );
  yield* visitEach(plan.conflicts, ({ relativePath, local, remote }) => {
    const size = (local ?? remote)?.size ?? 0;
    changes.push({ kind: 'conflict', relativePath, previousPath: null, isDirectory: false, size });
  });
  return changes;
}

/** Null for an operation that changes only the FileIndex. */
function getKind(operation: Operation): PlannedChangeKind | null {
  switch (operation.type) {
    case 'put_row':
    case 'drop_row':
      return null;
    case 'move':
    case 'rename_copy':
      return `move_${operation.side}`;
    case 'delete':
      return `delete_${operation.side}`;
    default:
      return operation.type;
  }
}
