import {
  ForbiddenError,
  NotFoundError,
  QuotaExceededError,
  UnauthorizedError,
} from '@pairfold/domain';
import { MultipartParseError } from '@remix-run/multipart-parser';

import { IdInUseError } from '../drive-model/driveItem';
import type { FileContent } from '../fakes/fileContent';

/** A response before field masks, compression, faults and link shaping are applied. */
export interface Reply {
  /** Defaults to 200. */
  status?: number;
  headers?: Record<string, string>;
  json?: object;
  /** The field mask for a request that has no `fields` parameter. */
  defaultFields?: string;
  content?: FileContent;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly reason: string,
    message: string,
  ) {
    super(message);
  }
}

const STATUSES_BY_ERROR = [
  [SyntaxError, 400, 'parseError'],
  [MultipartParseError, 400, 'badContent'],
  [ForbiddenError, 400, 'badRequest'],
  [QuotaExceededError, 403, 'storageQuotaExceeded'],
  [UnauthorizedError, 403, 'insufficientPermissions'],
  [NotFoundError, 404, 'notFound'],
  [IdInUseError, 409, 'fileIdInUse'],
] as const;

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [, status = 500, reason = 'internalError'] =
    STATUSES_BY_ERROR.find(([errorClass]) => error instanceof errorClass) ?? [];
  return new ApiError(status, reason, error.message);
}

export function createErrorReply(error: Error): Reply {
  const { status, reason, message } = toApiError(error);
  const errors = [{ domain: 'global', reason, message }];
  return { status, json: { error: { code: status, message, errors } } };
}
