import { generateContent } from '@pairfold/dev/fakes/fileContent';

import { waitForResult, waitUntil } from '../../__tests__/support/fakeTime';
import {
  addSyncedPair,
  CHUNK_BYTES,
  createApp,
  createFiles,
  deleteLocalFiles,
  getReport,
  listRuns,
  listStatuses,
  readLocalFiles,
  readRemoteFiles,
  restartApp,
  syncAll,
  waitUntilQueueIdle,
  writeLocalFiles,
} from '../../__tests__/support/serviceFixture';
import {
  addConflictingPair,
  answerConflict,
  createPromptedPair,
  getPrompt,
} from './conflictFixture';

async function createPairWithHeldDeletions() {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(6) });
  deleteLocalFiles(app, pair);
  await syncAll(app);
  return { app, pair };
}

test('a manual run asks each conflict in turn and applies the answers in one run', async () => {
  const { app, pair } = await createPromptedPair(['a', 'b']);
  expect(getPrompt(app)).toMatchObject({ pairId: pair.id, conflictIndex: 0, conflictCount: 2 });

  await answerConflict(app, 'keep_local');
  expect(getPrompt(app)).toMatchObject({ conflictIndex: 1, conflict: { relativePath: 'b' } });
  await answerConflict(app, 'keep_remote');

  expect(readLocalFiles(app, pair)).toEqual({ a: 'local edit', b: 'remote edit' });
  expect(readRemoteFiles(app, pair)).toEqual(readLocalFiles(app, pair));
  expect(listRuns(app).map(({ result }) => result)).toEqual(['success', 'partial', 'success']);
});

test('a skipped conflict stays pending, and only the next manual run asks it again', async () => {
  const { app } = await createPromptedPair(['a', 'b']);

  await answerConflict(app, 'skip');
  await answerConflict(app, 'keep_local');
  expect(getPrompt(app)).toBeNull();
  expect(listStatuses(app)).toEqual(['conflict_pending']);

  await syncAll(app);
  expect(getPrompt(app)).toMatchObject({ conflictCount: 1, conflict: { relativePath: 'a' } });
});

test('dismissConflicts applies the answers given so far', async () => {
  const { app, pair } = await createPromptedPair(['a', 'b']);
  await answerConflict(app, 'keep_remote');

  app.services.decisions.dismissConflicts();
  await waitUntilQueueIdle(app);

  expect(readLocalFiles(app, pair)).toEqual({ a: 'remote edit', b: 'local edit' });
});

test('a file edited while the dialog is open is asked again, not overwritten', async () => {
  const { app, pair } = await createPromptedPair(['a']);
  writeLocalFiles(app, pair, { a: 'second local edit' });

  await answerConflict(app, 'keep_remote');

  expect(readLocalFiles(app, pair)).toEqual({ a: 'second local edit' });
  expect(getPrompt(app).conflict.local.size).toBe('second local edit'.length);
});

test('the dialog opens during the transfers, and its answer is applied after them', async () => {
  const app = await createApp();
  const pair = await addConflictingPair(app, ['a']);
  writeLocalFiles(app, pair, { 'video.mp4': generateContent(10 * CHUNK_BYTES) });
  app.driveStore.faults.bytesPerSecond = CHUNK_BYTES;

  void app.services.sync.syncAll();
  await waitUntil(() => getPrompt(app) !== null);
  expect(listStatuses(app)).toEqual(['syncing']);
  await answerConflict(app, 'keep_local');

  expect(app.driveStore.files.readText('Notes/a')).toBe('local edit');
  expect(getPrompt(app)).toBeNull();
});

test('a run that fails offline does not open the dialog', async () => {
  const { app } = await createPromptedPair(['a']);
  app.services.decisions.dismissConflicts();
  app.networkMonitor.setStatus('offline');

  await syncAll(app);

  expect(getPrompt(app)).toBeNull();
});

