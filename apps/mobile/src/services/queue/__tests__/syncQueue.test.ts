import { TransientError } from '@pairfold/domain';

import { waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  addSyncedPair,
  createApp,
  createFiles,
  listPairs,
  listRuns,
  listStatuses,
  readLocalFiles,
  readRemoteFiles,
  restartApp,
  syncAll,
  waitUntilQueueIdle,
} from '../../__tests__/support/serviceFixture';

async function startSlowSync(app) {
  app.driveStore.faults.latencyMs = 1000;
  void app.services.sync.syncAll();
  await jest.advanceTimersByTimeAsync(100);
}

test('a successful run moves the status through queued and syncing to idle', async () => {
  const app = await createApp();
  await addPair(app, { localFiles: createFiles(1) });
  const statuses = new Set();
  app.stores.configuration.subscribe(({ pairs }) => statuses.add(pairs[0].status));

  await syncAll(app);

  expect([...statuses]).toEqual(['queued', 'syncing', 'idle']);
});

test('a run is recorded with its counts and sets lastSyncAt', async () => {
  const app = await createApp();

  await addSyncedPair(app, { localFiles: createFiles(3) });

  expect(listRuns(app)).toMatchObject([{ trigger: 'manual', result: 'success', uploaded: 3 }]);
  expect(listPairs(app)[0].lastSyncAt).toBe(listRuns(app)[0].endedAt);
});

test('a disabled pair gets no run', async () => {
  const app = await createApp();

  await addSyncedPair(app, { syncType: 'disabled', localFiles: createFiles(1) });
  await syncAll(app);

  expect(listRuns(app)).toEqual([]);
});

test('at most two pairs run at once, and the third follows', async () => {
  const app = await createApp();
  for (const localPath of ['A', 'B', 'C']) {
    await addPair(app, { localPath });
  }

  await startSlowSync(app);
  expect(listStatuses(app)).toEqual(['syncing', 'syncing', 'queued']);

  await waitUntilQueueIdle(app);
  expect(listRuns(app).map(({ result }) => result)).toEqual(['success', 'success', 'success']);
});

test.each([
  ['local', { localPath: 'a/Nested', remotePath: 'B' }],
  ['remote', { localPath: 'B', remotePath: 'A/Nested' }],
])('a pair with a %s overlap waits while an unrelated pair runs', async (_side, locations) => {
  const app = await createApp();
  await addPair(app, { localPath: 'A' });
  await addPair(app, locations);
  await addPair(app, { localPath: 'C' });

  await startSlowSync(app);

  expect(listStatuses(app)).toEqual(['syncing', 'queued', 'syncing']);
});

test('pairs that overlap on both sides do not copy each other endlessly', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localPath: 'L', remotePath: 'R', localFiles: { a: 'text' } });
  await addPair(app, { localPath: 'L/d', remotePath: 'R' });

  await syncAll(app);
  await syncAll(app);
  await syncAll(app);

  expect(readLocalFiles(app, pair)).toEqual({ a: 'text', 'd/a': 'text' });
  expect(readRemoteFiles(app, pair)).toEqual({ a: 'text' });
});

test('an overlap that arises from a move on the drive is excluded too', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localPath: 'L', remotePath: 'R', localFiles: { a: 'text' } });
  await addPair(app, { localPath: 'L/d', remotePath: 'Other' });
  app.driveStore.files.movePath('R', 'Other/R');

  await syncAll(app);
  await syncAll(app);

  expect(readLocalFiles(app, pair)).toEqual({ a: 'text' });
});

test('a request during a run joins that run', async () => {
  const app = await createApp();
  await addPair(app);
  await startSlowSync(app);

  await syncAll(app);

  expect(listRuns(app)).toMatchObject([{ result: 'success' }]);
});

test('stopAll cancels the active runs and drops the queued one', async () => {
  const app = await createApp();
  for (const localPath of ['A', 'B', 'C']) {
    await addPair(app, { localPath, localFiles: createFiles(1) });
  }
  await startSlowSync(app);

  await waitForResult(app.services.sync.stopAll());

  expect(listRuns(app)).toMatchObject([{ result: 'cancelled' }, { result: 'cancelled' }]);
  expect(listStatuses(app)).toEqual(['idle', 'idle', 'idle']);
});

