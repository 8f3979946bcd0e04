import { MS_PER_DAY } from '@pairfold/domain';

import { MAX_UNCHANGED_RUN_COUNT } from '../queue/runHistory';
import { shiftClock, waitForResult } from './support/fakeTime';
import {
  addSyncedPair,
  createApp,
  createFiles,
  listRuns,
  restartApp,
  syncAll,
} from './support/serviceFixture';

test.each([
  { ageInDays: 29, isKept: true },
  { ageInDays: 31, isKept: false },
])('runs, log and trash at $ageInDays days: isKept is $isKept', async ({ ageInDays, isKept }) => {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(2) });
  app.driveStore.files.trashPath('Notes/file-0.txt');
  await syncAll(app);

  shiftClock(ageInDays * MS_PER_DAY);
  await restartApp(app);
  await jest.advanceTimersByTimeAsync(100);

  const logEntries = await waitForResult(app.services.pairs.readLog(pair.id));
  const trashEntries = await waitForResult(app.services.trash.listEntries());
  const counts = [listRuns(app), logEntries, trashEntries].map(({ length }) => length);
  expect(counts).toEqual(isKept ? [2, 3, 1] : [0, 0, 0]);
});

test('runs without changes are capped, and an older run with changes stays', async () => {
  const app = await createApp();
  await addSyncedPair(app, { localFiles: createFiles(1) });
  await syncAll(app);
  const [unchangedRun, uploadRun] = listRuns(app);
  const unchangedRuns = Array.from({ length: MAX_UNCHANGED_RUN_COUNT + 5 }, (_, index) => ({
    ...unchangedRun,
    id: `run-${index}`,
  }));
  await app.stores.history.setState({ runs: [...unchangedRuns, uploadRun] });

  await restartApp(app);

  expect(listRuns(app)).toEqual([...unchangedRuns.slice(0, MAX_UNCHANGED_RUN_COUNT), uploadRun]);
});
