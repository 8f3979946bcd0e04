import {
  ForbiddenError,
  NotFoundError,
  QuotaExceededError,
  RateLimitError,
  TransientError,
  UnauthorizedError,
  type HttpResponse,
} from '@pairfold/domain';

interface ErrorBody {
  error?: { message?: string; errors?: { reason?: string }[] };
}

/** Null unless `text` is a JSON object. Proxies and front ends answer with HTML or with nothing. */
function parseJsonObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

function createForbiddenError(reason: string | undefined, message: string): Error {
  switch (reason) {
    case 'rateLimitExceeded':
    case 'userRateLimitExceeded':
      return new RateLimitError(message);
    case 'activeItemCreationLimitExceeded':
    case 'quotaExceeded':
    case 'storageQuotaExceeded':
      return new QuotaExceededError(message);
    case 'insufficientPermissions':
      return new UnauthorizedError(message);
    case 'accessNotConfigured':
    case 'dailyLimitExceeded':
    case 'domainPolicy':
      return new ForbiddenError(message, 'account');
    default:
      return new ForbiddenError(message);
  }
}

export function createResponseError({ status, bodyText }: HttpResponse): Error {
  const body: ErrorBody | null = parseJsonObject(bodyText);
  const reason = body?.error?.errors?.[0]?.reason;
  const message = [`Drive responded with status ${status}`, reason, body?.error?.message]
    .filter(Boolean)
    .join(': ');
  switch (status) {
    case 401:
      return new UnauthorizedError(message);
    case 403:
      // Without JSON, this is the page about automated traffic, which blocks every request.
      return body ? createForbiddenError(reason, message) : new ForbiddenError(message, 'account');
    case 404:
      // `NotFoundError` can confirm a deletion, so a front end's error page does not count.
      return body?.error ? new NotFoundError(message) : new TransientError(message);
    case 408:
      return new TransientError(message);
    case 429:
      return new RateLimitError(message);
    default:
      return status >= 400 && status < 500
        ? new ForbiddenError(message)
        : new TransientError(message);
  }
}

/** True for the statuses with which Drive rejects a page token, change cursor or upload URI. */
export function isHandleRejected({ status }: HttpResponse): boolean {
  return status === 400 || status === 404 || status === 410;
}

export function assertSuccess(response: HttpResponse): void {
  if (response.status < 200 || response.status >= 300) {
    throw createResponseError(response);
  }
}

/** Throws unless the response is a success whose JSON body has one of `expectedFields`. */
export function parseBody<Body>(
  response: HttpResponse,
  ...expectedFields: (keyof Body & string)[]
): Body {
  assertSuccess(response);
  const body = parseJsonObject(response.bodyText);
  if (!body || !expectedFields.some((field) => field in body)) {
    const fieldNames = expectedFields.join(' or ');
    throw new TransientError(`Drive response ${response.status} has no field ${fieldNames}`);
  }
  return body as Body;
}
