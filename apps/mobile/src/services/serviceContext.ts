import type { DriveStore } from '@pairfold/domain';
import type { SyncEngine } from '@pairfold/sync-engine';
import type { i18n } from 'i18next';

import type { AppDependencies } from '../ports/appDependencies';
import type { AppStores } from '../stores/appStores';
import type { PersistedStores } from '../stores/createStores';
import type { ErrorLog } from './errorLog';

/** What every service may use. A service receives the other services that it calls separately. */
export interface ServiceContext extends AppDependencies {
  stores: AppStores;
  persisted: PersistedStores;
  i18n: i18n;
  errorLog: ErrorLog;
  driveStore: DriveStore;
  /** Rejects while the keystore cannot supply the installation ID. */
  getEngine: () => Promise<SyncEngine>;
}
