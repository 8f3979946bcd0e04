import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { MS_PER_DAY } from '@pairfold/domain';

import { MS_PER_MINUTE, shiftClock, waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  addSyncedPair,
  CHUNK_BYTES,
  createApp,
  createFiles,
  editBothSides,
  enableAutoSync,
  listRuns,
  listStatuses,
  listUploadedChunkIndexes,
  readLocalFiles,
  readRemoteFiles,
  restartApp,
  runAfterChunks,
  runNextAutoSync,
  startHeadlessProcess,
  waitUntilQueueIdle,
} from '../../__tests__/support/serviceFixture';

async function createAutoSyncApp(settings) {
  const app = await createApp();
  await enableAutoSync(app, settings);
  return app;
}

/** The upload takes 100 s, which is three background windows. */
function addVideoPair(app, localPath = 'Videos') {
  app.driveStore.faults.bytesPerSecond = CHUNK_BYTES / 10;
  return addPair(app, { localPath, localFiles: { 'a.mp4': generateContent(10 * CHUNK_BYTES) } });
}

function triggerTask(app, timeoutSignal) {
  return waitForResult(app.backgroundScheduler.triggerTask(timeoutSignal));
}

function getLastAutoRunAt(app) {
  return app.stores.configuration.getState().settings.lastAutoRunAt;
}

test('acceptance check 9: a headless trigger uploads the new file and logs an auto run', async () => {
  const app = await createAutoSyncApp();
  const pair = await addPair(app, { localFiles: { 'photo.jpg': 'content' } });

  await runNextAutoSync(app);
  await restartApp(app);

  expect(readRemoteFiles(app, pair)).toEqual({ 'photo.jpg': 'content' });
  expect(listRuns(app)).toMatchObject([{ trigger: 'auto', result: 'success', uploaded: 1 }]);
  expect(getLastAutoRunAt(app)).toBe(listRuns(app)[0].startedAt);
});

test('a confirm conflict in a headless run is recorded and notified, not resolved', async () => {
  const app = await createAutoSyncApp();
  const pair = await addSyncedPair(app, { localFiles: { a: 'text' } });
  editBothSides(app, pair, 'a');

  await runNextAutoSync(app);

  expect(readLocalFiles(app, pair)).toEqual({ a: 'local edit' });
  expect(readRemoteFiles(app, pair)).toEqual({ a: 'remote edit' });
  expect(listRuns(app)[0]).toMatchObject({ trigger: 'auto', result: 'partial', conflicts: 1 });
  expect(listStatuses(app)).toEqual(['conflict_pending']);
  expect(app.stores.prompts.getState().conflictPrompt).toBeNull();
  expect(app.notifier.postedAlerts).toMatchObject([
    { title: '1 conflict in Notes', target: { screen: 'conflicts', pairId: pair.id } },
  ]);
});

test('the task does not register the periodic task, which would end it', async () => {
  const app = await createAutoSyncApp();
  const schedulePeriodicTask = jest.spyOn(app.backgroundScheduler, 'schedulePeriodicTask');

  await runNextAutoSync(app);

  expect(schedulePeriodicTask).not.toHaveBeenCalled();
});

test.each([
  ['Auto Sync is off', (app) => app.services.settings.updateSettings({ autoSync: false })],
  ['the user is signed out', (app) => app.services.account.signOut()],
])('a trigger starts no run while %s', async (_state, prepareApp) => {
  const app = await createAutoSyncApp();
  await addPair(app);
  await prepareApp(app);

  await runNextAutoSync(app);

  expect(listRuns(app)).toEqual([]);
});

test('an early trigger schedules the rest of the interval instead of running', async () => {
  const app = await createAutoSyncApp();
  await addPair(app);
  await runNextAutoSync(app);
  jest.setSystemTime(Date.parse(getLastAutoRunAt(app)) + 5 * MS_PER_MINUTE);

  await triggerTask(app);

  expect(listRuns(app)).toHaveLength(1);
  expect(app.backgroundScheduler.singleTask.delayMs).toBe(10 * MS_PER_MINUTE);
});

test('a clock that was set back does not suspend Auto Sync', async () => {
  const app = await createAutoSyncApp();
  await addPair(app);
  await runNextAutoSync(app);
  shiftClock(-MS_PER_DAY);

  await triggerTask(app);

  expect(listRuns(app)).toHaveLength(2);
});

test('on a metered network the task schedules a trigger that requires Wi-Fi', async () => {
  const app = await createAutoSyncApp();
  await addPair(app, { localFiles: createFiles(1) });
  app.networkMonitor.setStatus('metered');

  await runNextAutoSync(app);

  expect(listRuns(app)).toEqual([]);
  expect(getLastAutoRunAt(app)).toBeNull();
  expect(app.backgroundScheduler.singleTask.constraints.requiresUnmeteredNetwork).toBe(true);
});

test('cellular data that Android counts as unmetered causes no loop of triggers', async () => {
  const app = await createAutoSyncApp();
  await addPair(app);
  app.networkMonitor.setStatus('metered');

  await runNextAutoSync(app);

  expect(app.backgroundScheduler.singleTask.delayMs).toBe(15 * MS_PER_MINUTE);
});

