import { defineScene, type SceneDriver } from '../defineScene';

async function openUnsyncedFiles(app: SceneDriver, pairName: string): Promise<void> {
  await app.pressControl('button', pairName);
  await app.pressControl('button', 'Unsynced files');
}

defineScene('unsynced-files-failed-skipped-and-missing', {
  setUp: async ({ sample, services, fakes, domain }) => {
    await sample.createSyncedPairs();
    for (const name of ['01 Low Tide.mp3', '02 Night Ferry.mp3']) {
      fakes.fileSystem.files.removePath(sample.getLocalPath(`Music/Harbour Lights/${name}`));
    }
    fakes.driveStore.files.createItem('/Media/Music/Set list', 'document');
    fakes.driveStore.files.createItem('/Media/Music/Shared albums', 'shortcut');
    sample.writeRemoteFile('/Media/Music/Ensayo general en el auditorio municipal.flac', 84e6);
    fakes.driveStore.failNext(new domain.ForbiddenError(''), { method: 'download' });
    await services.sync.syncPair(sample.getPair('Music').id);
  },
  runSteps: (app) => openUnsyncedFiles(app, 'Music'),
  expectedText: 'An online document has no file to download.',
  formats: ['default', 'small-es'],
});

defineScene('unsynced-files-empty', {
  setUp: async ({ sample, services, fakes }) => {
    await sample.createSyncedPairs();
    fakes.driveStore.files.trashPath('/Phone Camera/IMG_0201.jpg');
    await services.sync.syncAll();
  },
  runSteps: async (app) => {
    await openUnsyncedFiles(app, 'Camera');
    await app.pressControl('button', 'Upload: IMG_0201.jpg');
  },
  expectedText: 'No unsynced files',
});
