import {
  joinPath,
  type DriveFile,
  type EpochMs,
  type FileStat,
  type SyncSide,
} from '@pairfold/domain';

import { getPathKey } from '../names/pathKey';
import { forEachInSlices } from '../scheduling/timeSlices';
import type { Table, TableStore } from './tableStore';

/** The state of one item when both sides last agreed on it. */
export interface IndexRow {
  /** Relative to the local root, in the local spelling. */
  path: string;
  type: 'file' | 'directory';
  size: number;
  /** Null for a directory. */
  md5: string | null;
  /** Null when the local file is not known to have `md5`, which forces a hash. */
  localModifiedAt: EpochMs | null;
  /** Null once another row has taken the ID. */
  remoteFileId: string | null;
  remoteParentId: string | null;
  remoteName: string;
  remoteModifiedAt: EpochMs;
  /** When the local content was last known to have `md5`. */
  syncedAt: EpochMs;
  /** Recovered after a kill without proof. Permits no deletion, and no overwrite without a copy. */
  isAssumed?: true;
  /** The deletion guard holds the item's deletion, or the user has approved it for one side. */
  deletion?: 'held' | `approved_${SyncSide}`;
}

export type LocalTimes = Pick<IndexRow, 'localModifiedAt' | 'syncedAt'>;

/** Directories have no content, so their times are never compared. */
export const DIRECTORY_TIMES: LocalTimes = { localModifiedAt: null, syncedAt: 0 };

export function createRow(path: string, remote: DriveFile, localTimes: LocalTimes): IndexRow {
  return {
    path,
    type: remote.type === 'directory' ? 'directory' : 'file',
    size: remote.size,
    md5: remote.md5,
    localModifiedAt: localTimes.localModifiedAt,
    remoteFileId: remote.id,
    remoteParentId: remote.parentId,
    remoteName: remote.name,
    remoteModifiedAt: remote.modifiedTime,
    syncedAt: localTimes.syncedAt,
  };
}

/** True when `row` already records the state of both sides, and carries no mark. */
export function isRowCurrent(row: IndexRow, local: FileStat, remote: DriveFile): boolean {
  return (
    row.remoteFileId === remote.id &&
    row.remoteParentId === remote.parentId &&
    row.remoteName === remote.name &&
    row.md5 === remote.md5 &&
    !row.isAssumed &&
    !row.deletion &&
    (row.type === 'directory' ||
      (row.localModifiedAt === local.modifiedAt && row.remoteModifiedAt === remote.modifiedTime))
  );
}

export function isValidRow({ path, type, remoteName, size }: IndexRow, key: string): boolean {
  return (
    typeof path === 'string' &&
    // The first comparison is several times cheaper, and holds for almost every path.
    (key === path.toLowerCase() || key === getPathKey(path)) &&
    typeof remoteName === 'string' &&
    typeof size === 'number' &&
    (type === 'file' || type === 'directory')
  );
}

export class FileIndex {
  /** By path key. */
  readonly rows: ReadonlyMap<string, IndexRow>;

  private readonly table: Table<IndexRow>;
  private readonly keysByFileId = new Map<string, string>();

  constructor(store: TableStore) {
    this.table = store.defineTable('rows', isValidRow);
    this.rows = this.table.entries;
  }

  /** Call once the store is open. */
  indexFileIds(): Promise<void> {
    return forEachInSlices(this.rows, ([key, row]) => this.indexFileId(key, row));
  }

  getRow(path: string): IndexRow | undefined {
    return this.rows.get(getPathKey(path));
  }

  getRowByFileId(fileId: string): IndexRow | undefined {
    const row = this.rows.get(this.keysByFileId.get(fileId) ?? '');
    return row?.remoteFileId === fileId ? row : undefined;
  }

  /** An ID belongs to one row, so any other row with this `remoteFileId` loses it. */
  putRow(row: IndexRow): void {
    const key = getPathKey(row.path);
    const owner = row.remoteFileId === null ? undefined : this.getRowByFileId(row.remoteFileId);
    if (owner && owner !== this.rows.get(key)) {
      this.table.putValue(getPathKey(owner.path), { ...owner, remoteFileId: null });
    }
    this.table.putValue(key, row);
    this.indexFileId(key, row);
  }

  dropRow(path: string): void {
    this.table.deleteValue(getPathKey(path));
  }

  /** Replaces the row at `sourcePath` with `movedRow`. The rows below a directory follow it. */
  async moveRow(sourcePath: string, movedRow: IndexRow): Promise<void> {
    if (movedRow.type === 'directory') {
      const keyPrefix = `${getPathKey(sourcePath)}/`;
      const sourceDepth = sourcePath.split('/').length;
      const descendants: IndexRow[] = [];
      await forEachInSlices(this.rows, ([key, row]) => {
        if (key.startsWith(keyPrefix)) {
          descendants.push(row);
        }
      });
      await forEachInSlices(descendants, (row) => {
        const subpath = row.path.split('/').slice(sourceDepth).join('/');
        this.dropRow(row.path);
        this.putRow({ ...row, path: joinPath(movedRow.path, subpath) });
      });
    }
    this.dropRow(sourcePath);
    this.putRow(movedRow);
  }

  private indexFileId(key: string, { remoteFileId }: IndexRow): void {
    if (remoteFileId !== null) {
      this.keysByFileId.set(remoteFileId, key);
    }
  }
}
