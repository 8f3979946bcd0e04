import type { SyncErrorCode } from '@pairfold/domain';

import type { SampleEnvironment } from './sampleEnvironment';
import type { SamplePairs } from './samplePairs';
import type { SampleRuns } from './sampleRuns';

/** Each method starts with `createSyncedPairs`. */
export interface SamplePairStates {
  /** Leaves the Conflict sheet open for Notes. */
  createConflicts(conflictCount: number): Promise<void>;
  holdNotesDeletions(): Promise<void>;
  /** Assigns `errorCodes` to the pairs in order, without a run. */
  createFailedPairs(errorCodes: SyncErrorCode[]): Promise<void>;
}

export function createSamplePairStates(
  { services, fakes }: SampleEnvironment,
  sample: SamplePairs & SampleRuns,
): SamplePairStates {
  return {
    async createConflicts(conflictCount) {
      await sample.createSyncedPairs();
      await sample.editNotesOnBothSides(conflictCount);
      await services.sync.syncPair(sample.getPair('Notes').id);
    },
    async holdNotesDeletions() {
      await sample.createSyncedPairs();
      for (const name of ['Home', 'Recipes', 'Work']) {
        fakes.driveStore.files.trashPath(`/Notes/${name}`);
      }
      await services.sync.syncPair(sample.getPair('Notes').id);
    },
    async createFailedPairs(errorCodes) {
      await sample.createSyncedPairs();
      services.stores.configuration.setState(({ pairs }) => ({
        pairs: pairs.map((pair, index) => {
          const lastError = errorCodes[index];
          return lastError ? { ...pair, status: 'error', lastError } : pair;
        }),
      }));
    },
  };
}
