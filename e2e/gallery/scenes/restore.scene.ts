import { defineScene, type SceneDriver } from '../defineScene';

async function openRestore(app: SceneDriver): Promise<void> {
  await app.pressControl('tab', 'Settings');
  await app.pressControl('button', 'Restore configuration');
}

async function openLatestBackup(app: SceneDriver): Promise<void> {
  await openRestore(app);
  await app.pressControl('button', 'Latest');
}

defineScene('restore-loading', {
  setUp: ({ fakes, waitForever }) => {
    fakes.driveStore.hooks.beforeCall = waitForever;
  },
  runSteps: openRestore,
  expectedText: 'Backups on your drive',
});

defineScene('restore-list', {
  setUp: ({ sample }) => sample.createBackups(),
  runSteps: openRestore,
  expectedText: 'Latest',
  formats: ['default', 'small-es'],
});

defineScene('restore-none', { runSteps: openRestore, expectedText: 'No backups yet' });

defineScene('restore-offline', {
  setUp: ({ fakes }) => fakes.networkMonitor.setStatus('offline'),
  runSteps: openRestore,
  expectedText: 'Connect to the internet',
});

defineScene('restore-confirmation', {
  setUp: ({ sample }) => sample.createBackups(),
  runSteps: openLatestBackup,
  expectedText: 'Restore this backup?',
});

defineScene('restore-type-warning', {
  setUp: ({ sample }) => sample.createRestrictedBackup(),
  runSteps: openLatestBackup,
  expectedText: 'is on an SD card',
  formats: ['default', 'small-es'],
});

defineScene('restore-unreadable', {
  setUp: ({ sample }) => sample.createBackups(),
  runSteps: async (app) => {
    await openRestore(app);
    await app.pressControl('button', 'Dec 12');
  },
  expectedText: 'cut short or damaged',
});

defineScene('restore-done', {
  setUp: ({ sample }) => sample.createBackups(),
  runSteps: async (app) => {
    await openLatestBackup(app);
    await app.pressControl('button', /^Restore$/);
  },
  expectedText: 'Configuration restored',
});
