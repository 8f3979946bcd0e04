import type { Conflict, PairReport, UnsyncedItem } from '@pairfold/domain';

import type { RunRecorder } from '../execute/runRecorder';
import type { GuardedPlan } from '../plan/applyDeletionGuard';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import type { IndexRow } from '../state/fileIndex';
import type { ConflictAnswer } from '../syncEngine';

export function* buildReport(
  plan: GuardedPlan,
  rows: Iterable<IndexRow>,
  failures: Iterable<UnsyncedItem>,
): Sliced<PairReport> {
  const report: PairReport = {
    fileCount: 0,
    totalBytes: 0,
    conflicts: plan.conflicts,
    heldDeletions: [],
    unsyncedItems: [...failures].concat(plan.unsyncedItems),
  };
  yield* visitEach(rows, ({ type, size, localModifiedAt }) => {
    if (type === 'file' && localModifiedAt !== null) {
      report.fileCount += 1;
      report.totalBytes += size;
    }
  });
  yield* visitEach(plan.heldOperations, ({ path, side, row }) => {
    if (row.type === 'file') {
      report.heldDeletions.push({ relativePath: path, side, size: row.size });
    }
  });
  return report;
}

/** Logs what the plan leaves for the user, except what `previousReport` has already listed. */
export function* logOpenItems(
  recorder: RunRecorder,
  plan: GuardedPlan,
  previousReport: PairReport,
  answers: ConflictAnswer[],
): Sliced {
  const getConflictKey = ({ relativePath, local, remote }: Conflict): string =>
    `${local?.md5}:${remote?.md5}:${relativePath}`;
  const getItemKey = ({ relativePath, reason }: UnsyncedItem): string =>
    `${reason}:${relativePath}`;

  const knownKeys = new Set<string>();
  yield* visitEach(previousReport.conflicts, (conflict) => knownKeys.add(getConflictKey(conflict)));
  yield* visitEach(previousReport.unsyncedItems, (item) => knownKeys.add(getItemKey(item)));

  yield* visitEach(answers, ({ conflict, choice }) => {
    if (choice === 'skip') {
      recorder.addLogEntry('skip', 'conflict_skipped', conflict.relativePath);
    }
  });
  yield* visitEach(plan.conflicts, (conflict) => {
    if (!knownKeys.has(getConflictKey(conflict))) {
      recorder.addLogEntry('conflict', 'conflict_pending', conflict.relativePath);
    }
  });
  yield* visitEach(plan.unsyncedItems, (item) => {
    if (item.category === 'failed') {
      recorder.addLogEntry('error', item.reason, item.relativePath);
    } else if (!knownKeys.has(getItemKey(item))) {
      recorder.addLogEntry('skip', item.reason, item.relativePath);
    }
  });
}
