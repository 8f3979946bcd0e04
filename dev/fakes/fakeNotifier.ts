import type {
  AlertNotification,
  NotificationEvent,
  NotificationTarget,
  Notifier,
  ProgressNotification,
} from '@pairfold/mobile/src/ports/notifier';

import { createListenerSet } from './listenerSet';

export interface FakeNotifier extends Notifier {
  isPermissionGranted: boolean;
  /** The user's answer to the next `requestPermission`. */
  grantsPermissionOnRequest: boolean;
  permissionRequestCount: number;
  settingsOpenCount: number;
  allowsForegroundService: boolean;
  launchTarget: NotificationTarget | null;
  /** Every alert that was ever shown, oldest first. */
  postedAlerts: AlertNotification[];
  /** The alerts that are in the notification shade now. */
  visibleAlerts: AlertNotification[];
  /** The foreground service's notification, or null while the service is stopped. */
  progress: ProgressNotification | null;
  pressAlert(id: string): void;
  pressStop(): void;
  /** Calls `listener` after `visibleAlerts` or `progress` changes. Returns its remover. */
  addChangeListener(listener: () => void): () => void;
}

export function createFakeNotifier(): FakeNotifier {
  const { addListener, notifyListeners } = createListenerSet<void>();
  let eventHandler: ((event: NotificationEvent) => void) | null = null;

  function removeAlert(id: string): void {
    fake.visibleAlerts = fake.visibleAlerts.filter((alert) => alert.id !== id);
    notifyListeners();
  }

  const fake: FakeNotifier = {
    isPermissionGranted: true,
    grantsPermissionOnRequest: true,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    allowsForegroundService: true,
    launchTarget: null,
    postedAlerts: [],
    visibleAlerts: [],
    progress: null,
    pressAlert(id) {
      const alert = fake.visibleAlerts.find((candidate) => candidate.id === id);
      if (!alert) {
        throw new Error(`No visible alert has id ${id}`);
      }
      removeAlert(id);
      eventHandler?.({ type: 'open', target: alert.target });
    },
    pressStop: () => eventHandler?.({ type: 'stop' }),
    addChangeListener: addListener,
    hasPermission: () => Promise.resolve(fake.isPermissionGranted),
    requestPermission() {
      fake.permissionRequestCount += 1;
      fake.isPermissionGranted ||= fake.grantsPermissionOnRequest;
      return fake.hasPermission();
    },
    openSettings() {
      fake.settingsOpenCount += 1;
      return Promise.resolve();
    },
    showAlert(alert) {
      if (fake.isPermissionGranted) {
        fake.postedAlerts = [...fake.postedAlerts, alert];
        fake.visibleAlerts = [...fake.visibleAlerts.filter(({ id }) => id !== alert.id), alert];
        notifyListeners();
      }
      return Promise.resolve();
    },
    cancelAlert(id) {
      removeAlert(id);
      return Promise.resolve();
    },
    showProgress(progress) {
      if (fake.allowsForegroundService) {
        fake.progress = progress;
        notifyListeners();
      }
      return Promise.resolve(fake.allowsForegroundService);
    },
    hideProgress() {
      fake.progress = null;
      notifyListeners();
      return Promise.resolve();
    },
    setEventHandler(handler) {
      eventHandler = handler;
    },
    getLaunchTarget: () => Promise.resolve(fake.launchTarget),
  };
  return fake;
}
