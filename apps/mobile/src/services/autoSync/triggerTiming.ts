import type { Settings } from '@pairfold/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import type { BackgroundConstraints } from '../../ports/backgroundScheduler';
import type { ServiceContext } from '../serviceContext';

const MIN_TRIGGER_DELAY_MS = 10_000;

export function getConstraints({ wifiOnly, chargingOnly }: Settings): BackgroundConstraints {
  return { requiresUnmeteredNetwork: wifiOnly, requiresCharging: chargingOnly };
}

/** Zero once the interval since the start of the previous cycle has passed. */
export function getRemainingIntervalMs({ stores, persisted }: ServiceContext): number {
  const { intervalMinutes, lastAutoRunAt } = stores.configuration.getState().settings;
  const { unfinishedCycle } = persisted.background.store.getState();
  const previousStart = unfinishedCycle?.startedAt ?? lastAutoRunAt;
  const elapsedMs = previousStart === null ? Infinity : Date.now() - Date.parse(previousStart);
  // A negative elapsedMs means that the clock was set back, which must not suspend Auto Sync.
  return elapsedMs < 0 ? 0 : Math.max(intervalMinutes * millisecondsInMinute - elapsedMs, 0);
}

/** Adds one trigger: soon for an unfinished cycle, and otherwise when the next cycle is due. */
export async function scheduleNextTrigger(
  context: ServiceContext,
  minDelayMs = MIN_TRIGGER_DELAY_MS,
): Promise<void> {
  const { settings } = context.stores.configuration.getState();
  const { unfinishedCycle } = context.persisted.background.store.getState();
  if (settings.autoSync) {
    await context.backgroundScheduler.scheduleSingleTask(
      Math.max(unfinishedCycle ? 0 : getRemainingIntervalMs(context), minDelayMs),
      getConstraints(settings),
    );
  }
}
