import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createDriveClient } from '@pairfold/drive-client';
import type { Persistence } from 'firebase/auth';

import type { AppDependencies } from '../ports/appDependencies';
import type { AuthClient } from '../ports/authClient';
import type { SecureStore } from '../ports/secureStore';
import { BannerAd } from './ads/BannerAd';
import { createDeviceScheduler } from './background/deviceScheduler';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceInfo } from './deviceInfo';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { createDeviceOAuthConsent, type OAuthClientConfig } from './deviceOAuthConsent';
import { deviceSecureStore } from './deviceSecureStore';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceStorageAccess } from './deviceStorageAccess';
import { deviceFileSystem } from './files/deviceFileSystem';
import { createKeystorePersistence } from './firebase/keystorePersistence';
import { createDeviceHttpClient } from './http/deviceHttpClient';
import { createDeviceNotifier } from './notifee/deviceNotifier';

/** The servers that a build talks to. */
export interface BackendConfig {
  /** The origin in front of `/drive/v3`. */
  driveUrl: string;
  oauthClient: OAuthClientConfig;
  adFeedUrl: string | null;
  createAuthClient: (storage: { secureStore: SecureStore; persistence: Persistence }) => AuthClient;
}

/** Must be called once, while the bundle loads, because the adapters register headless tasks. */
export function createDeviceDependencies(backend: BackendConfig): AppDependencies {
  const fileSystem = deviceFileSystem;
  const secureStore = deviceSecureStore;
  const httpClient = createDeviceHttpClient();
  return {
    appDirectory: DocumentDirectoryPath,
    fileSystem,
    createDriveStore: (tokenProvider) =>
      createDriveClient({ baseUrl: backend.driveUrl, httpClient, fileSystem, tokenProvider }),
    authClient: backend.createAuthClient({
      secureStore,
      persistence: createKeystorePersistence(secureStore),
    }),
    oauthConsent: createDeviceOAuthConsent(backend.oauthClient),
    secureStore,
    networkMonitor: deviceNetworkMonitor,
    storageAccess: deviceStorageAccess,
    backgroundScheduler: createDeviceScheduler(),
    notifier: createDeviceNotifier(),
    appLifecycle: deviceAppLifecycle,
    deviceInfo,
    shareSheet: deviceShareSheet,
    AdSlot: () => <BannerAd httpClient={httpClient} feedUrl={backend.adFeedUrl} />,
  };
}
