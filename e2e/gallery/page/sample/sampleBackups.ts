import { SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { BACKUP_FORMAT_VERSION } from '@pairfold/domain';

import { MINUTES_PER_DAY, type SampleEnvironment } from './sampleEnvironment';
import type { SamplePairs } from './samplePairs';

export interface SampleBackups {
  /** Adds the three pairs, a truncated backup from December and two readable ones. */
  createBackups(): Promise<void>;
  /** Writes a backup in which a directory on the SD card has a two-way type. */
  createRestrictedBackup(): Promise<void>;
}

export function createSampleBackups(
  { services, fakes, setMinutesAgo }: SampleEnvironment,
  sample: SamplePairs,
): SampleBackups {
  return {
    async createBackups() {
      await sample.addPairs();
      await setMinutesAgo(29 * MINUTES_PER_DAY - 369);
      await fakes.driveStore.writeBackup('{ "version": 1, "pairs": [');
      for (const minutesAgo of [7 * MINUTES_PER_DAY + 317, 30]) {
        await setMinutesAgo(minutesAgo);
        await services.configBackup.createBackup();
      }
    },
    async createRestrictedBackup() {
      fakes.storageAccess.isSdCardMounted = true;
      const pair = await sample.addPair(`${SD_CARD_PATH}/Photos`, '/Photos', 'upload_only');
      const backup = {
        version: BACKUP_FORMAT_VERSION,
        createdAt: new Date().toISOString(),
        settings: services.stores.configuration.getState().settings,
        pairs: [{ ...pair, syncType: 'two_way_confirm' }],
      };
      await fakes.driveStore.writeBackup(JSON.stringify(backup));
    },
  };
}
