import pLimit from 'p-limit';

import type { ProgressNotification } from '../../ports/notifier';
import { getProgressFraction } from '../queue/progressTracker';
import type { ServiceContext } from '../serviceContext';

/** Android drops the updates of an app that posts more than a few in one second. */
const UPDATE_INTERVAL_MS = 1000;

/** The foreground service and its progress notification. No method rejects. */
export interface ForegroundService {
  /** Resolves with false when Android refuses the service, or has ended it. */
  startService(): Promise<boolean>;
  /** Starts the service unless that has been attempted since the last `stopService`. */
  startServiceOnce(): void;
  stopService(): Promise<void>;
}

export function createForegroundService({
  stores,
  notifier,
  i18n,
  errorLog,
}: ServiceContext): ForegroundService {
  // An update that overtook hideProgress would start the service again.
  const runExclusively = pLimit(1);
  let isRequested = false;
  let hasStarted = false;
  let lastUpdateTime = 0;

  function createNotification(): ProgressNotification {
    const progress = stores.progress.getState().overallProgress;
    const text = {
      channelName: i18n.t('notifications.progressChannel'),
      title: i18n.t('notifications.progressTitle'),
      stopLabel: i18n.t('notifications.stop'),
    };
    if (progress?.phase !== 'transferring') {
      return { ...text, body: i18n.t('notifications.scanning'), fraction: null };
    }
    const { completedFileCount, totalFileCount } = progress;
    return {
      ...text,
      body: i18n.t('notifications.progressBody', { completedFileCount, count: totalFileCount }),
      fraction: getProgressFraction(progress),
    };
  }

  async function showProgress(): Promise<boolean> {
    const isShown = await errorLog.runGuarded('showProgress', () =>
      notifier.showProgress(createNotification()),
    );
    return isShown ?? false;
  }

  stores.progress.subscribe(({ overallProgress }, previous) => {
    const isDue =
      overallProgress?.phase !== previous.overallProgress?.phase ||
      Math.abs(Date.now() - lastUpdateTime) >= UPDATE_INTERVAL_MS;
    if (isRequested && overallProgress && isDue) {
      lastUpdateTime = Date.now();
      void runExclusively(() => hasStarted && showProgress());
    }
  });

  function startService(): Promise<boolean> {
    isRequested = true;
    return runExclusively(async () => {
      const isShown = await showProgress();
      hasStarted ||= isShown;
      return isShown;
    });
  }

  return {
    startService,
    startServiceOnce() {
      if (!isRequested) {
        void startService();
      }
    },
    stopService() {
      isRequested = false;
      return runExclusively(async () => {
        if (hasStarted) {
          hasStarted = false;
          await errorLog.runGuarded('hideProgress', () => notifier.hideProgress());
        }
      });
    },
  };
}
