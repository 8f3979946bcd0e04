import { TEST_OAUTH_CLIENT, TEST_OAUTH_CLIENT_SECRET } from '../../firebase/testConfiguration';
import { getTestAccount } from '../../testAccounts';
import { computeCodeChallenge } from './authorizationEndpoint';
import { ACCESS_TOKEN_LIFETIME_SECONDS, type Grant } from './grantStore';
import { createJsonResponse, OAuthError, type OAuthResponse } from './oauthResponse';
import type { ProviderState } from './providerState';

function createAccessTokenFields(state: ProviderState, grant: Grant): object {
  return {
    access_token: state.grantStore.issueAccessToken(grant),
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    scope: grant.scopes.join(' '),
    token_type: 'Bearer',
  };
}

async function exchangeCode(state: ProviderState, form: URLSearchParams): Promise<object> {
  const { authorizationsByCode, faults, grantStore, idTokenSigner } = state;
  const code = form.get('code') ?? '';
  const authorization = authorizationsByCode.get(code);
  authorizationsByCode.delete(code);
  if (!authorization) {
    throw new OAuthError('invalid_grant', 'code is unknown or was already used');
  }
  if (computeCodeChallenge(form.get('code_verifier') ?? '') !== authorization.codeChallenge) {
    throw new OAuthError('invalid_grant', 'code_verifier does not match code_challenge');
  }
  if (form.get('redirect_uri') !== TEST_OAUTH_CLIENT.redirectUrl) {
    throw new OAuthError('redirect_uri_mismatch', 'redirect_uri differs from the authorization');
  }
  const includesRefreshToken = authorization.includesRefreshToken && !faults.omitsRefreshToken;
  return {
    ...createAccessTokenFields(state, authorization),
    refresh_token: includesRefreshToken ? grantStore.issueRefreshToken(authorization) : undefined,
    id_token: await idTokenSigner.signIdToken(
      getTestAccount(authorization.accountId),
      faults.idTokenAudience ?? TEST_OAUTH_CLIENT.clientId,
    ),
  };
}

function exchangeRefreshToken(state: ProviderState, form: URLSearchParams): object {
  const grant = state.grantStore.findRefreshGrant(form.get('refresh_token') ?? '');
  if (!grant) {
    throw new OAuthError('invalid_grant', 'refresh_token is unknown or was revoked');
  }
  return createAccessTokenFields(state, grant);
}

export async function handleTokenRequest(
  state: ProviderState,
  form: URLSearchParams,
): Promise<OAuthResponse> {
  if (
    form.get('client_id') !== TEST_OAUTH_CLIENT.clientId ||
    form.get('client_secret') !== TEST_OAUTH_CLIENT_SECRET ||
    state.faults.rejectsClientSecret
  ) {
    throw new OAuthError('invalid_client', 'client_id or client_secret is invalid', 401);
  }
  const grantType = form.get('grant_type');
  switch (grantType) {
    case 'authorization_code':
      return createJsonResponse(await exchangeCode(state, form));
    case 'refresh_token':
      return createJsonResponse(exchangeRefreshToken(state, form));
    default:
      throw new OAuthError('unsupported_grant_type', `grant_type ${grantType} is not supported`);
  }
}

export function handleRevokeRequest({ grantStore }: ProviderState, token: string): OAuthResponse {
  const grant = grantStore.findRefreshGrant(token) ?? grantStore.findAccessGrant(token);
  if (!grant) {
    throw new OAuthError('invalid_token', 'token is unknown or was revoked');
  }
  grantStore.revokeGrant(grant.accountId);
  return createJsonResponse({});
}
