import { PRIMARY_STORAGE_PATH, SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { SECOND_TEST_ACCOUNT, TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { DEFAULT_FILTERS } from '@pairfold/domain';

import { waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  addSyncedPair,
  createApp,
  createFiles,
  deleteLocalFiles,
  getReport,
  listPairs,
  listRuns,
  readLocalFiles,
  readRemoteFiles,
  selectRemoteDirectory,
  switchAccount,
  syncAll,
} from '../../__tests__/support/serviceFixture';

function updatePair(app, pair, changes) {
  return waitForResult(app.services.pairs.updatePair(pair.id, changes));
}

test.each(['Notes', 'NOTES', '/sdcard/Notes'])(
  'the path %s is a duplicate of Notes',
  async (localPath) => {
    const app = await createApp();
    await addPair(app);

    await expect(addPair(app, { localPath, remotePath: 'Notes' })).rejects.toThrow(
      'Duplicate pair',
    );
  },
);

test('two concurrent saves of one draft add one pair', async () => {
  const app = await createApp();

  await Promise.allSettled([addPair(app), addPair(app)]);

  expect(listPairs(app)).toHaveLength(1);
});

test('a two-way type on an SD card is rejected, whatever localStorage the draft claims', async () => {
  const app = await createApp();

  const result = addPair(app, { localPath: `${SD_CARD_PATH}/DCIM`, remotePath: 'Card' });

  await expect(result).rejects.toThrow('not allowed for localStorage sdcard');
});

test('checkLocations lists the overlapping pairs of each side, without the edited pair', async () => {
  const app = await createApp();
  const localParent = await addPair(app, { localPath: 'DCIM', remotePath: 'A' });
  const remoteChild = await addPair(app, { localPath: 'DCIM/Camera2', remotePath: 'B/Nested' });
  const pair = await addPair(app, { localPath: 'DCIM/Camera', remotePath: 'B' });

  expect(app.services.pairs.checkLocations(pair, pair.id)).toEqual({
    isDuplicate: false,
    localOverlaps: [localParent],
    remoteOverlaps: [remoteChild],
  });
});

test("a run keeps the other pairs' objects identical", async () => {
  const app = await createApp();
  const otherPair = await addPair(app, { localPath: 'Other' });

  await addSyncedPair(app, { localFiles: createFiles(1) });

  expect(listPairs(app)[0]).toBe(otherPair);
});

test.each([
  ['addPair', (app) => addPair(app, { localPath: 'Notes', remotePath: 'Other' })],
  ['updatePair', (app, pair) => updatePair(app, pair, { localUri: PRIMARY_STORAGE_PATH })],
  ['removePair', (app, pair) => app.services.pairs.removePair(pair.id)],
  ['updateSettings', (app) => app.services.settings.updateSettings({ wifiOnly: false })],
])('%s rejects on a full disk and changes nothing', async (_name, saveChange) => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(1) });
  const configuration = app.stores.configuration.getState();
  app.fileSystem.faults.noSpace = true;

  await expect(saveChange(app, pair)).rejects.toMatchObject({ code: 'no_space' });

  expect(app.stores.configuration.getState()).toBe(configuration);
  expect(getReport(app, pair).fileCount).toBe(1);
});

test('after an edit to an empty local directory the files are downloaded, not trashed', async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(3) });
  const localUri = await app.services.localDirectories.createDirectory(PRIMARY_STORAGE_PATH, 'New');

  await updatePair(app, pair, { localUri });
  await syncAll(app);

  expect(readLocalFiles(app, { localUri })).toEqual(createFiles(3));
  expect(readRemoteFiles(app, pair)).toEqual(createFiles(3));
});

test('a file deleted under a one-way type that never ran is downloaded by two-way', async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(3) });
  await updatePair(app, pair, { syncType: 'upload_only' });
  deleteLocalFiles(app, pair, ['file-0.txt']);

  await updatePair(app, pair, { syncType: 'disabled' });
  await updatePair(app, pair, { syncType: 'two_way_confirm' });
  await syncAll(app);

  expect(readLocalFiles(app, pair)).toEqual(createFiles(3));
});

