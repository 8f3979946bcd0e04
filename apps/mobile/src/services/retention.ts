import { MS_PER_DAY } from '@pairfold/domain';

import { pruneRuns } from './queue/runHistory';
import type { ServiceContext } from './serviceContext';

/** Deletes expired runs and, at most once a day, log and trash entries. Never rejects. */
export async function pruneExpiredData(context: ServiceContext): Promise<void> {
  const { stores, persisted, errorLog, getEngine } = context;
  pruneRuns(stores);

  const { lastPrunedAt } = persisted.background.store.getState();
  if (lastPrunedAt !== null && Math.abs(Date.now() - Date.parse(lastPrunedAt)) < MS_PER_DAY) {
    return;
  }
  persisted.background.store.setState({ lastPrunedAt: new Date().toISOString() });
  for (const { id } of stores.configuration.getState().pairs) {
    await errorLog.runGuarded('pruneLog', async () => (await getEngine()).pruneLog(id));
  }
  await errorLog.runGuarded('pruneTrash', async () => (await getEngine()).trash.pruneEntries());
}
