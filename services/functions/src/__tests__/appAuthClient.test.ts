// Tests the app's Firebase adapter. It is in this workspace because the emulators run here.
import { randomUUID } from 'node:crypto';

import { createFakeSecureStore } from '@pairfold/dev/fakes/fakeSecureStore';
import { createEmulatorAuthClient } from '@pairfold/dev/firebase/emulatorAuthClient';
import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { DriveScopeMissingError, TransientError, UnauthorizedError } from '@pairfold/domain';
import { deleteApp, getApps, setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { afterEach, expect, test, vi } from 'vitest';

import {
  adminAuth,
  adminFirestore,
  readDocument,
  requestConsent,
  setUpBackend,
} from './backendFixture';

// The SDK logs every denied write.
setLogLevel('silent');

const backend = setUpBackend();

afterEach(() => Promise.all(getApps().map(deleteApp)));

function createClient(secureStore = createFakeSecureStore()) {
  return createEmulatorAuthClient({
    secureStore,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
}

async function signInClient(client = createClient()) {
  const { customToken } = await client.exchangeDriveCode(await requestConsent());
  await client.signInWithCustomToken(customToken);
  return client;
}

test("a signed-in client refreshes the account's drive token", async () => {
  const client = await signInClient();

  const { accessToken } = await client.refreshDriveToken();

  expect(backend.provider.getAccountId(accessToken)).toBe(TEST_ACCOUNT.id);
});

test('reports the sign-in and the sign-out to a listener', async () => {
  const client = createClient();
  const listener = vi.fn();
  client.onAuthStateChanged(listener);

  await signInClient(client);
  await client.signOut();

  await expect.poll(() => listener.mock.calls.flat()).toEqual([null, TEST_ACCOUNT.id, null]);
});

test('a consent without the drive scope rejects with DriveScopeMissingError', async () => {
  const request = await requestConsent({ isDriveScopeGranted: false });

  await expect(createClient().exchangeDriveCode(request)).rejects.toThrow(DriveScopeMissingError);
});

test('a revoked grant rejects with UnauthorizedError', async () => {
  const client = await signInClient();
  backend.provider.revokeGrant(TEST_ACCOUNT.id);

  await expect(client.refreshDriveToken()).rejects.toThrow(UnauthorizedError);
});

test('a provider outage rejects with TransientError until it ends', async () => {
  const client = await signInClient();

  backend.provider.faults.isUnavailable = true;
  await expect(client.refreshDriveToken()).rejects.toThrow(TransientError);

  backend.provider.faults.isUnavailable = false;
  await expect(client.refreshDriveToken()).resolves.toHaveProperty('accessToken');
});

test.each([
  ['deleted', () => adminAuth.deleteUser(TEST_ACCOUNT.id)],
  ['disabled', () => adminAuth.updateUser(TEST_ACCOUNT.id, { disabled: true })],
])(
  'a %s Firebase user rejects with UnauthorizedError after a restart',
  async (_name, invalidateUser) => {
    const secureStore = createFakeSecureStore();
    await signInClient(createClient(secureStore));
    await invalidateUser();

    await expect(createClient(secureStore).refreshDriveToken()).rejects.toThrow(UnauthorizedError);
  },
);

test('a valid user whom the SDK could not restore rejects with TransientError', async () => {
  const secureStore = createFakeSecureStore();
  await signInClient(createClient(secureStore));

  await expect(createClient(secureStore).refreshDriveToken()).rejects.toThrow(TransientError);
});

test('sign-out affects only its own device', async () => {
  const firstClient = await signInClient();
  const secondClient = await signInClient();

  await firstClient.signOut();

  await expect(firstClient.refreshDriveToken()).rejects.toThrow(UnauthorizedError);
  await expect(secondClient.refreshDriveToken()).resolves.toHaveProperty('accessToken');
});

test('account deletion disconnects the other devices', async () => {
  const firstClient = await signInClient();
  const secondClient = await signInClient();

  await firstClient.deleteAccount();

  await expect(secondClient.refreshDriveToken()).rejects.toThrow(UnauthorizedError);
});

test('saveAccount updates the profile and keeps the server fields', async () => {
  const client = await signInClient();
  const profile = { email: 'renamed@example.com', displayName: 'Renamed' };

  await client.saveAccount({ id: TEST_ACCOUNT.id, ...profile });

  expect(await readDocument('accounts')).toEqual({ ...profile, role: 'owner', plan: 'free' });
});

test('saveAccount does not recreate a deleted account', async () => {
  const client = await signInClient();
  await client.deleteAccount();

  await expect(client.saveAccount(TEST_ACCOUNT)).rejects.toThrow();

  expect(await readDocument('accounts')).toBeUndefined();
});

test.each([
  ['ad_free', 'ad_free'],
  ['free', 'free'],
  ['unknown', 'free'],
])('getPlan reads the stored plan %s as %s', async (plan, expectedPlan) => {
  const client = await signInClient();
  await adminFirestore.doc(`accounts/${TEST_ACCOUNT.id}`).update({ plan });

  expect(await client.getPlan(TEST_ACCOUNT.id)).toBe(expectedPlan);
});
