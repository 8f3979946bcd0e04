import type { AccessTokenProvider } from '@pairfold/domain';
import type { AppDependencies } from '@pairfold/mobile/src/ports/appDependencies';

import {
  createFakeDriveStore,
  type FakeDriveStore,
  type FakeDriveStoreOptions,
} from '../fakeDriveStore';
import { FakeAdSlot } from './fakeAdSlot';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAuthClient, type FakeAuthClient } from './fakeAuthClient';
import {
  createFakeBackgroundScheduler,
  type FakeBackgroundScheduler,
} from './fakeBackgroundScheduler';
import { createFakeDeviceInfo, type FakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeOAuthConsent, type FakeOAuthConsent } from './fakeOAuthConsent';
import { createFakeSecureStore, type FakeSecureStore } from './fakeSecureStore';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import {
  APP_DIRECTORY_PATH,
  createFakeStorageAccess,
  PRIMARY_STORAGE_PATH,
  SD_CARD_PATH,
  SYSTEM_DIRECTORY_PATHS,
  type FakeStorageAccess,
} from './fakeStorageAccess';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';

export interface FakeDependencies extends AppDependencies {
  /** The store that `createDriveStore` returns. It is offline while `networkMonitor` is. */
  driveStore: FakeDriveStore;
  fileSystem: MemoryFileSystem;
  authClient: FakeAuthClient;
  oauthConsent: FakeOAuthConsent;
  secureStore: FakeSecureStore;
  networkMonitor: FakeNetworkMonitor;
  storageAccess: FakeStorageAccess;
  backgroundScheduler: FakeBackgroundScheduler;
  notifier: FakeNotifier;
  appLifecycle: FakeAppLifecycle;
  deviceInfo: FakeDeviceInfo;
  shareSheet: FakeShareSheet;
}

/** A signed-out device on Wi-Fi, in the foreground, with every permission and empty storage. */
export function createFakeDependencies(
  driveOptions: Pick<FakeDriveStoreOptions, 'model' | 'chunkSize'> = {},
): FakeDependencies {
  const fileSystem = createMemoryFileSystem();
  for (const path of [
    APP_DIRECTORY_PATH,
    PRIMARY_STORAGE_PATH,
    SD_CARD_PATH,
    ...SYSTEM_DIRECTORY_PATHS,
  ]) {
    fileSystem.files.createDirectory(path);
  }

  const networkMonitor = createFakeNetworkMonitor();
  // Until the app supplies its provider, a test can prepare the drive without signing in.
  let appTokenProvider: AccessTokenProvider = {
    getAccessToken: () => Promise.resolve('setup-token'),
    refreshAccessToken: () => Promise.resolve('setup-token'),
  };
  const driveStore = createFakeDriveStore({
    ...driveOptions,
    fileSystem,
    isOffline: () => networkMonitor.isOffline(),
    tokenProvider: {
      getAccessToken: () => appTokenProvider.getAccessToken(),
      refreshAccessToken: (rejectedToken) => appTokenProvider.refreshAccessToken(rejectedToken),
    },
  });

  return {
    appDirectory: APP_DIRECTORY_PATH,
    fileSystem,
    driveStore,
    createDriveStore(tokenProvider) {
      appTokenProvider = tokenProvider;
      return driveStore;
    },
    authClient: createFakeAuthClient(),
    oauthConsent: createFakeOAuthConsent(),
    secureStore: createFakeSecureStore(),
    networkMonitor,
    storageAccess: createFakeStorageAccess(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    notifier: createFakeNotifier(),
    appLifecycle: createFakeAppLifecycle(),
    deviceInfo: createFakeDeviceInfo(),
    shareSheet: createFakeShareSheet(),
    AdSlot: FakeAdSlot,
  };
}
