import { type Account, ACCOUNTS_COLLECTION } from '@pairfold/domain';
import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

function getAccountReference(accountId: string): DocumentReference {
  return getFirestore().collection(ACCOUNTS_COLLECTION).doc(accountId);
}

function getTokenReference(accountId: string): DocumentReference {
  return getFirestore().collection('driveTokens').doc(accountId);
}

export async function readRefreshToken(accountId: string): Promise<string | undefined> {
  const snapshot = await getTokenReference(accountId).get();
  return snapshot.get('refreshToken') as string | undefined;
}

/** Stores `refreshToken`, and adds the account's missing fields without changing existing ones. */
export async function saveSignIn(account: Account, refreshToken: string): Promise<void> {
  const { id, email, displayName } = account;
  const defaults = { email, displayName, role: 'owner', plan: 'free' };
  await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getAccountReference(id));
    transaction.set(snapshot.ref, { ...defaults, ...snapshot.data() });
    transaction.set(getTokenReference(id), { refreshToken });
  });
}

export async function deleteAccountDocuments(accountId: string): Promise<void> {
  await getFirestore()
    .batch()
    .delete(getAccountReference(accountId))
    .delete(getTokenReference(accountId))
    .commit();
}
