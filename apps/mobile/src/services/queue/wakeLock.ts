import type { ServiceContext } from '../serviceContext';

/** Keeps timers and the CPU running until `work` settles. `work` proceeds even if the lock fails. */
export function holdWakeLock(
  { backgroundScheduler, errorLog }: ServiceContext,
  work: Promise<unknown>,
): void {
  void errorLog.runGuarded('holdWakeLock', () => backgroundScheduler.runWithWakeLock(() => work));
}
