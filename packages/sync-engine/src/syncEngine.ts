import type {
  Conflict,
  ConflictChoice,
  DeletionChoice,
  DriveStore,
  FileSystem,
  FolderPair,
  HeldDeletion,
  IsoDateTime,
  LogEntry,
  PairReport,
  PlannedChange,
  SyncErrorCode,
  SyncProgress,
  SyncRun,
  SyncTrigger,
  SyncType,
  TrashEntry,
} from '@pairfold/domain';

export interface SyncEngineDependencies {
  fileSystem: FileSystem;
  driveStore: DriveStore;
  /** Absolute path of the local trash, shared by all pairs. */
  trashDirectory: string;
  /** Identifies this installation. A FileIndex written by another one is discarded. */
  installationId: string;
  /** Absolute path of the directory that holds one pair's stored state. */
  getStateDirectory(pairId: string): string;
  /** Called before and after each scan: without access, Android omits files from listings. */
  hasStorageAccess(): Promise<boolean>;
}

export interface SyncTarget {
  pair: Pick<
    FolderPair,
    'id' | 'accountId' | 'localUri' | 'remoteFolderId' | 'syncType' | 'filters'
  >;
  /** Roots of pairs that overlap this one on both sides. Each is excluded where it lies inside. */
  excludedRoots?: Pick<FolderPair, 'localUri' | 'remoteFolderId'>[];
  signal?: AbortSignal;
}

export interface ConflictAnswer {
  /** As it was shown. The answer is ignored when either version has changed since. */
  conflict: Conflict;
  choice: ConflictChoice;
}

/** The user's answers to a `PairReport`, which a follow-up run applies. */
export interface SyncDecisions {
  conflictAnswers?: ConflictAnswer[];
  /** Covers only the listed `deletions`, which are the ones that were shown. */
  deletionAnswer?: { deletions: HeldDeletion[]; choice: DeletionChoice };
  /** Relative paths of `missing` items to transfer again. */
  retransferPaths?: string[];
}

export interface SyncRequest extends SyncTarget {
  runId: string;
  trigger: SyncTrigger;
  decisions?: SyncDecisions;
  /** Awaited before each file and each chunk. False ends the run as `cancelled`. */
  canTransfer?: () => Promise<boolean>;
  /** Not throttled. */
  onProgress?: (progress: SyncProgress) => void;
  /** Called once the plan's conflicts are stored, and again when the run ends. */
  onReport?: (report: PairReport) => void;
}

export type SyncPreview =
  { errorCode: null; changes: PlannedChange[] } | { errorCode: SyncErrorCode };

/** One instance serves all pairs. Calls that use the same pair's FileIndex run in turn. */
export interface SyncEngine {
  /** Never rejects: a failure is in the run's `result` and `errorCode`. */
  runSync(request: SyncRequest): Promise<SyncRun>;
  /** Plans a run, and changes no file on either side. */
  previewSync(target: SyncTarget): Promise<SyncPreview>;
  readReport(pairId: string): Promise<PairReport>;
  /** Newest first. `runId` restricts the entries to one run. */
  readLog(pairId: string, options?: { limit?: number; runId?: string }): Promise<LogEntry[]>;
  /** Removes entries older than `RETENTION_DAYS`. */
  pruneLog(pairId: string): Promise<void>;
  /** Records an edit of the type, so that a two-way run after a one-way type deletes nothing. */
  recordSyncType(pairId: string, syncType: SyncType): Promise<void>;
  /** Discards the FileIndex and the report, and keeps the log. */
  discardIndex(pairId: string): Promise<void>;
  /** Deletes everything stored for the pair. Synced files and the local trash stay. */
  deletePairState(pairId: string): Promise<void>;
  trash: LocalTrash;
}

export interface LocalTrash {
  /** Newest first. */
  listEntries(): Promise<TrashEntry[]>;
  /** Resolves with the restored path, which has a new name when `originalPath` is occupied. */
  restoreEntry(entry: TrashEntry): Promise<string>;
  /** Skips entries that are gone. Continues after a failure, and then rejects with the first. */
  restoreEntries(entries: TrashEntry[]): Promise<void>;
  /** Entries newer than `trashedUntil` stay, because the user has not seen them. */
  deleteAllEntries(trashedUntil: IsoDateTime): Promise<void>;
  /** Deletes entries older than `RETENTION_DAYS`. */
  pruneEntries(): Promise<void>;
}
