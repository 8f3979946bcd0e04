import { RateLimitError } from '@pairfold/domain';

import { BlockedPaths } from '../plan/blockedPaths';
import {
  getSubject,
  isTransfer,
  listOperations,
  type Operation,
  type SyncPlan,
} from '../plan/syncPlan';
import type { RunContext } from '../runContext';
import { checkLocalRoot, checkRemoteRoot } from '../scan/checkRoots';
import { forEachInSlices, runInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { getFailureReason, isFatalError, PreconditionError } from '../syncErrors';
import { executeOperation } from './executeOperation';
import type { ExecutionContext } from './executionContext';
import { FileIdPool } from './fileIdPool';
import { orderOperations } from './orderOperations';
import { RootMembership } from './rootMembership';
import type { RunRecorder } from './runRecorder';

/** When this many operations have used up their retries on rate limits, the drive is unavailable. */
const MAX_RATE_LIMITED_OPERATIONS = 10;

/** Runs every operation of `plan`, and resolves with those whose preconditions no longer held. */
export async function executePlan(
  runContext: RunContext & Pick<ExecutionContext, 'progress' | 'canTransfer'>,
  plan: SyncPlan,
  recorder: RunRecorder,
): Promise<Operation[]> {
  const totals = await countWork(plan);
  const context: ExecutionContext = {
    ...runContext,
    fileIds: new FileIdPool(runContext, totals.createCount),
    rootMembership: new RootMembership(runContext),
  };
  context.progress.reportPlan(totals.fileCount, totals.byteCount);

  const executor = new PlanExecutor(context, recorder);
  await executor.runOperations(plan.operations);
  await executor.runOperations(plan.replacements);
  return executor.staleOperations;
}

async function countWork(
  plan: SyncPlan,
): Promise<{ fileCount: number; byteCount: number; createCount: number }> {
  const totals = { fileCount: 0, byteCount: 0, createCount: 0 };
  await forEachInSlices(listOperations(plan), (operation) => {
    if (isTransfer(operation)) {
      totals.fileCount += 1;
      totals.byteCount += getSubject(operation).size;
    }
    if (
      operation.type === 'create_remote_directory' ||
      (operation.type === 'upload' && !operation.remote)
    ) {
      totals.createCount += 1;
    }
  });
  return totals;
}

class PlanExecutor {
  readonly staleOperations: Operation[] = [];

  private readonly unfinishedPaths = new BlockedPaths();
  private rateLimitedCount = 0;

  constructor(
    private readonly context: ExecutionContext,
    private readonly recorder: RunRecorder,
  ) {}

  async runOperations(plannedOperations: Operation[]): Promise<void> {
    const { context } = this;
    const batches = await runInSlices(orderOperations(plannedOperations));
    const firstDeletionBatch = batches.find(({ operations }) => operations[0]?.type === 'delete');
    for (const batch of batches) {
      if (batch === firstDeletionBatch) {
        // The transfers can have taken hours, and a lost root makes every item look deleted.
        await checkLocalRoot(context);
        await checkRemoteRoot(context);
      }
      await forEachConcurrently(batch.operations, batch.concurrency, async (operation) => {
        const isCompleted = await this.runOperation(operation);
        if (!isCompleted) {
          this.unfinishedPaths.addOperation(operation);
        }
        if (isTransfer(operation)) {
          context.progress.reportEnd(operation, isCompleted);
        }
      });
      await context.state.store.flushJournal();
    }
  }

  /** Resolves with false when the operation did not complete. Rejects only to end the run. */
  private async runOperation(operation: Operation): Promise<boolean> {
    const { context, recorder } = this;
    context.cancellation.assertActive();
    if (
      this.unfinishedPaths.isBlocked(operation) ||
      recorder.failedPaths.isBlocked(operation) ||
      recorder.rejectStoppedTransfer(operation)
    ) {
      return false;
    }
    try {
      await executeOperation(context, operation);
    } catch (error) {
      this.handleError(operation, error);
      return false;
    }
    recorder.recordSuccess(operation);
    return true;
  }

  private handleError(operation: Operation, error: unknown): void {
    const { cancellation } = this.context;
    this.rateLimitedCount += error instanceof RateLimitError ? 1 : 0;
    if (isFatalError(error) || this.rateLimitedCount >= MAX_RATE_LIMITED_OPERATIONS) {
      cancellation.stopRun(error);
    }
    cancellation.assertActive();
    if (error instanceof PreconditionError) {
      this.staleOperations.push(operation);
    } else {
      this.recorder.recordFailure(operation, getFailureReason(error, operation.type === 'upload'));
    }
  }
}
