// Runs the React Native build of Firebase against scripted responses, for the failures that the
// emulators cannot produce. services/functions tests the same adapter against the emulators.
import { createFakeSecureStore } from '@pairfold/dev/fakes/fakeSecureStore';
import { createEmulatorAuthClient } from '@pairfold/dev/firebase/emulatorAuthClient';
import { OfflineError, TransientError, UnauthorizedError } from '@pairfold/domain';
import { deleteApp, getApps } from 'firebase/app';

import { createKeystorePersistence } from '../keystorePersistence';

const ACCOUNT_ID = 'account-id';
const REFRESH_TOKEN = 'firebase-refresh-token';
const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: ACCOUNT_ID }))}.signature`;
const DRIVE_TOKEN = { accessToken: 'drive-access-token', expiresInSeconds: 3600 };

const RESPONSE_BODIES = {
  'accounts:signInWithCustomToken': {
    idToken: ID_TOKEN,
    refreshToken: REFRESH_TOKEN,
    expiresIn: '3600',
  },
  'accounts:lookup': { users: [{ localId: ACCOUNT_ID }] },
  token: { access_token: ID_TOKEN, refresh_token: REFRESH_TOKEN, expires_in: '3600' },
  refreshDriveToken: { result: DRIVE_TOKEN },
};

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
const fetchMock = jest.spyOn(globalThis, 'fetch');

function mockSuccessResponses() {
  fetchMock.mockImplementation(async (url) =>
    Response.json(RESPONSE_BODIES[new URL(url).pathname.split('/').at(-1)]),
  );
}

function mockErrorResponses(status, message) {
  fetchMock.mockImplementation(async () => Response.json({ error: { message } }, { status }));
}

function deleteApps() {
  return Promise.all(getApps().map(deleteApp));
}

async function startClient(secureStore) {
  await deleteApps();
  const persistence = createKeystorePersistence(secureStore);
  const client = createEmulatorAuthClient({ secureStore, persistence });
  const listener = jest.fn();
  client.onAuthStateChanged(listener);
  await jest.advanceTimersByTimeAsync(1000);
  return { client, listener };
}

/** Resolves with the keystore of an earlier process whose ID token has expired. */
async function createSignedInKeystore() {
  mockSuccessResponses();
  const secureStore = createFakeSecureStore();
  const { client } = await startClient(secureStore);
  await client.signInWithCustomToken('custom-token');
  jest.setSystemTime(Date.now() + 7_200_000);
  return secureStore;
}

afterAll(deleteApps);

test('restores the user from the keystore', async () => {
  const { listener } = await startClient(await createSignedInKeystore());

  expect(listener.mock.calls).toEqual([[ACCOUNT_ID]]);
});

test('sign-out removes the refresh token from the keystore', async () => {
  const secureStore = await createSignedInKeystore();
  const { client } = await startClient(secureStore);

  await client.signOut();

  expect([...secureStore.items.values()].join()).not.toContain(REFRESH_TOKEN);
});

describe.each([
  ['a network failure', OfflineError, () => fetchMock.mockRejectedValue(new TypeError())],
  ['status 503', TransientError, () => mockErrorResponses(503, 'UNAVAILABLE')],
  ['an exceeded quota', TransientError, () => mockErrorResponses(400, 'QUOTA_EXCEEDED')],
  [
    'a keystore failure',
    TransientError,
    (secureStore) => secureStore.failingMethods.add('getItem'),
  ],
])('%s at startup', (_name, ErrorType, injectFault) => {
  test('is not reported as a sign-out', async () => {
    const secureStore = await createSignedInKeystore();
    injectFault(secureStore);

    const { client, listener } = await startClient(secureStore);

    await expect(client.refreshDriveToken()).rejects.toThrow(ErrorType);
    expect(listener).not.toHaveBeenCalledWith(null);
  });

  test('allows an authenticated refresh once it ends', async () => {
    const secureStore = await createSignedInKeystore();
    injectFault(secureStore);
    const { client } = await startClient(secureStore);

    mockSuccessResponses();
    secureStore.failingMethods.clear();

    expect(await client.refreshDriveToken()).toEqual(DRIVE_TOKEN);
    expect(fetchMock.mock.lastCall[1].headers.Authorization).toBe(`Bearer ${ID_TOKEN}`);
  });
});

test.each(['TOKEN_EXPIRED', 'USER_DISABLED', 'USER_NOT_FOUND'])(
  '%s at startup is a refusal',
  async (message) => {
    const secureStore = await createSignedInKeystore();
    mockErrorResponses(400, message);

    const { client, listener } = await startClient(secureStore);

    await expect(client.refreshDriveToken()).rejects.toThrow(UnauthorizedError);
    expect(listener).toHaveBeenLastCalledWith(null);
  },
);

test.each([401, 403, 500])(
  'status %i from the callable without a reason is not a refusal',
  async (status) => {
    const { client } = await startClient(await createSignedInKeystore());
    mockErrorResponses(status, 'Request failed');

    await expect(client.refreshDriveToken()).rejects.toThrow(TransientError);
  },
);

test('the reason refresh_refused from the callable is a refusal', async () => {
  const { client } = await startClient(await createSignedInKeystore());
  const error = { status: 'PERMISSION_DENIED', details: { reason: 'refresh_refused' } };
  fetchMock.mockResolvedValue(Response.json({ error }, { status: 403 }));

  await expect(client.refreshDriveToken()).rejects.toThrow(UnauthorizedError);
});
