import type { IsoDateTime } from '@pairfold/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import type { AutoSyncCycle } from '../../stores/backgroundStore';
import { listSyncablePairs } from '../pairs/pairRecords';
import type { SyncQueue } from '../queue/syncQueue';
import type { ServiceContext } from '../serviceContext';
import { getRemainingIntervalMs, scheduleNextTrigger } from './triggerTiming';

/** A carrier can mark cellular data as unmetered, so Android may fire this trigger without Wi-Fi. */
const WIFI_RETRY_DELAY_MS = 15 * millisecondsInMinute;

/** Least recently started first, so that pairs which fill every window cannot starve the rest. */
function sortByLatestRun({ stores }: ServiceContext, pairIds: string[]): string[] {
  const oldestFirstRuns = stores.history.getState().runs.toReversed();
  const runIndexes = new Map(oldestFirstRuns.map(({ pairId }, index) => [pairId, index]));
  return [...pairIds].sort(
    (first, second) => (runIndexes.get(first) ?? -1) - (runIndexes.get(second) ?? -1),
  );
}

function saveCycle(
  { stores, persisted }: ServiceContext,
  startedAt: IsoDateTime,
  pendingPairIds: string[],
): void {
  const isFinished = pendingPairIds.length === 0;
  persisted.background.store.setState({
    unfinishedCycle: isFinished ? null : { startedAt, pendingPairIds },
  });
  if (isFinished) {
    stores.configuration.setState(({ settings }) => ({
      settings: { ...settings, lastAutoRunAt: startedAt },
    }));
  }
}

async function runCycle(
  context: ServiceContext,
  queue: SyncQueue,
  { startedAt, pendingPairIds }: AutoSyncCycle,
): Promise<void> {
  let remainingPairIds = sortByLatestRun(context, pendingPairIds);
  saveCycle(context, startedAt, remainingPairIds);
  const outcomes = await Promise.all(
    remainingPairIds.map(async (pairId) => {
      const outcome = await queue.enqueuePair(pairId, { trigger: 'auto' });
      if (outcome === 'ended') {
        remainingPairIds = remainingPairIds.filter((id) => id !== pairId);
        saveCycle(context, startedAt, remainingPairIds);
      }
      return outcome;
    }),
  );

  if (outcomes.includes('deferred')) {
    await scheduleNextTrigger(context);
  } else if (outcomes.includes('waiting')) {
    await scheduleNextTrigger(context, WIFI_RETRY_DELAY_MS);
  }
}

/** Starts a cycle when the interval has passed, and otherwise continues an unfinished one. */
export async function runDueCycle(context: ServiceContext, queue: SyncQueue): Promise<void> {
  const { stores, persisted } = context;
  const { unfinishedCycle } = persisted.background.store.getState();
  const remainingIntervalMs = getRemainingIntervalMs(context);
  if (remainingIntervalMs === 0) {
    const pendingPairIds = listSyncablePairs(stores).map(({ id }) => id);
    await runCycle(context, queue, { startedAt: new Date().toISOString(), pendingPairIds });
  } else if (unfinishedCycle) {
    await runCycle(context, queue, unfinishedCycle);
  } else {
    // The periodic trigger can come early, and the next one can be almost two intervals away.
    await scheduleNextTrigger(context);
  }
  await persisted.flushWrites();
}
