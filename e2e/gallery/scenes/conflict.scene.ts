import { defineScene } from '../defineScene';

defineScene('conflict-one', {
  setUp: ({ sample }) => sample.raiseConflicts(1),
  expectedText: 'Changed in both places',
});

defineScene('conflict-several', {
  setUp: ({ sample }) => sample.raiseConflicts(20),
  runSteps: (app) => app.pressControl('checkbox', 'Apply to all in this run'),
  expectedText: '1 of 20',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('conflict-deleted-on-one-side', {
  setUp: async ({ sample, services, fakes }) => {
    await sample.createSyncedPairs();
    sample.writeLocalFile('Documents/Notes/Ideas.md', 7100);
    fakes.driveStore.files.trashPath('/Notes/Ideas.md');
    await services.sync.syncAll();
  },
  expectedText: 'Changed and deleted',
  formats: ['default', 'small-es'],
});
