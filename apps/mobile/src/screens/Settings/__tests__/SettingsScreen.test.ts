import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { OfflineError, QuotaExceededError } from '@pairfold/domain';
import { screen } from '@testing-library/react-native';

import {
  actAndFlush,
  flushTimers,
  pressButton,
  pressControl,
} from '../../../__tests__/support/interactions';
import { addCameraPair, PHOTOS } from '../../../__tests__/support/scenarios';
import { createTestApp, getPairs, renderApp } from '../../../__tests__/support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openSettings() {
  await renderApp(app);
  await pressControl('tab', 'Settings');
}

function getSettings() {
  return app.services.stores.configuration.getState().settings;
}

describe('account', () => {
  test('shows the signed-in account with its drive quota', async () => {
    app.driveStore.files.writeFile('video.mp4', generateContent(41e9));

    await openSettings();

    expect(screen.getByText('test1@example.com')).toBeOnTheScreen();
    expect(screen.getByText('41 GB of 100 GB used on your drive')).toBeOnTheScreen();
  });

  test('loads the quota again on each visit', async () => {
    await openSettings();
    await pressControl('tab', 'Folders');
    app.driveStore.files.writeFile('video.mp4', generateContent(2e9));

    await pressControl('tab', 'Settings');

    expect(screen.getByText('2 GB of 100 GB used on your drive')).toBeOnTheScreen();
  });

  test('Retry loads a quota that was unavailable', async () => {
    app.driveStore.failNext(new OfflineError(), { method: 'getQuota' });
    await openSettings();
    expect(screen.getByText('Drive space unavailable')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('0 B of 100 GB used on your drive')).toBeOnTheScreen();
  });

  test('a confirmed sign-out opens the Account screen and keeps the pairs', async () => {
    const pair = await addCameraPair(app);
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Choose account' })).toBeOnTheScreen();
    expect(getPairs(app)).toEqual([pair]);
  });

  test('a cancelled sign-out keeps the session', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(screen.getByText('test1@example.com')).toBeOnTheScreen();
  });

  test('deleting the account removes its backend record and no file', async () => {
    const pair = await addCameraPair(app, { isSynced: true });
    await openSettings();
    expect(app.authClient.savedAccounts.size).toBe(1);

    await pressButton('Disconnect and delete account');
    await pressButton('Delete account');

    expect(screen.getByRole('button', { name: 'Choose account' })).toBeOnTheScreen();
    expect(app.authClient.savedAccounts.size).toBe(0);
    expect(app.fileSystem.files.readTexts(pair.localUri)).toEqual(PHOTOS);
    expect(app.driveStore.files.readTexts('Phone Camera')).toEqual(PHOTOS);
  });

  test('a failed account deletion is shown in the open dialog', async () => {
    app.authClient.errors.deleteAccount = new OfflineError();
    await openSettings();

    await pressButton('Disconnect and delete account');
    await pressButton('Delete account');

    expect(screen.getByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete account' })).not.toBeBusy();
  });
});

describe('sync settings', () => {
  test('the interval sheet offers six intervals and marks the current one', async () => {
    await openSettings();

    await pressButton('Auto Sync interval');

    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('1 hour');
  });

  test('selecting an interval saves it', async () => {
    await openSettings();

    await pressButton('Auto Sync interval');
    await pressControl('radio', '12 hours');

    expect(screen.getByRole('button', { name: '12 hours' })).toBeOnTheScreen();
    expect(getSettings().intervalMinutes).toBe(720);
  });

  test.each([
    ['Wi-Fi only', 'wifiOnly', false],
    ['Only while charging', 'chargingOnly', true],
  ])('the "%s" switch saves %s', async (name, settingName, expectedValue) => {
    await openSettings();

    await pressControl('switch', name);

    expect(screen.getByRole('switch', { name, checked: expectedValue })).toBeOnTheScreen();
    expect(getSettings()[settingName]).toBe(expectedValue);
  });

  test('a failed save is reported and leaves the switch unchanged', async () => {
    await openSettings();
    app.fileSystem.faults.noSpace = true;

    await pressControl('switch', 'Wi-Fi only');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Wi-Fi only' })).toBeChecked();
  });
});

describe('backup', () => {
  test('a finished backup shows its location and time', async () => {
    await openSettings();

    await pressButton('Backup configuration');

    expect(screen.getByText('Backup saved to “Pairfold Backups” on your drive.')).toBeOnTheScreen();
    expect(screen.getByText('Last backup: Today, 14:32')).toBeOnTheScreen();
  });

  test('a second press during a backup writes no second file', async () => {
    await openSettings();
    app.driveStore.faults.latencyMs = 5000;

    await pressButton('Backup configuration');
    await pressButton('Backing up…');
    await flushTimers(20_000);

    expect(Object.keys(app.driveStore.files.readTexts('Pairfold Backups'))).toHaveLength(1);
  });

  test('a failed backup names the cause', async () => {
    await openSettings();
    app.driveStore.failNext(new QuotaExceededError(), { method: 'writeBackup' });

    await pressButton('Backup configuration');

    expect(screen.getByText('Backup failed. Your drive is full. Tap to retry.')).toBeOnTheScreen();
  });

  test('another press repeats a failed backup', async () => {
    await openSettings();
    app.driveStore.failNext(new OfflineError(), { method: 'writeBackup' });
    await pressButton('Backup configuration');

    await pressButton(/Tap to retry/);

    expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
  });
});

describe('language', () => {
  test.each([
    ['Español', 'Ajustes', 'Carpetas'],
    ['简体中文', '设置', '文件夹'],
  ])('the %s override translates the app at once', async (label, expectedTitle, expectedTab) => {
    await openSettings();

    await pressButton('Language');
    await pressControl('radio', label);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: expectedTab })).toBeOnTheScreen();
  });

  test('an override also localises sizes', async () => {
    app.driveStore.files.writeFile('video.mp4', generateContent(41.5e9));
    await openSettings();

    await pressButton('Language');
    await pressControl('radio', 'Español');

    expect(screen.getByText('41,5 GB de 100 GB usados en tu unidad')).toBeOnTheScreen();
  });

  test('System returns from an override to the language of the device', async () => {
    await openSettings();
    await actAndFlush(() => app.services.settings.setLanguage('es'));

    await pressButton('Idioma');
    await pressControl('radio', 'Sistema');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
