import { defineScene, type SceneDriver } from '../defineScene';

async function openPreview(app: SceneDriver): Promise<void> {
  await app.pressControl('button', 'Notes');
  await app.pressControl('button', 'Preview next sync');
}

defineScene('sync-preview-loading', {
  setUp: async ({ sample, fakes, waitForever }) => {
    await sample.addPairs();
    fakes.driveStore.hooks.beforeCall = waitForever;
  },
  runSteps: openPreview,
  expectedText: 'Preview next sync',
});

defineScene('sync-preview-during-run', {
  setUp: async ({ sample, services, fakes, waitForever }) => {
    await sample.addPairs();
    fakes.driveStore.hooks.beforeCall = waitForever;
    void services.sync.syncPair(sample.getPair('Notes').id);
  },
  runSteps: openPreview,
  expectedText: 'The preview appears when this sync ends.',
});

defineScene('sync-preview-nothing-to-do', {
  setUp: ({ sample }) => sample.createSyncedPairs(),
  runSteps: openPreview,
  expectedText: 'Nothing to sync',
});

defineScene('sync-preview-changes', {
  setUp: async ({ sample, fakes }) => {
    await sample.createSyncedPairs();
    await sample.editNotesOnBothSides(1);
    sample.writeLocalFile('Documents/Notes/Work/Quarterly report, final version.pdf', 3_400_000);
    sample.writeLocalFile('Documents/Notes/Ideas.md', 7_100);
    sample.writeRemoteFile('/Notes/Receipts/February.pdf', 1_800_000);
    fakes.driveStore.files.trashPath('/Notes/Old draft.md');
    fakes.driveStore.files.movePath('/Notes/Recipes', '/Notes/Cooking');
  },
  runSteps: openPreview,
  expectedText: 'To upload',
  formats: ['default', 'small-es'],
});

defineScene('sync-preview-offline', {
  setUp: async ({ sample, fakes }) => {
    await sample.addPairs();
    fakes.networkMonitor.setStatus('offline');
  },
  runSteps: openPreview,
  expectedText: 'Connect to the internet',
});
