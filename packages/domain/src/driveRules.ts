import { MAX_BACKUP_BYTES } from './configBackup';
import { MAX_DIRECTORY_DEPTH, MAX_ITEMS_PER_PAIR, type DriveFile } from './driveStore';
import { LimitExceededError } from './errors';

/** @param directoryDepth 1 for a directory directly below `rootId`. */
export function assertTreeLimits(rootId: string, itemCount: number, directoryDepth: number): void {
  if (itemCount > MAX_ITEMS_PER_PAIR) {
    const message = `Drive directory ${rootId} holds more than ${MAX_ITEMS_PER_PAIR} items`;
    throw new LimitExceededError('item_count', message);
  }
  if (directoryDepth > MAX_DIRECTORY_DEPTH) {
    const message = `Drive directory ${rootId} has more than ${MAX_DIRECTORY_DEPTH} levels`;
    throw new LimitExceededError('depth', message);
  }
}

export function assertBackupSize({ id, size }: DriveFile): void {
  if (size > MAX_BACKUP_BYTES) {
    const message = `Backup ${id} has ${size} bytes, expected at most ${MAX_BACKUP_BYTES}`;
    throw new LimitExceededError('backup_size', message);
  }
}

/** Has no colon, so that any computer can store the file under this name. */
export function formatBackupName(createdAt: Date): string {
  return `pairfold-backup-${createdAt.toISOString().replace(/[:.]/g, '-')}.json`;
}
