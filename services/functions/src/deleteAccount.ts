import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { deleteAccountDocuments, readRefreshToken } from './accountRepository';
import { getCallerId } from './callerId';
import { revokeGrant } from './oauthClient';

/** Every step is idempotent and the user is deleted last, so a failed call can be repeated. */
export async function handleDeleteAccount(request: CallableRequest<unknown>): Promise<null> {
  const accountId = getCallerId(request);
  const refreshToken = await readRefreshToken(accountId);
  if (refreshToken) {
    await revokeGrant(refreshToken);
  }
  await deleteAccountDocuments(accountId);
  try {
    await getAuth().deleteUser(accountId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
  return null;
}
