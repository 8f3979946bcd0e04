export const OAUTH_PATH_PREFIX = '/oauth/';

export const OAUTH_PATHS = {
  authorize: `${OAUTH_PATH_PREFIX}authorize`,
  token: `${OAUTH_PATH_PREFIX}token`,
  revoke: `${OAUTH_PATH_PREFIX}revoke`,
  certificates: `${OAUTH_PATH_PREFIX}certificates`,
  /** Has no equivalent at Google: returns a code and its verifier without the consent page. */
  testConsent: `${OAUTH_PATH_PREFIX}test-consent`,
};
