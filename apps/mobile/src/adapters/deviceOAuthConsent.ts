import { OAUTH_SCOPES } from '@pairfold/domain';
import { authorize } from 'react-native-app-auth';

import type { OAuthConsent } from '../ports/oauthConsent';

export interface OAuthClientConfig {
  clientId: string;
  authorizationEndpoint: string;
  /** Required by AppAuth, although only the backend calls it. */
  tokenEndpoint: string;
  /** The URL of the `forwardOAuthRedirect` function. */
  redirectUrl: string;
}

/** OpenID Connect and AppAuth accept a list, although the library's type allows one value. */
const PROMPT = 'select_account consent' as 'consent';

/** Closing the Custom Tab, and returning through the launcher icon, have no code of their own. */
const CANCELLATION_MESSAGES = ['User cancelled flow', 'Data intent is null'];

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    (CANCELLATION_MESSAGES.includes(error.message) ||
      ('code' in error && error.code === 'access_denied'))
  );
}

export function createDeviceOAuthConsent(config: OAuthClientConfig): OAuthConsent {
  const { clientId, redirectUrl, authorizationEndpoint, tokenEndpoint } = config;
  return {
    async requestConsent() {
      try {
        const { authorizationCode, codeVerifier } = await authorize({
          clientId,
          redirectUrl,
          serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
          scopes: OAUTH_SCOPES,
          usePKCE: true,
          skipCodeExchange: true,
          // The provider issues a refresh token only for offline access with a new consent.
          additionalParameters: { access_type: 'offline', prompt: PROMPT },
        });
        if (!authorizationCode || !codeVerifier) {
          throw new Error('The consent response lacks authorizationCode or codeVerifier');
        }
        return { authorizationCode, codeVerifier };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
