import { ForbiddenError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../__tests__/support/interactions';
import { addCameraPair, addSlowCameraPair } from '../../../__tests__/support/scenarios';
import { createTestApp, renderApp } from '../../../__tests__/support/testApp';

async function openCameraDetail(addPair = addCameraPair) {
  const app = await createTestApp();
  await addPair(app);
  await renderApp(app);
  await pressButton('Camera');
  return app;
}

test('a new pair shows its paths, its type and an empty log', async () => {
  await openCameraDetail();

  expect(screen.getByText('DCIM/Camera')).toBeOnTheScreen();
  expect(screen.getByText('My Drive/Phone Camera')).toBeOnTheScreen();
  expect(screen.getByText('Upload only')).toBeOnTheScreen();
  expect(screen.getByText('Files appear here as they sync.')).toBeOnTheScreen();
});

test('"Sync now" updates the figures, the time and the log', async () => {
  await openCameraDetail();

  await pressButton('Sync now');

  expect(screen.getByLabelText('Files: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Size: 21 B')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last run: 3 changes')).toBeOnTheScreen();
  expect(screen.getByText('Last sync today, 14:32')).toBeOnTheScreen();
  expect(screen.getByText('IMG_1.jpg')).toBeOnTheScreen();
});

test('Retry loads the newest 50 log entries after a failed read', async () => {
  const app = await openCameraDetail(async (testApp) => {
    await addCameraPair(testApp, { isSynced: true });
    jest.spyOn(testApp.services.pairs, 'readLog').mockRejectedValueOnce(new Error('Read failed'));
  });

  await pressButton('Retry');

  expect(app.services.pairs.readLog).toHaveBeenLastCalledWith(expect.any(String), { limit: 50 });
  expect(screen.getByText('IMG_1.jpg')).toBeOnTheScreen();
});

test('a running pair shows its progress until it is stopped', async () => {
  await openCameraDetail(addSlowCameraPair);
  await pressButton('Sync now');
  expect(screen.getByText('Uploading VID_1.mp4')).toBeOnTheScreen();

  await pressButton('Stop');

  expect(screen.getByText('Stopped')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test.each(['Preview next sync', 'Skip files'])('"%s" opens its screen', async (name) => {
  await openCameraDetail();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('"Unsynced files" appears after a partial run, and lists the failed files', async () => {
  const app = await openCameraDetail();
  expect(screen.queryByRole('button', { name: 'Unsynced files' })).not.toBeOnTheScreen();
  app.driveStore.failNext(new ForbiddenError('Upload refused'), { method: 'upload', count: 2 });
  await pressButton('Sync now');

  await pressButton('Unsynced files');

  expect(screen.getAllByText(/^IMG_/)).toHaveLength(2);
});

test('"More options" opens the menu of the pair', async () => {
  await openCameraDetail();

  await pressButton('More options');

  expect(screen.getByRole('button', { name: 'Change sync type' })).toBeOnTheScreen();
});

test('a confirmed Remove returns to the pair list', async () => {
  await openCameraDetail();
  await pressButton('Remove');

  await pressButton('Remove');

  expect(screen.getByRole('heading', { name: 'No folders yet' })).toBeOnTheScreen();
});