test('an answered conflict leaves the report while its run waits for Wi-Fi', async () => {
  const { app, pair } = await createPromptedPair(['a']);
  app.networkMonitor.setStatus('metered');

  app.services.decisions.answerConflict('keep_remote', false);
  await syncAll(app);
  expect(getReport(app, pair).conflicts).toEqual([]);

  await waitForResult(app.services.sync.syncWaitingPairs());
  expect(readLocalFiles(app, pair)).toEqual({ a: 'remote edit' });
});

describe('an answer whose follow-up run has failed', () => {
  async function answerWhileOffline() {
    const { app, pair } = await createPromptedPair(['a']);
    app.networkMonitor.setStatus('offline');
    await answerConflict(app, 'keep_remote');
    app.networkMonitor.setStatus('unmetered');
    return { app, pair };
  }

  test('is applied by the next run', async () => {
    const { app, pair } = await answerWhileOffline();

    await syncAll(app);

    expect(readLocalFiles(app, pair)).toEqual({ a: 'remote edit' });
  });

  test('is discarded by an edit of the pair', async () => {
    const { app, pair } = await answerWhileOffline();

    await waitForResult(app.services.pairs.updatePair(pair.id, { filters: pair.filters }));

    expect(getReport(app, pair).conflicts).toMatchObject([{ relativePath: 'a' }]);
  });
});

test('a conflict returns to the report when its follow-up run is stopped', async () => {
  const { app, pair } = await createPromptedPair(['a']);
  app.services.decisions.answerConflict('keep_remote', false);

  await waitForResult(app.services.sync.stopAll());

  expect(getReport(app, pair).conflicts).toMatchObject([{ relativePath: 'a' }]);
});

test.each([
  ['at once', () => undefined],
  ['after a restart', restartApp],
])('a type that would ignore the answer offers no conflict %s', async (_name, performAction) => {
  const { app, pair } = await createPromptedPair(['a']);
  await waitForResult(app.services.pairs.updatePair(pair.id, { syncType: 'two_way_upload' }));
  await performAction(app);

  app.services.decisions.promptConflicts(pair.id);

  expect(getPrompt(app)).toBeNull();
});

test('a change to a one-way type withdraws the held deletions', async () => {
  const { app, pair } = await createPairWithHeldDeletions();

  await waitForResult(app.services.pairs.updatePair(pair.id, { syncType: 'upload_only' }));

  expect(listStatuses(app)).toEqual(['idle']);
});

test('promptConflicts asks the stored conflicts after a restart', async () => {
  const { app, pair } = await createPromptedPair(['a']);
  await restartApp(app);
  expect(listStatuses(app)).toEqual(['conflict_pending']);

  app.services.decisions.promptConflicts(pair.id);
  await answerConflict(app, 'keep_both');

  expect(Object.values(readLocalFiles(app, pair)).sort()).toEqual(['local edit', 'remote edit']);
});

test.each([
  ['removePair', (app, pair) => app.services.pairs.removePair(pair.id)],
  ['signOut', (app) => app.services.account.signOut()],
])('%s closes the dialog', async (_name, performAction) => {
  const { app, pair } = await createPromptedPair(['a']);

  await waitForResult(performAction(app, pair));

  expect(getPrompt(app)).toBeNull();
});

test.each([
  ['delete', {}],
  ['keep', createFiles(6)],
])('answering held deletions with %s settles both sides', async (choice, expectedFiles) => {
  const { app, pair } = await createPairWithHeldDeletions();
  expect(listStatuses(app)).toEqual(['conflict_pending']);

  const { heldDeletions } = getReport(app, pair);
  await waitForResult(app.services.decisions.answerDeletions(pair.id, heldDeletions, choice));

  expect(readLocalFiles(app, pair)).toEqual(expectedFiles);
  expect(readRemoteFiles(app, pair)).toEqual(expectedFiles);
  expect(listStatuses(app)).toEqual(['idle']);
});

test('retransferMissingFiles uploads a file that was trashed on the drive', async () => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { syncType: 'upload_only', localFiles: { a: 'text' } });
  app.driveStore.files.trashPath('Notes/a');
  await syncAll(app);

  await waitForResult(app.services.decisions.retransferMissingFiles(pair.id, ['a']));

  expect(readRemoteFiles(app, pair)).toEqual({ a: 'text' });
});
