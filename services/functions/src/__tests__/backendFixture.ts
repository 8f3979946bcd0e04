import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createOAuthProvider } from '@pairfold/dev/drive-server/oauth/oauthProvider';
import { requestTestConsent } from '@pairfold/dev/drive-server/oauth/requestTestConsent';
import {
  DRIVE_SERVER_PORT,
  EMULATOR_PORTS,
  FUNCTIONS_URL,
  LOOPBACK_HOST,
  TEST_FIREBASE_OPTIONS,
  TEST_PROJECT_ID,
} from '@pairfold/dev/firebase/testConfiguration';
import { TEST_ACCOUNT, TEST_ACCOUNTS } from '@pairfold/dev/testAccounts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('The emulator host variables are unset. Run these tests with `npm test`.');
}

const adminApp = initializeApp({ projectId: TEST_PROJECT_ID }, randomUUID());
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

/** Gives each test empty emulators and a new OAuth provider on the port that the functions use. */
export function setUpBackend() {
  const backend = { provider: createOAuthProvider() };
  const server = createServer((request, response) => {
    // The functions would otherwise reuse a connection to the previous test file's server.
    response.setHeader('Connection', 'close');
    void backend.provider.handleRequest(request, response);
  });
  beforeAll(async () => {
    await once(server.listen(DRIVE_SERVER_PORT, LOOPBACK_HOST), 'listening');
  });
  beforeEach(async () => {
    backend.provider = createOAuthProvider();
    await adminAuth.deleteUsers(TEST_ACCOUNTS.map(({ id }) => id));
    for (const collection of await adminFirestore.listCollections()) {
      await adminFirestore.recursiveDelete(collection);
    }
  });
  afterAll(async () => {
    await once(server.close(), 'close');
  });
  return backend;
}

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Resolves with the callable protocol's body, which has either `result` or `error`. */
export function callFunction(name, { data = null, idToken = '' } = {}) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
}

export function requestConsent({ account = TEST_ACCOUNT, isDriveScopeGranted = true } = {}) {
  return requestTestConsent({ accountId: account.id, isDriveScopeGranted });
}

export async function exchangeConsent(selection = {}) {
  return callFunction('exchangeDriveCode', { data: await requestConsent(selection) });
}

/** Resolves with the account's Firebase ID token and drive access token. */
export async function signIn(account = TEST_ACCOUNT) {
  const { result } = await exchangeConsent({ account });
  const { idToken } = await postJson(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/` +
      `accounts:signInWithCustomToken?key=${TEST_FIREBASE_OPTIONS.apiKey}`,
    { token: result.customToken, returnSecureToken: true },
  );
  return { idToken, accessToken: result.accessToken };
}

export async function readDocument(collectionName, account = TEST_ACCOUNT) {
  return (await adminFirestore.collection(collectionName).doc(account.id).get()).data();
}

export async function listUserIds() {
  return (await adminAuth.listUsers()).users.map(({ uid }) => uid);
}
