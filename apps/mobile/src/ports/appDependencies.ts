import type { AccessTokenProvider, DriveStore, FileSystem } from '@pairfold/domain';

import type { AdSlot } from './adSlot';
import type { AppLifecycle } from './appLifecycle';
import type { AuthClient } from './authClient';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { DeviceInfo } from './deviceInfo';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { OAuthConsent } from './oauthConsent';
import type { SecureStore } from './secureStore';
import type { ShareSheet } from './shareSheet';
import type { StorageAccess } from './storageAccess';

/** Everything that touches the device or a server. An entry point builds it once. */
export interface AppDependencies {
  /** Absolute path of the app's private directory, which holds all stored state. */
  appDirectory: string;
  fileSystem: FileSystem;
  createDriveStore: (tokenProvider: AccessTokenProvider) => DriveStore;
  authClient: AuthClient;
  oauthConsent: OAuthConsent;
  secureStore: SecureStore;
  networkMonitor: NetworkMonitor;
  storageAccess: StorageAccess;
  backgroundScheduler: BackgroundScheduler;
  notifier: Notifier;
  appLifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  shareSheet: ShareSheet;
  AdSlot: AdSlot;
}
