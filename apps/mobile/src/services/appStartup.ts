import type { AccountState } from '../stores/appStores';
import type { AccountLifecycle } from './account/accountLifecycle';
import type { DeviceService } from './appServices';
import { registerBackgroundTask } from './autoSync/backgroundTask';
import { replaceUnreadableInstallationId } from './engineProvider';
import { patchPairs } from './pairs/pairRecords';
import { cancelUnfinishedRuns } from './queue/runHistory';
import { pruneExpiredData } from './retention';
import type { ServiceContext } from './serviceContext';
import { applyLanguage } from './settingsService';
import { createSharedTask } from './sharedTask';
import type { SyncServices } from './syncServices';

interface StartupServices extends SyncServices {
  account: AccountLifecycle;
  device: DeviceService;
}

/**
 * Connects the services to the events that activate the app: a background trigger, a return to
 * the foreground and a sign-in. Returns `initializeApp`.
 */
export function registerStartupHandlers(
  context: ServiceContext,
  services: StartupServices,
): () => Promise<void> {
  const { stores, persisted, appLifecycle, secureStore, errorLog, getEngine } = context;
  const { account, device, queue, reports, prompter, alerts, schedule } = services;

  /** Reports are small and separate from the FileIndex, which only a run loads. */
  async function loadMissingReports(): Promise<void> {
    const isMissing = (pairId: string): boolean =>
      !(pairId in stores.reports.getState().reportsByPairId);
    const pairIds = stores.configuration.getState().pairs.map(({ id }) => id);
    await Promise.all(
      pairIds.filter(isMissing).map(async (pairId) => {
        const report = await errorLog.runGuarded('readReport', async () =>
          (await getEngine()).readReport(pairId),
        );
        if (report && isMissing(pairId)) {
          reports.setReport(pairId, report);
        }
      }),
    );
  }

  /** Reads what can change while the app is inactive, and repeats reads that failed earlier. */
  async function refreshState(): Promise<void> {
    await Promise.all([
      account.restoreSession(),
      device.refreshStatus(),
      applyLanguage(context),
      loadMissingReports(),
    ]);
    queue.publishStatuses();
    await queue.refreshNetworkStatus();
    void pruneExpiredData(context);
  }

  let isLoaded = false;
  const loadState = createSharedTask(async () => {
    await persisted.configuration.loadState();
    // The app works without these two, and a file that failed to load is not overwritten.
    await Promise.all([
      errorLog.runGuarded('loadHistory', () => persisted.history.loadState()),
      errorLog.runGuarded('loadBackgroundState', () => persisted.background.loadState()),
    ]);
    cancelUnfinishedRuns(stores);
    await refreshState();
    isLoaded = true;
  });

  function prepareState(): Promise<void> {
    return isLoaded ? refreshState() : loadState();
  }

  /** Only for a process with an activity. Registering would end a running background task. */
  function applyScheduleWhenIdle(): void {
    void backgroundTask.waitUntilIdle().then(() => schedule.applySchedule());
  }

  async function handleSignIn(): Promise<void> {
    patchPairs(stores, ({ lastError }) =>
      lastError === 'unauthorized' ? { lastError: null } : {},
    );
    queue.publishStatuses();
    await Promise.all([
      replaceUnreadableInstallationId(secureStore),
      alerts.cancelSignedOutAlert(),
    ]);
  }

  function handleAccountChange({ status }: AccountState, previous: AccountState): void {
    if (status === 'signed_in' && previous.status === 'signing_in') {
      void errorLog.runGuarded('handleSignIn', handleSignIn);
    } else if (status === 'signed_out' && previous.status === 'signed_in') {
      // A job can have started while the sign-out waited for the others to stop.
      void queue.abortJobs('stopped');
      stores.configuration.getState().pairs.forEach(({ id }) => prompter.cancelPrompts(id));
    }
  }

  const backgroundTask = registerBackgroundTask(context, { ...services, prepareState });
  stores.account.subscribe(handleAccountChange);
  appLifecycle.addListener((isInForeground) => {
    if (isInForeground) {
      void errorLog.runGuarded('prepareState', () => prepareState().then(applyScheduleWhenIdle));
    }
  });
  return createSharedTask(() => prepareState().then(applyScheduleWhenIdle));
}
