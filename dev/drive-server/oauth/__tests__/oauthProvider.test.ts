import { createServer } from 'node:http';
import { join } from 'node:path';

import { OAUTH_SCOPES } from '@pairfold/domain';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { TEST_OAUTH_CLIENT, TEST_OAUTH_CLIENT_SECRET } from '../../../firebase/testConfiguration';
import { createTestDirectory } from '../../../node/__tests__/testDirectory';
import { listenOnLoopback } from '../../../node/loopbackServer';
import { SECOND_TEST_ACCOUNT, TEST_ACCOUNT } from '../../../testAccounts';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '../grantStore';
import { OAUTH_PATHS } from '../oauthPaths';
import { createOAuthProvider } from '../oauthProvider';

// The example of RFC 7636 appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

let provider;
const server = createServer((request, response) => void provider.handleRequest(request, response));
const { url: providerUrl, close: closeServer } = await listenOnLoopback(server);

beforeEach(() => {
  provider = createOAuthProvider();
});

afterAll(() => closeServer());

function createAuthorizationPath(query = {}) {
  return `${OAUTH_PATHS.authorize}?${new URLSearchParams({
    client_id: TEST_OAUTH_CLIENT.clientId,
    redirect_uri: TEST_OAUTH_CLIENT.redirectUrl,
    response_type: 'code',
    scope: OAUTH_SCOPES.join(' '),
    state: 'state-value',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    access_type: 'offline',
    prompt: 'select_account consent',
    ...query,
  })}`;
}

function postForm(path, form) {
  return fetch(providerUrl + path, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
}

/** Resolves with the query of the redirect. */
async function submitConsent({ query = {}, form = {} } = {}) {
  const response = await postForm(createAuthorizationPath(query), {
    account_id: TEST_ACCOUNT.id,
    drive_access: 'true',
    decision: 'allow',
    ...form,
  });
  return Object.fromEntries(new URL(response.headers.get('Location')).searchParams);
}

async function requestToken(form) {
  const client = { client_id: TEST_OAUTH_CLIENT.clientId, client_secret: TEST_OAUTH_CLIENT_SECRET };
  return (await postForm(OAUTH_PATHS.token, { ...client, ...form })).json();
}

function exchangeCode({ code }, form = {}) {
  return requestToken({
    grant_type: 'authorization_code',
    code,
    code_verifier: CODE_VERIFIER,
    redirect_uri: TEST_OAUTH_CLIENT.redirectUrl,
    ...form,
  });
}

test('the consent page offers both test accounts', async () => {
  const html = await (await fetch(providerUrl + createAuthorizationPath())).text();

  expect(html).toContain(TEST_ACCOUNT.email);
  expect(html).toContain(SECOND_TEST_ACCOUNT.email);
});

test.each(['client_id', 'redirect_uri', 'code_challenge_method'])(
  'the consent page names an invalid %s',
  async (name) => {
    const response = await fetch(providerUrl + createAuthorizationPath({ [name]: 'invalid' }));

    expect((await response.json()).error_description).toContain(`${name} is invalid`);
  },
);

test('a consent yields an access token for the selected account', async () => {
  const redirect = await submitConsent({ form: { account_id: SECOND_TEST_ACCOUNT.id } });

  const tokens = await exchangeCode(redirect);

  expect(provider.getAccountId(tokens.access_token)).toBe(SECOND_TEST_ACCOUNT.id);
});

test('a cancelled consent redirects with access_denied and the state', async () => {
  const redirect = await submitConsent({ form: { decision: 'deny' } });

  expect(redirect).toEqual({ state: 'state-value', error: 'access_denied' });
});

test('a token without the drive scope gives no drive access', async () => {
  const tokens = await exchangeCode(await submitConsent({ form: { drive_access: '' } }));

  expect(tokens.scope).toBe('openid email profile');
  expect(provider.getAccountId(tokens.access_token)).toBeNull();
});

test.each([
  ['code_verifier', 'invalid_grant'],
  ['client_secret', 'invalid_client'],
  ['redirect_uri', 'redirect_uri_mismatch'],
])('an exchange with an invalid %s fails with %s', async (name, expectedError) => {
  const response = await exchangeCode(await submitConsent(), { [name]: 'invalid' });

  expect(response.error).toBe(expectedError);
});

test.each([{ access_type: 'online' }, { prompt: 'select_account' }])(
  'a repeated authorization with %j yields no refresh token',
  async (query) => {
    await exchangeCode(await submitConsent());

    const tokens = await exchangeCode(await submitConsent({ query }));

    expect(tokens).toHaveProperty('access_token');
    expect(tokens).not.toHaveProperty('refresh_token');
  },
);

test('an access token expires at the end of its lifetime', async () => {
  const tokens = await exchangeCode(await submitConsent());
  const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;

  const clock = vi.spyOn(Date, 'now').mockReturnValue(expiresAt);
  onTestFinished(() => clock.mockRestore());

  expect(provider.getAccountId(tokens.access_token)).toBeNull();
});

test("a revocation also invalidates the account's other refresh tokens", async () => {
  const firstTokens = await exchangeCode(await submitConsent());
  const { refresh_token } = await exchangeCode(await submitConsent());

  await postForm(OAUTH_PATHS.revoke, { token: firstTokens.refresh_token });

  expect((await requestToken({ grant_type: 'refresh_token', refresh_token })).error).toBe(
    'invalid_grant',
  );
});

test('a refresh token survives a restart with a data directory', async () => {
  const dataDirectory = await createTestDirectory();
  provider = createOAuthProvider({ dataDirectory });
  const { refresh_token } = await exchangeCode(await submitConsent());

  provider = createOAuthProvider({ dataDirectory });

  const tokens = await requestToken({ grant_type: 'refresh_token', refresh_token });
  expect(provider.getAccountId(tokens.access_token)).toBe(TEST_ACCOUNT.id);
});

test('loads version 1 grants', () => {
  provider = createOAuthProvider({ dataDirectory: join(import.meta.dirname, '../__fixtures__') });

  expect(provider.getAccountId('sample-access-token')).toBe(TEST_ACCOUNT.id);
});

test.each([
  ['http://127.0.0.1:5173', 'http://127.0.0.1:5173'],
  ['https://example.com', null],
])('a request from %s has the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(providerUrl + createAuthorizationPath(), { headers: { origin } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});
