import { defineScene, type SceneDriver } from '../defineScene';

async function openRecentlyDeleted(app: SceneDriver): Promise<void> {
  await app.pressControl('tab', 'Activity');
  await app.pressControl('button', 'Recently deleted');
}

defineScene('recently-deleted-empty', {
  runSteps: openRecentlyDeleted,
  expectedText: 'No deleted files',
});

defineScene('recently-deleted-list', {
  setUp: ({ sample }) => sample.createTrashEntries(),
  runSteps: openRecentlyDeleted,
  expectedText: 'Budget.xlsx',
  formats: ['default', 'small-es'],
});

defineScene('recently-deleted-restored', {
  setUp: ({ sample }) => sample.createTrashEntries(),
  runSteps: async (app) => {
    await openRecentlyDeleted(app);
    await app.pressControl('button', 'Restore Budget.xlsx');
  },
  expectedText: 'Restored to',
});

defineScene('recently-deleted-restore-all-confirmation', {
  setUp: ({ sample }) => sample.createTrashEntries(),
  runSteps: async (app) => {
    await openRecentlyDeleted(app);
    await app.pressControl('button', 'Restore all 3 files');
  },
  expectedText: 'No file is overwritten',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('recently-deleted-empty-confirmation', {
  setUp: ({ sample }) => sample.createTrashEntries(),
  runSteps: async (app) => {
    await openRecentlyDeleted(app);
    await app.pressControl('button', /^Empty$/);
  },
  expectedText: 'deleted for good',
  formats: ['default', 'small-es'],
});
