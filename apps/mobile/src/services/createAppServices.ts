import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/resolveLanguage';
import type { AppDependencies } from '../ports/appDependencies';
import { createStores } from '../stores/createStores';
import { createAccountLifecycle, SIGNED_OUT_STATE } from './account/accountLifecycle';
import type { AppServices } from './appServices';
import { registerStartupHandlers } from './appStartup';
import { createConfigBackupService } from './backup/configBackupService';
import { createDecisionService } from './decisions/decisionService';
import { createDeviceService } from './device/deviceService';
import { shareDiagnostics } from './device/diagnostics';
import { createDriveService } from './directories/driveService';
import { createLocalDirectoryService } from './directories/localDirectoryService';
import { createEngineProvider } from './engineProvider';
import { createErrorLog } from './errorLog';
import { createNotificationRouter } from './notifications/notificationRouter';
import { createPairService } from './pairs/pairService';
import { createSyncCommands } from './queue/syncCommands';
import type { ServiceContext } from './serviceContext';
import { createSettingsService } from './settingsService';
import { createSyncServices } from './syncServices';

/**
 * Call while the bundle loads: it sets the background task and notification handlers before it
 * returns, and performs no I/O. Instances share no state.
 */
export function createAppServices(dependencies: AppDependencies): AppServices {
  const errorLog = createErrorLog();
  const { stores, persisted } = createStores(
    {
      ...dependencies,
      onBackgroundSaveError: (fileName, error) => errorLog.recordError(`save ${fileName}`, error),
    },
    SIGNED_OUT_STATE,
  );
  const i18n = createI18n(resolveLanguage('system', dependencies.deviceInfo.getLanguageTags()));
  const account = createAccountLifecycle({
    ...dependencies,
    accountStore: stores.account,
    stopAllRuns: () => sync.stopAll(),
    onRefreshRefused: () => syncServices.alerts.showSignedOutAlert(),
  });
  const driveStore = dependencies.createDriveStore(account.tokenProvider);
  const getEngine = createEngineProvider(dependencies, driveStore);
  const context: ServiceContext = {
    ...dependencies,
    stores,
    persisted,
    i18n,
    errorLog,
    driveStore,
    getEngine,
  };

  const syncServices = createSyncServices(context);
  const { queue, prompter, cleanup } = syncServices;
  const sync = createSyncCommands(stores, queue);
  const device = createDeviceService(context);

  return {
    initializeApp: registerStartupHandlers(context, { ...syncServices, account, device }),
    stores,
    i18n,
    AdSlot: dependencies.AdSlot,
    account,
    pairs: createPairService(context, syncServices),
    sync,
    decisions: createDecisionService(queue, prompter),
    settings: createSettingsService(context, syncServices),
    localDirectories: createLocalDirectoryService(context),
    drive: createDriveService(context),
    configBackup: createConfigBackupService(context, syncServices, cleanup),
    trash: {
      listEntries: async () => (await getEngine()).trash.listEntries(),
      restoreEntry: async (entry) => (await getEngine()).trash.restoreEntry(entry),
      restoreEntries: async (entries) => (await getEngine()).trash.restoreEntries(entries),
      deleteAllEntries: async (trashedUntil) =>
        (await getEngine()).trash.deleteAllEntries(trashedUntil),
    },
    device,
    diagnostics: { shareDiagnostics: () => shareDiagnostics(context) },
    notifications: createNotificationRouter(context, sync),
  };
}
