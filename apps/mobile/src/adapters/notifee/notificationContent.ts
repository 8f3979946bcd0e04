import {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { lightTheme } from '@pairfold/theme';

import type {
  AlertNotification,
  NotificationTarget,
  ProgressNotification,
} from '../../ports/notifier';

export const ALERT_CHANNEL = { id: 'alerts', importance: AndroidImportance.DEFAULT };
export const PROGRESS_CHANNEL = {
  id: 'progress',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};
export const STOP_ACTION_ID = 'stop';

const MAX_PROGRESS = 100;

const COMMON_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: lightTheme.colors.primary,
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default' },
};

/** Notifee parses its text as HTML, and a file name must stay text. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function serializeTarget(target: NotificationTarget): Notification['data'] {
  return { target: JSON.stringify(target) };
}

export function parseTarget(notification: Notification | undefined): NotificationTarget | null {
  const target = notification?.data?.target;
  return typeof target === 'string' ? (JSON.parse(target) as NotificationTarget) : null;
}

export function buildAlert({ id, title, body, target }: AlertNotification): Notification {
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: serializeTarget(target),
    android: {
      ...COMMON_OPTIONS,
      channelId: ALERT_CHANNEL.id,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    },
  };
}

export function buildProgress({
  title,
  body,
  fraction,
  stopLabel,
}: ProgressNotification): Notification {
  return {
    id: 'progress',
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: serializeTarget({ screen: 'pair_list' }),
    android: {
      ...COMMON_OPTIONS,
      channelId: PROGRESS_CHANNEL.id,
      category: AndroidCategory.PROGRESS,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      progress:
        fraction === null
          ? { indeterminate: true }
          : { max: MAX_PROGRESS, current: Math.floor(Math.min(fraction, 1) * MAX_PROGRESS) },
      actions: [{ title: stopLabel, pressAction: { id: STOP_ACTION_ID } }],
    },
  };
}
