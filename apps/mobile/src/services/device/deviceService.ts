import type { DeviceService } from '../appServices';
import type { ServiceContext } from '../serviceContext';

export function createDeviceService(context: ServiceContext): DeviceService {
  const { stores, networkMonitor, storageAccess, notifier, backgroundScheduler } = context;

  /** Reads each value separately, so that one failure leaves only that value stale. */
  async function refreshStatus(): Promise<void> {
    const readers = [
      async () => ({ networkStatus: await networkMonitor.getStatus() }),
      async () => ({ hasStoragePermission: await storageAccess.hasPermission() }),
      async () => ({ hasNotificationPermission: await notifier.hasPermission() }),
      async () => ({ isBatteryRestricted: await backgroundScheduler.isBatteryRestricted() }),
      async () => ({ volumes: await storageAccess.listVolumes() }),
    ];
    await Promise.all(
      readers.map((readValue) =>
        context.errorLog.runGuarded('refreshStatus', async () =>
          stores.device.setState(await readValue()),
        ),
      ),
    );
  }

  networkMonitor.addListener((networkStatus) => stores.device.setState({ networkStatus }));

  return {
    primaryStoragePath: storageAccess.primaryStoragePath,
    info: context.deviceInfo,
    refreshStatus,
    async requestStoragePermission() {
      const isGranted = await storageAccess.requestPermission();
      await refreshStatus();
      return isGranted;
    },
    openStorageSettings: () => storageAccess.openPermissionSettings().then(refreshStatus),
    async enableNotifications() {
      if (!(await notifier.requestPermission())) {
        await notifier.openSettings();
      }
      await refreshStatus();
    },
    openBatterySettings: () => backgroundScheduler.openBatterySettings().then(refreshStatus),
  };
}
