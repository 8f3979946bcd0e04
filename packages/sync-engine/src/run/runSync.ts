import { CancelledError, createSyncRun, type PairReport, type SyncRun } from '@pairfold/domain';

import { executePlan } from '../execute/executePlan';
import { ProgressTracker } from '../execute/progressTracker';
import { RunRecorder } from '../execute/runRecorder';
import type { Operation } from '../plan/syncPlan';
import type { EngineResources, RunContext } from '../runContext';
import { runLimited } from '../scheduling/cancellation';
import { forEachInSlices, runInSlices } from '../scheduling/timeSlices';
import type { PairStores } from '../state/pairStores';
import type { SyncRequest } from '../syncEngine';
import { getErrorCode, ignoreFileSystemError } from '../syncErrors';
import { applyDecisions, revokeApprovals } from './applyDecisions';
import { discardResumeState } from './discardResumeState';
import { preparePlan, type PreparedPlan } from './preparePlan';
import { buildReport, logOpenItems } from './runReport';
import { withRunContext } from './withRunContext';

/** How often a path returns to planning after its preconditions have failed. */
const MAX_REPLAN_COUNT = 3;

export async function runSync(
  resources: EngineResources,
  stores: PairStores,
  request: SyncRequest,
): Promise<SyncRun> {
  const run = createSyncRun(request.runId, request.pair.id, request.trigger);
  const recorder = new RunRecorder(run, stores.log);
  try {
    if (request.pair.syncType !== 'disabled') {
      await runLimited(stores.indexLock, request.signal, () =>
        withRunContext(resources, request, async (context) => {
          const previousReport = await stores.report.readReport();
          try {
            await new SyncRunner(context, request, stores, recorder, previousReport).syncPair();
          } catch (error) {
            await revokeApprovals(context.state.fileIndex);
            throw error;
          }
        }),
      );
    }
  } catch (error) {
    run.result = error instanceof CancelledError ? 'cancelled' : 'failed';
    run.errorCode = error instanceof CancelledError ? null : getErrorCode(error);
    if (run.errorCode) {
      recorder.addLogEntry('error', run.errorCode);
    }
  }
  await stores.log.flushEntries();
  const result = run.result === 'running' ? 'success' : run.result;
  return { ...run, result, endedAt: new Date().toISOString() };
}

class SyncRunner {
  private readonly progress: ProgressTracker;
  private storedReport: PairReport;

  constructor(
    private readonly context: RunContext,
    private readonly request: SyncRequest,
    private readonly stores: PairStores,
    private readonly recorder: RunRecorder,
    private readonly previousReport: PairReport,
  ) {
    this.progress = new ProgressTracker(request.onProgress);
    this.storedReport = previousReport;
  }

  async syncPair(): Promise<void> {
    const { context, recorder } = this;
    const { decisions, pair } = this.request;
    this.progress.reportScan();
    await context.oneWayFlag.recordSyncType(pair.syncType);
    if (decisions) {
      await context.state.loadState();
      await applyDecisions(context.state.fileIndex, decisions);
    }

    let plan = await preparePlan(context, decisions?.conflictAnswers);
    try {
      let staleOperations = await this.runPlan(plan);
      for (let count = 0; count < MAX_REPLAN_COUNT && staleOperations.length > 0; count += 1) {
        plan = await preparePlan(context, decisions?.conflictAnswers);
        staleOperations = await this.runPlan(plan);
      }
      await forEachInSlices(staleOperations, (operation) =>
        recorder.recordFailure(operation, 'changed_during_sync'),
      );
    } finally {
      await this.finishRun(plan);
    }
  }

  /** Resolves with the operations that have to be planned again. */
  private async runPlan(plan: PreparedPlan): Promise<Operation[]> {
    const { context, progress, recorder } = this;
    for (const [intent, reason] of plan.unreconciledIntents) {
      recorder.recordFailedPaths(intent, reason);
    }
    await this.holdDeletions(plan);
    await context.state.store.flushJournal();
    if (plan.conflicts.length > 0) {
      await this.publishReport(plan);
    }
    await discardResumeState(context, plan);

    const { canTransfer } = this.request;
    const staleOperations = await executePlan(
      { ...context, progress, canTransfer },
      plan,
      recorder,
    );
    if (plan.isLeavingOneWay && plan.isScanComplete && plan.unreconciledIntents.size === 0) {
      await context.oneWayFlag.clearFlag();
    }
    return staleOperations;
  }

  /** The mark on a row keeps its deletion held, whatever later runs count. */
  private async holdDeletions({ heldOperations }: PreparedPlan): Promise<void> {
    let isAnyNew = false;
    await forEachInSlices(heldOperations, ({ row }) => {
      if (row.deletion !== 'held') {
        this.context.state.fileIndex.putRow({ ...row, deletion: 'held' });
        isAnyNew = true;
      }
    });
    if (isAnyNew) {
      this.recorder.addLogEntry('skip', 'deletions_held');
    }
  }

  private async publishReport(plan: PreparedPlan): Promise<PairReport> {
    const rows = this.context.state.fileIndex.rows.values();
    const report = await runInSlices(buildReport(plan, rows, this.recorder.failures.values()));
    // Every run derives the report again, so a failure to store it loses nothing.
    await this.stores.report.replaceReport(this.storedReport, report).then(() => {
      this.storedReport = report;
    }, ignoreFileSystemError);
    this.request.onReport?.(report);
    return report;
  }

  private async finishRun(plan: PreparedPlan): Promise<void> {
    const { recorder } = this;
    const answers = this.request.decisions?.conflictAnswers ?? [];
    await runInSlices(logOpenItems(recorder, plan, this.previousReport, answers));
    const { conflicts, heldDeletions, unsyncedItems } = await this.publishReport(plan);

    const { run } = recorder;
    run.conflicts = conflicts.length;
    run.failed = unsyncedItems.filter(({ category }) => category === 'failed').length;
    if (run.conflicts > 0 || run.failed > 0 || heldDeletions.length > 0) {
      run.result = 'partial';
    }
  }
}
