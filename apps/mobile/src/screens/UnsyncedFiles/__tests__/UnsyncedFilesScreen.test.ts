import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { ForbiddenError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import { actAndFlush, pressButton } from '../../../__tests__/support/interactions';
import { addPair, createTestApp, renderApp, runSync } from '../../../__tests__/support/testApp';

const FILES = { 'a.md': 'a', 'b.md': 'b' };

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openUnsyncedFiles(pair) {
  await runSync(app, pair);
  await renderApp(app);
  await pressButton('Notes');
  await pressButton('Unsynced files');
}

describe('a failed file', () => {
  beforeEach(async () => {
    app.driveStore.failNext(new ForbiddenError('Upload refused'), { method: 'upload' });
    await openUnsyncedFiles(await addPair(app, { localFiles: { 'a.md': 'a' } }));
  });

  test('is listed with its reason', () => {
    expect(screen.getByRole('heading', { name: 'Failed' })).toBeOnTheScreen();
    expect(screen.getByText(/^Your drive refused it/)).toBeOnTheScreen();
  });

  test('leaves the list once Retry has transferred it', async () => {
    await pressButton('Retry: a.md');

    expect(app.driveStore.files.readTexts('Notes')).toEqual({ 'a.md': 'a' });
    expect(screen.getByRole('heading', { name: 'No unsynced files' })).toBeOnTheScreen();
  });

  test('cannot be retried again during the run', async () => {
    app.driveStore.faults.latencyMs = 60_000;

    await pressButton('Retry: a.md');

    expect(screen.getByText('Syncing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry: a.md' })).toBeDisabled();
  });

  test('waits for Wi-Fi when retried on a metered network', async () => {
    await actAndFlush(() => app.networkMonitor.setStatus('metered'));

    await pressButton('Retry: a.md');

    expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sync anyway once' })).toBeEnabled();
  });
});

describe('files missing from the drive', () => {
  beforeEach(async () => {
    const pair = await addPair(app, { syncType: 'upload_only', localFiles: FILES, isSynced: true });
    Object.keys(FILES).forEach((name) => app.driveStore.files.trashPath(`Notes/${name}`));
    await openUnsyncedFiles(pair);
  });

  test('can be uploaded one at a time', async () => {
    await pressButton('Upload: a.md');

    expect(app.driveStore.files.readTexts('Notes')).toEqual({ 'a.md': 'a' });
    expect(screen.getAllByText('Deleted from your drive after it was uploaded.')).toHaveLength(1);
  });

  test('can be uploaded together', async () => {
    await pressButton('Upload 2 files again');

    expect(app.driveStore.files.readTexts('Notes')).toEqual(FILES);
  });
});

test('a file missing from the device can be downloaded again', async () => {
  const pair = await addPair(app, {
    syncType: 'download_only',
    remoteFiles: FILES,
    isSynced: true,
  });
  app.fileSystem.files.removePath(`${pair.localUri}/a.md`);
  await openUnsyncedFiles(pair);

  await pressButton('Download: a.md');

  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(FILES);
});

test('a download that does not fit leads to Recently deleted', async () => {
  const pair = await addPair(app, { remoteFiles: { 'video.mp4': generateContent(2e9) } });
  app.fileSystem.setFreeSpace(1e9);
  await openUnsyncedFiles(pair);

  await pressButton('Free up space: video.mp4');

  expect(screen.getByRole('heading', { name: 'Recently deleted' })).toBeOnTheScreen();
});

test('"Always skip" excludes an online document, and no file with a similar name', async () => {
  const pair = await addPair(app);
  app.driveStore.files.createItem('Notes/Plan [1]', 'document');
  await openUnsyncedFiles(pair);
  expect(screen.getByText('An online document has no file to download.')).toBeOnTheScreen();
  const similarFiles = { 'Plan 1': 'a', 'Work/Plan [1]': 'b' };
  app.driveStore.files.writeFiles('Notes', similarFiles);

  await pressButton('Always skip: Plan [1]');
  expect(screen.getByText(/^Added to Skip files/)).toBeOnTheScreen();
  await runSync(app, pair);

  expect(screen.getByRole('heading', { name: 'No unsynced files' })).toBeOnTheScreen();
  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(similarFiles);
});
