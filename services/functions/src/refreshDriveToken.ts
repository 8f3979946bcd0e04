import type { DriveAccessToken } from '@pairfold/domain';
import type { CallableRequest } from 'firebase-functions/https';

import { readRefreshToken } from './accountRepository';
import { createGrantError } from './callableErrors';
import { getCallerId } from './callerId';
import { refreshGrant } from './oauthClient';

export async function handleRefreshDriveToken(
  request: CallableRequest<unknown>,
): Promise<DriveAccessToken> {
  const refreshToken = await readRefreshToken(getCallerId(request));
  if (!refreshToken) {
    throw createGrantError('refresh_refused', 'No refresh token is stored for the caller');
  }
  const grant = await refreshGrant(refreshToken);
  if (!grant?.hasDriveScope) {
    throw createGrantError('refresh_refused', 'The provider no longer grants the drive scope');
  }
  return grant.token;
}
