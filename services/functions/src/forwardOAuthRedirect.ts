import type { ServerResponse } from 'node:http';

import { APP_REDIRECT_URI } from '@pairfold/domain';
import type { Request } from 'firebase-functions/https';

import { PAGE_LANGUAGES, type PageLanguage, renderRedirectPage } from './redirectPage';
import { redirectQuerySchema } from './requestSchemas';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** Forwards the consent's result to the app, because the provider redirects only to HTTPS. */
export function handleOAuthRedirect(request: Request, response: ServerResponse): void {
  if (request.method !== 'GET') {
    response.writeHead(405, { Allow: 'GET' }).end();
    return;
  }
  const validation = redirectQuerySchema.validate(request.query);
  const appUrl = validation.error
    ? null
    : `${APP_REDIRECT_URI}?${new URLSearchParams(validation.value).toString()}`;
  const language = (request.acceptsLanguages(PAGE_LANGUAGES) || 'en') as PageLanguage;
  response.writeHead(appUrl ? 200 : 400, RESPONSE_HEADERS);
  response.end(renderRedirectPage(appUrl, language));
}
