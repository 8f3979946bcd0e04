import { SECOND_TEST_ACCOUNT, TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { expect, test } from 'vitest';

import {
  adminFirestore,
  callFunction,
  listUserIds,
  readDocument,
  setUpBackend,
  signIn,
} from './backendFixture';

const backend = setUpBackend();

test('removes every document and the Firebase user', async () => {
  const { idToken } = await signIn();

  await callFunction('deleteAccount', { idToken });

  expect(await adminFirestore.listCollections()).toEqual([]);
  expect(await listUserIds()).toEqual([]);
});

test('revokes the grant at the provider', async () => {
  const { idToken, accessToken } = await signIn();

  await callFunction('deleteAccount', { idToken });

  expect(backend.provider.getAccountId(accessToken)).toBeNull();
});

test('leaves another account unchanged even when the request names it', async () => {
  const { accessToken } = await signIn(SECOND_TEST_ACCOUNT);
  const { idToken } = await signIn(TEST_ACCOUNT);

  await callFunction('deleteAccount', { idToken, data: { uid: SECOND_TEST_ACCOUNT.id } });

  expect(await listUserIds()).toEqual([SECOND_TEST_ACCOUNT.id]);
  expect(await readDocument('accounts', SECOND_TEST_ACCOUNT)).toBeDefined();
  expect(backend.provider.getAccountId(accessToken)).toBe(SECOND_TEST_ACCOUNT.id);
});

test('rejects an unauthenticated call', async () => {
  const { error } = await callFunction('deleteAccount');

  expect(error.status).toBe('UNAUTHENTICATED');
});

test('succeeds when the grant was already revoked', async () => {
  const { idToken } = await signIn();
  backend.provider.revokeGrant(TEST_ACCOUNT.id);

  await callFunction('deleteAccount', { idToken });

  expect(await listUserIds()).toEqual([]);
});

test('succeeds when it is repeated', async () => {
  const { idToken } = await signIn();
  await callFunction('deleteAccount', { idToken });

  expect(await callFunction('deleteAccount', { idToken })).toEqual({ result: null });
});

test('deletes nothing during a provider outage, so that a retry can revoke the grant', async () => {
  const { idToken } = await signIn();
  backend.provider.faults.isUnavailable = true;

  const { error } = await callFunction('deleteAccount', { idToken });

  expect(error.status).toBe('UNAVAILABLE');
  expect(await readDocument('driveTokens')).toBeDefined();
  expect(await listUserIds()).toEqual([TEST_ACCOUNT.id]);
});
