import type { DriveChange, DriveFile, EpochMs } from '@pairfold/domain';

import type { FileContent } from '../fakes/fileContent';

/** Never mutated: a change replaces the record, so that earlier states stay intact. */
export interface DriveItem {
  file: DriveFile;
  content: FileContent;
  /** False when `file.trashed` is only inherited from a directory above. */
  explicitlyTrashed: boolean;
}

export interface NewItem {
  parentId: string;
  name: string;
  /** Defaults to `file`. */
  type?: DriveFile['type'];
  id?: string;
  content?: FileContent;
  modifiedTime?: EpochMs;
}

export interface ItemUpdate {
  parentId?: string;
  name?: string;
  content?: FileContent;
  modifiedTime?: EpochMs;
  trashed?: boolean;
}

/** What a drive keeps across a restart. */
export interface DriveState {
  items: DriveItem[];
  changes: DriveChange[];
  idCount: number;
}

export class IdInUseError extends Error {
  override readonly name = 'IdInUseError';

  constructor(readonly fileId: string) {
    super(`An item with ID ${fileId} already exists`);
  }
}
