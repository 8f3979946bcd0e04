import type { SyncErrorCode } from './syncRun';
import type { IsoDateTime } from './time';

export const SYNC_TYPES = [
  'two_way_confirm',
  'two_way_upload',
  'two_way_download',
  'upload_only',
  'download_only',
  'disabled',
] as const;
export type SyncType = (typeof SYNC_TYPES)[number];

export const LOCAL_STORAGES = ['primary', 'internal', 'sdcard', 'system'] as const;
export type LocalStorage = (typeof LOCAL_STORAGES)[number];

export type PairStatus = 'idle' | 'queued' | 'syncing' | 'conflict_pending' | 'error';

/** The user's exclusion rules for one pair, shown as "Skip files". */
export interface PairFilters {
  /** gitignore-style patterns, relative to the pair's roots. */
  patterns: string[];
  maxFileSizeBytes: number | null;
  excludeHiddenFiles: boolean;
}

export const DEFAULT_FILTERS: PairFilters = {
  patterns: [],
  maxFileSizeBytes: null,
  excludeHiddenFiles: false,
};

export interface FolderPair {
  id: string;
  /** The account that selected `remoteFolderId`. No other account may sync this pair. */
  accountId: string;
  /** Canonical absolute path, without a trailing slash. */
  localUri: string;
  localStorage: LocalStorage;
  remoteFolderId: string;
  /** Display path from the drive root, such as `/Media/Music`. The root itself is `/`. */
  remotePath: string;
  /** IDs of the directories above `remoteFolderId`, root first. Used to detect overlapping pairs. */
  remoteAncestorIds: string[];
  syncType: SyncType;
  filters: PairFilters;
  status: PairStatus;
  lastSyncAt: IsoDateTime | null;
  lastError: SyncErrorCode | null;
  createdAt: IsoDateTime;
}

export function isTwoWay(syncType: SyncType): boolean {
  return syncType.startsWith('two_way');
}

/** Only primary storage is writable, so every other location can only be uploaded. */
export function isSyncTypeAllowed(syncType: SyncType, localStorage: LocalStorage): boolean {
  return localStorage === 'primary' || syncType === 'upload_only' || syncType === 'disabled';
}
