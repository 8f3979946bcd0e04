import { containsPath, FileSystemError, OfflineError } from '@pairfold/domain';
import type { NetworkMonitor } from '@pairfold/mobile/src/ports/networkMonitor';
import type { StorageAccess } from '@pairfold/mobile/src/ports/storageAccess';

import { createFakeAppLifecycle, type FakeAppLifecycle } from '../../../fakes/fakeAppLifecycle';
import {
  createFakeBackgroundScheduler,
  type FakeBackgroundScheduler,
} from '../../../fakes/fakeBackgroundScheduler';
import { createFakeNetworkMonitor } from '../../../fakes/fakeNetworkMonitor';
import { createFakeNotifier, type FakeNotifier } from '../../../fakes/fakeNotifier';
import { createFakeStorageAccess, SD_CARD_PATH } from '../../../fakes/fakeStorageAccess';
import type { BridgeServer } from '../../bridge/bridgeClient';
import { conditionsStore, type DeviceConditions } from './deviceConditions';

export interface SimulatedDevice {
  appLifecycle: FakeAppLifecycle;
  backgroundScheduler: FakeBackgroundScheduler;
  networkMonitor: NetworkMonitor;
  notifier: FakeNotifier;
  storageAccess: StorageAccess;
}

/** Returns `path`, or throws when the permission or the volume that it needs is missing. */
export function checkPathAccess(path: string): string {
  const { storagePermission, isSdCardMounted } = conditionsStore.getState();
  if (containsPath('/storage', path) && storagePermission !== 'granted') {
    throw new FileSystemError('inaccessible', `${path} needs the storage permission`);
  }
  if (containsPath(SD_CARD_PATH, path) && !isSdCardMounted) {
    throw new FileSystemError('inaccessible', `${path} is on an unmounted volume`);
  }
  return path;
}

export function assertOnline(): void {
  if (conditionsStore.getState().networkStatus === 'offline') {
    throw new OfflineError('The simulated network is offline');
  }
}

/** Creates device fakes that follow `conditionsStore`. */
export function createSimulatedDevice(server: BridgeServer): SimulatedDevice {
  const appLifecycle = createFakeAppLifecycle();
  const backgroundScheduler = createFakeBackgroundScheduler();
  const networkMonitor = createFakeNetworkMonitor();
  const storageAccess = createFakeStorageAccess();

  function applyConditions(conditions: DeviceConditions): void {
    storageAccess.isPermissionGranted = conditions.storagePermission === 'granted';
    storageAccess.isSdCardMounted = conditions.isSdCardMounted;
    backgroundScheduler.hasExternalPower = conditions.isCharging;
    networkMonitor.setStatus(conditions.networkStatus);
    void server.setLinkSpeed(conditions.megabitsPerSecond);
    // A user changes these outside the app, which reads them again on its return.
    appLifecycle.setForeground(appLifecycle.isInForeground());
  }

  applyConditions(conditionsStore.getState());
  conditionsStore.subscribe(applyConditions);
  return {
    appLifecycle,
    backgroundScheduler,
    networkMonitor,
    notifier: createFakeNotifier(),
    storageAccess: {
      ...storageAccess,
      requestPermission() {
        if (conditionsStore.getState().storagePermission === 'not_requested') {
          conditionsStore.setState({ storagePermission: 'granted' });
        }
        return storageAccess.hasPermission();
      },
      openPermissionSettings() {
        conditionsStore.setState({ storagePermission: 'granted' });
        return Promise.resolve();
      },
    },
  };
}
