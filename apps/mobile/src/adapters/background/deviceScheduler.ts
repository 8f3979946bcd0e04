import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

import NativePairfoldSystem from '../../../specs/NativePairfoldSystem';
import type {
  BackgroundConstraints,
  BackgroundScheduler,
  BackgroundTaskHandler,
} from '../../ports/backgroundScheduler';
import { isBatteryRestricted, openBatterySettings } from '../notifee/batterySettings';
import { createJobTracker } from './jobTracker';
import { registerWakeLockTask, runWithWakeLock } from './wakeLock';

/** The ID that the library gives the task of `configure`. */
const PERIODIC_TASK_ID = 'react-native-background-fetch';

/** Scheduling an ID ends its running job, so a single task schedules its successor as the other. */
const SINGLE_TASK_IDS = ['app.pairfold.single-a', 'app.pairfold.single-b'] as const;

/** The library drops a job that starts within 1 s of its scheduling, or 5 s of its last start. */
const MIN_DELAY_MS = 5000;

function createJobConfig(constraints: BackgroundConstraints): BackgroundFetchConfig {
  return {
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    requiresCharging: constraints.requiresCharging,
    requiredNetworkType: constraints.requiresUnmeteredNetwork
      ? BackgroundFetch.NETWORK_TYPE_UNMETERED
      : BackgroundFetch.NETWORK_TYPE_ANY,
  };
}

export function createDeviceScheduler(): BackgroundScheduler {
  const jobs = createJobTracker();
  let taskHandler: BackgroundTaskHandler = () => Promise.resolve();
  registerWakeLockTask();

  return {
    setTaskHandler(handler) {
      taskHandler = handler;
      // Without an activity, a timeout arrives as a second invocation of the headless task.
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
        if (timeout) {
          jobs.handleTimeout(taskId);
        } else {
          await jobs.runJob(taskId, handler);
        }
      });
    },

    async schedulePeriodicTask(intervalMinutes, constraints) {
      jobs.discardJob(PERIODIC_TASK_ID);
      // While an activity exists, every task is delivered to these callbacks, single ones too.
      await BackgroundFetch.configure(
        { ...createJobConfig(constraints), minimumFetchInterval: intervalMinutes },
        (taskId) => void jobs.runJob(taskId, taskHandler),
        jobs.handleTimeout,
      );
    },

    async scheduleSingleTask(delayMs, constraints) {
      const taskId = SINGLE_TASK_IDS.find((id) => !jobs.isRunning(id)) ?? SINGLE_TASK_IDS[0];
      jobs.discardJob(taskId);
      const delay = Math.max(Math.ceil(delayMs), MIN_DELAY_MS);
      await BackgroundFetch.scheduleTask({ ...createJobConfig(constraints), taskId, delay });
    },

    async cancelTasks() {
      // Without an ID, `stop` cancels only the periodic task.
      for (const taskId of [PERIODIC_TASK_ID, ...SINGLE_TASK_IDS]) {
        jobs.discardJob(taskId);
        await BackgroundFetch.stop(taskId);
      }
    },

    runWithWakeLock,
    isCharging: () => NativePairfoldSystem.isCharging(),
    isBatteryRestricted,
    openBatterySettings,
  };
}
