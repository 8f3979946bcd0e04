import { MS_PER_DAY } from '@pairfold/domain';
import pLimit from 'p-limit';

import { listSyncablePairs } from '../pairs/pairRecords';
import type { ServiceContext } from '../serviceContext';
import { getConstraints, scheduleNextTrigger } from './triggerTiming';

export interface AutoSyncSchedule {
  /**
   * Makes the system's periodic task match the settings. The first call of a process always
   * registers, because a force stop removes the task. Never rejects; the next call retries.
   */
  applySchedule(): Promise<void>;
  isOverdue(): boolean;
}

export function createAutoSyncSchedule(context: ServiceContext): AutoSyncSchedule {
  const { stores, persisted, backgroundScheduler, errorLog } = context;
  const backgroundStore = persisted.background.store;
  const runExclusively = pLimit(1);
  let appliedScheduleKey: string | null = null;

  async function updateTask(): Promise<void> {
    const { settings } = stores.configuration.getState();
    const constraints = getConstraints(settings);
    const scheduleKey = JSON.stringify(
      settings.autoSync && [settings.intervalMinutes, constraints],
    );
    if (scheduleKey === appliedScheduleKey) {
      return;
    }
    if (settings.autoSync) {
      backgroundStore.setState(({ autoSyncEnabledAt }) => ({
        autoSyncEnabledAt: autoSyncEnabledAt ?? new Date().toISOString(),
      }));
      await backgroundScheduler.schedulePeriodicTask(settings.intervalMinutes, constraints);
      // Registering restarts the period, so frequent launches could postpone every cycle.
      await scheduleNextTrigger(context);
    } else {
      backgroundStore.setState({ autoSyncEnabledAt: null, unfinishedCycle: null });
      await backgroundScheduler.cancelTasks();
    }
    appliedScheduleKey = scheduleKey;
  }

  return {
    async applySchedule() {
      await runExclusively(() => errorLog.runGuarded('applySchedule', updateTask));
    },
    isOverdue() {
      const { autoSync, lastAutoRunAt } = stores.configuration.getState().settings;
      const knownTimes = [lastAutoRunAt, backgroundStore.getState().autoSyncEnabledAt].filter(
        (time) => time !== null,
      );
      return (
        autoSync &&
        listSyncablePairs(stores).length > 0 &&
        knownTimes.length > 0 &&
        knownTimes.every((time) => Date.now() - Date.parse(time) > MS_PER_DAY)
      );
    },
  };
}