test('updatePair stops the run before it saves', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localFiles: createFiles(1) });
  app.driveStore.faults.latencyMs = 1000;
  void app.services.sync.syncAll();
  await jest.advanceTimersByTimeAsync(100);

  await updatePair(app, pair, { syncType: 'download_only' });

  expect(listRuns(app)).toMatchObject([{ result: 'cancelled', uploaded: 0 }]);
  expect(listPairs(app)).toMatchObject([{ syncType: 'download_only', status: 'idle' }]);
});

test('a sync requested during a removal starts no run', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localFiles: createFiles(1) });

  void app.services.pairs.removePair(pair.id);
  await syncAll(app);

  expect(readRemoteFiles(app, pair)).toEqual({});
});

test("removePair deletes the pair's state and no synced file", async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(2) });

  await waitForResult(app.services.pairs.removePair(pair.id));

  expect(JSON.stringify(app.fileSystem.files.readTexts(app.appDirectory))).not.toContain(pair.id);
  expect(readLocalFiles(app, pair)).toEqual(createFiles(2));
  expect(readRemoteFiles(app, pair)).toEqual(createFiles(2));
});

test("previewSync applies the pair's saved filters", async () => {
  const app = await createApp();
  const pair = await addPair(app, { localFiles: { 'a.md': 'text', 'b.tmp': 'text' } });
  await updatePair(app, pair, { filters: { ...DEFAULT_FILTERS, patterns: ['*.tmp'] } });

  const { changes } = await waitForResult(app.services.pairs.previewSync(pair.id));

  expect(changes).toMatchObject([{ kind: 'upload', relativePath: 'a.md' }]);
});

test('reselecting a remote root that has left the trash clears the error', async () => {
  const app = await createApp();
  const pair = await addPair(app);
  app.driveStore.files.trashPath('Notes');
  await syncAll(app);
  app.driveStore.model.updateItem(pair.remoteFolderId, { trashed: false });

  await updatePair(app, pair, await selectRemoteDirectory(app, 'Notes'));

  expect(listPairs(app)).toMatchObject([{ remoteFolderId: pair.remoteFolderId, status: 'idle' }]);
});

describe('under a second account', () => {
  async function createForeignPair() {
    const app = await createApp();
    const pair = await addPair(app, { localFiles: createFiles(1) });
    await switchAccount(app, SECOND_TEST_ACCOUNT);
    return { app, pair };
  }

  test("the first account's pair is neither synced nor previewed", async () => {
    const { app, pair } = await createForeignPair();

    await waitForResult(app.services.sync.syncPair(pair.id));

    expect(listRuns(app)).toEqual([]);
    expect(listPairs(app)).toMatchObject([{ status: 'error', lastError: 'account_mismatch' }]);
    expect(await app.services.pairs.previewSync(pair.id)).toEqual({
      errorCode: 'account_mismatch',
    });
  });

  test('a new remote directory assigns the pair to that account', async () => {
    const { app, pair } = await createForeignPair();

    await updatePair(app, pair, await selectRemoteDirectory(app, 'Second'));
    await syncAll(app);

    expect(app.driveStore.files.readTexts('Second')).toEqual(createFiles(1));
  });

  test('reselecting a directory that has moved to that account assigns the pair to it', async () => {
    const { app, pair } = await createForeignPair();

    await updatePair(app, pair, await selectRemoteDirectory(app, 'Notes'));

    expect(listPairs(app)).toMatchObject([{ accountId: SECOND_TEST_ACCOUNT.id, status: 'idle' }]);
  });

  test('the error clears when the first account signs in again', async () => {
    const { app } = await createForeignPair();

    await switchAccount(app, TEST_ACCOUNT);

    expect(listPairs(app)).toMatchObject([{ status: 'idle', lastError: null }]);
  });
});
