import { OfflineError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import {
  actAndFlush,
  flushTimers,
  pressButton,
  pressHardwareBack,
  typeText,
} from '../../../__tests__/support/interactions';
import { selectDirectory } from '../../../__tests__/support/scenarios';
import {
  createTestApp,
  getLocalPath,
  getPairs,
  renderApp,
} from '../../../__tests__/support/testApp';

async function openRemotePicker(prepareApp) {
  const app = await createTestApp();
  app.fileSystem.files.createDirectory(getLocalPath('DCIM'));
  app.driveStore.files.createDirectory('Media/Music');
  prepareApp?.(app);
  await renderApp(app);
  await pressButton('Add folder');
  await selectDirectory('DCIM');
  return app;
}

async function enterDirectoryName(name) {
  const app = await openRemotePicker();
  await pressButton('New folder');
  await typeText('Folder name', name);
  return app;
}

describe('browsing', () => {
  test('Select is disabled while the listing loads', async () => {
    await openRemotePicker(({ driveStore }) => (driveStore.faults.latencyMs = 10_000));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Select' })).toBeDisabled();
  });

  test('Retry lists the drive once the device is online', async () => {
    const app = await openRemotePicker(({ networkMonitor }) => networkMonitor.setStatus('offline'));
    expect(screen.getByRole('heading', { name: 'Drive unavailable – retry' })).toBeOnTheScreen();
    await actAndFlush(() => app.networkMonitor.setStatus('unmetered'));

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Media' })).toBeOnTheScreen();
  });

  test('the back button moves up, and then returns to the selected local directory', async () => {
    await openRemotePicker();
    await pressButton('Media');

    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Select “My Drive”' })).toBeOnTheScreen();
    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Select “DCIM”' })).toBeOnTheScreen();
  });

  test('a nested directory is saved with its path and its ancestors', async () => {
    const app = await openRemotePicker();

    await selectDirectory('Media/Music');
    await pressButton('Save');

    const { files, model } = app.driveStore;
    expect(getPairs(app)).toMatchObject([
      {
        remoteFolderId: files.getFile('Media/Music').id,
        remotePath: '/Media/Music',
        remoteAncestorIds: [model.rootId, files.getFile('Media').id],
      },
    ]);
  });
});

describe('new directory', () => {
  test.each([
    ['only spaces', '  ', 'Enter a name.'],
    ['a slash', 'Phone/Camera', 'A folder name can’t contain “/”.'],
    ['256 characters', 'a'.repeat(256), 'A folder name can have up to 255 characters.'],
  ])('rejects a name with %s', async (_description, name, expectedError) => {
    await enterDirectoryName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test.each([
    ['surrounding spaces', ' Trips ', 'Trips'],
    ['255 characters outside the BMP', '📷'.repeat(255), '📷'.repeat(255)],
    ['interpolation syntax', '{{name}} $t(common.save) $&', '{{name}} $t(common.save) $&'],
  ])('accepts a name with %s', async (_description, name, expectedName) => {
    const app = await enterDirectoryName(name);

    await pressButton('Create');

    expect(app.driveStore.files.getFile(expectedName)).toMatchObject({ type: 'directory' });
    expect(screen.getByRole('button', { name: `Select “${expectedName}”` })).toBeEnabled();
  });

  test('reports a name that is taken', async () => {
    await enterDirectoryName('media');

    await pressButton('Create');

    expect(screen.getByText('That name is already used here.')).toBeOnTheScreen();
  });

  test('a second press during a slow request creates no second directory', async () => {
    const app = await enterDirectoryName('Trips');
    app.driveStore.faults.latencyMs = 5000;
    await pressButton('Create');
    expect(screen.getByRole('button', { name: 'Create' })).toBeBusy();

    await pressButton('Create');
    await flushTimers(30_000);

    expect(app.driveStore.calls.filter(({ method }) => method === 'createFolder')).toHaveLength(1);
  });

  test('the back button during a slow request does not hide the new directory', async () => {
    const app = await enterDirectoryName('Trips');
    app.driveStore.faults.latencyMs = 2000;
    await pressButton('Create');

    await pressHardwareBack();
    await flushTimers(30_000);

    expect(screen.getByRole('button', { name: 'Select “Trips”' })).toBeEnabled();
  });

  test('a failed request keeps the name for another attempt', async () => {
    const app = await enterDirectoryName('Trips');
    app.driveStore.failNext(new OfflineError('No route to host'), { method: 'createFolder' });
    await pressButton('Create');
    expect(screen.getByText(/^Couldn’t create the folder/)).toBeOnTheScreen();

    await pressButton('Create');

    expect(screen.getByRole('button', { name: 'Select “Trips”' })).toBeEnabled();
  });
});
