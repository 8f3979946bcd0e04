import {
  addPair,
  addSyncedPair,
  createApp,
  createFiles,
  enableAutoSync,
  listRuns,
  readRemoteFiles,
  restartApp,
  runNextAutoSync,
  syncAll,
  waitUntilQueueIdle,
} from '../../__tests__/support/serviceFixture';

test('the first run waits for the answer to the media location request', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localFiles: createFiles(1) });
  let answerRequest;
  app.storageAccess.requestMediaLocationPermission = () =>
    new Promise((resolve) => (answerRequest = resolve));

  void app.services.sync.syncAll();
  await jest.advanceTimersByTimeAsync(5000);
  expect(listRuns(app)).toEqual([]);

  answerRequest(true);
  await waitUntilQueueIdle(app);
  expect(readRemoteFiles(app, pair)).toEqual(createFiles(1));
});

test('media location is requested when Auto Sync is turned on, not by its task', async () => {
  const app = await createApp();
  await addPair(app);

  await enableAutoSync(app);
  expect(app.storageAccess.mediaLocationRequestCount).toBe(1);

  await runNextAutoSync(app);
  expect(app.storageAccess.mediaLocationRequestCount).toBe(1);
});

test('a refused notification permission is not requested again after a restart', async () => {
  const app = await createApp();
  Object.assign(app.notifier, { isPermissionGranted: false, grantsPermissionOnRequest: false });
  await addSyncedPair(app);

  await restartApp(app);
  await syncAll(app);

  expect(app.notifier.permissionRequestCount).toBe(1);
});
