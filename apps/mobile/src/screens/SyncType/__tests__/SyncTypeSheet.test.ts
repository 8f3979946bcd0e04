import { screen } from '@testing-library/react-native';

import {
  longPressButton,
  pressButton,
  pressControl,
} from '../../../__tests__/support/interactions';
import { addCameraPair, selectDirectory } from '../../../__tests__/support/scenarios';
import {
  createTestApp,
  getLocalPath,
  getPairs,
  renderApp,
} from '../../../__tests__/support/testApp';

async function renderCameraPair(options) {
  const app = await createTestApp();
  await addCameraPair(app, options);
  app.fileSystem.files.createDirectory(getLocalPath('Music'));
  app.driveStore.files.createDirectory('Archive');
  await renderApp(app);
  return app;
}

async function openSheet(localPath, remotePath) {
  const app = await renderCameraPair();
  await pressButton('Add folder');
  await selectDirectory(localPath);
  await selectDirectory(remotePath);
  return app;
}

test('primary storage offers six types, and starts with Upload only', async () => {
  await openSheet('Music', 'Archive');

  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(6);
  expect(screen.getByRole('radio', { name: 'Upload only' })).toBeChecked();
});

test('Cancel returns to the remote picker and saves nothing', async () => {
  const app = await openSheet('Music', 'Archive');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Select “Archive”' })).toBeOnTheScreen();
  expect(getPairs(app)).toHaveLength(1);
});

test('a duplicate pair cannot be saved', async () => {
  await openSheet('DCIM/Camera', 'Phone Camera');

  expect(screen.getByText(/already paired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['local', 'DCIM', 'Archive', /^This phone folder overlaps “Camera”/],
  ['remote', 'Music', 'Phone Camera', /^This drive folder overlaps the one that “Camera” uses/],
])('a %s overlap is saved after a warning', async (_side, localPath, remotePath, warning) => {
  const app = await openSheet(localPath, remotePath);
  expect(screen.getByText(warning)).toBeOnTheScreen();

  await pressButton('Save');

  expect(getPairs(app)).toHaveLength(2);
});

test('a failed save keeps the sheet open with the selection', async () => {
  const app = await openSheet('Music', 'Archive');
  await pressControl('radio', 'Download only');
  app.fileSystem.faults.noSpace = true;

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Download only' })).toBeChecked();
});

test('a change from a one-way type to a two-way type says what will be copied', async () => {
  await renderCameraPair();
  await longPressButton('Camera');
  await pressButton('Change sync type');

  await pressControl('radio', 'Two-way, confirm');

  expect(screen.getByText(/on only one side will be copied/)).toBeOnTheScreen();
});

test('a two-way pair that is moved to system storage needs a new type', async () => {
  await renderCameraPair({ syncType: 'two_way_confirm' });
  await longPressButton('Camera');
  await pressButton('Edit');

  await pressControl('radio', 'System');
  await pressButton('system/media');
  await pressButton('Select “media”');
  await pressButton('Select “Phone Camera”');

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
