import type { AppDriver } from '../../browser/appDriver';
import { defineScene } from '../defineScene';
import { pressButtons } from '../pressButtons';

function openRemotePicker(app: AppDriver): Promise<void> {
  return pressButtons(app, 'Add folder', 'DCIM', 'Select “DCIM”');
}

async function enterDirectoryName(app: AppDriver, name: string): Promise<void> {
  await openRemotePicker(app);
  await app.waitForText('Select “My Drive”');
  await pressButtons(app, 'New folder');
  await app.fillField('Folder name', name);
}

async function submitDirectoryName(app: AppDriver, name: string): Promise<void> {
  await enterDirectoryName(app, name);
  await pressButtons(app, 'Create');
}

defineScene('remote-picker-loading', {
  setUp: ({ fakes, waitForever }) => {
    fakes.driveStore.hooks.beforeCall = waitForever;
  },
  runSteps: openRemotePicker,
  expectedText: 'Choose a drive folder',
});

defineScene('remote-picker-list', {
  runSteps: openRemotePicker,
  expectedText: 'Family photos',
  formats: ['default', 'small-es'],
});

defineScene('remote-picker-empty', {
  runSteps: (app) => submitDirectoryName(app, 'Phone Camera'),
  expectedText: 'This folder is empty',
});

defineScene('remote-picker-offline', {
  setUp: ({ fakes }) => fakes.networkMonitor.setStatus('offline'),
  runSteps: openRemotePicker,
  expectedText: 'Drive unavailable – retry',
});

defineScene('remote-picker-new-folder-valid', {
  runSteps: (app) => enterDirectoryName(app, 'Phone Camera'),
  expectedText: 'In My Drive',
});

defineScene('remote-picker-new-folder-invalid', {
  runSteps: (app) => enterDirectoryName(app, 'Phone/Camera'),
  expectedText: 'can’t contain “/”',
  formats: ['default', 'small-es'],
});

defineScene('remote-picker-new-folder-name-taken', {
  runSteps: (app) => submitDirectoryName(app, 'Documents'),
  expectedText: 'already used here',
});

defineScene('remote-picker-new-folder-creating', {
  setUp: ({ services, waitForever }) => {
    services.drive.createDirectory = waitForever;
  },
  runSteps: (app) => submitDirectoryName(app, 'Phone Camera'),
  expectedText: 'In My Drive',
});

defineScene('remote-picker-new-folder-failed', {
  setUp: ({ fakes, domain }) =>
    fakes.driveStore.failNext(new domain.OfflineError('No route to host'), {
      method: 'createFolder',
    }),
  runSteps: (app) => submitDirectoryName(app, 'Phone Camera'),
  expectedText: 'Couldn’t create the folder',
});
