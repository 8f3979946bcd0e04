export interface BackgroundConstraints {
  requiresUnmeteredNetwork: boolean;
  requiresCharging: boolean;
}

/** `timeoutSignal` aborts when the system ends the background window. */
export type BackgroundTaskHandler = (timeoutSignal: AbortSignal) => Promise<void>;

export interface BackgroundScheduler {
  /** Receives every trigger, headless or not. Must be called while the bundle loads. */
  setTaskHandler(handler: BackgroundTaskHandler): void;
  /** Replaces the periodic task. This ends a running task, so a handler must not call it. */
  schedulePeriodicTask(intervalMinutes: number, constraints: BackgroundConstraints): Promise<void>;
  /** Adds one trigger after `delayMs`. A handler may call it. */
  scheduleSingleTask(delayMs: number, constraints: BackgroundConstraints): Promise<void>;
  cancelTasks(): Promise<void>;
  /** Keeps JavaScript timers and the CPU running until `task` settles. Calls may overlap. */
  runWithWakeLock<Result>(task: () => Promise<Result>): Promise<Result>;
  /** True on external power. A run under a foreground service outlives its task's constraints. */
  isCharging(): Promise<boolean>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
