import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { OfflineError } from '@pairfold/domain';

import { waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  addSyncedPair,
  CHUNK_BYTES,
  createApp,
  createFiles,
  listPairs,
  listRuns,
  listStatuses,
  listUploadedChunkIndexes,
  readRemoteFiles,
  runAfterChunks,
  syncAll,
  waitUntilQueueIdle,
} from '../../__tests__/support/serviceFixture';

const ALL_CHUNK_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

function listWaitingPairIds(app) {
  return app.stores.queue.getState().waitingPairIds;
}

async function createWaitingPair() {
  const app = await createApp();
  const pair = await addPair(app, { localFiles: createFiles(1) });
  app.networkMonitor.setStatus('metered');
  app.driveStore.calls.length = 0;
  await syncAll(app);
  return { app, pair };
}

async function createVideoPair() {
  const app = await createApp();
  const localFiles = { 'video.mp4': generateContent(10 * CHUNK_BYTES) };
  return { app, pair: await addPair(app, { localFiles }) };
}

test('on a metered network a pair waits, with no run and no request', async () => {
  const { app, pair } = await createWaitingPair();

  expect(listWaitingPairIds(app)).toEqual([pair.id]);
  expect(listStatuses(app)).toEqual(['queued']);
  expect(listRuns(app)).toEqual([]);
  expect(app.driveStore.calls).toEqual([]);
});

test.each([
  ['Wi-Fi returns', (app) => app.networkMonitor.setStatus('unmetered')],
  ['wifiOnly is cleared', (app) => app.services.settings.updateSettings({ wifiOnly: false })],
  ['syncWaitingPairs is called', (app) => app.services.sync.syncWaitingPairs()],
])('a waiting pair syncs when %s', async (_event, releasePair) => {
  const { app, pair } = await createWaitingPair();

  releasePair(app);
  await waitUntilQueueIdle(app);

  expect(readRemoteFiles(app, pair)).toEqual(createFiles(1));
  expect(listWaitingPairIds(app)).toEqual([]);
});

test('syncWaitingPairs covers one run only', async () => {
  const { app, pair } = await createWaitingPair();
  await waitForResult(app.services.sync.syncWaitingPairs());

  await syncAll(app);

  expect(listWaitingPairIds(app)).toEqual([pair.id]);
});

test('a waiting pair keeps waiting while the device is offline', async () => {
  const { app, pair } = await createWaitingPair();

  app.networkMonitor.setStatus('offline');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listWaitingPairIds(app)).toEqual([pair.id]);
});

test('a waiting pair that was stopped does not start when Wi-Fi returns', async () => {
  const { app } = await createWaitingPair();

  await app.services.sync.stopAll();
  app.networkMonitor.setStatus('unmetered');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listRuns(app)).toEqual([]);
});

test.each([{ isSilent: false }, { isSilent: true }])(
  'an upload pauses on a metered network and resumes at the next chunk (isSilent: $isSilent)',
  async (eventOptions) => {
    const { app, pair } = await createVideoPair();
    runAfterChunks(app, 3, () => app.networkMonitor.setStatus('metered', eventOptions));

    await syncAll(app);
    expect(listWaitingPairIds(app)).toEqual([pair.id]);
    expect(listUploadedChunkIndexes(app)).toEqual([0, 1, 2]);

    app.networkMonitor.setStatus('unmetered');
    await waitUntilQueueIdle(app);
    expect(listUploadedChunkIndexes(app)).toEqual(ALL_CHUNK_INDEXES);
    expect(listRuns(app)[0]).toMatchObject({ result: 'success', uploaded: 1 });
  },
);

test('a connection that drops during the handover to cellular waits without an error', async () => {
  const { app, pair } = await createVideoPair();
  runAfterChunks(app, 3, () => {
    app.networkMonitor.setStatus('metered', { isSilent: true });
    throw new OfflineError('Network is unreachable');
  });

  await syncAll(app);

  expect(listWaitingPairIds(app)).toEqual([pair.id]);
  expect(listPairs(app)).toMatchObject([{ lastError: null }]);
});

test('an offline run fails, and a retry clears the error', async () => {
  const app = await createApp();
  await addPair(app, { localFiles: createFiles(1) });
  app.networkMonitor.setStatus('offline');

  await syncAll(app);
  expect(listRuns(app)).toMatchObject([{ result: 'failed', errorCode: 'offline' }]);
  expect(listPairs(app)).toMatchObject([{ status: 'error', lastError: 'offline' }]);

  app.networkMonitor.setStatus('unmetered');
  await syncAll(app);
  expect(listPairs(app)).toMatchObject([{ status: 'idle', lastError: null }]);
});

test('an offline token refresh keeps the sign-in, and the next run resumes the upload', async () => {
  const { app } = await createVideoPair();
  app.authClient.errors.refreshDriveToken = new OfflineError('Network is unreachable');
  runAfterChunks(app, 4, () => app.driveStore.expireToken(app.authClient.issuedTokens[0]));

  await syncAll(app);
  expect(listRuns(app)).toMatchObject([{ result: 'failed', errorCode: 'offline' }]);
  expect(app.stores.account.getState().status).toBe('signed_in');

  delete app.authClient.errors.refreshDriveToken;
  app.driveStore.calls.length = 0;
  await syncAll(app);
  expect(listUploadedChunkIndexes(app)).toEqual(ALL_CHUNK_INDEXES.slice(4));
});

test('chargingOnly does not apply to a manual run', async () => {
  const app = await createApp();
  await app.services.settings.updateSettings({ chargingOnly: true });
  app.backgroundScheduler.hasExternalPower = false;

  const pair = await addSyncedPair(app, { localFiles: createFiles(1) });

  expect(readRemoteFiles(app, pair)).toEqual(createFiles(1));
});
