import notifee, { type Notification } from '@notifee/react-native';
import pLimit from 'p-limit';

import type { Notifier, ProgressNotification } from '../../ports/notifier';
import { buildProgress, PROGRESS_CHANNEL } from './notificationContent';
import {
  addRunningTime,
  getRemainingMs,
  loadServiceUsage,
  saveServiceUsage,
  type ServiceUsage,
} from './serviceUsage';

interface RunningService {
  usage: ServiceUsage;
  limitTimer: ReturnType<typeof setTimeout> | undefined;
  /** Each ends a headless task of Notifee's, which would otherwise keep timers running. */
  taskResolvers: (() => void)[];
}

/** Must be called while the bundle loads, because it registers the service's task. */
export function createForegroundService(): Pick<Notifier, 'showProgress' | 'hideProgress'> {
  // Notifee displays on a thread pool, so an update could overtake a stop and restart the service.
  const runExclusively = pLimit(1);
  let service: RunningService | null = null;

  notifee.registerForegroundService(
    () => new Promise((resolve) => (service ? service.taskResolvers.push(resolve) : resolve())),
  );

  async function startService(notification: Notification): Promise<boolean> {
    const usage = { ...(await loadServiceUsage()), runningSince: Date.now() };
    const remainingMs = getRemainingMs(usage);
    if (remainingMs === 0) {
      return false;
    }
    // Assigned first, because the service's task can start before `displayNotification` resolves.
    service = { usage, limitTimer: undefined, taskResolvers: [] };
    try {
      await notifee.displayNotification(notification);
    } catch {
      // Android 12 and later refuse a start from the background.
      service = null;
      return false;
    }
    if (remainingMs !== null) {
      service.limitTimer = setTimeout(() => void runExclusively(stopService), remainingMs);
    }
    await saveServiceUsage(usage);
    return true;
  }

  async function showProgress(progress: ProgressNotification): Promise<boolean> {
    const notification = buildProgress(progress);
    if (service === null) {
      await notifee.createChannel({ ...PROGRESS_CHANNEL, name: progress.channelName });
      return startService(notification);
    }
    // After a failed update the service still runs, with its previous notification.
    await notifee.displayNotification(notification).catch(() => undefined);
    return true;
  }

  async function stopService(): Promise<void> {
    if (service === null) {
      return;
    }
    const { usage, limitTimer, taskResolvers } = service;
    service = null;
    clearTimeout(limitTimer);
    await saveServiceUsage(addRunningTime(usage));
    await notifee.stopForegroundService();
    taskResolvers.forEach((resolveTask) => resolveTask());
  }

  return {
    showProgress: (progress) => runExclusively(showProgress, progress),
    hideProgress: () => runExclusively(stopService),
  };
}
