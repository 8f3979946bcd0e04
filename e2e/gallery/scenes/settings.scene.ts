import { defineScene, type SceneDriver } from '../defineScene';

async function pressSetting(app: SceneDriver, name: string): Promise<void> {
  await app.pressControl('tab', 'Settings');
  await app.waitForText('used on your drive');
  await app.pressControl('button', name);
}

defineScene('settings-list', {
  setUp: ({ sample }) => sample.createBackups(),
  runSteps: (app) => app.pressControl('tab', 'Settings'),
  expectedText: 'used on your drive',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('settings-interval-sheet', {
  runSteps: (app) => pressSetting(app, 'Auto Sync interval'),
  expectedText: '12 hours',
  formats: ['default', 'small-es'],
});

defineScene('settings-language-sheet', {
  runSteps: (app) => pressSetting(app, 'Language'),
  expectedText: 'Español',
});

defineScene('settings-backup-running', {
  setUp: ({ fakes, waitForever }) => {
    fakes.driveStore.hooks.beforeCall = ({ method }) =>
      method === 'writeBackup' ? waitForever() : Promise.resolve();
  },
  runSteps: (app) => pressSetting(app, 'Backup configuration'),
  expectedText: 'Backing up',
});

defineScene('settings-backup-done', {
  runSteps: (app) => pressSetting(app, 'Backup configuration'),
  expectedText: 'Backup saved',
});

defineScene('settings-backup-failed', {
  setUp: ({ fakes, domain }) =>
    fakes.driveStore.failNext(new domain.OfflineError(), { method: 'writeBackup' }),
  runSteps: async (app) => {
    await pressSetting(app, 'Backup configuration');
    await app.scrollToText(/^Pairfold \d/);
  },
  expectedText: 'Backup failed',
  formats: ['default', 'small-es'],
});

defineScene('settings-quota-unavailable', {
  setUp: ({ fakes }) => fakes.networkMonitor.setStatus('offline'),
  runSteps: (app) => app.pressControl('tab', 'Settings'),
  expectedText: 'Drive space unavailable',
});

defineScene('settings-sign-out-confirmation', {
  runSteps: (app) => pressSetting(app, 'Sign out'),
  expectedText: 'Sign out?',
});

defineScene('settings-delete-account-confirmation', {
  runSteps: (app) => pressSetting(app, 'Disconnect and delete account'),
  expectedText: 'Delete your Pairfold account?',
  formats: ['default', 'small-es'],
});
