import type { ServiceContext } from '../serviceContext';
import { createSharedTask } from '../sharedTask';

export interface SyncPermissions {
  /** Call before a run and when Auto Sync is on. Asks once per process, and never rejects. */
  requestPermissions(): Promise<void>;
}

export function createSyncPermissions(context: ServiceContext): SyncPermissions {
  const { stores, persisted, storageAccess, notifier, appLifecycle, errorLog } = context;
  const backgroundStore = persisted.background.store;

  async function requestNotificationPermission(): Promise<void> {
    if (backgroundStore.getState().hasRequestedNotifications || (await notifier.hasPermission())) {
      return;
    }
    backgroundStore.setState({ hasRequestedNotifications: true });
    stores.device.setState({ hasNotificationPermission: await notifier.requestPermission() });
  }

  const requestOnce = createSharedTask(async () => {
    // Runs wait for this answer: photos that are read without the permission lose their GPS tags.
    await storageAccess.requestMediaLocationPermission();
    void errorLog.runGuarded('requestNotificationPermission', requestNotificationPermission);
  });

  return {
    async requestPermissions() {
      // A permission dialog needs a visible activity.
      if (appLifecycle.isInForeground()) {
        await errorLog.runGuarded('requestMediaLocationPermission', requestOnce);
      }
    },
  };
}
