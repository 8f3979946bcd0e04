import type {
  Account,
  AccountPlan,
  Conflict,
  FolderPair,
  IsoDateTime,
  PairReport,
  Settings,
  SyncProgress,
  SyncRun,
} from '@pairfold/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { NetworkStatus } from '../ports/networkMonitor';
import type { NotificationTarget } from '../ports/notifier';
import type { StorageVolume } from '../ports/storageAccess';

/** Why the Account screen is still showing, or showing again. */
export type SignInNotice =
  'cancelled' | 'offline' | 'drive_scope_missing' | 'service_error' | 'refresh_refused';

export interface AccountState {
  status: 'signed_out' | 'signing_in' | 'signed_in';
  account: Account | null;
  plan: AccountPlan;
  notice: SignInNotice | null;
}

export type LanguagePreference = 'system' | 'en' | 'es' | 'zh-Hans';

/** State of this installation, which a backup does not carry. */
export interface Preferences {
  language: LanguagePreference;
  isAutoSyncOfferDismissed: boolean;
  lastBackupAt: IsoDateTime | null;
}

export interface ConfigurationState {
  settings: Settings;
  preferences: Preferences;
  pairs: FolderPair[];
}

export interface HistoryState {
  /** Newest first. */
  runs: SyncRun[];
}

export interface ReportState {
  /** Conflicts and held deletions that the user has answered are already left out. */
  reportsByPairId: Record<string, PairReport>;
}

export interface OverallProgress extends SyncProgress {
  /** Null until there is enough data for an estimate. */
  bytesPerSecond: number | null;
  remainingSeconds: number | null;
}

/** Updated at most four times a second. */
export interface ProgressState {
  progressByPairId: Record<string, SyncProgress>;
  /** Totals since the queue was last idle. Null while nothing is syncing. */
  overallProgress: OverallProgress | null;
}

export interface QueueState {
  /** Pairs that are `queued` because of Wi-Fi only. */
  waitingPairIds: string[];
}

export interface ConflictPrompt {
  pairId: string;
  conflict: Conflict;
  /** Zero-based index of `conflict` among the `conflictCount` being asked. */
  conflictIndex: number;
  conflictCount: number;
}

/** Requests from the services to the UI. */
export interface PromptState {
  /** The Conflict dialog is open while this is set. */
  conflictPrompt: ConflictPrompt | null;
  /** Set by a notification press, until the navigator has opened the screen. */
  notificationTarget: NotificationTarget | null;
}

/** Refreshed at startup, on each return to the foreground, and after each permission request. */
export interface DeviceState {
  networkStatus: NetworkStatus;
  hasStoragePermission: boolean;
  hasNotificationPermission: boolean;
  isBatteryRestricted: boolean;
  volumes: StorageVolume[];
}

/** Screens read these stores; only services write them. */
export interface AppStores {
  account: StoreApi<AccountState>;
  configuration: StoreApi<ConfigurationState>;
  history: StoreApi<HistoryState>;
  reports: StoreApi<ReportState>;
  progress: StoreApi<ProgressState>;
  queue: StoreApi<QueueState>;
  prompts: StoreApi<PromptState>;
  device: StoreApi<DeviceState>;
}
