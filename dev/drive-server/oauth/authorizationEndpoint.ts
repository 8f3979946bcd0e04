import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { DRIVE_SCOPE, type ExchangeDriveCodeRequest, OAUTH_SCOPES } from '@pairfold/domain';

import { TEST_OAUTH_CLIENT } from '../../firebase/testConfiguration';
import { TEST_ACCOUNTS } from '../../testAccounts';
import { renderConsentPage } from './consentPage';
import type { Grant } from './grantStore';
import {
  createHtmlResponse,
  createJsonResponse,
  OAuthError,
  type OAuthResponse,
} from './oauthResponse';
import type { Authorization, ProviderState } from './providerState';

const REQUIRED_PARAMETERS = {
  client_id: TEST_OAUTH_CLIENT.clientId,
  redirect_uri: TEST_OAUTH_CLIENT.redirectUrl,
  response_type: 'code',
  code_challenge_method: 'S256',
};

export function computeCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

function validateQuery(query: URLSearchParams): void {
  for (const [name, expectedValue] of Object.entries(REQUIRED_PARAMETERS)) {
    const value = query.get(name);
    if (value !== expectedValue) {
      throw new OAuthError('invalid_request', `${name} is ${value}, expected ${expectedValue}`);
    }
  }
}

function parseConsentForm(form: URLSearchParams, requestedScopes: string[]): Grant {
  const accountId = form.get('account_id') ?? '';
  if (!TEST_ACCOUNTS.some(({ id }) => id === accountId)) {
    throw new OAuthError('invalid_request', `account_id ${accountId} is not a test account`);
  }
  const isDriveScopeGranted = form.get('drive_access') === 'true';
  const scopes = requestedScopes.filter((scope) => isDriveScopeGranted || scope !== DRIVE_SCOPE);
  return { accountId, scopes };
}

function issueCode(state: ProviderState, authorization: Authorization): string {
  // Google's codes contain a slash, which must survive each redirect.
  const code = `test-code/${randomUUID()}`;
  state.authorizationsByCode.set(code, authorization);
  return code;
}

export function handleConsentPage(query: URLSearchParams): OAuthResponse {
  validateQuery(query);
  return createHtmlResponse(renderConsentPage());
}

export function handleConsentForm(
  state: ProviderState,
  query: URLSearchParams,
  form: URLSearchParams,
): OAuthResponse {
  validateQuery(query);
  const redirectUrl = new URL(TEST_OAUTH_CLIENT.redirectUrl);
  redirectUrl.searchParams.set('state', query.get('state') ?? '');
  if (form.get('decision') === 'allow') {
    const grant = parseConsentForm(form, query.get('scope')?.split(' ') ?? []);
    const isNewConsent =
      (query.get('prompt') ?? '').split(' ').includes('consent') ||
      !state.grantStore.hasRefreshToken(grant.accountId);
    const code = issueCode(state, {
      ...grant,
      codeChallenge: query.get('code_challenge') ?? '',
      includesRefreshToken: query.get('access_type') === 'offline' && isNewConsent,
    });
    redirectUrl.searchParams.set('code', code);
    redirectUrl.searchParams.set('scope', grant.scopes.join(' '));
  } else {
    redirectUrl.searchParams.set('error', 'access_denied');
  }
  return { status: 302, headers: { Location: redirectUrl.href } };
}

export function handleTestConsent(state: ProviderState, form: URLSearchParams): OAuthResponse {
  const codeVerifier = randomBytes(32).toString('base64url');
  const authorizationCode = issueCode(state, {
    ...parseConsentForm(form, OAUTH_SCOPES),
    codeChallenge: computeCodeChallenge(codeVerifier),
    includesRefreshToken: true,
  });
  return createJsonResponse({ authorizationCode, codeVerifier } satisfies ExchangeDriveCodeRequest);
}
