import type { EpochMs, SyncRun } from '@pairfold/domain';
import { subDays } from 'date-fns/subDays';

import { getDayKey, groupItems, sumField, type ItemGroup } from '../../components/listAggregation';
import { hasChanges } from '../../services/queue/runHistory';

export const CHART_DAY_COUNT = 7;

export interface DayTotals {
  timestamp: EpochMs;
  uploadedBytes: number;
  downloadedBytes: number;
  fileCount: number;
}

/** Returns `CHART_DAY_COUNT` days, oldest first, ending with the current day. */
export function computeDayTotals(runs: SyncRun[]): DayTotals[] {
  const runsByDay = new Map(groupItems(runs, (run) => getDayKey(run.startedAt)));
  return Array.from({ length: CHART_DAY_COUNT }, (_, dayIndex) => {
    const timestamp = subDays(Date.now(), CHART_DAY_COUNT - 1 - dayIndex).getTime();
    const dayRuns: SyncRun[] = runsByDay.get(getDayKey(timestamp)) ?? [];
    return {
      timestamp,
      uploadedBytes: sumField(dayRuns, 'uploadedBytes'),
      downloadedBytes: sumField(dayRuns, 'downloadedBytes'),
      fileCount: sumField(dayRuns, 'uploaded') + sumField(dayRuns, 'downloaded'),
    };
  });
}

export function isUneventful(run: SyncRun): boolean {
  return run.result === 'success' && !hasChanges(run);
}

function getCollapseKey(run: SyncRun): string {
  if (isUneventful(run)) {
    return 'uneventful';
  }
  const { id, pairId, result, errorCode, conflicts, failed } = run;
  return hasChanges(run) ? id : [pairId, result, errorCode, conflicts, failed].join();
}

/**
 * Returns one group for each row. A pair's runs that changed nothing and ended alike share a row,
 * such as a night of runs without a connection. The last row holds all uneventful runs.
 */
export function collapseRuns(runs: SyncRun[]): ItemGroup<SyncRun>[] {
  return groupItems(runs, getCollapseKey)
    .map(([, group]) => group)
    .sort(([first], [second]) => Number(isUneventful(first)) - Number(isUneventful(second)));
}
