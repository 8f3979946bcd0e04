import { generateContent } from '@pairfold/dev/fakes/fileContent';

import {
  addPair,
  CHUNK_BYTES,
  createApp,
  listRuns,
  waitUntilQueueIdle,
} from '../../__tests__/support/serviceFixture';

/** The upload takes 10 s. */
async function startUpload(app) {
  await addPair(app, { localFiles: { 'video.mp4': generateContent(100 * CHUNK_BYTES) } });
  app.driveStore.faults.bytesPerSecond = 10 * CHUNK_BYTES;
  void app.services.sync.syncAll();
}

test('a manual run shows its progress until it ends', async () => {
  const app = await createApp();
  await startUpload(app);

  await jest.advanceTimersByTimeAsync(5500);
  expect(app.notifier.progress).toMatchObject({
    body: '0 of 1 file',
    stopLabel: 'Stop',
    fraction: expect.closeTo(0.5, 1),
  });

  await waitUntilQueueIdle(app);
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.notifier.progress).toBeNull();
});

test('the notification changes once a second', async () => {
  const app = await createApp();
  await startUpload(app);
  await jest.advanceTimersByTimeAsync(1500);
  const showProgress = jest.spyOn(app.notifier, 'showProgress');

  await jest.advanceTimersByTimeAsync(5000);

  expect(showProgress).toHaveBeenCalledTimes(5);
});

test('a refused service is neither requested again nor stopped, and the run completes', async () => {
  const app = await createApp();
  app.notifier.allowsForegroundService = false;
  const showProgress = jest.spyOn(app.notifier, 'showProgress');
  const hideProgress = jest.spyOn(app.notifier, 'hideProgress');

  await startUpload(app);
  await waitUntilQueueIdle(app);

  expect(showProgress).toHaveBeenCalledTimes(1);
  expect(hideProgress).not.toHaveBeenCalled();
  expect(listRuns(app)).toMatchObject([{ result: 'success' }]);
});
