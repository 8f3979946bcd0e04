import { MINUTES_PER_DAY, type SampleEnvironment } from './sampleEnvironment';
import type { SampleFiles } from './sampleFiles';
import type { SamplePairs } from './samplePairs';
import { waitUntil } from './waitUntil';

const CONFLICT_PATHS = ['Home/Budget.xlsx', 'Ideas.md', 'Reading list.md', 'Trip plan.md'];

const DAILY_CHANGES = [
  { daysAgo: 6, photoCount: 6, videoBytes: 180e6, albumBytes: 90e6 },
  { daysAgo: 5, photoCount: 9, videoBytes: 520e6, albumBytes: 40e6 },
  { daysAgo: 4, photoCount: 3, videoBytes: 110e6, albumBytes: 260e6 },
  { daysAgo: 3, photoCount: 14, videoBytes: 740e6, albumBytes: 120e6 },
  { daysAgo: 2, photoCount: 5, videoBytes: 230e6, albumBytes: 30e6 },
  { daysAgo: 1, photoCount: 11, videoBytes: 430e6, albumBytes: 310e6 },
];

/** Every state here results from real runs of the engine on the fakes. */
export interface SampleRuns {
  createSyncedPairs(): Promise<void>;
  createWeekOfHistory(): Promise<void>;
  /** The next run of Notes finds `conflictCount` conflicts. */
  editNotesOnBothSides(conflictCount: number): Promise<void>;
}

export function createSampleRuns(
  { services, fakes, setMinutesAgo }: SampleEnvironment,
  sample: SampleFiles & SamplePairs,
): SampleRuns {
  async function addAutoSyncedPairs(minutesAgo: number): Promise<void> {
    await setMinutesAgo(minutesAgo);
    await sample.addPairs();
    await services.settings.updateSettings({ autoSync: true });
  }

  async function runAutoSync(minutesAgo: number): Promise<void> {
    await setMinutesAgo(minutesAgo);
    await fakes.backgroundScheduler.triggerTask();
  }

  async function syncLatestChanges(): Promise<void> {
    await setMinutesAgo(20);
    sample.writePhotos(12);
    sample.writeLocalFile('Documents/Notes/Trip plan.md', 18_000);
    sample.writeRemoteFile('/Notes/Receipts/January.pdf', 2_100_000);
    await setMinutesAgo(4.5);
    await services.sync.syncAll();
    await setMinutesAgo(0);
  }

  async function editNotesOnBothSides(conflictCount: number): Promise<void> {
    const paths = Array.from(
      { length: conflictCount },
      (_, index) => CONFLICT_PATHS[index] ?? `Work/Week ${index}.md`,
    );
    await setMinutesAgo(17 * 60 - 8);
    paths.forEach((path) => sample.writeRemoteFile(`/Notes/${path}`, 46_000));
    await setMinutesAgo(87);
    paths.forEach((path) => sample.writeLocalFile(`Documents/Notes/${path}`, 48_000));
    await setMinutesAgo(0);
  }

  async function resolveOneConflict(minutesAgo: number): Promise<void> {
    const pairId = sample.getPair('Notes').id;
    await editNotesOnBothSides(1);
    await setMinutesAgo(minutesAgo);
    await services.sync.syncPair(pairId);
    services.decisions.answerConflict('keep_both', false);
    // `answerConflict` queues the follow-up run and does not return its promise.
    await waitUntil(() => sample.getPair('Notes').status === 'idle');
  }

  return {
    editNotesOnBothSides,
    async createSyncedPairs() {
      await addAutoSyncedPairs(55);
      await runAutoSync(50);
      await syncLatestChanges();
    },
    async createWeekOfHistory() {
      await addAutoSyncedPairs(7 * MINUTES_PER_DAY);
      for (const { daysAgo, photoCount, videoBytes, albumBytes } of DAILY_CHANGES) {
        const minutesAgo = daysAgo * MINUTES_PER_DAY - photoCount * 23;
        await setMinutesAgo(minutesAgo + 30);
        sample.writePhotos(photoCount);
        sample.writeLocalFile(`DCIM/Camera/VID_0${407 - daysAgo}.mp4`, videoBytes);
        sample.writeRemoteFile(`/Media/Music/Live/Concert ${7 - daysAgo}.flac`, albumBytes);
        await runAutoSync(minutesAgo);
      }
      for (const hoursAgo of [5, 4, 3]) {
        await runAutoSync(hoursAgo * 60);
      }
      fakes.driveStore.files.trashPath('/Notes/Old draft.md');
      fakes.driveStore.files.trashPath('/Notes/Work/Whiteboard.jpg');
      await runAutoSync(110);
      await resolveOneConflict(40);
      await syncLatestChanges();
    },
  };
}
