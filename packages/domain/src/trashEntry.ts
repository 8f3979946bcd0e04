import type { IsoDateTime } from './time';

/** A file in the local trash, which users see as "Recently deleted". */
export interface TrashEntry {
  id: string;
  pairId: string;
  /** The absolute path to which the file is restored. */
  originalPath: string;
  reason: 'deleted' | 'replaced';
  size: number;
  trashedAt: IsoDateTime;
}

/** Relative to the root of primary storage. */
export const LOCAL_TRASH_PATH = '.pairfold/trash';
