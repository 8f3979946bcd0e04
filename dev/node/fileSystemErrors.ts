import { FileSystemError, type FileSystemErrorCode } from '@pairfold/domain';

const CODES_BY_ERRNO: Record<string, FileSystemErrorCode> = {
  EACCES: 'inaccessible',
  ENOENT: 'inaccessible',
  ENOTDIR: 'inaccessible',
  EPERM: 'inaccessible',
  EROFS: 'inaccessible',
  EDQUOT: 'no_space',
  ENOSPC: 'no_space',
  ENOTEMPTY: 'not_empty',
};

export function getErrno(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? '';
}

export function toFileSystemError(error: unknown): FileSystemError {
  const code = CODES_BY_ERRNO[getErrno(error)] ?? 'io_failure';
  return new FileSystemError(code, (error as Error).message);
}

/** Runs a synchronous `node:fs` operation, and throws its error as a `FileSystemError`. */
export function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw toFileSystemError(error);
  }
}
