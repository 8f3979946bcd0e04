import type { ExchangeDriveCodeRequest } from '@pairfold/domain';

import { DRIVE_SERVER_URL } from '../../firebase/testConfiguration';
import type { ConsentSelection } from '../../testAccounts';
import { OAUTH_PATHS } from './oauthPaths';

/** Obtains an authorization code without the consent page. Runs in Node and in a browser. */
export async function requestTestConsent(
  { accountId, isDriveScopeGranted }: ConsentSelection,
  providerUrl = DRIVE_SERVER_URL,
): Promise<ExchangeDriveCodeRequest> {
  const response = await fetch(providerUrl + OAUTH_PATHS.testConsent, {
    method: 'POST',
    body: new URLSearchParams({ account_id: accountId, drive_access: `${isDriveScopeGranted}` }),
  });
  if (!response.ok) {
    throw new Error(`The consent for ${accountId} failed with status ${response.status}`);
  }
  return (await response.json()) as ExchangeDriveCodeRequest;
}
