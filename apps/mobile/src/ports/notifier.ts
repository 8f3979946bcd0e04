/** The screen that a notification opens. */
export type NotificationTarget =
  | { screen: 'pair_list' | 'account' }
  | { screen: 'pair_detail' | 'conflicts' | 'deletion_review'; pairId: string };

interface NotificationText {
  /** The translated name under which Android settings list this kind of notification. */
  channelName: string;
  title: string;
  body: string;
}

export interface AlertNotification extends NotificationText {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  target: NotificationTarget;
}

export interface ProgressNotification extends NotificationText {
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  stopLabel: string;
}

export type NotificationEvent = { type: 'open'; target: NotificationTarget } | { type: 'stop' };

export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Does nothing without the permission. */
  showAlert(notification: AlertNotification): Promise<void>;
  cancelAlert(id: string): Promise<void>;
  /** Starts or updates the foreground service. Resolves with false when Android refuses one. */
  showProgress(notification: ProgressNotification): Promise<boolean>;
  /** Stops the foreground service, if it is running. */
  hideProgress(): Promise<void>;
  /** Receives presses while the process is alive. Must be called while the bundle loads. */
  setEventHandler(handler: (event: NotificationEvent) => void): void;
  /** The target of the notification that launched the activity, if one did. */
  getLaunchTarget(): Promise<NotificationTarget | null>;
}
