import type { SyncSide } from '@pairfold/domain';

import { getPathKey } from '../names/pathKey';
import { isValidRow, type IndexRow } from './fileIndex';
import type { Table, TableStore } from './tableStore';

interface IntentBase {
  path: string;
  fileId: string;
}

/** `row.md5` is null until the hash, which runs beside a large upload, has finished. */
export interface UploadIntent extends IntentBase {
  type: 'upload';
  row: IndexRow;
  /** Null when the upload creates the file. */
  replacedMd5: string | null;
  uploadUri: string | null;
  /** Where the local trash holds the replaced version, when the upload settles a conflict. */
  replacedCopyPath?: string;
}

export interface DownloadIntent extends IntentBase {
  type: 'download';
  row: IndexRow;
  replacedMd5: string | null;
  temporaryPath: string;
}

export interface MoveIntent extends IntentBase {
  type: 'move';
  row: IndexRow;
  side: SyncSide;
  sourcePath: string;
}

/** A write that may or may not have taken effect. `row` is the row to commit if it has. */
export type Intent =
  | UploadIntent
  | DownloadIntent
  | MoveIntent
  | (IntentBase & { type: 'create_directory'; row: IndexRow })
  | (IntentBase & { type: 'delete'; side: SyncSide })
  | (IntentBase & { type: 'rename_copy' });

/** Holds at most one open intent for each path. */
export class IntentJournal {
  private readonly table: Table<Intent>;

  constructor(private readonly store: TableStore) {
    this.table = store.defineTable(
      'intents',
      (intent, key) =>
        getPathKey(intent.path) === key && (!('row' in intent) || isValidRow(intent.row, key)),
    );
  }

  listIntents(): Intent[] {
    return [...this.table.entries.values()];
  }

  getIntent(path: string): Intent | undefined {
    return this.table.entries.get(getPathKey(path));
  }

  /** Resolves once `intent` is durable. */
  openIntent(intent: Intent): Promise<void> {
    this.table.putValue(getPathKey(intent.path), intent);
    return this.store.flushJournal();
  }

  /** Resolves once the closure, and every change made before it, is durable. */
  closeIntent(path: string): Promise<void> {
    this.table.deleteValue(getPathKey(path));
    return this.store.flushJournal();
  }
}
