import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { QuotaExceededError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import { actAndFlush, pressButton, pressControl } from '../../../__tests__/support/interactions';
import {
  addConflictingPair,
  addPairWithHeldDeletions,
  selectDirectory,
  signInToSecondAccount,
} from '../../../__tests__/support/scenarios';
import {
  addPair,
  createTestApp,
  getPairs,
  renderApp,
  runSync,
} from '../../../__tests__/support/testApp';

async function openNotesDetail(app) {
  await renderApp(app);
  await pressButton('Notes');
}

async function openFailedPair(injectFault) {
  const app = await createTestApp();
  const pair = await addPair(app, { localFiles: { 'a.md': 'content' } });
  await injectFault(app, pair);
  await app.services.device.refreshStatus();
  await runSync(app, pair);
  await openNotesDetail(app);
  return app;
}

test('a missing permission offers "Grant access", and syncs once it is granted', async () => {
  const app = await openFailedPair(({ storageAccess }) => {
    storageAccess.isPermissionGranted = false;
  });
  expect(screen.getByText(/^Storage access is off/)).toBeOnTheScreen();

  await pressButton('Grant access');

  expect(app.driveStore.files.readTexts('Notes')).toEqual({ 'a.md': 'content' });
});

test('a permission that is granted in the settings after a denial also starts a sync', async () => {
  const app = await openFailedPair(({ storageAccess }) => {
    storageAccess.isPermissionGranted = false;
    storageAccess.grantsPermissionOnRequest = false;
  });
  await pressButton('Grant access');
  await pressButton('Grant access');

  app.storageAccess.isPermissionGranted = true;
  await actAndFlush(() => app.appLifecycle.setForeground(true));

  expect(app.driveStore.files.readTexts('Notes')).toEqual({ 'a.md': 'content' });
});

test('a missing local root offers to choose another directory', async () => {
  await openFailedPair(({ fileSystem }, pair) => fileSystem.files.removePath(pair.localUri));

  await pressButton('Choose folder');

  expect(screen.getByRole('heading', { name: 'Choose a phone folder' })).toBeOnTheScreen();
});

test('Reselect replaces a missing remote root and clears the error', async () => {
  const app = await openFailedPair(({ driveStore }) => driveStore.files.trashPath('Notes'));
  app.driveStore.files.createDirectory('Archive');

  await pressButton('Reselect');
  await selectDirectory('Archive');
  await pressButton('Save');

  expect(getPairs(app)).toMatchObject([
    { remotePath: '/Archive', syncType: 'two_way_confirm', status: 'idle' },
  ]);
});

test('the pair of another account offers Reselect instead of a sync', async () => {
  await openFailedPair(signInToSecondAccount);

  expect(screen.getByRole('button', { name: 'Reselect' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
});

test('a change of the sync type does not assign the pair to another account', async () => {
  const app = await openFailedPair(signInToSecondAccount);
  await pressButton('More options');
  await pressButton('Change sync type');

  await pressControl('radio', 'Upload only');
  await pressButton('Save');

  expect(getPairs(app)).toMatchObject([{ syncType: 'upload_only', lastError: 'account_mismatch' }]);
});

test('the pair of another account asks no question that it could not act on', async () => {
  const app = await createTestApp();
  await addPairWithHeldDeletions(app);
  await signInToSecondAccount(app);

  await openNotesDetail(app);

  expect(screen.queryByRole('button', { name: 'Review deletions' })).not.toBeOnTheScreen();
});

test('a full drive offers Retry', async () => {
  const app = await openFailedPair(({ driveStore }) =>
    driveStore.failNext(new QuotaExceededError('Quota exceeded'), { method: 'upload' }),
  );
  expect(screen.getByText(/^Uploads have stopped/)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(app.driveStore.files.readTexts('Notes')).toEqual({ 'a.md': 'content' });
});

test('a full device leads to Recently deleted', async () => {
  await openFailedPair(({ driveStore, fileSystem }) => {
    driveStore.files.writeFile('Notes/video.mp4', generateContent(2e9));
    fileSystem.setFreeSpace(1e9);
  });

  await pressButton('Recently deleted');

  expect(screen.getByRole('heading', { name: 'Recently deleted' })).toBeOnTheScreen();
});

test('"Resolve conflicts" asks a skipped conflict again', async () => {
  const app = await createTestApp();
  await runSync(app, await addConflictingPair(app));
  app.services.decisions.dismissConflicts();
  await openNotesDetail(app);

  await pressButton('Resolve conflicts');

  expect(screen.getByRole('heading', { name: 'Changed in both places' })).toBeOnTheScreen();
});

test('"Review deletions" lists the held deletions', async () => {
  const app = await createTestApp();
  await addPairWithHeldDeletions(app);
  await openNotesDetail(app);

  await pressButton('Review deletions');

  expect(screen.getByRole('heading', { name: 'Review deletions' })).toBeOnTheScreen();
});
