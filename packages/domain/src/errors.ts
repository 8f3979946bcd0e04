/** No connection to the server could be made. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';
}

/** The access token was rejected and could not be refreshed, or it lacks the drive scope. */
export class UnauthorizedError extends Error {
  override readonly name = 'UnauthorizedError';
}

/** The drive item does not exist, or the account can no longer see it. */
export class NotFoundError extends Error {
  override readonly name = 'NotFoundError';
}

/** A server error, timeout or dropped connection. A write may have taken effect. */
export class TransientError extends Error {
  override readonly name: string = 'TransientError';
}

/** The drive refused the request because of its rate. The request had no effect. */
export class RateLimitError extends TransientError {
  override readonly name = 'RateLimitError';
}

/** The drive has no space for the upload. */
export class QuotaExceededError extends Error {
  override readonly name = 'QuotaExceededError';
}

/** The drive refused the request, and repeating it would not help. */
export class ForbiddenError extends Error {
  override readonly name = 'ForbiddenError';

  /** @param scope `account` when every other request would be refused too. */
  constructor(
    message: string,
    readonly scope: 'item' | 'account' = 'item',
  ) {
    super(message);
  }
}

/** The caller's `AbortSignal` was aborted. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

export class LimitExceededError extends Error {
  override readonly name = 'LimitExceededError';

  constructor(
    readonly limit: 'item_count' | 'depth' | 'backup_size',
    message: string,
  ) {
    super(message);
  }
}

/** Android reports a missing path and a denied permission alike, so both are `inaccessible`. */
export type FileSystemErrorCode = 'inaccessible' | 'no_space' | 'not_empty' | 'io_failure';

export class FileSystemError extends Error {
  override readonly name = 'FileSystemError';

  constructor(
    readonly code: FileSystemErrorCode,
    message: string,
  ) {
    super(message);
  }
}
