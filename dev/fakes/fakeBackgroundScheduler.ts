import type {
  BackgroundConstraints,
  BackgroundScheduler,
  BackgroundTaskHandler,
} from '@pairfold/mobile/src/ports/backgroundScheduler';

/** Records what is scheduled. Nothing fires until `triggerTask` is called. */
export interface FakeBackgroundScheduler extends BackgroundScheduler {
  periodicTask: { intervalMinutes: number; constraints: BackgroundConstraints } | null;
  singleTask: { delayMs: number; constraints: BackgroundConstraints } | null;
  /** The number of `runWithWakeLock` calls that have not settled. */
  wakeLockCount: number;
  hasExternalPower: boolean;
  hasBatteryRestriction: boolean;
  /** Consumes `singleTask`, calls the handler as the system would, and resolves when it ends. */
  triggerTask(timeoutSignal?: AbortSignal): Promise<void>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let taskHandler: BackgroundTaskHandler | null = null;
  const fake: FakeBackgroundScheduler = {
    periodicTask: null,
    singleTask: null,
    wakeLockCount: 0,
    hasExternalPower: true,
    hasBatteryRestriction: false,
    async triggerTask(timeoutSignal = new AbortController().signal) {
      if (!taskHandler) {
        throw new Error('triggerTask was called before setTaskHandler');
      }
      fake.singleTask = null;
      await taskHandler(timeoutSignal);
    },
    setTaskHandler(handler) {
      taskHandler = handler;
    },
    schedulePeriodicTask(intervalMinutes, constraints) {
      fake.periodicTask = { intervalMinutes, constraints };
      return Promise.resolve();
    },
    scheduleSingleTask(delayMs, constraints) {
      fake.singleTask = { delayMs, constraints };
      return Promise.resolve();
    },
    cancelTasks() {
      fake.periodicTask = null;
      fake.singleTask = null;
      return Promise.resolve();
    },
    async runWithWakeLock(task) {
      fake.wakeLockCount += 1;
      try {
        return await task();
      } finally {
        fake.wakeLockCount -= 1;
      }
    },
    isCharging: () => Promise.resolve(fake.hasExternalPower),
    isBatteryRestricted: () => Promise.resolve(fake.hasBatteryRestriction),
    openBatterySettings() {
      fake.hasBatteryRestriction = false;
      return Promise.resolve();
    },
  };
  return fake;
}
