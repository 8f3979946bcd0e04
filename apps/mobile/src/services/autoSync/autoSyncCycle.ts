import type { IsoDateTime } from '@pairfold/domain';

import type { AutoSyncCycle } from '../../stores/backgroundStore';
import { listSyncablePairs } from '../pairs/pairRecords';
import type { SyncQueue } from '../queue/syncQueue';
import type { ServiceContext } from '../serviceContext';
import { getConstraints } from './autoSyncSchedule';

const MS_PER_MINUTE = 60_000;
/** Also the minimum for any single task: the scheduler drops one that starts within a second. */
export const CONTINUATION_DELAY_MS = 10_000;

/** Zero once the interval since the start of the previous cycle has passed. */
function getRemainingIntervalMs({ stores, persisted }: ServiceContext): number {
  const { intervalMinutes, lastAutoRunAt } = stores.configuration.getState().settings;
  const { unfinishedCycle } = persisted.background.store.getState();
  const previousStart = unfinishedCycle?.startedAt ?? lastAutoRunAt;
  const elapsedMs = previousStart === null ? Infinity : Date.now() - Date.parse(previousStart);
  // A negative elapsedMs means that the clock was set back, which must not suspend Auto Sync.
  return elapsedMs < 0 ? 0 : Math.max(intervalMinutes * MS_PER_MINUTE - elapsedMs, 0);
}

/** Least recently started first, so that pairs which fill every window cannot starve the rest. */
function sortByLatestRun({ stores }: ServiceContext, pairIds: string[]): string[] {
  const oldestFirstRuns = stores.history.getState().runs.toReversed();
  const runIndexes = new Map(oldestFirstRuns.map(({ pairId }, index) => [pairId, index]));
  return [...pairIds].sort(
    (first, second) => (runIndexes.get(first) ?? -1) - (runIndexes.get(second) ?? -1),
  );
}

async function scheduleTrigger(context: ServiceContext, delayMs: number): Promise<void> {
  const { settings } = context.stores.configuration.getState();
  if (settings.autoSync) {
    await context.backgroundScheduler.scheduleSingleTask(
      Math.max(delayMs, CONTINUATION_DELAY_MS),
      getConstraints(settings),
    );
  }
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
  await Promise.all(
    remainingPairIds.map(async (pairId) => {
      if ((await queue.enqueuePair(pairId, { trigger: 'auto' })) === 'ended') {
        remainingPairIds = remainingPairIds.filter((id) => id !== pairId);
        saveCycle(context, startedAt, remainingPairIds);
      }
    }),
  );
  if (remainingPairIds.length > 0) {
    await scheduleTrigger(context, CONTINUATION_DELAY_MS);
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
    await scheduleTrigger(context, remainingIntervalMs);
  }
  await persisted.flushWrites();
}
