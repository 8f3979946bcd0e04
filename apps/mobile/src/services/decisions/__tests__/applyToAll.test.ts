import { generateContent } from '@pairfold/dev/fakes/fileContent';

import { waitUntil } from '../../__tests__/support/fakeTime';
import {
  CHUNK_BYTES,
  createApp,
  editBothSides,
  listStatuses,
  readLocalFiles,
  readRemoteFiles,
  syncAll,
  writeLocalFiles,
} from '../../__tests__/support/serviceFixture';
import {
  addConflictingPair,
  answerConflict,
  createPromptedPair,
  getPrompt,
} from './conflictFixture';

/** The run asks about `a` while it downloads `b`, which takes 4 s. */
async function startPromptingRun() {
  const app = await createApp();
  const pair = await addConflictingPair(app, ['a']);
  app.driveStore.files.writeFile('Notes/b', generateContent(4 * CHUNK_BYTES));
  app.driveStore.faults.bytesPerSecond = CHUNK_BYTES;
  void app.services.sync.syncAll();
  await waitUntil(() => getPrompt(app) !== null);
  return { app, pair };
}

test('applyToAll answers the remaining conflicts', async () => {
  const { app, pair } = await createPromptedPair(['a', 'b']);

  await answerConflict(app, 'keep_remote', true);

  expect(readLocalFiles(app, pair)).toEqual({ a: 'remote edit', b: 'remote edit' });
  expect(listStatuses(app)).toEqual(['idle']);
});

test('applyToAll answers a conflict that the same run finds later', async () => {
  const { app, pair } = await startPromptingRun();
  writeLocalFiles(app, pair, { b: 'late edit' });

  await answerConflict(app, 'keep_local', true);

  expect(getPrompt(app)).toBeNull();
  expect(readRemoteFiles(app, pair)).toEqual({ a: 'local edit', b: 'late edit' });
});

test('applyToAll does not cover a further edit of an answered file', async () => {
  const { app, pair } = await startPromptingRun();
  writeLocalFiles(app, pair, { a: 'second local edit', b: 'late edit' });

  await answerConflict(app, 'keep_remote', true);

  expect(getPrompt(app)).toMatchObject({ conflictCount: 1, conflict: { relativePath: 'a' } });
  expect(app.fileSystem.files.readText(`${pair.localUri}/a`)).toBe('second local edit');
});

test('applyToAll does not cover a conflict that arose after its run', async () => {
  const { app, pair } = await createPromptedPair(['a']);
  editBothSides(app, pair, 'b');

  await answerConflict(app, 'keep_local', true);

  expect(getPrompt(app)).toMatchObject({ conflict: { relativePath: 'b' } });
});

test("applyToAll does not cover another pair's run", async () => {
  const app = await createApp();
  const pairs = [
    await addConflictingPair(app, ['a'], 'A'),
    await addConflictingPair(app, ['b'], 'B'),
  ];
  await syncAll(app);

  const firstPairId = getPrompt(app).pairId;
  await answerConflict(app, 'keep_local', true);

  expect([firstPairId, getPrompt(app).pairId].sort()).toEqual(pairs.map(({ id }) => id).sort());
});
