import { FileSystemError, type FileSystemErrorCode } from '@pairfold/domain';

import { getErrorMessage } from '../errorMessage';

// The libraries' own codes do not tell these causes apart. Android puts the errno name and its
// description in the message, as in "write failed: ENOSPC (No space left on device)".
const ERRNO_PATTERN = /failed: (E[A-Z]+) \(/;

const CODES_BY_ERRNO: Record<string, FileSystemErrorCode> = {
  EACCES: 'inaccessible',
  EDQUOT: 'no_space',
  ENOENT: 'inaccessible',
  ENOSPC: 'no_space',
  ENOTDIR: 'inaccessible',
  ENOTEMPTY: 'not_empty',
  EPERM: 'inaccessible',
  EROFS: 'inaccessible',
};

export function getErrno(error: unknown): string | undefined {
  return ERRNO_PATTERN.exec(getErrorMessage(error))?.[1];
}

function getErrorCode(error: unknown): FileSystemErrorCode {
  const errno = getErrno(error);
  if (errno !== undefined) {
    return CODES_BY_ERRNO[errno] ?? 'io_failure';
  }
  // java.io.File.createNewFile reports only the description.
  return /No space left on device|Quota exceeded/.test(getErrorMessage(error))
    ? 'no_space'
    : 'inaccessible';
}

export function createFileSystemError(error: unknown, path: string): FileSystemError {
  return new FileSystemError(getErrorCode(error), `${path}: ${getErrorMessage(error)}`);
}

/** Settles as `nativeCall` does, with a rejection converted to a `FileSystemError` for `path`. */
export function mapFileError<Result>(path: string, nativeCall: Promise<Result>): Promise<Result> {
  return nativeCall.catch((error: unknown) => {
    throw createFileSystemError(error, path);
  });
}
