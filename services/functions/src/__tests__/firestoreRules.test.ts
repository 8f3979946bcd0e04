import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { TEST_PROJECT_ID } from '@pairfold/dev/firebase/testConfiguration';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const PROFILE = { email: 'owner@example.com', displayName: 'Owner' };

// The SDK logs every denied write.
setLogLevel('silent');

// No rules are passed in, so the tests cover the file that firebase.json deploys.
const environment = await initializeTestEnvironment({ projectId: TEST_PROJECT_ID });
const owner = environment.authenticatedContext('owner').firestore();
const otherUser = environment.authenticatedContext('other').firestore();
const signedOutClient = environment.unauthenticatedContext().firestore();

beforeEach(async () => {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const server = context.firestore();
    await setDoc(doc(server, 'accounts/owner'), { ...PROFILE, role: 'owner', plan: 'free' });
    await setDoc(doc(server, 'driveTokens/owner'), { refreshToken: 'test-refresh-token' });
  });
});

afterAll(() => environment.cleanup());

describe('the owner', () => {
  const account = doc(owner, 'accounts/owner');

  test('reads their account', async () => {
    expect((await getDoc(account)).get('plan')).toBe('free');
  });

  test('writes email and displayName up to their bounds', async () => {
    await assertSucceeds(
      updateDoc(account, { email: 'e'.repeat(320), displayName: 'n'.repeat(256) }),
    );
  });

  test.each([
    ['an oversized email', { email: 'e'.repeat(321) }],
    ['an oversized displayName', { displayName: 'n'.repeat(257) }],
    ['an email that is not a string', { email: 42 }],
    ['a displayName that is not a string', { displayName: ['Owner'] }],
    ['an unknown field', { isAdmin: true }],
  ])('cannot write %s', async (_name, fields) => {
    await assertFails(updateDoc(account, fields));
  });

  test.each([
    ['role', 'admin'],
    ['plan', 'ad_free'],
  ])('cannot change %s', async (field, value) => {
    await assertFails(updateDoc(account, { [field]: value }));
  });

  test.each(['role', 'plan'])('cannot remove %s', async (field) => {
    await assertFails(updateDoc(account, { [field]: deleteField() }));
  });

  test('cannot remove role and plan by replacing the document', async () => {
    await assertFails(setDoc(account, PROFILE));
  });

  test('cannot delete their account', async () => {
    await assertFails(deleteDoc(account));
  });

  test.each(['accounts', 'driveTokens'])('cannot list %s', async (collectionName) => {
    await assertFails(getDocs(collection(owner, collectionName)));
  });
});

describe('a user without an account document', () => {
  const account = doc(otherUser, 'accounts/other');

  test('creates it with email and displayName', async () => {
    await assertSucceeds(setDoc(account, PROFILE));
  });

  test.each([
    ['role', 'owner'],
    ['plan', 'free'],
  ])('cannot create it with %s', async (field, value) => {
    await assertFails(setDoc(account, { ...PROFILE, [field]: value }));
  });
});

describe.each([
  ['another user', otherUser],
  ['a signed-out client', signedOutClient],
])('%s', (_name, client) => {
  const account = doc(client, 'accounts/owner');

  test("cannot read the owner's account", async () => {
    await assertFails(getDoc(account));
  });

  test("cannot update the owner's account", async () => {
    await assertFails(updateDoc(account, { displayName: 'Changed' }));
  });

  test("cannot delete the owner's account", async () => {
    await assertFails(deleteDoc(account));
  });

  test('cannot create an account under another ID', async () => {
    await assertFails(setDoc(doc(client, 'accounts/unused'), PROFILE));
  });
});

describe.each([
  ['the owner', owner],
  ['another user', otherUser],
  ['a signed-out client', signedOutClient],
])('closed paths: %s', (_name, client) => {
  const CLOSED_PATHS = ['driveTokens/owner', 'accounts/owner/devices/phone', 'settings/owner'];

  test.each(CLOSED_PATHS)('cannot read %s', async (path) => {
    await assertFails(getDoc(doc(client, path)));
  });

  test.each(CLOSED_PATHS)('cannot write %s', async (path) => {
    await assertFails(setDoc(doc(client, path), PROFILE));
  });
});
