import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { expect, test } from 'vitest';

import {
  adminFirestore,
  callFunction,
  exchangeConsent,
  listUserIds,
  readDocument,
  requestConsent,
  setUpBackend,
  signIn,
} from './backendFixture';

const VALID_VERIFIER = 'v'.repeat(43);

const backend = setUpBackend();

test('returns the account and an access token for its drive', async () => {
  const { result } = await exchangeConsent();

  expect(result.account).toEqual(TEST_ACCOUNT);
  expect(backend.provider.getAccountId(result.accessToken)).toBe(TEST_ACCOUNT.id);
  expect(result.expiresInSeconds).toBeGreaterThan(3000);
  expect(result.expiresInSeconds).toBeLessThanOrEqual(3600);
});

test("the custom token signs in as the ID token's subject", async () => {
  await signIn();

  expect(await listUserIds()).toEqual([TEST_ACCOUNT.id]);
});

test('stores the refresh token and does not return it', async () => {
  const response = await exchangeConsent();

  const { refreshToken } = await readDocument('driveTokens');
  expect(refreshToken).toMatch(/^test-refresh-token/);
  expect(JSON.stringify(response)).not.toContain(refreshToken);
});

test('creates the account with the owner role and the free plan', async () => {
  await exchangeConsent();

  const { email, displayName } = TEST_ACCOUNT;
  expect(await readDocument('accounts')).toEqual({
    email,
    displayName,
    role: 'owner',
    plan: 'free',
  });
});

test('a later sign-in changes neither role nor plan', async () => {
  await exchangeConsent();
  const serverFields = { role: 'support', plan: 'ad_free' };
  await adminFirestore.doc(`accounts/${TEST_ACCOUNT.id}`).update(serverFields);

  await exchangeConsent();

  expect(await readDocument('accounts')).toMatchObject(serverFields);
});

test('a consent without the drive scope is refused with its reason and stores nothing', async () => {
  const { error } = await exchangeConsent({ isDriveScopeGranted: false });

  expect(error.details).toEqual({ reason: 'drive_scope_missing' });
  expect(await adminFirestore.listCollections()).toEqual([]);
});

test('keeps the stored refresh token when the provider omits one', async () => {
  await exchangeConsent();
  const storedToken = await readDocument('driveTokens');
  backend.provider.faults.omitsRefreshToken = true;

  const { result } = await exchangeConsent();

  expect(result.account).toEqual(TEST_ACCOUNT);
  expect(await readDocument('driveTokens')).toEqual(storedToken);
});

test('fails when the provider omits the refresh token and none is stored', async () => {
  backend.provider.faults.omitsRefreshToken = true;

  const { error } = await exchangeConsent();

  expect(error.status).toBe('FAILED_PRECONDITION');
});

test('refuses a code that was already exchanged', async () => {
  const data = await requestConsent();
  await callFunction('exchangeDriveCode', { data });

  const { error } = await callFunction('exchangeDriveCode', { data });

  expect(error.status).toBe('INVALID_ARGUMENT');
});

test('refuses a code with a different verifier', async () => {
  const data = { ...(await requestConsent()), codeVerifier: VALID_VERIFIER };

  const { error } = await callFunction('exchangeDriveCode', { data });

  expect(error.status).toBe('INVALID_ARGUMENT');
});

test('refuses an ID token that was issued to another client', async () => {
  backend.provider.faults.idTokenAudience = 'other-client-id';

  const { error } = await exchangeConsent();

  expect(error.message).toBe('The OAuth code exchange failed');
  expect(await adminFirestore.listCollections()).toEqual([]);
});

test('reports a provider outage as unavailable', async () => {
  backend.provider.faults.isUnavailable = true;

  const { error } = await exchangeConsent();

  expect(error.status).toBe('UNAVAILABLE');
});

test.each([[null], ['text'], [[]]])('refuses the request %j', async (data) => {
  const { error } = await callFunction('exchangeDriveCode', { data });

  expect(error).toEqual({
    status: 'INVALID_ARGUMENT',
    message: '"request" must be of type object',
  });
});

test.each([
  ['authorizationCode', 'is required', undefined],
  ['authorizationCode', 'must be a string', 42],
  ['authorizationCode', 'is not allowed to be empty', ''],
  [
    'authorizationCode',
    'length must be less than or equal to 2048 characters long',
    'c'.repeat(2049),
  ],
  ['codeVerifier', 'is required', undefined],
  ['codeVerifier', 'length must be at least 43 characters long', 'v'.repeat(42)],
  ['codeVerifier', 'length must be less than or equal to 128 characters long', 'v'.repeat(129)],
  ['codeVerifier', 'must contain only letters, digits and -._~', `${VALID_VERIFIER}&`],
])('reports that %s %s, without its value', async (field, cause, value) => {
  const data = { authorizationCode: 'code', codeVerifier: VALID_VERIFIER, [field]: value };

  const { error } = await callFunction('exchangeDriveCode', { data });

  expect(error).toEqual({ status: 'INVALID_ARGUMENT', message: `"${field}" ${cause}` });
});
