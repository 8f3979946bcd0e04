import type { ExchangeDriveCodeResponse } from '@pairfold/domain';
import { getAuth } from 'firebase-admin/auth';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import { readRefreshToken, saveSignIn } from './accountRepository';
import { createGrantError } from './callableErrors';
import { exchangeCode } from './oauthClient';
import { exchangeRequestSchema } from './requestSchemas';

export async function handleExchangeDriveCode(
  request: CallableRequest<unknown>,
): Promise<ExchangeDriveCodeResponse> {
  const validation = exchangeRequestSchema.validate(request.data);
  if (validation.error) {
    throw new HttpsError('invalid-argument', validation.error.message);
  }
  const grant = await exchangeCode(validation.value);
  if (!grant) {
    throw new HttpsError(
      'invalid-argument',
      'The provider refused authorizationCode or codeVerifier',
    );
  }
  if (!grant.hasDriveScope) {
    throw createGrantError('drive_scope_missing', 'The grant lacks the drive scope');
  }
  const { account, token } = grant;
  const refreshToken = grant.refreshToken ?? (await readRefreshToken(account.id));
  if (!refreshToken) {
    throw new HttpsError(
      'failed-precondition',
      'The provider returned no refresh token, and none is stored',
    );
  }
  const customToken = await getAuth().createCustomToken(account.id);
  await saveSignIn(account, refreshToken);
  return { ...token, customToken, account };
}
