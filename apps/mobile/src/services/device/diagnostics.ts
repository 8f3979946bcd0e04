import { EMPTY_PAIR_REPORT, type FolderPair, type PairReport } from '@pairfold/domain';
import { format } from 'date-fns/format';

import type { ServiceContext } from '../serviceContext';

const DIAGNOSTICS_FORMAT_VERSION = 1;
const MAX_RUN_COUNT = 100;

function describePair(pair: FolderPair, report: PairReport = EMPTY_PAIR_REPORT): object {
  const unsyncedCountsByReason: Record<string, number> = {};
  for (const { reason } of report.unsyncedItems) {
    unsyncedCountsByReason[reason] = (unsyncedCountsByReason[reason] ?? 0) + 1;
  }
  return {
    id: pair.id,
    localStorage: pair.localStorage,
    syncType: pair.syncType,
    status: pair.status,
    lastSyncAt: pair.lastSyncAt,
    lastError: pair.lastError,
    patternCount: pair.filters.patterns.length,
    maxFileSizeBytes: pair.filters.maxFileSizeBytes,
    excludeHiddenFiles: pair.filters.excludeHiddenFiles,
    fileCount: report.fileCount,
    totalBytes: report.totalBytes,
    conflictCount: report.conflicts.length,
    heldDeletionCount: report.heldDeletions.length,
    unsyncedCountsByReason,
  };
}

/** Shares codes and counts only: no token, account detail, path or file name. */
export function shareDiagnostics(context: ServiceContext): Promise<void> {
  const { stores, persisted, deviceInfo, shareSheet, errorLog } = context;
  const { settings, preferences, pairs } = stores.configuration.getState();
  const { reportsByPairId } = stores.reports.getState();
  const { volumes, ...deviceStatus } = stores.device.getState();
  const { appVersion, androidVersion, model } = deviceInfo;
  const now = new Date();
  const diagnostics = {
    version: DIAGNOSTICS_FORMAT_VERSION,
    createdAt: now.toISOString(),
    appVersion,
    device: { androidVersion, model, ...deviceStatus, volumes: volumes.map(({ kind }) => kind) },
    accountStatus: stores.account.getState().status,
    settings,
    preferences,
    unfinishedCycle: persisted.background.store.getState().unfinishedCycle,
    pairs: pairs.map((pair) => describePair(pair, reportsByPairId[pair.id])),
    runs: stores.history.getState().runs.slice(0, MAX_RUN_COUNT),
    errors: errorLog.getRecords(),
  };
  return shareSheet.shareTextFile(
    `pairfold-diagnostics-${format(now, 'yyyy-MM-dd')}.txt`,
    JSON.stringify(diagnostics, null, 2),
  );
}
