import { OAUTH_PATHS } from '../drive-server/oauth/oauthPaths';

export const LOOPBACK_HOST = '127.0.0.1';

export const DRIVE_SERVER_PORT = 8710;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 5173;

/** Must equal the ports in firebase.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export const DRIVE_SERVER_URL = `http://${LOOPBACK_HOST}:${DRIVE_SERVER_PORT}`;

/** The `demo-` prefix tells the Firebase CLI that no real project exists. */
export const TEST_PROJECT_ID = 'demo-pairfold';

export const TEST_FIREBASE_OPTIONS = { apiKey: 'test-api-key', projectId: TEST_PROJECT_ID };

export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${TEST_PROJECT_ID}/us-central1`;

/** The only client that the local OAuth provider accepts. */
export const TEST_OAUTH_CLIENT = {
  clientId: 'test-client-id',
  authorizationEndpoint: DRIVE_SERVER_URL + OAUTH_PATHS.authorize,
  tokenEndpoint: DRIVE_SERVER_URL + OAUTH_PATHS.token,
  redirectUrl: `${FUNCTIONS_URL}/forwardOAuthRedirect`,
};

export const TEST_OAUTH_CLIENT_SECRET = 'test-client-secret';

/** The parameters of the emulated functions. */
export const TEST_FUNCTION_PARAMETERS = {
  OAUTH_CLIENT_ID: TEST_OAUTH_CLIENT.clientId,
  OAUTH_REDIRECT_URI: TEST_OAUTH_CLIENT.redirectUrl,
  OAUTH_TOKEN_URL: TEST_OAUTH_CLIENT.tokenEndpoint,
  OAUTH_REVOKE_URL: DRIVE_SERVER_URL + OAUTH_PATHS.revoke,
  OAUTH_CERTIFICATES_URL: DRIVE_SERVER_URL + OAUTH_PATHS.certificates,
};
