import { SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { screen, within } from '@testing-library/react-native';

import {
  actAndFlush,
  flushTimers,
  longPressButton,
  pressButton,
  pressControl,
  typeText,
} from './support/interactions';
import { addCameraPair, addConflictingPair, PHOTOS, selectDirectory } from './support/scenarios';
import { createTestApp, getLocalPath, getPairs, getRuns, renderApp } from './support/testApp';

test('1. first launch: choosing an account leads to the empty pair list', async () => {
  await renderApp(await createTestApp({ isSignedIn: false }));

  await pressButton('Choose account');

  expect(screen.getByRole('heading', { name: 'No folders yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add folder' })).toBeEnabled();
});

test('2. add a pair: it is listed as idle with its sync type', async () => {
  const app = await createTestApp();
  app.fileSystem.files.createDirectory(getLocalPath('DCIM/Camera'));
  await renderApp(app);

  await pressButton('Add folder');
  await selectDirectory('DCIM/Camera');
  await pressButton('New folder');
  await typeText('Folder name', 'Phone Camera');
  await pressButton('Create');
  await pressButton('Select “Phone Camera”');
  await pressControl('radio', 'Upload only');
  await pressButton('Save');

  const pairCard = within(screen.getByRole('button', { name: 'Camera' }));
  expect(pairCard.getByText('Upload only')).toBeOnTheScreen();
  expect(getPairs(app)).toMatchObject([
    {
      localUri: getLocalPath('DCIM/Camera'),
      remoteFolderId: app.driveStore.files.getFile('Phone Camera').id,
      remotePath: '/Phone Camera',
      status: 'idle',
    },
  ]);
});

test('3. upload only: Sync uploads and logs three photos', async () => {
  const app = await createTestApp();
  await addCameraPair(app);
  await renderApp(app);

  await pressButton('Sync');
  await pressButton('Camera');

  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
  expect(screen.getAllByText(/^Uploaded/)).toHaveLength(3);
  expect(screen.getByText('Success')).toBeOnTheScreen();
});

test('4. upload only: a new remote file is neither downloaded nor deleted', async () => {
  const app = await createTestApp();
  const pair = await addCameraPair(app, { isSynced: true });
  app.driveStore.files.writeFile('Phone Camera/remote.jpg', 'remote photo');
  await renderApp(app);

  await pressButton('Sync');

  expect(getRuns(app).map(({ result }) => result)).toEqual(['success', 'success']);
  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(PHOTOS);
  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual({
    ...PHOTOS,
    'remote.jpg': 'remote photo',
  });
});

test('5. two-way confirm: a conflict shows both times, and Keep both leaves two files', async () => {
  const app = await createTestApp();
  const pair = await addConflictingPair(app);
  await renderApp(app);

  await pressButton('Sync');
  expect(screen.getByText('Today, 13:05')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday, 21:40')).toBeOnTheScreen();
  await pressButton('Keep both');

  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual({
    'Budget.txt': 'local edit',
    'Budget (remote 2027-01-09).txt': 'remote edit',
  });
});

test('6. two-way download: the remote version wins a conflict without a dialog', async () => {
  const app = await createTestApp();
  const pair = await addConflictingPair(app, { syncType: 'two_way_download' });
  await renderApp(app);

  await pressButton('Sync');

  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual({ 'Budget.txt': 'remote edit' });
  expect(screen.queryByRole('heading', { name: 'Changed in both places' })).not.toBeOnTheScreen();
});

test('7. SD card: only Upload only and Disabled can be chosen', async () => {
  const app = await createTestApp({
    prepareFakes: ({ storageAccess }) => (storageAccess.isSdCardMounted = true),
  });
  app.fileSystem.files.createDirectory(`${SD_CARD_PATH}/Photos`);
  await renderApp(app);

  await pressButton('Add folder');
  await pressControl('radio', 'SD card');
  await selectDirectory('Photos');
  await pressButton('Select “My Drive”');

  expect(screen.getByRole('radio', { name: 'Upload only' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'Disabled' })).toBeEnabled();
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(4);
  expect(screen.getByText(/can only be uploaded/)).toBeOnTheScreen();
});

test('8. Wi-Fi only: Sync on cellular data waits and transfers nothing', async () => {
  const app = await createTestApp();
  await addCameraPair(app);
  app.networkMonitor.setStatus('metered');
  await renderApp(app);

  await pressButton('Sync');

  expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Waiting for Wi-Fi/);
  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual({});
});

test('9. Auto Sync: the periodic task uploads a new file and records an auto run', async () => {
  const app = await createTestApp();
  const pair = await addCameraPair(app, { isSynced: true });
  await app.services.settings.updateSettings({ intervalMinutes: 15 });
  await renderApp(app);
  await pressControl('switch', 'Auto Sync');
  app.fileSystem.files.writeFile(`${pair.localUri}/IMG_4.jpg`, 'photo 4');

  await flushTimers(20 * 60_000);
  await actAndFlush(() => app.backgroundScheduler.triggerTask());

  expect(app.backgroundScheduler.periodicTask).toMatchObject({ intervalMinutes: 15 });
  expect(app.driveStore.files.readText('Phone Camera/IMG_4.jpg')).toBe('photo 4');
  expect(getRuns(app)[0]).toMatchObject({ trigger: 'auto', uploaded: 1, result: 'success' });
});

test('11. long-press menu: Remove deletes the pair and no file', async () => {
  const app = await createTestApp();
  const pair = await addCameraPair(app, { isSynced: true });
  await renderApp(app);

  await longPressButton('Camera');
  await pressButton('Remove');
  expect(screen.getByRole('heading', { name: 'Remove “Camera”?' })).toBeOnTheScreen();
  await pressButton('Remove');

  expect(screen.getByRole('heading', { name: 'No folders yet' })).toBeOnTheScreen();
  expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(PHOTOS);
  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
});

test('12. disabled pair: Sync skips it and creates no run for it', async () => {
  const app = await createTestApp();
  await addCameraPair(app, { syncType: 'disabled' });
  const enabledPair = await addCameraPair(app, { localPath: 'Pictures', remotePath: 'Pictures' });
  await renderApp(app);

  await pressButton('Sync');

  expect(getRuns(app).map(({ pairId }) => pairId)).toEqual([enabledPair.id]);
  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual({});
});
