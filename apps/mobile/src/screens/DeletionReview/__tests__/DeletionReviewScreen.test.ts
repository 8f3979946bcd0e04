import { screen } from '@testing-library/react-native';

import { pressButton, pressHardwareBack } from '../../../__tests__/support/interactions';
import { addPair, createTestApp, renderApp, runSync } from '../../../__tests__/support/testApp';

const HELD_FILES = {
  'Archive/2025/January/a.md': 'a',
  'Archive/2025/January/b.md': 'b',
  'Archive/2025/c.md': 'c',
  'Archive.md': 'd',
  'Recipes/e.md': 'e',
  'f.md': 'f',
};
const OTHER_FILES = { 'g.md': 'g', 'h.md': 'h' };
const ALL_FILES = { ...HELD_FILES, ...OTHER_FILES };
const HELD_PATHS = Object.keys(HELD_FILES);

let app;
let pair;

beforeEach(async () => {
  app = await createTestApp();
  pair = await addPair(app, { localFiles: ALL_FILES, isSynced: true });
});

async function openReview({ deletedLocalPaths = [], deletedRemotePaths = [] }) {
  deletedLocalPaths.forEach((path) => app.fileSystem.files.removePath(`${pair.localUri}/${path}`));
  deletedRemotePaths.forEach((path) => app.driveStore.files.trashPath(`Notes/${path}`));
  await runSync(app, pair);
  await renderApp(app);
  await pressButton('Notes');
  await pressButton('Review deletions');
}

describe('files that are gone from the drive', () => {
  beforeEach(() => openReview({ deletedRemotePaths: HELD_PATHS }));

  test('are summarised with their count, size and fraction of the pair', () => {
    expect(screen.getByText('6 files are gone from your drive.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Size: 6 B')).toBeOnTheScreen();
    expect(screen.getByLabelText('Of folder: 75%')).toBeOnTheScreen();
  });

  test('are listed with one row for each top-level directory, before the files', () => {
    const names = screen.getAllByText(/^Archive|\.md$/).map(({ props }) => props.children);

    expect(names).toEqual(['Archive/2025', 'Archive.md', 'f.md', 'Recipes/e.md']);
    expect(screen.getByRole('button', { name: '3 files · 3 B' })).toBeOnTheScreen();
  });

  test('can be browsed one directory at a time', async () => {
    await pressButton('Archive/2025');
    await pressButton('January');

    const names = screen.getAllByText(/\.md$/).map(({ props }) => props.children);
    expect(names).toEqual(['a.md', 'b.md']);
  });

  test('the hardware back button returns to the parent directory', async () => {
    await pressButton('Archive/2025');
    await pressButton('January');

    await pressHardwareBack();

    expect(screen.getByText('c.md')).toBeOnTheScreen();
  });

  test('are uploaded again when kept', async () => {
    await pressButton('Keep them and upload again');

    expect(app.driveStore.files.readTexts('Notes')).toEqual(ALL_FILES);
    expect(screen.queryByText('Review deletions')).not.toBeOnTheScreen();
  });

  test('are deleted locally after a confirmation', async () => {
    await pressButton('Delete 6 files');
    await pressButton('Delete');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(OTHER_FILES);
  });

  test('are confirmed without those that a run adds while the dialog is open', async () => {
    await pressButton('Delete 6 files');
    app.driveStore.files.trashPath('Notes/g.md');
    await runSync(app, pair);

    await pressButton('Delete');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(OTHER_FILES);
  });

  test('stay when the confirmation is cancelled', async () => {
    await pressButton('Delete 6 files');
    await pressButton('Cancel');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(ALL_FILES);
  });

  test('leave nothing to review once they return', async () => {
    app.driveStore.files.writeFiles('Notes', HELD_FILES);

    await runSync(app, pair);

    expect(screen.getByRole('heading', { name: 'Nothing to review' })).toBeOnTheScreen();
  });
});

describe('files that are gone from the device', () => {
  beforeEach(() => openReview({ deletedLocalPaths: HELD_PATHS }));

  test('are downloaded again when kept', async () => {
    await pressButton('Keep them and download again');

    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(ALL_FILES);
  });

  test('are trashed on the drive after a confirmation', async () => {
    await pressButton('Delete 6 files');
    expect(screen.getByText('Files deleted from your drive go to its trash.')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(app.driveStore.files.readTexts('Notes')).toEqual(OTHER_FILES);
  });
});

test('deletions on both sides are explained separately and kept together', async () => {
  await openReview({
    deletedLocalPaths: HELD_PATHS.slice(0, 4),
    deletedRemotePaths: HELD_PATHS.slice(4),
  });
  expect(screen.getByText('4 files are gone from this phone.')).toBeOnTheScreen();
  expect(screen.getByText('2 files are gone from your drive.')).toBeOnTheScreen();

  await pressButton('Keep them on both sides');

  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(ALL_FILES);
  expect(app.driveStore.files.readTexts('Notes')).toEqual(ALL_FILES);
});
