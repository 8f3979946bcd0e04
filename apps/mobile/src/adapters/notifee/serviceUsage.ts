import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { joinPath, MS_PER_DAY, type EpochMs } from '@pairfold/domain';

import { isAndroidAtLeast } from '../androidVersion';
import { deviceAppLifecycle } from '../deviceAppLifecycle';
import { deviceFileSystem } from '../files/deviceFileSystem';

/**
 * From Android 15, a `dataSync` service may run for six hours in 24. Notifee handles neither the
 * timeout nor a start after it, and both crash the process, so the app stays below the limit.
 */
const MAX_USAGE_MS = 5.5 * 60 * 60 * 1000;

const USAGE_PATH = joinPath(DocumentDirectoryPath, 'foreground-service.json');

/** Stored, because Android's own count outlives the process. */
export interface ServiceUsage {
  version: 1;
  periodStartedAt: EpochMs;
  /** Excludes the time after `runningSince`. */
  usedMs: number;
  /** Null after a stop. */
  runningSince: EpochMs | null;
}

export function addRunningTime(usage: ServiceUsage): ServiceUsage {
  const runningMs = usage.runningSince === null ? 0 : Date.now() - usage.runningSince;
  return { ...usage, usedMs: usage.usedMs + runningMs, runningSince: null };
}

/** Android starts a new period after 24 hours, or when the service starts from the foreground. */
export async function loadServiceUsage(): Promise<ServiceUsage> {
  const emptyUsage: ServiceUsage = {
    version: 1,
    periodStartedAt: Date.now(),
    usedMs: 0,
    runningSince: null,
  };
  if (deviceAppLifecycle.isInForeground()) {
    return emptyUsage;
  }
  try {
    const usage = JSON.parse(await deviceFileSystem.readText(USAGE_PATH)) as ServiceUsage;
    // A killed process records no stop, so its service counts as running until now.
    return Date.now() - usage.periodStartedAt < MS_PER_DAY ? addRunningTime(usage) : emptyUsage;
  } catch {
    return emptyUsage;
  }
}

/** Never rejects, because a full disk must not keep the service running. */
export async function saveServiceUsage(usage: ServiceUsage): Promise<void> {
  await deviceFileSystem.writeText(USAGE_PATH, JSON.stringify(usage)).catch(() => undefined);
}

/** Null when this version of Android sets no limit. */
export function getRemainingMs(usage: ServiceUsage): number | null {
  return isAndroidAtLeast(15) ? Math.max(MAX_USAGE_MS - usage.usedMs, 0) : null;
}
