export interface OAuthResponse {
  status: number;
  headers: Record<string, string>;
  body?: string;
}

/** An error response as RFC 6749 section 5.2 defines it. */
export class OAuthError extends Error {
  override readonly name = 'OAuthError';

  constructor(
    readonly code: string,
    description: string,
    readonly status = 400,
  ) {
    super(description);
  }
}

export function createJsonResponse(value: object, status = 200): OAuthResponse {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(value) };
}

export function createHtmlResponse(body: string, status = 200): OAuthResponse {
  return { status, headers: { 'Content-Type': 'text/html; charset=utf-8' }, body };
}
