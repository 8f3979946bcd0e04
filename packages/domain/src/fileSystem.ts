import type { EpochMs } from './time';

export interface FileStat {
  /** `special` is a socket, device or (where the platform can detect one) symbolic link. */
  type: 'file' | 'directory' | 'special';
  size: number;
  /** Whole seconds on Android. `readDirectory` and `getStat` report the same value. */
  modifiedAt: EpochMs;
}

export interface DirectoryEntry extends FileStat {
  name: string;
}

/** Paths are absolute and separated by `/`. Every method rejects with `FileSystemError`. */
export interface FileSystem {
  readDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Null when nothing is visible at `path`. Only a listing of its parent proves absence. */
  getStat(path: string): Promise<FileStat | null>;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Succeeds when the file is missing, and rejects for a directory. */
  deleteFile(path: string): Promise<void>;
  /** Succeeds when the directory is missing, and rejects with `not_empty` when it has entries. */
  deleteEmptyDirectory(path: string): Promise<void>;
  /**
   * Renames a file or directory, replacing a file at `targetPath`, whose parent must exist.
   * Atomic within one volume; across volumes a file is copied and then deleted.
   */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** The text methods use UTF-8, and are for the app's own state files. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it is missing. */
  appendText(path: string, text: string): Promise<void>;
  /** Resolves with lowercase hexadecimal. */
  computeMd5(path: string): Promise<string>;
  setModifiedTime(path: string, modifiedAt: EpochMs): Promise<void>;
  /** Bytes available on the volume that holds `path`. */
  getFreeSpace(path: string): Promise<number>;
  /** Makes a new, moved or deleted file known to gallery apps. Never rejects. */
  notifyMediaScanner(path: string): Promise<void>;
}
