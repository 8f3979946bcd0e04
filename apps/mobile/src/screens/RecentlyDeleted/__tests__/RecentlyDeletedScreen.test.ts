import { screen } from '@testing-library/react-native';

import { actAndFlush, pressButton, pressControl } from '../../../__tests__/support/interactions';
import { addConflictingPair } from '../../../__tests__/support/scenarios';
import { addPair, createTestApp, renderApp, runSync } from '../../../__tests__/support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openRecentlyDeleted() {
  await renderApp(app);
  await pressControl('tab', 'Activity');
  await pressButton('Recently deleted');
}

describe('after a remote deletion', () => {
  let pair;

  beforeEach(async () => {
    pair = await addPair(app, { localFiles: { 'a.md': 'aaa', 'b.md': 'bb' }, isSynced: true });
    app.driveStore.files.trashPath('Notes/a.md');
    app.driveStore.files.trashPath('Notes/b.md');
    await openRecentlyDeleted();
    await runSync(app, pair);
  });

  test('lists the files that the run deleted while the screen was open', () => {
    expect(screen.getByText('2 files · 5 B')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today, 14:32' })).toBeOnTheScreen();
    expect(screen.getByText('Deleted · Notes · 3 B')).toBeOnTheScreen();
  });

  test('Restore returns the file and removes its row', async () => {
    await pressButton('Restore a.md');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual({ 'a.md': 'aaa' });
    expect(screen.getByText('Restored to Documents/Notes/a.md')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore a.md' })).not.toBeOnTheScreen();
  });

  test('the Activity tab counts the files that remain', async () => {
    await pressButton('Restore a.md');

    await pressButton('Back');

    expect(screen.getByText('1 file · kept for 30 days')).toBeOnTheScreen();
  });

  test('a failed restore is reported and keeps the row', async () => {
    app.fileSystem.faults.readOnlyPaths = [pair.localUri];

    await pressButton('Restore a.md');

    expect(screen.getByText(/^Couldn’t restore a\.md/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore a.md' })).not.toBeBusy();
  });

  test('Empty deletes every entry after a confirmation', async () => {
    await pressButton('Empty');
    expect(screen.getByText(/^2 files \(5 B\) will be deleted for good/)).toBeOnTheScreen();
    await pressButton('Empty');

    expect(screen.getByRole('heading', { name: 'No deleted files' })).toBeOnTheScreen();
    expect(await app.services.trash.listEntries()).toEqual([]);
  });

  test('Empty keeps a file that a run trashes while the confirmation is open', async () => {
    await pressButton('Empty');
    app.driveStore.files.writeFile('Notes/c.md', 'c');
    await runSync(app, pair);
    app.driveStore.files.trashPath('Notes/c.md');
    await runSync(app, pair);

    await pressButton('Empty');

    expect(await app.services.trash.listEntries()).toMatchObject([
      { originalPath: `${pair.localUri}/c.md` },
    ]);
  });

  test('cancelling Empty keeps every entry', async () => {
    await pressButton('Empty');
    await pressButton('Cancel');

    expect(await app.services.trash.listEntries()).toHaveLength(2);
  });
});

describe('Restore all', () => {
  const FILES = Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`${index % 2}/${index}.md`, `note ${index}`]),
  );
  let pair;

  /** One run deletes `old.md`, and a later one the 200 `FILES`. */
  beforeEach(async () => {
    pair = await addPair(app, { localFiles: { ...FILES, 'old.md': 'old' }, isSynced: true });
    app.driveStore.files.trashPath('Notes/old.md');
    await runSync(app, pair);
    Object.keys(FILES).forEach((path) => app.driveStore.files.trashPath(`Notes/${path}`));
    await runSync(app, pair);
    const { heldDeletions } = app.services.stores.reports.getState().reportsByPairId[pair.id];
    await actAndFlush(() =>
      app.services.decisions.answerDeletions(pair.id, heldDeletions, 'delete'),
    );
    await openRecentlyDeleted();
    await pressButton('Restore all 200 files');
  });

  test('returns the files of one run, and of no other', async () => {
    await pressButton('Restore');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(FILES);
    expect(screen.getByText('200 files restored')).toBeOnTheScreen();
  });

  test('makes the next run upload the files again', async () => {
    await pressButton('Restore');

    await runSync(app, pair);

    expect(app.driveStore.files.readTexts('Notes')).toEqual(FILES);
  });

  test('can be repeated after some of the files have failed', async () => {
    app.fileSystem.faults.readOnlyPaths = [`${pair.localUri}/0`];
    await pressButton('Restore');
    expect(screen.getByText(/^Couldn’t restore every file/)).toBeOnTheScreen();

    app.fileSystem.faults.readOnlyPaths = [];
    await pressButton('Restore');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(FILES);
  });
});

test('an empty trash has no Empty button', async () => {
  await openRecentlyDeleted();

  expect(screen.getByRole('heading', { name: 'No deleted files' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Empty' })).not.toBeOnTheScreen();
});

test('restoring a replaced version does not overwrite the current file', async () => {
  const pair = await addConflictingPair(app, { syncType: 'two_way_download' });
  await runSync(app, pair);
  await openRecentlyDeleted();
  expect(screen.getByText(/^Replaced · Notes/)).toBeOnTheScreen();

  await pressButton('Restore Budget.txt');

  const localFiles = app.fileSystem.files.readTexts(pair.localUri);
  expect(localFiles['Budget.txt']).toBe('remote edit');
  expect(Object.values(localFiles)).toContain('local edit');
});
