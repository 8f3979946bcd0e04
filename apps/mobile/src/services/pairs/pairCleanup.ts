import type { ConflictPrompter } from '../decisions/conflictPrompter';
import type { ReportPublisher } from '../decisions/reportPublisher';
import type { AlertService } from '../notifications/alertService';
import { deletePairRuns } from '../queue/runHistory';
import type { ServiceContext } from '../serviceContext';

/** The pair's runs must be stopped while a method is in progress. No method rejects. */
export interface PairCleanup {
  /**
   * Discards the FileIndex, with the report, dialog and notifications that derive from it. Resolves
   * with false on failure, which is safe because the engine binds an index to its two roots.
   */
  discardIndex(pairId: string): Promise<boolean>;
  /** Withdraws the questions and notifications of the pair's previous sync type. */
  applySyncType(pairId: string): Promise<void>;
  /** Deletes what is stored about a pair that has left the configuration. */
  deletePairData(pairId: string): Promise<void>;
}

interface CleanupServices {
  reports: ReportPublisher;
  prompter: ConflictPrompter;
  alerts: AlertService;
}

export function createPairCleanup(
  { stores, errorLog, getEngine }: ServiceContext,
  { reports, prompter, alerts }: CleanupServices,
): PairCleanup {
  async function clearReport(pairId: string): Promise<void> {
    reports.deleteReport(pairId);
    prompter.cancelPrompts(pairId);
    await alerts.clearPairAlerts(pairId);
  }

  return {
    async discardIndex(pairId) {
      await clearReport(pairId);
      const isDiscarded = await errorLog.runGuarded('discardIndex', async () => {
        await (await getEngine()).discardIndex(pairId);
        return true;
      });
      return isDiscarded ?? false;
    },
    applySyncType(pairId) {
      reports.publishReport(pairId);
      return alerts.clearPairAlerts(pairId);
    },

    async deletePairData(pairId) {
      deletePairRuns(stores, pairId);
      await clearReport(pairId);
      await errorLog.runGuarded('deletePairState', async () =>
        (await getEngine()).deletePairState(pairId),
      );
    },
  };
}
