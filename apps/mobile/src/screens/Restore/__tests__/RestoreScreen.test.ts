import { SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { DEFAULT_SETTINGS, MAX_BACKUP_BYTES, OfflineError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../__tests__/support/interactions';
import { addCameraPair } from '../../../__tests__/support/scenarios';
import { addPair, createTestApp, getPairs, renderApp } from '../../../__tests__/support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openRestore() {
  await renderApp(app);
  await pressControl('tab', 'Settings');
  await pressButton('Restore configuration');
}

function writeBackup(pairs) {
  const createdAt = new Date().toISOString();
  const backup = { version: 1, createdAt, settings: DEFAULT_SETTINGS, pairs };
  return app.driveStore.writeBackup(JSON.stringify(backup));
}

test('shows a loading state until the drive answers', async () => {
  app.driveStore.faults.latencyMs = 60_000;

  await openRestore();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('without backups, leads back to Settings', async () => {
  await openRestore();
  expect(screen.getByRole('heading', { name: 'No backups yet' })).toBeOnTheScreen();

  await pressButton('Go to Settings');

  expect(screen.getByRole('button', { name: 'Backup configuration' })).toBeOnTheScreen();
});

test('without backups, leads to Settings also when opened from the pair list', async () => {
  await renderApp(app);
  await pressButton('Restore from a backup');

  await pressButton('Go to Settings');

  expect(screen.getByRole('button', { name: 'Backup configuration' })).toBeOnTheScreen();
});

test('lists backups by date and marks the latest', async () => {
  jest.setSystemTime(new Date(2027, 0, 3, 9, 15));
  await writeBackup([]);
  jest.setSystemTime(new Date(2027, 0, 10, 14, 2));
  await writeBackup([]);

  await openRestore();

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /\d\d:\d\d$/ });
  expect(firstRow).toHaveTextContent(/^Today, 14:02.*Latest$/);
  expect(secondRow).toHaveTextContent(/^Jan 3, 09:15/);
});

test('Retry lists the backups after a connection failure', async () => {
  await writeBackup([]);
  app.driveStore.failNext(new OfflineError(), { method: 'listBackups' });
  await openRestore();
  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Latest' })).toBeOnTheScreen();
});

test('a failed download is not reported as an unreadable backup', async () => {
  await writeBackup([]);
  app.driveStore.failNext(new OfflineError(), { method: 'readBackup' });
  await openRestore();

  await pressButton('Latest');

  expect(screen.getByText('Couldn’t open this backup. No connection.')).toBeOnTheScreen();
  expect(screen.queryByText('Backup file unreadable')).not.toBeOnTheScreen();
});

test('cancelling the confirmation changes nothing', async () => {
  const pair = await addPair(app);
  await writeBackup([]);
  await openRestore();

  await pressButton('Latest');
  await pressButton('Cancel');

  expect(getPairs(app)).toEqual([pair]);
});

test('a two-way pair on the SD card is restored as upload_only, after a warning', async () => {
  app.storageAccess.isSdCardMounted = true;
  const pair = await addCameraPair(app, { localPath: `${SD_CARD_PATH}/Photos` });
  await writeBackup([{ ...pair, syncType: 'two_way_upload' }]);
  await app.services.pairs.removePair(pair.id);
  await openRestore();

  await pressButton('Latest');
  expect(
    screen.getByText('“Photos” is on an SD card, so it will be set to Upload only.'),
  ).toBeOnTheScreen();
  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Configuration restored' })).toBeOnTheScreen();
  expect(getPairs(app)).toMatchObject([{ id: pair.id, syncType: 'upload_only' }]);
});

test.each([
  ['an empty', '', /is empty/],
  ['a truncated', '{"version": 1, "pairs": [', /cut short/],
  ['a wrongly shaped', '{"version": 1}', /doesn’t hold valid/],
  ['an oversized', ' '.repeat(MAX_BACKUP_BYTES + 1), /larger than 1 MB/],
  ['a newer', '{"version": 2}', /Update the app/],
])('%s file is reported as unreadable, with the cause', async (_kind, text, expectedCause) => {
  await app.driveStore.writeBackup(text);
  await openRestore();

  await pressButton('Latest');

  expect(screen.getByRole('heading', { name: 'Backup file unreadable' })).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

test('an unreadable backup stays marked in the list', async () => {
  await app.driveStore.writeBackup('{');
  await openRestore();

  await pressButton('Latest');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Backup file unreadable' })).toBeOnTheScreen();
});

test('a restore that cannot be saved is reported and keeps the pairs', async () => {
  const pair = await addPair(app);
  await writeBackup([]);
  await openRestore();
  await pressButton('Latest');
  app.fileSystem.faults.noSpace = true;

  await pressButton('Restore');

  expect(screen.getByText(/^Couldn’t restore, so nothing was changed/)).toBeOnTheScreen();
  expect(getPairs(app)).toEqual([pair]);
});
