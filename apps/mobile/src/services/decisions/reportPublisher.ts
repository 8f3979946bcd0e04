import type { PairReport } from '@pairfold/domain';
import type { SyncDecisions } from '@pairfold/sync-engine';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores } from '../../stores/appStores';
import { getConflictKey } from './conflictKey';

/** Publishes the engine's reports without the items that a queued or active run will settle. */
export interface ReportPublisher {
  setReport(pairId: string, report: PairReport): void;
  deleteReport(pairId: string): void;
  setPendingDecisions(pairId: string, decisions: SyncDecisions[]): void;
}

function omitAnsweredItems(report: PairReport, decisions: SyncDecisions): PairReport {
  const { conflictAnswers = [], deletionAnswer, retransferPaths } = decisions;
  const conflictKeys = new Set(
    conflictAnswers
      .filter(({ choice }) => choice !== 'skip')
      .map(({ conflict }) => getConflictKey(conflict)),
  );
  const deletionPaths = new Set(deletionAnswer?.deletions.map(({ relativePath }) => relativePath));
  const missingPaths = new Set(retransferPaths);
  return {
    ...report,
    conflicts: report.conflicts.filter((conflict) => !conflictKeys.has(getConflictKey(conflict))),
    heldDeletions: report.heldDeletions.filter((item) => !deletionPaths.has(item.relativePath)),
    unsyncedItems: report.unsyncedItems.filter((item) => !missingPaths.has(item.relativePath)),
  };
}

export function createReportPublisher(reportStore: AppStores['reports']): ReportPublisher {
  const engineReports = new Map<string, PairReport>();
  const pendingDecisions = new Map<string, SyncDecisions[]>();

  function publishReport(pairId: string): void {
    const report = engineReports.get(pairId);
    const decisions = pendingDecisions.get(pairId) ?? [];
    const reportsByPairId = { ...reportStore.getState().reportsByPairId };
    if (report) {
      reportsByPairId[pairId] = decisions.reduce(omitAnsweredItems, report);
    } else {
      delete reportsByPairId[pairId];
    }
    reportStore.setState({ reportsByPairId });
  }

  return {
    setReport(pairId, report) {
      engineReports.set(pairId, report);
      publishReport(pairId);
    },
    deleteReport(pairId) {
      engineReports.delete(pairId);
      publishReport(pairId);
    },
    setPendingDecisions(pairId, decisions) {
      if (!shallow(decisions, pendingDecisions.get(pairId) ?? [])) {
        pendingDecisions.set(pairId, decisions);
        publishReport(pairId);
      }
    },
  };
}
