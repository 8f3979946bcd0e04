import { SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { screen } from '@testing-library/react-native';

import {
  actAndFlush,
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from '../../../__tests__/support/interactions';
import { addCameraPair } from '../../../__tests__/support/scenarios';
import { createTestApp, getLocalPath, renderApp } from '../../../__tests__/support/testApp';

async function openLocalPicker(storageState = {}) {
  const app = await createTestApp({
    prepareFakes: ({ storageAccess }) => Object.assign(storageAccess, storageState),
  });
  await addCameraPair(app);
  app.fileSystem.files.createDirectory(getLocalPath('DCIM/Scans'));
  app.fileSystem.files.createDirectory(`${SD_CARD_PATH}/Photos`);
  await renderApp(app);
  await pressButton('Add folder');
  return app;
}

function getSelectButton() {
  return screen.getByRole('button', { name: /^Select/ });
}

describe('browsing', () => {
  test.each([
    ['Parent', () => pressButton('Parent')],
    ['the back button', pressHardwareBack],
  ])('%s moves up one level', async (_controlName, moveUp) => {
    await openLocalPicker();
    await pressButton('DCIM');
    await pressButton('Camera');

    await moveUp();

    expect(getSelectButton()).toHaveAccessibleName('Select “DCIM”');
  });

  test('the back button leaves the picker at the storage root', async () => {
    await openLocalPicker();
    expect(screen.getByRole('button', { name: 'Parent' })).toBeDisabled();

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
  });

  test('marks only the directory that already has a pair', async () => {
    await openLocalPicker();

    await pressButton('DCIM');

    expect(screen.getByRole('button', { name: 'Synced' })).toHaveTextContent(/^Camera/);
  });

  test('a directory without subdirectories shows its file count and can be selected', async () => {
    await openLocalPicker();
    await pressButton('DCIM');

    await pressButton('Camera');

    expect(screen.getByText(/holds 3 files/)).toBeOnTheScreen();
    expect(getSelectButton()).toBeEnabled();
  });

  test('an unreadable directory cannot be selected', async () => {
    const app = await openLocalPicker();
    app.fileSystem.faults.unreadablePaths = [getLocalPath('DCIM')];

    await pressButton('DCIM');

    expect(screen.getByRole('heading', { name: 'This folder can’t be opened' })).toBeOnTheScreen();
    expect(getSelectButton()).toBeDisabled();
  });

  test('only the first rows of 10,000 directories are mounted', async () => {
    const app = await openLocalPicker();
    for (let index = 0; index < 10_000; index++) {
      app.fileSystem.files.createDirectory(getLocalPath(`DCIM/Album ${index}`));
    }

    await pressButton('DCIM');

    expect(screen.getAllByText(/^Album/).length).toBeLessThan(50);
  });
});

describe('storage switcher', () => {
  test('"Check again" finds a newly inserted SD card', async () => {
    const app = await openLocalPicker();
    await pressControl('radio', 'SD card');
    expect(screen.getByRole('heading', { name: 'No SD card' })).toBeOnTheScreen();

    app.storageAccess.isSdCardMounted = true;
    await pressButton('Check again');

    expect(screen.getByRole('button', { name: 'Photos' })).toBeOnTheScreen();
  });

  test('an SD card that is removed while open can no longer be selected', async () => {
    const app = await openLocalPicker({ isSdCardMounted: true });
    await pressControl('radio', 'SD card');
    await pressButton('Photos');

    app.storageAccess.isSdCardMounted = false;
    await actAndFlush(() => app.appLifecycle.setForeground(true));

    expect(screen.getByRole('heading', { name: 'No SD card' })).toBeOnTheScreen();
    expect(getSelectButton()).toBeDisabled();
  });

  test('a system directory can be selected, and the list of them cannot', async () => {
    await openLocalPicker();
    await pressControl('radio', 'System');
    expect(getSelectButton()).toBeDisabled();

    await pressButton('system/fonts');

    expect(getSelectButton()).toHaveAccessibleName('Select “fonts”');
  });

  test('read-only storage offers no new directory', async () => {
    await openLocalPicker({ isSdCardMounted: true });

    await pressControl('radio', 'SD card');

    expect(screen.queryByRole('button', { name: 'New folder' })).not.toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('a granted request opens primary storage', async () => {
    await openLocalPicker({ isPermissionGranted: false });

    await pressButton('Continue');

    expect(getSelectButton()).toHaveAccessibleName('Select “Internal storage”');
  });

  test('after a denial, "Grant access" opens the system settings', async () => {
    const app = await openLocalPicker({
      isPermissionGranted: false,
      grantsPermissionOnRequest: false,
    });
    await pressButton('Continue');

    await pressButton('Grant access');

    expect(app.storageAccess.settingsOpenCount).toBe(1);
  });

  test('a permission granted in the system settings is noticed on return', async () => {
    const app = await openLocalPicker({
      isPermissionGranted: false,
      grantsPermissionOnRequest: false,
    });
    await pressButton('Continue');

    app.storageAccess.isPermissionGranted = true;
    await actAndFlush(() => app.appLifecycle.setForeground(true));

    expect(screen.getByRole('button', { name: 'DCIM' })).toBeOnTheScreen();
  });
});

describe('new directory', () => {
  test('is created and opened', async () => {
    const app = await openLocalPicker();
    await pressButton('New folder');

    await typeText('Folder name', 'Receipts');
    await pressButton('Create');

    expect(app.fileSystem.files.getStat(getLocalPath('Receipts'))).toMatchObject({
      type: 'directory',
    });
    expect(getSelectButton()).toHaveAccessibleName('Select “Receipts”');
  });

  test.each([
    ['a reserved character', 'Trip: Rome', /on this phone can’t contain/],
    ['only dots', '..', /can’t use that name/],
    ['more than 255 bytes', '照'.repeat(86), /can’t use that name/],
  ])('rejects a name with %s', async (_description, name, expectedError) => {
    await openLocalPicker();
    await pressButton('New folder');

    await typeText('Folder name', name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });
});
