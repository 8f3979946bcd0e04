import type { EpochMs } from './time';

export type SyncSide = 'local' | 'remote';

export interface FileVersion {
  size: number;
  modifiedAt: EpochMs;
  md5: string;
}

export interface Conflict {
  relativePath: string;
  /** Null when the file was deleted on that side. */
  local: FileVersion | null;
  remote: FileVersion | null;
  /** The name that `keep_both` gives the remote version. Null when one side is deleted. */
  remoteCopyName: string | null;
}

export const CONFLICT_CHOICES = ['keep_local', 'keep_remote', 'keep_both', 'skip'] as const;
export type ConflictChoice = (typeof CONFLICT_CHOICES)[number];

export interface HeldDeletion {
  relativePath: string;
  /** The side that still has the file, and would lose it. */
  side: SyncSide;
  size: number;
}

export type DeletionChoice = 'delete' | 'keep';

export type FailureReason =
  | 'transfer_failed'
  | 'checksum_mismatch'
  | 'changed_during_sync'
  | 'local_unreadable'
  | 'local_unwritable'
  | 'drive_forbidden'
  | 'drive_full'
  | 'device_full';
export type UnsupportedReason = 'online_document' | 'shortcut' | 'name_collision' | 'special_file';
export type MissingReason = 'missing_local' | 'missing_remote';
export type UnsyncedReason = FailureReason | UnsupportedReason | MissingReason;

export type UnsyncedItem = { relativePath: string } & (
  | { category: 'failed'; reason: FailureReason }
  | { category: 'unsupported'; reason: UnsupportedReason }
  | { category: 'missing'; reason: MissingReason }
);

/** What a pair's runs have left for the user. Reading it does not load the FileIndex. */
export interface PairReport {
  /** Indexed files, without directories. */
  fileCount: number;
  totalBytes: number;
  conflicts: Conflict[];
  heldDeletions: HeldDeletion[];
  unsyncedItems: UnsyncedItem[];
}

export const EMPTY_PAIR_REPORT: PairReport = {
  fileCount: 0,
  totalBytes: 0,
  conflicts: [],
  heldDeletions: [],
  unsyncedItems: [],
};
