import { createApp, restartApp } from '../../__tests__/support/serviceFixture';

test('a return to the foreground refreshes the device status', async () => {
  const app = await createApp();
  app.storageAccess.isPermissionGranted = false;
  app.storageAccess.isSdCardMounted = true;
  app.backgroundScheduler.hasBatteryRestriction = true;

  app.appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.stores.device.getState()).toMatchObject({
    hasStoragePermission: false,
    isBatteryRestricted: true,
    volumes: [{ kind: 'primary' }, { kind: 'sdcard' }],
  });
});

test('one failing native call does not prevent startup or the other values', async () => {
  const app = await createApp();
  app.backgroundScheduler.isBatteryRestricted = () => Promise.reject(new Error('Native failure'));

  await restartApp(app);

  expect(app.stores.device.getState().hasStoragePermission).toBe(true);
});

test('enableNotifications opens the system settings after a refusal', async () => {
  const app = await createApp();
  Object.assign(app.notifier, { isPermissionGranted: false, grantsPermissionOnRequest: false });

  await app.services.device.enableNotifications();

  expect(app.notifier.settingsOpenCount).toBe(1);
});
