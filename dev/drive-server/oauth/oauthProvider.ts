import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { DRIVE_SCOPE } from '@pairfold/domain';

import { DRIVE_SERVER_URL, LOOPBACK_HOST, PREVIEW_PORT } from '../../firebase/testConfiguration';
import { handleConsentForm, handleConsentPage, handleTestConsent } from './authorizationEndpoint';
import { createGrantStore, type GrantStore } from './grantStore';
import { createIdTokenSigner } from './idTokenSigner';
import { OAUTH_PATH_PREFIX, OAUTH_PATHS } from './oauthPaths';
import {
  createHtmlResponse,
  createJsonResponse,
  OAuthError,
  type OAuthResponse,
} from './oauthResponse';
import type { OAuthFaults, ProviderState } from './providerState';
import { handleRevokeRequest, handleTokenRequest } from './tokenEndpoint';

const PREVIEW_ORIGINS = [LOOPBACK_HOST, 'localhost'].map(
  (host) => `http://${host}:${PREVIEW_PORT}`,
);
const OUTAGE_PATHS = [OAUTH_PATHS.token, OAUTH_PATHS.revoke, OAUTH_PATHS.certificates];

/** A local implementation of the Google OAuth endpoints that Pairfold uses. */
export interface OAuthProvider extends Pick<GrantStore, 'revokeGrant'> {
  readonly faults: OAuthFaults;
  /** Resolves with false, leaving the body unread, for a path outside `/oauth/`. */
  handleRequest(request: IncomingMessage, response: ServerResponse): Promise<boolean>;
  /** Returns null when `accessToken` is unknown, expired or revoked, or lacks the drive scope. */
  getAccountId(accessToken: string): string | null;
}

export interface OAuthProviderOptions {
  /** Grants stored here survive a restart. Without it they are kept in memory. */
  dataDirectory?: string;
}

async function routeRequest(
  state: ProviderState,
  request: IncomingMessage,
): Promise<OAuthResponse> {
  const { pathname, searchParams: query } = new URL(request.url ?? '', DRIVE_SERVER_URL);
  const form = new URLSearchParams(await text(request));
  if (state.faults.isUnavailable && OUTAGE_PATHS.includes(pathname)) {
    return createHtmlResponse('<h1>Service Unavailable</h1>', 503);
  }
  const route = `${request.method} ${pathname}`;
  switch (route) {
    case `GET ${OAUTH_PATHS.authorize}`:
      return handleConsentPage(query);
    case `POST ${OAUTH_PATHS.authorize}`:
      return handleConsentForm(state, query, form);
    case `POST ${OAUTH_PATHS.testConsent}`:
      return handleTestConsent(state, form);
    case `POST ${OAUTH_PATHS.token}`:
      return handleTokenRequest(state, form);
    case `POST ${OAUTH_PATHS.revoke}`:
      return handleRevokeRequest(state, query.get('token') ?? form.get('token') ?? '');
    case `GET ${OAUTH_PATHS.certificates}`:
      return createJsonResponse(state.idTokenSigner.getCertificates());
    default:
      throw new OAuthError('not_found', `No endpoint matches ${route}`, 404);
  }
}

function createErrorResponse(error: unknown): OAuthResponse {
  const { code, message, status } =
    error instanceof OAuthError ? error : new OAuthError('server_error', String(error), 500);
  return createJsonResponse({ error: code, error_description: message }, status);
}

export function createOAuthProvider({ dataDirectory }: OAuthProviderOptions = {}): OAuthProvider {
  const grantStore = createGrantStore(dataDirectory);
  const state: ProviderState = {
    authorizationsByCode: new Map(),
    grantStore,
    idTokenSigner: createIdTokenSigner(),
    faults: {},
  };

  return {
    faults: state.faults,
    async handleRequest(request, response) {
      if (!request.url?.startsWith(OAUTH_PATH_PREFIX)) {
        return false;
      }
      const { origin = '' } = request.headers;
      if (PREVIEW_ORIGINS.includes(origin)) {
        response.setHeader('Access-Control-Allow-Origin', origin);
      }
      const result = await routeRequest(state, request).catch(createErrorResponse);
      response.writeHead(result.status, { 'Cache-Control': 'no-store', ...result.headers });
      response.end(result.body);
      return true;
    },
    getAccountId(accessToken) {
      const grant = grantStore.findAccessGrant(accessToken);
      return grant?.scopes.includes(DRIVE_SCOPE) ? grant.accountId : null;
    },
    revokeGrant: grantStore.revokeGrant,
  };
}
