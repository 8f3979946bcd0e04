import type { DirectoryEntry, EpochMs } from '@pairfold/domain';

import type { IndexRow } from '../state/fileIndex';

/** The coarsest mtime resolution, that of FAT. */
const MTIME_RESOLUTION_MS = 2000;

export interface LocalItem extends DirectoryEntry {
  /** Relative to the local root. */
  path: string;
  /** With any status but `syncable`, the item and everything below it is unknown. */
  status: 'syncable' | 'excluded' | 'unreadable' | 'special_file' | 'name_collision';
  /** The other names in the directory that have the same key. */
  collidingNames?: string[];
  /** Set by `hashChangedFiles`, except for a new or changed file whose plan does not need it. */
  md5: string | null;
  /** Null when `md5` was taken from the row, and not computed. */
  hashedAt: EpochMs | null;
}

export interface LocalTree {
  /** By path key. A directory precedes its contents. */
  items: Map<string, LocalItem>;
  /** Relative paths of the partial downloads that this pair may resume or delete. */
  temporaryPaths: string[];
}

/** A file that was indexed right after a write can have been written again with the same mtime. */
export function isProvenUnchanged({ size, modifiedAt }: LocalItem, row: IndexRow): boolean {
  return (
    size === row.size &&
    modifiedAt === row.localModifiedAt &&
    Math.abs(row.syncedAt - modifiedAt) > MTIME_RESOLUTION_MS
  );
}
