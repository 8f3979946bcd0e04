import { defineScene } from '../defineScene';

defineScene('pair-list-empty', {
  expectedText: 'No folders yet',
  formats: ['default', 'small-es'],
});

defineScene('pair-list-never-synced', {
  setUp: async ({ sample }) => {
    await sample.addPair('DCIM/Camera', '/Phone Camera', 'upload_only');
  },
  expectedText: 'Not synced yet',
});

defineScene('pair-list-battery-offer', {
  setUp: async ({ sample, fakes, services }) => {
    await sample.addPair('DCIM/Camera', '/Phone Camera', 'upload_only');
    fakes.backgroundScheduler.hasBatteryRestriction = true;
    await services.device.refreshStatus();
  },
  runSteps: (app) => app.pressControl('button', 'Turn on'),
  expectedText: 'Keep Auto Sync on time',
});

defineScene('pair-list-long-names', {
  setUp: async ({ sample, services }) => {
    await sample.addLongNamedPair();
    await services.sync.syncAll();
  },
  expectedText: 'Up to date',
  formats: ['default', 'small-es'],
});

defineScene('pair-list-idle', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  expectedText: 'Up to date',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('pair-list-queued', {
  setUp: async ({ sample, fakes, waitForever }) => {
    await sample.createSyncedPairs();
    fakes.driveStore.hooks.beforeCall = waitForever;
  },
  runSteps: (app) => app.pressControl('button', /^Sync$/),
  expectedText: 'Queued',
});

defineScene('pair-list-scanning', {
  setUp: async ({ sample, fakes, services, waitForever }) => {
    await sample.createSyncedPairs();
    fakes.driveStore.hooks.beforeCall = waitForever;
    void services.sync.syncPair(sample.getPair('Notes').id);
  },
  expectedText: 'Checking for changes',
});

defineScene('pair-list-syncing', {
  setUp: async ({ sample }) => {
    await sample.createSyncedPairs();
    await sample.startCameraUpload();
  },
  expectedText: 'Uploading',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('pair-list-conflict-pending', {
  setUp: async ({ sample, services }) => {
    await sample.createConflicts(2);
    services.decisions.dismissConflicts();
  },
  expectedText: '2 conflicts need you',
});

defineScene('pair-list-deletions-held', {
  setUp: ({ sample }) => sample.holdNotesDeletions(),
  expectedText: 'deletions need you',
});

defineScene('pair-list-offline', {
  setUp: async ({ sample, fakes }) => {
    await sample.createSyncedPairs();
    fakes.networkMonitor.setStatus('offline');
  },
  runSteps: (app) => app.pressControl('button', /^Sync$/),
  expectedText: '3 folders need you',
});

defineScene('pair-list-waiting-for-wifi', {
  setUp: async ({ sample, fakes }) => {
    await sample.createSyncedPairs();
    fakes.networkMonitor.setStatus('metered');
  },
  runSteps: (app) => app.pressControl('button', /^Sync$/),
  expectedText: 'Sync anyway once',
  formats: ['default', 'small-es'],
});

defineScene('pair-list-permission-missing', {
  setUp: async ({ sample, fakes, services }) => {
    await sample.addPairs();
    fakes.storageAccess.isPermissionGranted = false;
    await services.device.refreshStatus();
  },
  expectedText: 'Grant access',
});

defineScene('pair-list-location-errors', {
  setUp: ({ sample }) =>
    sample.createFailedPairs([
      'local_root_inaccessible',
      'remote_root_missing',
      'account_mismatch',
    ]),
  expectedText: 'Folder not accessible',
});

defineScene('pair-list-drive-errors', {
  setUp: ({ sample }) =>
    sample.createFailedPairs(['drive_unavailable', 'unauthorized', 'drive_forbidden']),
  expectedText: 'Drive access expired',
});

defineScene('pair-list-storage-errors', {
  setUp: ({ sample }) => sample.createFailedPairs(['drive_full', 'unexpected', 'device_full']),
  expectedText: 'Your drive is full',
});

defineScene('pair-list-limit-errors', {
  setUp: ({ sample }) => sample.createFailedPairs(['item_limit_exceeded', 'depth_limit_exceeded']),
  expectedText: 'Too many files',
});

defineScene('pair-list-disabled', {
  setUp: async ({ sample, services }) => {
    await sample.createSyncedPairs();
    await services.pairs.updatePair(sample.getPair('Music').id, { syncType: 'disabled' });
  },
  expectedText: 'Not syncing',
});

defineScene('pair-list-auto-sync-overdue', {
  setUp: async ({ sample, services, setMinutesAgo }) => {
    await setMinutesAgo(30 * 60);
    await sample.addPairs();
    await services.sync.syncAll();
    await services.settings.updateSettings({ autoSync: true });
  },
  expectedText: 'Auto Sync has not completed for a day',
  formats: ['default', 'small-es'],
});

defineScene('pair-list-50-pairs', {
  setUp: async ({ sample, domain }) => {
    for (let index = 0; index < 50; index++) {
      const syncType = domain.SYNC_TYPES[index % domain.SYNC_TYPES.length] ?? 'upload_only';
      await sample.addPair(`Albums/Trip ${index + 1}`, `/Trips/${index + 1}`, syncType);
    }
  },
  expectedText: 'Trip 3',
});

defineScene('pair-list-ad-failed', {
  setUp: async ({ sample, services }) => {
    await sample.createSyncedPairs();
    services.AdSlot = () => null;
  },
  expectedText: 'Up to date',
});

defineScene('pair-list-long-press-menu', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: (app) => app.longPressControl('button', 'Camera'),
  expectedText: 'Sync this folder',
  formats: ['default', 'small-es'],
});

defineScene('pair-list-remove-confirmation', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: async (app) => {
    await app.longPressControl('button', 'Camera');
    await app.pressControl('button', 'Remove');
  },
  expectedText: 'Remove “Camera”?',
  formats: ['default', 'small-es'],
});