test('with chargingOnly, unplugging stops the upload until a trigger on power', async () => {
  const app = await createAutoSyncApp({ chargingOnly: true });
  await addVideoPair(app);
  runAfterChunks(app, 2, () => (app.backgroundScheduler.hasExternalPower = false));

  await runNextAutoSync(app);

  expect(listUploadedChunkIndexes(app)).toEqual([0, 1]);
  expect(app.backgroundScheduler.singleTask.constraints.requiresCharging).toBe(true);
});

test('with a foreground service the run continues after the task has returned', async () => {
  const app = await createAutoSyncApp();
  await addVideoPair(app);

  await runNextAutoSync(app);
  expect(listStatuses(app)).toEqual(['syncing']);
  expect(app.backgroundScheduler.wakeLockCount).toBeGreaterThan(0);

  await waitUntilQueueIdle(app);
  expect(listRuns(app)).toMatchObject([{ result: 'success', uploaded: 1 }]);
  expect(getLastAutoRunAt(app)).not.toBeNull();
});

test('a run that loses its foreground service stops and schedules its continuation', async () => {
  const app = await createAutoSyncApp();
  await addVideoPair(app);
  await runNextAutoSync(app);

  app.notifier.allowsForegroundService = false;
  await waitUntilQueueIdle(app);

  expect(listRuns(app)).toMatchObject([{ result: 'cancelled' }]);
  expect(app.backgroundScheduler.singleTask).not.toBeNull();
});

test('a launch during the task registers the periodic task only after it', async () => {
  const app = await createAutoSyncApp();
  await addVideoPair(app);
  startHeadlessProcess(app);
  const schedulePeriodicTask = jest.spyOn(app.backgroundScheduler, 'schedulePeriodicTask');
  const task = app.backgroundScheduler.triggerTask();

  await waitForResult(app.services.initializeApp());
  expect(schedulePeriodicTask).not.toHaveBeenCalled();

  await waitForResult(task);
  expect(schedulePeriodicTask).toHaveBeenCalledTimes(1);
});

test("the system's timeout stops the run and schedules its continuation", async () => {
  const app = await createAutoSyncApp();
  await addVideoPair(app);
  const timeoutController = new AbortController();
  runAfterChunks(app, 2, () => timeoutController.abort());

  await triggerTask(app, timeoutController.signal);

  expect(listRuns(app)).toMatchObject([{ result: 'cancelled' }]);
  expect(app.backgroundScheduler.singleTask).not.toBeNull();
});

test('Stop ends the cycle without a continuation', async () => {
  const app = await createAutoSyncApp();
  await addVideoPair(app);
  runAfterChunks(app, 2, () => app.notifier.pressStop());

  await runNextAutoSync(app);

  expect(listRuns(app)).toMatchObject([{ result: 'cancelled' }]);
  expect(app.backgroundScheduler.singleTask).toBeNull();
});

describe('without a foreground service', () => {
  async function createRestrictedApp() {
    const app = await createAutoSyncApp();
    app.notifier.allowsForegroundService = false;
    return app;
  }

  test('an upload that needs three windows resumes in each new process', async () => {
    const app = await createRestrictedApp();
    const pair = await addVideoPair(app);

    await runNextAutoSync(app);
    for (let windowIndex = 1; windowIndex < 3; windowIndex += 1) {
      expect(app.backgroundScheduler.singleTask).not.toBeNull();
      startHeadlessProcess(app);
      await triggerTask(app);
    }

    expect(listRuns(app).map(({ result }) => result)).toEqual([
      'success',
      'cancelled',
      'cancelled',
    ]);
    expect(app.driveStore.files.readMd5s('Videos')).toEqual(
      app.fileSystem.files.readMd5s(pair.localUri),
    );
    expect(app.backgroundScheduler.singleTask).toBeNull();
  });

  test("an upload that is killed in two windows resumes at the server's offset", async () => {
    const app = await createRestrictedApp();
    await addVideoPair(app);

    for (const chunkCount of [3, 6]) {
      runAfterChunks(app, chunkCount, () => new Promise(() => {}));
      void app.backgroundScheduler.triggerTask();
      await jest.advanceTimersByTimeAsync(35_000);
      startHeadlessProcess(app);
    }
    await triggerTask(app);

    expect(listUploadedChunkIndexes(app)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
    expect(Object.keys(app.driveStore.files.readMd5s('Videos'))).toEqual(['a.mp4']);
  });

  test('a pair behind two long uploads runs in the second window', async () => {
    const app = await createRestrictedApp();
    await addVideoPair(app, 'A');
    await addVideoPair(app, 'B');
    const pair = await addPair(app, { localFiles: createFiles(1) });
    await runNextAutoSync(app);
    expect(readRemoteFiles(app, pair)).toEqual({});

    startHeadlessProcess(app);
    await triggerTask(app);

    expect(readRemoteFiles(app, pair)).toEqual(createFiles(1));
  });

  test('the deadline does not stop a run that the user has requested too', async () => {
    const app = await createRestrictedApp();
    await addVideoPair(app);
    runAfterChunks(app, 1, () => void app.services.sync.syncAll());

    await triggerTask(app);
    await waitUntilQueueIdle(app);

    expect(listRuns(app)).toMatchObject([{ result: 'success', uploaded: 1 }]);
  });
});
