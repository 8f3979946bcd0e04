import { defineScene, type SceneDriver } from '../defineScene';

function waitUntilChoicesEnabled({ page }: SceneDriver): Promise<void> {
  return page.getByRole('button', { name: 'Keep local', disabled: false }).waitFor();
}

defineScene('conflict-one', {
  setUp: ({ sample }) => sample.createConflicts(1),
  runSteps: waitUntilChoicesEnabled,
  expectedText: 'Changed in both places',
});

defineScene('conflict-several', {
  setUp: ({ sample }) => sample.createConflicts(20),
  runSteps: async (app) => {
    await waitUntilChoicesEnabled(app);
    await app.pressControl('checkbox', 'Apply to all in this run');
  },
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
  runSteps: waitUntilChoicesEnabled,
  expectedText: 'Changed and deleted',
  formats: ['default', 'small-es'],
});
