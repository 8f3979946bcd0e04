import {
  CancelledError,
  FileSystemError,
  ForbiddenError,
  LimitExceededError,
  NotFoundError,
  OfflineError,
  QuotaExceededError,
  TransientError,
  UnauthorizedError,
  type FailureReason,
  type SyncErrorCode,
} from '@pairfold/domain';

export class RootUnavailableError extends Error {
  override readonly name = 'RootUnavailableError';

  constructor(
    readonly code: 'local_root_inaccessible' | 'remote_root_missing',
    message: string,
  ) {
    super(message);
  }
}

/** A side differs from what the plan assumed. The path returns to planning. */
export class PreconditionError extends Error {
  override readonly name = 'PreconditionError';
}

export class ChecksumMismatchError extends TransientError {
  override readonly name = 'ChecksumMismatchError';
}

/** A `catch` handler that turns a `NotFoundError` into null. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof NotFoundError) {
    return null;
  }
  throw error;
}

/** A `catch` handler that turns a `FileSystemError` into null. */
export function ignoreFileSystemError(error: unknown): null {
  if (error instanceof FileSystemError) {
    return null;
  }
  throw error;
}

/** True when `error` would also fail every remaining operation. */
export function isFatalError(error: unknown): boolean {
  return (
    error instanceof CancelledError ||
    error instanceof OfflineError ||
    error instanceof UnauthorizedError ||
    error instanceof RootUnavailableError ||
    (error instanceof ForbiddenError && error.scope === 'account')
  );
}

/** Classifies an error that ended a run, or another use of the drive. */
export function getErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof RootUnavailableError) {
    return error.code;
  }
  if (error instanceof OfflineError) {
    return 'offline';
  }
  if (error instanceof TransientError) {
    return 'drive_unavailable';
  }
  if (error instanceof UnauthorizedError) {
    return 'unauthorized';
  }
  if (error instanceof ForbiddenError) {
    return 'drive_forbidden';
  }
  if (error instanceof QuotaExceededError) {
    return 'drive_full';
  }
  if (error instanceof LimitExceededError) {
    return error.limit === 'depth' ? 'depth_limit_exceeded' : 'item_limit_exceeded';
  }
  return error instanceof FileSystemError && error.code === 'no_space'
    ? 'device_full'
    : 'unexpected';
}

/** Classifies an error that failed one operation. */
export function getFailureReason(error: unknown, isUpload: boolean): FailureReason {
  if (error instanceof ChecksumMismatchError) {
    return 'checksum_mismatch';
  }
  if (error instanceof QuotaExceededError) {
    return 'drive_full';
  }
  if (error instanceof ForbiddenError) {
    return 'drive_forbidden';
  }
  if (!(error instanceof FileSystemError)) {
    return 'transfer_failed';
  }
  if (error.code === 'no_space') {
    return 'device_full';
  }
  return isUpload ? 'local_unreadable' : 'local_unwritable';
}
