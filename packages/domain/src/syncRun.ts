import type { UnsyncedReason } from './pairReport';
import type { IsoDateTime } from './time';

export type SyncTrigger = 'manual' | 'auto';
export type SyncResult = 'running' | 'success' | 'partial' | 'failed' | 'cancelled';

/** The cause that ended a run, or stopped one direction of it. */
export type SyncErrorCode =
  | 'offline'
  | 'drive_unavailable'
  | 'unauthorized'
  | 'drive_forbidden'
  | 'local_root_inaccessible'
  | 'remote_root_missing'
  | 'account_mismatch'
  | 'drive_full'
  | 'device_full'
  | 'item_limit_exceeded'
  | 'depth_limit_exceeded'
  | 'unexpected';

export interface SyncRun {
  id: string;
  pairId: string;
  trigger: SyncTrigger;
  startedAt: IsoDateTime;
  endedAt: IsoDateTime | null;
  uploaded: number;
  downloaded: number;
  /** Files deleted on either side. */
  deleted: number;
  moved: number;
  /** Directories created or removed on either side. */
  changedDirectories: number;
  conflicts: number;
  failed: number;
  uploadedBytes: number;
  downloadedBytes: number;
  result: SyncResult;
  errorCode: SyncErrorCode | null;
}

export type LogAction =
  'upload' | 'download' | 'create_folder' | 'delete' | 'move' | 'skip' | 'conflict' | 'error';

/** A code that `i18n/` translates. The `_local` and `_remote` suffixes name the side that changed. */
export type LogMessage =
  | 'uploaded'
  | 'downloaded'
  | 'directory_created_local'
  | 'directory_created_remote'
  | 'deleted_local'
  | 'deleted_remote'
  | 'moved_local'
  | 'moved_remote'
  | 'deletions_held'
  | 'conflict_pending'
  | 'conflict_kept_local'
  | 'conflict_kept_remote'
  | 'conflict_kept_both'
  | 'conflict_skipped'
  | UnsyncedReason
  | SyncErrorCode;

export interface LogEntry {
  /** Unique and increasing within one pair. */
  id: number;
  runId: string;
  /** Empty for an entry about the whole run. */
  relativePath: string;
  action: LogAction;
  message: LogMessage;
  /** File size in bytes, or null where no single file is concerned. */
  size: number | null;
  at: IsoDateTime;
}

export interface SyncProgress {
  phase: 'scanning' | 'transferring';
  completedFileCount: number;
  totalFileCount: number;
  transferredBytes: number;
  totalBytes: number;
  currentTransfer: { relativePath: string; direction: 'upload' | 'download' } | null;
}
