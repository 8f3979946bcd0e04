import { SECOND_TEST_ACCOUNT, TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { expect, test } from 'vitest';

import { adminFirestore, callFunction, setUpBackend, signIn } from './backendFixture';

const backend = setUpBackend();

test('returns only a new access token and its lifetime', async () => {
  const { idToken, accessToken } = await signIn();

  const { result } = await callFunction('refreshDriveToken', { idToken });

  expect(result).toEqual({ accessToken: expect.any(String), expiresInSeconds: expect.any(Number) });
  expect(result.accessToken).not.toBe(accessToken);
});

test('serves the caller even when the request names another account', async () => {
  await signIn(SECOND_TEST_ACCOUNT);
  const { idToken } = await signIn(TEST_ACCOUNT);
  const data = { uid: SECOND_TEST_ACCOUNT.id, accountId: SECOND_TEST_ACCOUNT.id };

  const { result } = await callFunction('refreshDriveToken', { idToken, data });

  expect(backend.provider.getAccountId(result.accessToken)).toBe(TEST_ACCOUNT.id);
});

test('rejects an unauthenticated call without reporting a refusal', async () => {
  await signIn();

  const { error } = await callFunction('refreshDriveToken');

  expect(error).toEqual({ status: 'UNAUTHENTICATED', message: expect.any(String) });
});

test('reports a refusal when the grant was revoked', async () => {
  const { idToken } = await signIn();
  backend.provider.revokeGrant(TEST_ACCOUNT.id);

  const { error } = await callFunction('refreshDriveToken', { idToken });

  expect(error.details).toEqual({ reason: 'refresh_refused' });
});

test('reports a refusal when no refresh token is stored', async () => {
  const { idToken } = await signIn();
  await adminFirestore.doc(`driveTokens/${TEST_ACCOUNT.id}`).delete();

  const { error } = await callFunction('refreshDriveToken', { idToken });

  expect(error.details).toEqual({ reason: 'refresh_refused' });
});

test.each(['isUnavailable', 'rejectsClientSecret'])(
  'the provider fault %s is not a refusal',
  async (fault) => {
    const { idToken } = await signIn();
    backend.provider.faults[fault] = true;

    const { error } = await callFunction('refreshDriveToken', { idToken });

    expect(error).toEqual({ status: 'UNAVAILABLE', message: 'The OAuth token refresh failed' });
  },
);
