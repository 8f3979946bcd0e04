import type { PublicConfig } from '../config/publicConfig';
import type { BackendConfig } from './deviceDependencies';
import { createFirebaseAuthClient } from './firebase/firebaseAuthClient';

/** Google Drive, Google's OAuth endpoints and the Firebase project of `config`. */
export function createReleaseBackend(config: PublicConfig): BackendConfig {
  const { firebaseApiKey: apiKey, firebaseProjectId: projectId, firebaseAppId: appId } = config;
  return {
    driveUrl: 'https://www.googleapis.com',
    oauthClient: {
      clientId: config.oauthClientId,
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
      redirectUrl: `https://us-central1-${projectId}.cloudfunctions.net/forwardOAuthRedirect`,
    },
    adFeedUrl: config.adFeedUrl,
    createAuthClient: (storage) =>
      createFirebaseAuthClient({ firebaseOptions: { apiKey, projectId, appId }, ...storage }),
  };
}
