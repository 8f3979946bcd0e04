import { isTwoWay, type PairReport, type SyncType } from '@pairfold/domain';
import type { SyncDecisions } from '@pairfold/sync-engine';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores } from '../../stores/appStores';
import { findPair } from '../pairs/pairRecords';
import { getConflictKey } from './conflictKey';

/** Publishes the engine's reports without the items that need no answer any more. */
export interface ReportPublisher {
  setReport(pairId: string, report: PairReport): void;
  deleteReport(pairId: string): void;
  /** Call after the pair's sync type has changed. */
  publishReport(pairId: string): void;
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

/** A report can date from another sync type, whose questions a run of `syncType` would ignore. */
function omitInapplicableItems(report: PairReport, syncType: SyncType): PairReport {
  return {
    ...report,
    conflicts: syncType === 'two_way_confirm' ? report.conflicts : [],
    heldDeletions: isTwoWay(syncType) ? report.heldDeletions : [],
  };
}

export function createReportPublisher(stores: AppStores): ReportPublisher {
  const engineReports = new Map<string, PairReport>();
  const pendingDecisions = new Map<string, SyncDecisions[]>();

  function publishReport(pairId: string): void {
    const pair = findPair(stores, pairId);
    const report = engineReports.get(pairId);
    const decisions = pendingDecisions.get(pairId) ?? [];
    const reportsByPairId = { ...stores.reports.getState().reportsByPairId };
    if (pair && report) {
      const applicableReport = omitInapplicableItems(report, pair.syncType);
      reportsByPairId[pairId] = decisions.reduce(omitAnsweredItems, applicableReport);
    } else {
      delete reportsByPairId[pairId];
    }
    stores.reports.setState({ reportsByPairId });
  }

  return {
    publishReport,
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
