import BlobUtil from 'react-native-blob-util';

import { deviceFileSystem } from './deviceFileSystem';
import { mapFileError } from './fileSystemErrors';

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/** Resolves with 0 for a missing file. */
export async function getFileSize(path: string): Promise<number> {
  return (await deviceFileSystem.getStat(path))?.size ?? 0;
}

/** Resolves with the number of bytes appended. `sourcePath` must be smaller than 2 GiB. */
export function appendFile(sourcePath: string, targetPath: string): Promise<number> {
  return mapFileError(sourcePath, BlobUtil.fs.appendFile(targetPath, sourcePath, 'uri'));
}

/** Replaces `targetPath`. Resolves with the bytes copied, which are fewer at the end of the file. */
export async function copyRange(range: FileRange, targetPath: string): Promise<number> {
  const { path, offset, length } = range;
  // `RNFS.read` clamps its offset to 32 bits.
  await mapFileError(path, BlobUtil.fs.slice(path, targetPath, offset, offset + length));
  return getFileSize(targetPath);
}
