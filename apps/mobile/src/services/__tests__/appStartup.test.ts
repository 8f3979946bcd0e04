import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { FileSystemError } from '@pairfold/domain';

import { waitForResult, waitUntil } from './support/fakeTime';
import {
  addPair,
  addSyncedPair,
  CHUNK_BYTES,
  createApp,
  createFiles,
  deleteLocalFiles,
  getReport,
  listPairs,
  listRuns,
  listStatuses,
  listUploadedChunkIndexes,
  restartApp,
  runAfterChunks,
  syncAll,
} from './support/serviceFixture';

test('after a kill no pair is queued or syncing, and no run is running', async () => {
  const app = await createApp();
  await addPair(app, { localFiles: { 'video.mp4': generateContent(10 * CHUNK_BYTES) } });
  await addPair(app, { localPath: 'Notes/Nested', remotePath: 'Other' });
  runAfterChunks(app, 1, () => new Promise(() => {}));
  void app.services.sync.syncAll();
  await waitUntil(() => listUploadedChunkIndexes(app).length > 0);

  await restartApp(app);

  expect(listStatuses(app)).toEqual(['idle', 'idle']);
  expect(listRuns(app)).toMatchObject([{ result: 'cancelled', endedAt: expect.any(String) }]);
});

test('startup publishes the file count without reading the FileIndex', async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(3) });
  const readText = jest.spyOn(app.fileSystem, 'readText');

  await restartApp(app);

  const results = await Promise.allSettled(readText.mock.results.map(({ value }) => value));
  expect(JSON.stringify(results)).not.toContain('file-0.txt');
  expect(getReport(app, pair).fileCount).toBe(3);
});

test('initializeApp rejects after a failed read, and the next call loads the pairs', async () => {
  const app = await createApp();
  const pair = await addPair(app);
  jest
    .spyOn(app.fileSystem, 'readText')
    .mockRejectedValueOnce(new FileSystemError('io_failure', 'EIO'));

  await expect(restartApp(app)).rejects.toThrow('EIO');
  await waitForResult(app.services.initializeApp());

  expect(listPairs(app)).toEqual([pair]);
});

test('a history of a newer version is not overwritten and blocks no sync', async () => {
  const app = await createApp();
  const historyPath = `${app.appDirectory}/history.json`;
  app.fileSystem.files.writeFile(historyPath, '{"version":2}');
  await restartApp(app);

  await addSyncedPair(app);

  expect(listRuns(app)).toMatchObject([{ result: 'success' }]);
  expect(app.fileSystem.files.readText(historyPath)).toBe('{"version":2}');
});

test('the language follows a change of the system language', async () => {
  const app = await createApp();
  app.deviceInfo.languageTags = ['zh-Hans-CN'];

  app.appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.i18n.language).toBe('zh-Hans');
});

describe('the installation ID', () => {
  /** The next run trashes the remote file if the FileIndex survives, and downloads it otherwise. */
  async function createPendingDeletion() {
    const app = await createApp();
    const pair = await addSyncedPair(app, { localFiles: createFiles(2) });
    deleteLocalFiles(app, pair, ['file-0.txt']);
    return app;
  }

  test('survives a failed keystore read, and so does the FileIndex', async () => {
    const app = await createPendingDeletion();
    app.secureStore.failingMethods.add('getItem');
    await restartApp(app);

    app.secureStore.failingMethods.clear();
    app.appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    await syncAll(app);

    expect(listRuns(app)[0]).toMatchObject({ deleted: 1, downloaded: 0 });
  });

  test('is new on a device that received only the files, which discards the FileIndex', async () => {
    const app = await createPendingDeletion();
    app.secureStore.items.delete('installationId');
    await restartApp(app);

    await syncAll(app);

    expect(listRuns(app)[0]).toMatchObject({ deleted: 0, downloaded: 1 });
  });

  test('is replaced at sign-in when it can never be decrypted', async () => {
    const app = await createPendingDeletion();
    const { items } = app.secureStore;
    const undecryptableValues = new Set(items.values());
    app.secureStore.getItem = (key) =>
      undecryptableValues.has(items.get(key))
        ? Promise.reject(new Error('Decryption failed'))
        : Promise.resolve(items.get(key) ?? null);
    await restartApp(app);

    await waitForResult(app.services.account.signIn());
    await syncAll(app);

    expect(listRuns(app)[0]).toMatchObject({ result: 'success', deleted: 0, downloaded: 1 });
  });
});
