import type { FolderPair } from './folderPair';
import type { Settings } from './settings';
import type { IsoDateTime } from './time';

/** Directly under the drive root, and excluded from every pair. */
export const BACKUP_DIRECTORY_NAME = 'Pairfold Backups';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 1_000_000;

export type BackupPair = Omit<FolderPair, 'status' | 'lastSyncAt' | 'lastError'>;

export interface ConfigBackup {
  version: number;
  createdAt: IsoDateTime;
  settings: Settings;
  pairs: BackupPair[];
}
