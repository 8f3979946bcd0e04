import type {
  BackupPair,
  ConfigBackup,
  ConflictChoice,
  DeletionChoice,
  DirectoryEntry,
  DriveFile,
  DriveQuota,
  FolderPair,
  HeldDeletion,
  LogEntry,
  Settings,
} from '@pairfold/domain';
import type { LocalTrash, SyncPreview } from '@pairfold/sync-engine';
import type { i18n } from 'i18next';

import type { AdSlot } from '../ports/adSlot';
import type { DeviceInfo } from '../ports/deviceInfo';
import type { AppStores, LanguagePreference } from '../stores/appStores';

export interface AccountService {
  /** Never rejects: the outcome is in the account store. */
  signIn(): Promise<void>;
  /** Stops all runs first, and keeps the pairs. */
  signOut(): Promise<void>;
  /** Removes everything that the backend holds, then signs out. Rejects when the backend fails. */
  deleteAccount(): Promise<void>;
}

export type LocalSelection = Pick<FolderPair, 'localUri' | 'localStorage'>;
export type RemoteSelection = Pick<
  FolderPair,
  'remoteFolderId' | 'remotePath' | 'remoteAncestorIds'
>;
export type PairLocations = LocalSelection & RemoteSelection;
export type PairDraft = PairLocations & Pick<FolderPair, 'syncType'>;

export interface LocationCheck {
  isDuplicate: boolean;
  /** Other pairs whose root on that side equals, contains or lies inside the selected one. */
  localOverlaps: FolderPair[];
  remoteOverlaps: FolderPair[];
}

/** Methods that save reject, and change nothing, when `configuration.json` cannot be written. */
export interface PairService {
  checkLocations(locations: PairLocations, editedPairId?: string): LocationCheck;
  /** Rejects a duplicate, and a type that the location does not allow. Starts no run. */
  addPair(draft: PairDraft): Promise<FolderPair>;
  /** Stops the pair's run first. Any `remoteFolderId` assigns the pair to the current account. */
  updatePair(
    pairId: string,
    changes: Partial<PairDraft & Pick<FolderPair, 'filters'>>,
  ): Promise<void>;
  removePair(pairId: string): Promise<void>;
  previewSync(pairId: string, signal?: AbortSignal): Promise<SyncPreview>;
  /** Newest first. */
  readLog(pairId: string, options?: { limit?: number; runId?: string }): Promise<LogEntry[]>;
}

/** The promises never reject. They resolve once the runs have ended or are waiting for Wi-Fi. */
export interface SyncCommands {
  syncAll(): Promise<void>;
  syncPair(pairId: string): Promise<void>;
  /** "Sync anyway once": starts the waiting pairs on the metered network. */
  syncWaitingPairs(): Promise<void>;
  stopAll(): Promise<void>;
  stopPair(pairId: string): Promise<void>;
}

/** Collects the user's answers to a `PairReport` and queues the follow-up run. */
export interface DecisionService {
  /** Opens the Conflict dialog for the pair's stored conflicts. A manual run does so by itself. */
  promptConflicts(pairId: string): void;
  answerConflict(choice: ConflictChoice, applyToAll: boolean): void;
  /** Closes the dialog, which skips the remaining conflicts. */
  dismissConflicts(): void;
  /** Covers only `deletions`, which must be the ones that the user has seen. */
  answerDeletions(pairId: string, deletions: HeldDeletion[], choice: DeletionChoice): Promise<void>;
  retransferMissingFiles(pairId: string, relativePaths: string[]): Promise<void>;
}

/** Methods that save reject, and change nothing, when `configuration.json` cannot be written. */
export interface SettingsService {
  updateSettings(changes: Partial<Omit<Settings, 'lastAutoRunAt'>>): Promise<void>;
  setLanguage(language: LanguagePreference): Promise<void>;
  dismissAutoSyncOffer(): Promise<void>;
  /** True when Auto Sync has been on for a day without completing. */
  isAutoSyncOverdue(): boolean;
}

export interface DirectoryListing<Directory> {
  /** Sorted by name, without the directories that can never be synced. */
  directories: Directory[];
  fileCount: number;
}

export interface LocalDirectory extends DirectoryEntry {
  path: string;
}

export interface LocalDirectoryService {
  /** `/` lists the readable system directories. Rejects when `path` is unreadable. */
  listDirectory(path: string): Promise<DirectoryListing<LocalDirectory>>;
  /** Resolves with the new path, or null when `name` is taken. */
  createDirectory(parentPath: string, name: string): Promise<string | null>;
  resolveSelection(path: string): Promise<LocalSelection>;
}

export interface DriveService {
  getRootDirectory(): Promise<DriveFile>;
  listDirectory(directoryId: string): Promise<DirectoryListing<DriveFile>>;
  /** Resolves with null when `name` is taken. */
  createDirectory(parentId: string, name: string): Promise<DriveFile | null>;
  /** The directories from the root down to `directoryId`, or only the root when it is missing. */
  getDirectoryChain(directoryId: string): Promise<DriveFile[]>;
  getQuota(): Promise<DriveQuota>;
}

export type UnreadableBackupCause =
  'empty' | 'invalid_json' | 'invalid_schema' | 'oversized' | 'newer_version';

export type BackupInspection =
  | { isReadable: false; cause: UnreadableBackupCause }
  /** `restrictedPairs` had a type that their location does not allow, and are now `upload_only`. */
  | { isReadable: true; backup: ConfigBackup; restrictedPairs: BackupPair[] };

/** Methods reject with the `DriveStore` errors. */
export interface ConfigBackupService {
  createBackup(): Promise<void>;
  /** Newest first. */
  listBackups(): Promise<DriveFile[]>;
  /** Downloads and validates a backup, and changes nothing. */
  inspectBackup(fileId: string): Promise<BackupInspection>;
  /** Replaces the settings and all pairs, or rejects and replaces nothing. */
  restoreBackup(backup: ConfigBackup): Promise<void>;
}

export interface DeviceService {
  primaryStoragePath: string;
  info: DeviceInfo;
  refreshStatus(): Promise<void>;
  requestStoragePermission(): Promise<boolean>;
  openStorageSettings(): Promise<void>;
  /** Requests the permission, and opens the system settings when it is refused. */
  enableNotifications(): Promise<void>;
  openBatterySettings(): Promise<void>;
}

/** The use cases that the UI calls. One instance serves the UI and the background task. */
export interface AppServices {
  /**
   * Call when the UI mounts. Hydrates the stores, restores the sign-in and registers Auto Sync.
   * Calls share one promise until it rejects, after which the next call tries again. Rejects when
   * `configuration.json` cannot be read, with `NewerVersionError` if a later release wrote it.
   */
  initializeApp(): Promise<void>;
  stores: AppStores;
  i18n: i18n;
  AdSlot: AdSlot;
  account: AccountService;
  pairs: PairService;
  sync: SyncCommands;
  decisions: DecisionService;
  settings: SettingsService;
  localDirectories: LocalDirectoryService;
  drive: DriveService;
  configBackup: ConfigBackupService;
  trash: Omit<LocalTrash, 'pruneEntries'>;
  device: DeviceService;
  diagnostics: { shareDiagnostics(): Promise<void> };
  notifications: {
    /** Called when the UI mounts. Sets `notificationTarget` if a notification launched it. */
    loadLaunchTarget(): Promise<void>;
    clearTarget(): void;
  };
}
