import { PRIMARY_STORAGE_PATH, SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { ForbiddenError } from '@pairfold/domain';
import { screen, within } from '@testing-library/react-native';

import { actAndFlush, flushTimers, pressButton } from '../../../__tests__/support/interactions';
import {
  addCameraPair,
  addPairWithHeldDeletions,
  addSlowCameraPair,
  PHOTOS,
  signInToSecondAccount,
} from '../../../__tests__/support/scenarios';
import { addPair, createTestApp, getRuns, renderApp } from '../../../__tests__/support/testApp';

function findCardText(pairName, text) {
  return within(screen.getByRole('button', { name: pairName })).queryByText(text);
}

async function renderCameraPair(options) {
  const app = await createTestApp();
  const pair = await addCameraPair(app, options);
  await renderApp(app);
  return { app, pair };
}

test('Sync is disabled while there is no pair', async () => {
  await renderApp(await createTestApp());

  expect(screen.getByRole('button', { name: 'Sync' })).toBeDisabled();
});

test('the empty list leads to Restore', async () => {
  await renderApp(await createTestApp());

  await pressButton('Restore from a backup');

  expect(screen.getByRole('heading', { name: 'Restore configuration' })).toBeOnTheScreen();
});

test('"Grant access" requests a missing storage permission, and then syncs', async () => {
  const { app } = await renderCameraPair();
  app.storageAccess.isPermissionGranted = false;
  await actAndFlush(() => app.appLifecycle.setForeground(true));

  await pressButton('Grant access');

  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
  expect(screen.queryByRole('button', { name: 'Grant access' })).not.toBeOnTheScreen();
});

test('Sync is disabled while every pair is disabled', async () => {
  await renderCameraPair({ syncType: 'disabled' });

  expect(findCardText('Camera', 'Not syncing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync' })).toBeDisabled();
});

test('Sync is disabled while every pair belongs to another account', async () => {
  const app = await createTestApp();
  await addCameraPair(app);
  await signInToSecondAccount(app);

  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Sync' })).toBeDisabled();
});

test('a new pair shows both paths, and that it has not synced', async () => {
  await renderCameraPair();

  expect(findCardText('Camera', 'DCIM/Camera')).toBeOnTheScreen();
  expect(findCardText('Camera', 'Phone Camera')).toBeOnTheScreen();
  expect(findCardText('Camera', 'Not synced yet')).toBeOnTheScreen();
});

test.each([
  [PRIMARY_STORAGE_PATH, 'Internal storage'],
  [`${SD_CARD_PATH}/Photos`, 'SD card/Photos'],
  ['/system/fonts', '/system/fonts'],
])('the local path %s is shown as %s', async (localPath, expectedText) => {
  await renderCameraPair({ localPath });

  expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
});

test('a successful run leaves the pair up to date', async () => {
  await renderCameraPair();

  await pressButton('Sync');

  expect(findCardText('Camera', 'Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Everything is up to date')).toBeOnTheScreen();
});

test('the last sync time advances with the clock', async () => {
  await renderCameraPair({ isSynced: true });
  expect(findCardText('Camera', 'Just now')).toBeOnTheScreen();

  await flushTimers(4 * 60_000);

  expect(findCardText('Camera', '4 min ago')).toBeOnTheScreen();
});

test('a third pair is queued while two are scanning', async () => {
  const app = await createTestApp();
  for (const name of ['First', 'Second', 'Third']) {
    await addPair(app, { localPath: name, remotePath: name });
  }
  app.driveStore.faults.latencyMs = 10_000;
  await renderApp(app);

  await pressButton('Sync');

  expect(findCardText('Second', 'Checking for changes')).toBeOnTheScreen();
  expect(findCardText('Third', 'Queued')).toBeOnTheScreen();
});

test('a stopped pair is not shown as up to date', async () => {
  const app = await createTestApp();
  await addSlowCameraPair(app);
  await renderApp(app);
  await pressButton('Sync');

  await pressButton('Stop');

  expect(getRuns(app)).toMatchObject([{ result: 'cancelled' }]);
  expect(findCardText('Camera', 'Sync not finished')).toBeOnTheScreen();
});

test('a partial run shows the number of failed files', async () => {
  const { app } = await renderCameraPair();
  app.driveStore.failNext(new ForbiddenError('Upload refused'), { method: 'upload', count: 2 });

  await pressButton('Sync');

  expect(findCardText('Camera', '2 files didn’t sync')).toBeOnTheScreen();
  expect(screen.getByText('1 folder needs you')).toBeOnTheScreen();
});

test('held deletions are counted on the card', async () => {
  const app = await createTestApp();
  await addPairWithHeldDeletions(app);

  await renderApp(app);

  expect(findCardText('Notes', '6 deletions need you')).toBeOnTheScreen();
});

test('a missing local root shows "Folder not accessible"', async () => {
  const { app, pair } = await renderCameraPair();
  app.fileSystem.files.removePath(pair.localUri);

  await pressButton('Sync');

  expect(findCardText('Camera', 'Folder not accessible')).toBeOnTheScreen();
});

test('a trashed remote root shows "Drive folder missing – reselect"', async () => {
  const { app } = await renderCameraPair();
  app.driveStore.files.trashPath('Phone Camera');

  await pressButton('Sync');

  expect(findCardText('Camera', 'Drive folder missing – reselect')).toBeOnTheScreen();
});

test('Retry repeats a run that failed offline', async () => {
  const { app } = await renderCameraPair();
  await actAndFlush(() => app.networkMonitor.setStatus('offline'));
  await pressButton('Sync');
  expect(findCardText('Camera', 'No connection')).toBeOnTheScreen();
  await actAndFlush(() => app.networkMonitor.setStatus('unmetered'));

  await pressButton('Retry');

  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('"Sync anyway once" starts a waiting pair on a metered network', async () => {
  const { app } = await renderCameraPair();
  await actAndFlush(() => app.networkMonitor.setStatus('metered'));
  await pressButton('Sync');

  await pressButton('Sync anyway once');

  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
  expect(screen.queryByText('Waiting for Wi-Fi')).not.toBeOnTheScreen();
});

test('only the first cards of 50 pairs are mounted', async () => {
  const app = await createTestApp();
  for (let index = 0; index < 50; index++) {
    await addPair(app, { localPath: `Trip ${index}`, remotePath: `Trip ${index}` });
  }

  await renderApp(app);

  expect(screen.getByText('50 folders to sync')).toBeOnTheScreen();
  expect(screen.getAllByText('Not synced yet').length).toBeLessThan(25);
});
