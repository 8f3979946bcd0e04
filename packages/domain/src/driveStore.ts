import type { EpochMs } from './time';

/** Accepted wherever a directory ID is. `getMeta` resolves it to the real ID. */
export const DRIVE_ROOT_ALIAS = 'root';

/** Transfers of more than this many bytes are resumable. */
export const RESUMABLE_THRESHOLD_BYTES = 5_000_000;

/** The size of one request of a resumable upload. */
export const DEFAULT_CHUNK_BYTES = 16 * 1024 * 1024;

export const MAX_ITEMS_PER_PAIR = 200_000;
export const MAX_DIRECTORY_DEPTH = 100;

export interface DriveFile {
  id: string;
  name: string;
  /** Null for the drive root, and for items outside the user's own tree. */
  parentId: string | null;
  /** An online `document` and a `shortcut` have no content to download. */
  type: 'file' | 'directory' | 'document' | 'shortcut';
  size: number;
  /** Null unless `type` is `file`. */
  md5: string | null;
  modifiedTime: EpochMs;
  /** Increases with every change to the item. */
  version: number;
  trashed: boolean;
}

export interface DriveChange {
  fileId: string;
  /** The item's state, or null after permanent deletion or loss of access. */
  file: DriveFile | null;
}

export interface DriveChangeList {
  changes: DriveChange[];
  /** The cursor for the next `listChanges` call. */
  cursor: string;
}

export interface DriveQuota {
  usedBytes: number;
  /** Null when the drive is unlimited. */
  limitBytes: number | null;
}

export interface RequestOptions {
  signal?: AbortSignal;
}

export interface ListOptions extends RequestOptions {
  /** Wraps the request for each page, so that the caller's retry repeats only that page. */
  runRequest?: <Result>(request: () => Promise<Result>) => Promise<Result>;
}

export interface CreateOptions extends RequestOptions {
  /** An ID from `generateIds`. A repeated create resolves with the item that already has it. */
  generatedId?: string;
}

export interface UploadOptions extends CreateOptions {
  /** Replaces this file's content; its name and parent stay as they are. */
  existingFileId?: string;
  /** The number of bytes to send. Defaults to the file's current size. */
  size?: number;
  modifiedTime?: EpochMs;
  /** Continues at the server's offset for this URI, or starts again when it has expired. */
  uploadUri?: string;
  /** Awaited before the first chunk is sent to a new URI, so that the caller can persist it. */
  onUploadUri?: (uploadUri: string) => Promise<void>;
  /**
   * Awaited before each chunk of a resumable upload, with the bytes that the server has accepted.
   * The last chunk is the write that takes effect. Reject to stop.
   */
  onBeforeChunk?: (acceptedBytes: number, isLastChunk: boolean) => Promise<void>;
}

export interface DownloadOptions extends RequestOptions {
  /** The size of the partial file at `localPath`, after which the download continues. */
  resumeOffset?: number;
  /** Receives the size of `localPath` so far. */
  onProgress?: (byteCount: number) => void;
}

export interface DriveMove {
  name: string;
  sourceParentId: string;
  targetParentId: string;
}

/**
 * The user's cloud drive. Methods reject with the errors in `errors.ts`, and leave the retry of a
 * `TransientError` to the caller. Listings omit trashed items and may lag behind writes;
 * `getMeta` does not lag.
 */
export interface DriveStore {
  /** Rejects with `NotFoundError` for an unknown directory. A trashed one lists as empty. */
  list(folderId: string, options?: ListOptions): Promise<DriveFile[]>;
  /** Every descendant. Rejects with `LimitExceededError` as soon as the tree passes a limit. */
  listTree(folderId: string, options?: ListOptions): Promise<DriveFile[]>;
  /**
   * Every change on the drive since `cursor`. A null `cursor` returns only the current cursor.
   * Rejects with `NotFoundError` when the drive does not accept `cursor`.
   */
  listChanges(cursor: string | null, options?: ListOptions): Promise<DriveChangeList>;
  /** Resolves for trashed items too. */
  getMeta(fileId: string, options?: RequestOptions): Promise<DriveFile>;
  generateIds(count: number, options?: RequestOptions): Promise<string[]>;
  createFolder(parentId: string, name: string, options?: CreateOptions): Promise<DriveFile>;
  /** `onProgress` receives the offset reached in the file. */
  upload(
    parentId: string,
    name: string,
    localPath: string,
    onProgress?: (byteCount: number) => void,
    options?: UploadOptions,
  ): Promise<DriveFile>;
  /** The caller verifies the MD5, because a response can end early without an error. */
  download(fileId: string, localPath: string, options?: DownloadOptions): Promise<void>;
  moveFile(fileId: string, move: DriveMove, options?: RequestOptions): Promise<DriveFile>;
  trash(fileId: string, options?: RequestOptions): Promise<DriveFile>;
  /** The files in the backup directory, newest first. */
  listBackups(): Promise<DriveFile[]>;
  /** Rejects with `LimitExceededError`, before downloading, for a file over `MAX_BACKUP_BYTES`. */
  readBackup(fileId: string): Promise<string>;
  /** Always creates a new file, and the backup directory when it is missing. */
  writeBackup(json: string): Promise<DriveFile>;
  getQuota(): Promise<DriveQuota>;
}
