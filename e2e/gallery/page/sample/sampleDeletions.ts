import type { SyncSide } from '@pairfold/domain';

import { MINUTES_PER_DAY, type SampleEnvironment } from './sampleEnvironment';
import type { SampleFiles } from './sampleFiles';
import type { SamplePairs } from './samplePairs';

const SCAN_COUNT = 164;
const LONG_FILE_NAME = 'Contrato de arrendamiento firmado por ambas partes (copia).pdf';

export interface SampleDeletions {
  /** Deletes most of Notes on `deletedSide`, so that the next run holds the deletions. */
  createHeldDeletions(deletedSide: SyncSide): Promise<void>;
  /** Fills the local trash through runs on two days. */
  createTrashEntries(): Promise<void>;
}

export function createSampleDeletions(
  { services, fakes, setMinutesAgo }: SampleEnvironment,
  sample: SampleFiles & SamplePairs,
): SampleDeletions {
  async function addSyncedNotes(): Promise<void> {
    await setMinutesAgo(5 * MINUTES_PER_DAY);
    sample.writeLocalFile(`Documents/Notes/${LONG_FILE_NAME}`, 1_200_000);
    for (let scanNumber = 1; scanNumber <= SCAN_COUNT; scanNumber++) {
      const name = `Scan ${String(scanNumber).padStart(3, '0')}.jpg`;
      sample.writeLocalFile(`Documents/Notes/Archive/2025/${name}`, 350_000 + scanNumber * 1000);
    }
    await sample.addPair('Documents/Notes', '/Notes', 'two_way_download');
    await services.sync.syncAll();
  }

  async function syncDeletions(side: SyncSide, paths: string[], minutesAgo: number): Promise<void> {
    await setMinutesAgo(minutesAgo);
    for (const path of paths) {
      if (side === 'remote') {
        fakes.driveStore.files.trashPath(`/Notes/${path}`);
      } else {
        fakes.fileSystem.files.removePath(sample.getLocalPath(`Documents/Notes/${path}`));
      }
    }
    await services.sync.syncAll();
  }

  return {
    async createHeldDeletions(deletedSide) {
      await addSyncedNotes();
      await syncDeletions(deletedSide, ['Archive', 'Recipes', 'Ideas.md', LONG_FILE_NAME], 4);
    },
    async createTrashEntries() {
      await addSyncedNotes();
      const paths = ['Archive/2025/Scan 014.jpg', 'Archive/2025/Scan 015.jpg', 'Old draft.md'];
      await syncDeletions('remote', paths, 4 * MINUTES_PER_DAY);
      sample.writeLocalFile('Documents/Notes/Home/Budget.xlsx', 48_000);
      sample.writeRemoteFile('/Notes/Home/Budget.xlsx', 46_000);
      await syncDeletions('remote', [LONG_FILE_NAME], 4);
    },
  };
}
