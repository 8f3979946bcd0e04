import { fireEvent, screen } from '@testing-library/react-native';

import {
  flushTimers,
  longPressButton,
  pressButton,
  pressControl,
  pressHardwareBack,
} from '../../../__tests__/support/interactions';
import { addCameraPair, selectDirectory } from '../../../__tests__/support/scenarios';
import {
  addPair,
  createTestApp,
  getPairs,
  getRuns,
  renderApp,
} from '../../../__tests__/support/testApp';

async function openCameraMenu(options) {
  const app = await createTestApp();
  const pair = await addCameraPair(app, options);
  await addPair(app);
  await renderApp(app);
  await longPressButton('Camera');
  return { app, pair };
}

test('"Sync this folder" runs only that pair', async () => {
  const { app, pair } = await openCameraMenu();

  await pressButton('Sync this folder');

  expect(getRuns(app)).toMatchObject([{ pairId: pair.id, result: 'success' }]);
});

test('"Sync this folder" is disabled for a disabled pair', async () => {
  await openCameraMenu({ syncType: 'disabled' });

  expect(screen.getByRole('button', { name: 'Sync this folder' })).toBeDisabled();
});

test('Edit reopens the three steps with the values of the pair', async () => {
  await openCameraMenu({ syncType: 'download_only' });

  await pressButton('Edit');
  await pressButton('Select “Camera”');
  await pressButton('Select “Phone Camera”');

  expect(screen.getByRole('radio', { name: 'Download only' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Edit updates the pair instead of adding one', async () => {
  const { app, pair } = await openCameraMenu();
  app.driveStore.files.createDirectory('Archive');
  await pressButton('Edit');
  await pressButton('Select “Camera”');

  await pressButton('Parent');
  await selectDirectory('Archive');
  await pressButton('Save');

  expect(getPairs(app)).toMatchObject([
    { id: pair.id, remotePath: '/Archive' },
    { remotePath: '/Notes' },
  ]);
  expect(screen.getByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
});

test('"Change sync type" saves the selected type', async () => {
  await openCameraMenu();

  await pressButton('Change sync type');
  await pressControl('radio', 'Two-way, upload');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Two-way, upload/);
});

test('"View log" opens the log of the pair', async () => {
  await openCameraMenu({ isSynced: true });

  await pressButton('View log');

  expect(screen.getByText('IMG_1.jpg')).toBeOnTheScreen();
});

test('cancelling the confirmation of Remove keeps the pair', async () => {
  await openCameraMenu();
  await pressButton('Remove');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('a removal that cannot be saved is reported in the dialog', async () => {
  const { app } = await openCameraMenu();
  await pressButton('Remove');
  app.fileSystem.faults.noSpace = true;

  await pressButton('Remove');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(getPairs(app)).toHaveLength(2);
});

test('the back button closes the menu', async () => {
  await openCameraMenu();

  await pressHardwareBack();

  expect(screen.queryByRole('button', { name: 'Sync this folder' })).not.toBeOnTheScreen();
});

test.each([
  [20, 1],
  [120, 0],
])('dragging the handle down by %i dp leaves %i menus open', async (distance, expectedCount) => {
  await openCameraMenu();
  const handle = screen.getByTestId('sheet-handle');

  fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(handle, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
  await flushTimers();

  expect(screen.queryAllByRole('button', { name: 'Sync this folder' })).toHaveLength(expectedCount);
});

test('TalkBack opens the menu through an accessibility action', async () => {
  const app = await createTestApp();
  await addCameraPair(app);
  await renderApp(app);

  fireEvent(screen.getByRole('button', { name: 'Camera' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await flushTimers();

  expect(screen.getByRole('button', { name: 'Sync this folder' })).toBeOnTheScreen();
});
