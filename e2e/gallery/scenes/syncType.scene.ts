import { defineScene } from '../defineScene';
import { pressButtons } from '../pressButtons';

defineScene('sync-type-six-options', {
  runSteps: (app) =>
    pressButtons(app, 'Add folder', 'Documents', 'Select “Documents”', 'Work', 'Select “Work”'),
  expectedText: 'How should it sync?',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('sync-type-restricted', {
  setUp: async ({ fakes, services }) => {
    fakes.storageAccess.isSdCardMounted = true;
    await services.device.refreshStatus();
  },
  runSteps: async (app) => {
    await pressButtons(app, 'Add folder');
    await app.pressControl('radio', 'SD card');
    await pressButtons(app, 'Photos', 'Select “Photos”', 'Family photos', 'Select “Family photos”');
  },
  expectedText: 'can only be uploaded',
  formats: ['default', 'small-es'],
});

defineScene('sync-type-duplicate-pair', {
  setUp: async ({ sample }) => {
    await sample.addPair('Documents', '/Work', 'upload_only');
  },
  runSteps: (app) =>
    pressButtons(app, 'Add folder', 'Documents', 'Select “Documents”', 'Work', 'Select “Work”'),
  expectedText: 'already paired',
});

defineScene('sync-type-nested-warning', {
  setUp: ({ sample }) => sample.addPairs(),
  runSteps: (app) =>
    pressButtons(app, 'Add folder', 'Documents', 'Select “Documents”', 'Work', 'Select “Work”'),
  expectedText: 'overlaps “Notes”',
});

defineScene('sync-type-change-to-two-way', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: async (app) => {
    await app.longPressControl('button', 'Camera');
    await pressButtons(app, 'Change sync type');
    await app.pressControl('radio', 'Two-way, confirm');
  },
  expectedText: 'on only one side will be copied',
});
