import { MS_PER_DAY } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import { actAndFlush, pressButton, pressControl } from '../../../__tests__/support/interactions';
import { addCameraPair, PHOTOS } from '../../../__tests__/support/scenarios';
import { createTestApp, renderApp } from '../../../__tests__/support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await addCameraPair(app);
  await actAndFlush(() => app.services.settings.updateSettings({ autoSync: true }));
});

async function openHelp() {
  await renderApp(app);
  await pressControl('tab', 'Settings');
  await pressButton('Help and sync check');
}

test('all five checks pass after an automatic run', async () => {
  await actAndFlush(() => app.backgroundScheduler.triggerTask());

  await openHelp();

  expect(screen.getAllByRole('img', { name: 'OK' })).toHaveLength(5);
  expect(screen.getByText('Last run: Today, 14:32')).toBeOnTheScreen();
});

test.each([
  ['Grant access: Storage access', () => (app.storageAccess.isPermissionGranted = false)],
  ['Turn on: Notifications', () => (app.notifier.isPermissionGranted = false)],
  ['Open settings: Battery', () => (app.backgroundScheduler.hasBatteryRestriction = true)],
  ['Allow mobile data: Network', () => app.networkMonitor.setStatus('metered')],
  ['Turn on: Auto Sync', () => app.services.settings.updateSettings({ autoSync: false })],
])('"%s" makes its failing check pass', async (fixLabel, causeFailure) => {
  await causeFailure();
  await openHelp();
  expect(screen.getByText('1 check needs you')).toBeOnTheScreen();

  await pressButton(fixLabel);

  expect(screen.getByText('Everything is ready to sync')).toBeOnTheScreen();
});

test('checking again while offline reports that nothing has changed', async () => {
  app.networkMonitor.setStatus('offline');
  await openHelp();

  await pressButton('Check again: Network');

  expect(screen.getByText(/^Still no connection/)).toBeOnTheScreen();
});

test('an overdue Auto Sync offers a manual run', async () => {
  jest.setSystemTime(Date.now() + 2 * MS_PER_DAY);
  await openHelp();
  expect(screen.getByText('Hasn’t finished in over a day')).toBeOnTheScreen();

  await pressButton('Sync now: Auto Sync');

  expect(screen.getByRole('tab', { name: 'Folders' })).toBeSelected();
  expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
});

test('a question expands to its answer', async () => {
  await openHelp();
  expect(screen.queryByText(/changed in both places/)).not.toBeOnTheScreen();

  await pressButton('What happens in a conflict?');

  expect(screen.getByRole('button', { name: 'What happens in a conflict?' })).toBeExpanded();
  expect(screen.getByText(/changed in both places/)).toBeOnTheScreen();
});

test('diagnostics go to the share sheet without the access token', async () => {
  await openHelp();

  await pressButton('Share diagnostics');

  const [{ text }] = app.shareSheet.sharedFiles;
  expect(text).toContain('upload_only');
  expect(text).not.toContain(app.authClient.issuedTokens[0]);
});

test('a failure of the share sheet is reported', async () => {
  jest.spyOn(app.shareSheet, 'shareTextFile').mockRejectedValue(new Error('No activity found'));
  await openHelp();

  await pressButton('Share diagnostics');

  expect(screen.getByText(/^Couldn’t share diagnostics/)).toBeOnTheScreen();
});
