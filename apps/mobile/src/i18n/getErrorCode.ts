import {
  ForbiddenError,
  OfflineError,
  QuotaExceededError,
  TransientError,
  UnauthorizedError,
  type SyncErrorCode,
} from '@pairfold/domain';

const CODES_BY_ERROR_CLASS = [
  [OfflineError, 'offline'],
  [TransientError, 'drive_unavailable'],
  [UnauthorizedError, 'unauthorized'],
  [ForbiddenError, 'drive_forbidden'],
  [QuotaExceededError, 'drive_full'],
] as const;

/** Returns the key under `pair.error` that describes the rejection of a service call. */
export function getErrorCode(error: Error): SyncErrorCode {
  return (
    CODES_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass)?.[1] ?? 'unexpected'
  );
}
