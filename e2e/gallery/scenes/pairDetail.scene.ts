import { defineScene } from '../defineScene';

defineScene('pair-detail-never-synced', {
  setUp: ({ sample }) => sample.addPairs(),
  runSteps: (app) => app.pressControl('button', 'Notes'),
  expectedText: 'Files appear here',
});

defineScene('pair-detail-syncing', {
  setUp: async ({ sample }) => {
    await sample.createSyncedPairs();
    await sample.startCameraUpload();
  },
  runSteps: (app) => app.pressControl('button', 'Camera'),
  expectedText: 'Preview next sync',
});

defineScene('pair-detail-success', {
  setUp: async ({ sample, services }) => {
    await sample.createWeekOfHistory();
    await services.pairs.updatePair(sample.getPair('Notes').id, {
      filters: { patterns: ['*.tmp', '*.bak'], maxFileSizeBytes: null, excludeHiddenFiles: true },
    });
  },
  runSteps: (app) => app.pressControl('button', 'Notes'),
  expectedText: 'Trip plan.md',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('pair-detail-long-names', {
  setUp: async ({ sample, services }) => {
    await sample.addLongNamedPair();
    await services.sync.syncAll();
  },
  runSteps: (app) => app.pressControl('button', 'Apuntes'),
  expectedText: 'Success',
  formats: ['default', 'small-es'],
});

defineScene('pair-detail-partial', {
  setUp: async ({ sample, services, fakes, domain }) => {
    await sample.createSyncedPairs();
    sample.writePhotos(5);
    const error = new domain.ForbiddenError('The upload is not permitted');
    fakes.driveStore.failNext(error, { method: 'upload', count: 2 });
    await services.sync.syncPair(sample.getPair('Camera').id);
  },
  runSteps: (app) => app.pressControl('button', 'Camera'),
  expectedText: 'Unsynced files',
});

defineScene('pair-detail-error', {
  setUp: async ({ sample, services, fakes }) => {
    await sample.createSyncedPairs();
    fakes.driveStore.files.trashPath('/Notes');
    await services.sync.syncAll();
  },
  runSteps: (app) => app.pressControl('button', 'Notes'),
  expectedText: 'are untouched',
  formats: ['default', 'small-es'],
});

defineScene('pair-detail-conflict-pending', {
  setUp: async ({ sample, services }) => {
    await sample.createConflicts(2);
    services.decisions.dismissConflicts();
  },
  runSteps: (app) => app.pressControl('button', 'Notes'),
  expectedText: 'Resolve conflicts',
});

defineScene('pair-detail-deletions-held', {
  setUp: ({ sample }) => sample.holdNotesDeletions(),
  runSteps: (app) => app.pressControl('button', 'Notes'),
  expectedText: 'Review deletions',
});
