import { defineScene } from '../defineScene';
import { pressButtons } from '../pressButtons';

defineScene('local-picker-loading', {
  setUp: ({ services, waitForever }) => {
    services.localDirectories.listDirectory = waitForever;
  },
  runSteps: (app) => pressButtons(app, 'Add folder'),
  expectedText: 'Choose a phone folder',
});

defineScene('local-picker-list', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: (app) => pressButtons(app, 'Add folder'),
  expectedText: 'Select “Internal storage”',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('local-picker-long-names', {
  setUp: async ({ sample }) => {
    await sample.addLongNamedPair();
  },
  runSteps: (app) => pressButtons(app, 'Apuntes', 'Edit'),
  expectedText: 'Planos',
  formats: ['default', 'small-es'],
});

defineScene('local-picker-no-subfolders', {
  runSteps: (app) => pressButtons(app, 'Add folder', 'DCIM', 'Camera'),
  expectedText: 'No subfolders',
  formats: ['default', 'small-es'],
});

defineScene('local-picker-unreadable', {
  setUp: ({ fakes, sample }) => {
    fakes.fileSystem.faults.unreadablePaths = [sample.getLocalPath('Recordings')];
  },
  runSteps: (app) => pressButtons(app, 'Add folder', 'Recordings'),
  expectedText: 'This folder can’t be opened',
});

defineScene('local-picker-permission-request', {
  setUp: async ({ fakes, services }) => {
    fakes.storageAccess.isPermissionGranted = false;
    await services.device.refreshStatus();
  },
  runSteps: (app) => pressButtons(app, 'Add folder'),
  expectedText: 'Let Pairfold see your folders',
});

defineScene('local-picker-permission-denied', {
  setUp: async ({ fakes, services }) => {
    fakes.storageAccess.isPermissionGranted = false;
    fakes.storageAccess.grantsPermissionOnRequest = false;
    await services.device.refreshStatus();
  },
  runSteps: (app) => pressButtons(app, 'Add folder', 'Continue'),
  expectedText: 'Grant access',
  formats: ['default', 'small-es'],
});

defineScene('local-picker-sd-card', {
  setUp: async ({ fakes, services }) => {
    fakes.storageAccess.isSdCardMounted = true;
    await services.device.refreshStatus();
  },
  runSteps: async (app) => {
    await pressButtons(app, 'Add folder');
    await app.pressControl('radio', 'SD card');
  },
  expectedText: 'Select “SD card”',
});

defineScene('local-picker-no-sd-card', {
  runSteps: async (app) => {
    await pressButtons(app, 'Add folder');
    await app.pressControl('radio', 'SD card');
  },
  expectedText: 'No SD card',
});

defineScene('local-picker-system', {
  runSteps: async (app) => {
    await pressButtons(app, 'Add folder');
    await app.pressControl('radio', 'System');
  },
  expectedText: 'system/fonts',
});

defineScene('local-picker-new-folder', {
  runSteps: async (app) => {
    await pressButtons(app, 'Add folder', 'Documents', 'New folder');
    await app.fillField('Folder name', 'Receipts');
  },
  expectedText: 'In Documents',
});
