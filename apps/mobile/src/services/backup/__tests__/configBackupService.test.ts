import { SECOND_TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { OfflineError } from '@pairfold/domain';

import { waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  addSyncedPair,
  createApp,
  createFiles,
  deleteLocalFiles,
  enableAutoSync,
  getReport,
  listPairs,
  readLocalFiles,
  readRemoteFiles,
  restartApp,
  switchAccount,
  syncAll,
} from '../../__tests__/support/serviceFixture';

async function restoreLatestBackup({ services: { configBackup } }) {
  const [{ id }] = await configBackup.listBackups();
  const { backup } = await configBackup.inspectBackup(id);
  await waitForResult(configBackup.restoreBackup(backup));
}

async function createBackedUpPair(options = {}) {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(2), ...options });
  await app.services.configBackup.createBackup();
  return { app, pair };
}

async function restoreOnNewDevice(options) {
  const { app, pair } = await createBackedUpPair(options);
  const newApp = await createApp({ model: app.driveStore.model });
  await restoreLatestBackup(newApp);
  return { app: newApp, pair };
}

test('a restore replaces the pairs and settings, and registers Auto Sync', async () => {
  const app = await createApp();
  const pairs = [
    await addPair(app),
    await addPair(app, { localPath: 'DCIM', syncType: 'upload_only' }),
  ];
  await enableAutoSync(app, { intervalMinutes: 180 });
  const { settings } = app.stores.configuration.getState();
  await app.services.configBackup.createBackup();
  await waitForResult(Promise.all(pairs.map(({ id }) => app.services.pairs.removePair(id))));
  await addPair(app, { localPath: 'Later' });
  await app.services.settings.updateSettings({ autoSync: false, intervalMinutes: 30 });

  await restoreLatestBackup(app);

  expect(app.stores.configuration.getState()).toMatchObject({ pairs, settings });
  expect(app.backgroundScheduler.periodicTask).toMatchObject({ intervalMinutes: 180 });
});

test('a backup holds no status field and no token', async () => {
  const { app } = await createBackedUpPair();

  const [text] = Object.values(app.driveStore.files.readTexts('Pairfold Backups'));

  expect(text).not.toMatch(/status|lastSyncAt|lastError|token/i);
});

test('only a successful backup sets lastBackupAt', async () => {
  const app = await createApp();
  const getLastBackupAt = () => app.stores.configuration.getState().preferences.lastBackupAt;
  app.driveStore.failNext(new OfflineError('Network is unreachable'));

  await expect(app.services.configBackup.createBackup()).rejects.toThrow(OfflineError);
  expect(getLastBackupAt()).toBeNull();

  await app.services.configBackup.createBackup();
  expect(getLastBackupAt()).toBe(new Date().toISOString());
});

test('a backup that would be too large to restore is refused', async () => {
  const app = await createApp();
  const { id, filters } = await addPair(app);
  await app.services.pairs.updatePair(id, {
    filters: { ...filters, patterns: ['字'.repeat(400_000)] },
  });

  await expect(app.services.configBackup.createBackup()).rejects.toMatchObject({
    limit: 'backup_size',
  });
});

test('a restore discards the FileIndex, so a missing file is downloaded, not trashed', async () => {
  const { app, pair } = await createBackedUpPair();
  deleteLocalFiles(app, pair, ['file-0.txt']);

  await restoreLatestBackup(app);
  await syncAll(app);

  expect(readLocalFiles(app, pair)).toEqual(createFiles(2));
});

test('a restore that cannot be saved replaces nothing and keeps the FileIndex', async () => {
  const { app, pair } = await createBackedUpPair();
  await addPair(app, { localPath: 'Later' });
  const pairs = listPairs(app);
  app.fileSystem.faults.noSpace = true;

  await expect(restoreLatestBackup(app)).rejects.toMatchObject({ code: 'no_space' });
  await restartApp(app);

  expect(listPairs(app)).toEqual(pairs);
  expect(getReport(app, pair).fileCount).toBe(2);
});

test('on a new device the first run with storage access creates the local root', async () => {
  const { app, pair } = await restoreOnNewDevice();
  app.storageAccess.isPermissionGranted = false;
  await syncAll(app);

  await app.services.device.requestStoragePermission();
  await syncAll(app);

  expect(readLocalFiles(app, pair)).toEqual(createFiles(2));
});

test('a restored root that disappears after its first run is not created again', async () => {
  const { app, pair } = await restoreOnNewDevice();
  await syncAll(app);
  app.fileSystem.files.removePath(pair.localUri);

  await syncAll(app);

  expect(listPairs(app)).toMatchObject([{ lastError: 'local_root_inaccessible' }]);
  expect(readRemoteFiles(app, pair)).toEqual(createFiles(2));
});

test('the missing root of a restored upload_only pair is reported, not created', async () => {
  const { app } = await restoreOnNewDevice({ syncType: 'upload_only' });

  await syncAll(app);

  expect(listPairs(app)).toMatchObject([{ lastError: 'local_root_inaccessible' }]);
});

test('a full disk is named when it prevents the creation of a restored root', async () => {
  const { app } = await restoreOnNewDevice();
  app.fileSystem.faults.noSpace = true;

  await syncAll(app);

  expect(listPairs(app)).toMatchObject([{ lastError: 'device_full' }]);
});

test('a restored root that is created empty on the same device trashes nothing', async () => {
  const { app, pair } = await createBackedUpPair();
  app.fileSystem.files.removePath(pair.localUri);

  await restoreLatestBackup(app);
  await syncAll(app);

  expect(readRemoteFiles(app, pair)).toEqual(createFiles(2));
});

test("a restored root is not created inside another pair's missing root", async () => {
  const app = await createApp();
  const outerPair = await addPair(app, { localPath: 'Documents', localFiles: createFiles(2) });
  const innerPair = await addPair(app, { localPath: 'Documents/Notes', remotePath: 'Notes' });
  await app.services.configBackup.createBackup();
  await restoreLatestBackup(app);
  await waitForResult(app.services.sync.syncPair(outerPair.id));
  app.fileSystem.files.removePath(outerPair.localUri);

  await waitForResult(app.services.sync.syncPair(innerPair.id));
  await syncAll(app);

  expect(readRemoteFiles(app, outerPair)).toEqual(createFiles(2));
});

test("a pair from another account's backup gets no run", async () => {
  const { app } = await createBackedUpPair();
  await switchAccount(app, SECOND_TEST_ACCOUNT);

  await restoreLatestBackup(app);
  await syncAll(app);

  expect(listPairs(app)).toMatchObject([{ lastError: 'account_mismatch', lastSyncAt: null }]);
});