test('stopPair leaves the other pair running', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localPath: 'A' });
  await addPair(app, { localPath: 'B', localFiles: createFiles(1) });
  await startSlowSync(app);

  await waitForResult(app.services.sync.stopPair(pair.id));

  expect(listStatuses(app)).toEqual(['idle', 'syncing']);
});

test('an ended pair leaves the progress store while another pair runs', async () => {
  const app = await createApp();
  const endedPair = await addPair(app, { localPath: 'A' });
  const runningPair = await addPair(app, { localPath: 'B' });
  await startSlowSync(app);

  await waitForResult(app.services.sync.stopPair(endedPair.id));
  await jest.advanceTimersByTimeAsync(250);

  expect(Object.keys(app.stores.progress.getState().progressByPairId)).toEqual([runningPair.id]);
});

test('the progress totals exclude runs from before the queue was last idle', async () => {
  const app = await createApp();
  await addSyncedPair(app, { localPath: 'A', localFiles: createFiles(2) });
  const pair = await addPair(app, { localPath: 'B' });
  app.driveStore.faults.latencyMs = 1000;

  void app.services.sync.syncPair(pair.id);
  await jest.advanceTimersByTimeAsync(100);

  const { overallProgress } = app.stores.progress.getState();
  expect(overallProgress).toMatchObject({ totalFileCount: 0, currentTransfer: null });
});

test('a request straight after Stop starts a new run', async () => {
  const app = await createApp();
  await addPair(app, { localFiles: createFiles(1) });
  await startSlowSync(app);

  void app.services.sync.stopAll();
  await syncAll(app);

  expect(listRuns(app)).toMatchObject([{ result: 'success' }, { result: 'cancelled' }]);
});

test('a run that is requested during a sign-out is stopped too', async () => {
  const app = await createApp();
  await addPair(app, { localFiles: createFiles(1) });
  await startSlowSync(app);

  void app.services.account.signOut();
  await syncAll(app);

  expect(listRuns(app).filter(({ result }) => result !== 'cancelled')).toEqual([]);
});

test('the wake lock is held through a retry backoff and released afterwards', async () => {
  const app = await createApp();
  await addPair(app, { localFiles: createFiles(1) });
  app.driveStore.failNext(new TransientError('HTTP 503'), { method: 'upload' });

  void app.services.sync.syncAll();
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.backgroundScheduler.wakeLockCount).toBe(1);

  await waitUntilQueueIdle(app);
  expect(app.backgroundScheduler.wakeLockCount).toBe(0);
});

test('a run proceeds when the wake lock cannot be acquired', async () => {
  const app = await createApp();
  app.backgroundScheduler.runWithWakeLock = () => Promise.reject(new Error('No React context'));

  await addSyncedPair(app, { localFiles: createFiles(1) });

  expect(listRuns(app)).toMatchObject([{ result: 'success', uploaded: 1 }]);
});

test('a revoked storage permission sets the error and trashes nothing', async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(2) });
  app.storageAccess.isPermissionGranted = false;
  app.fileSystem.faults.isFileHidden = (path) => path.startsWith(pair.localUri);

  await syncAll(app);

  expect(listPairs(app)).toMatchObject([{ status: 'error', lastError: 'local_root_inaccessible' }]);
  expect(readRemoteFiles(app, pair)).toEqual(createFiles(2));
});

test('a full disk keeps the old file and state, and the run after a restart completes', async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(10) });
  app.driveStore.files.writeFile('Notes/file-0.txt', 'remote edit');
  app.fileSystem.faults.noSpace = true;

  await syncAll(app);
  expect(listPairs(app)).toMatchObject([{ status: 'error', lastError: 'device_full' }]);
  expect(readLocalFiles(app, pair)).toEqual(createFiles(10));

  app.fileSystem.faults.noSpace = false;
  await restartApp(app);
  await syncAll(app);
  expect(listRuns(app)[0]).toMatchObject({ result: 'success', downloaded: 1, uploaded: 0 });
});
