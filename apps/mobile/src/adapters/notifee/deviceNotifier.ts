import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';

import type { NotificationEvent, NotificationTarget, Notifier } from '../../ports/notifier';
import { createForegroundService } from './foregroundService';
import { ALERT_CHANNEL, buildAlert, parseTarget, STOP_ACTION_ID } from './notificationContent';

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

async function getLaunchTarget(): Promise<NotificationTarget | null> {
  // Notifee reports the latest press of any kind, although Stop launches no activity.
  const launch = await notifee.getInitialNotification();
  return launch?.pressAction?.id === STOP_ACTION_ID ? null : parseTarget(launch?.notification);
}

async function dispatchEvent(
  { type, detail }: Event,
  handler: (event: NotificationEvent) => void,
): Promise<void> {
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP_ACTION_ID) {
    handler({ type: 'stop' });
  }
  const target = type === EventType.PRESS ? parseTarget(detail.notification) : null;
  if (target !== null) {
    handler({ type: 'open', target });
    // Reading clears the press, which Notifee would otherwise report at the next launch.
    await notifee.getInitialNotification();
  }
}

export function createDeviceNotifier(): Notifier {
  return {
    ...createForegroundService(),
    hasPermission,
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSettings: () => notifee.openNotificationSettings(),

    async showAlert(alert) {
      if (await hasPermission()) {
        // For an existing channel this updates only the name, which follows the app's language.
        await notifee.createChannel({ ...ALERT_CHANNEL, name: alert.channelName });
        await notifee.displayNotification(buildAlert(alert));
      }
    },
    cancelAlert: (id) => notifee.cancelDisplayedNotification(id),

    setEventHandler(handler) {
      notifee.onForegroundEvent((event) => void dispatchEvent(event, handler));
      notifee.onBackgroundEvent((event) => dispatchEvent(event, handler));
    },
    getLaunchTarget,
  };
}
