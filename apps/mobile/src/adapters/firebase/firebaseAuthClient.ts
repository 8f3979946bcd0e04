import { ACCOUNTS_COLLECTION, type Callables } from '@pairfold/domain';
import { doc, type DocumentReference, getDoc, updateDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import type { AuthClient } from '../../ports/authClient';
import { convertErrors } from './firebaseErrors';
import type { FirebaseServices } from './firebaseServices';
import { createFirebaseSession, type FirebaseSessionOptions } from './firebaseSession';

/** Longer than the sign-in timeout, so that a slow exchange ends as a cancellation. */
const CALLABLE_TIMEOUT_MS = 30_000;

async function callFunction<Name extends keyof Callables>(
  { functions }: FirebaseServices,
  name: Name,
  request: Callables[Name]['request'],
): Promise<Callables[Name]['response']> {
  const callable = httpsCallable<typeof request, Callables[Name]['response']>(functions, name, {
    timeout: CALLABLE_TIMEOUT_MS,
  });
  return (await callable(request)).data;
}

/** Initializes Firebase at the first call. */
export function createFirebaseAuthClient(options: FirebaseSessionOptions): AuthClient {
  const session = createFirebaseSession(options);

  async function getAccountReference(accountId: string): Promise<DocumentReference> {
    const { firestore } = await session.getAuthenticatedServices();
    return doc(firestore, ACCOUNTS_COLLECTION, accountId);
  }

  return {
    exchangeDriveCode: (request) =>
      convertErrors(() => callFunction(session.getServices(), 'exchangeDriveCode', request)),
    signInWithCustomToken: (customToken) =>
      convertErrors(() => session.signInWithCustomToken(customToken)),
    onAuthStateChanged: (listener) => session.onAuthStateChanged(listener),
    refreshDriveToken: () =>
      convertErrors(async () =>
        callFunction(await session.getAuthenticatedServices(), 'refreshDriveToken', null),
      ),
    saveAccount: ({ id, email, displayName }) =>
      convertErrors(async () => updateDoc(await getAccountReference(id), { email, displayName })),
    getPlan: (accountId) =>
      convertErrors(async () => {
        const snapshot = await getDoc(await getAccountReference(accountId));
        return snapshot.get('plan') === 'ad_free' ? 'ad_free' : 'free';
      }),
    deleteAccount: () =>
      convertErrors(async () => {
        await callFunction(await session.getAuthenticatedServices(), 'deleteAccount', null);
      }),
    signOut: () => convertErrors(() => session.signOut()),
  };
}
