import './doubles/installNativeDoubles';

import { TEST_OAUTH_CLIENT } from '@pairfold/dev/firebase/testConfiguration';
import { DRIVE_SCOPE } from '@pairfold/domain';

import { createDeviceOAuthConsent } from '../deviceOAuthConsent';
import { appAuth } from './doubles/systemModules';

const CONSENT = { authorizationCode: 'code', codeVerifier: 'verifier' };
const { requestConsent } = createDeviceOAuthConsent(TEST_OAUTH_CLIENT);

function rejectAuthorization(code, message) {
  appAuth.authorize.mockRejectedValueOnce(Object.assign(new Error(message), { code }));
}

beforeEach(() => appAuth.authorize.mockResolvedValue({ ...CONSENT, scopes: [] }));

test('resolves with the authorization code and its verifier', async () => {
  expect(await requestConsent()).toEqual(CONSENT);
});

test('requests offline drive access and leaves the code exchange to the backend', async () => {
  await requestConsent();

  const [scopes, parameters, , skipCodeExchange] = appAuth.authorize.mock.lastCall.slice(4);
  expect(scopes).toContain(DRIVE_SCOPE);
  expect(parameters).toEqual({ access_type: 'offline', prompt: 'select_account consent' });
  expect(skipCodeExchange).toBe(true);
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
  ['access_denied', 'The user denied the request'],
])('%s with "%s" is a cancellation', async (code, message) => {
  rejectAuthorization(code, message);

  expect(await requestConsent()).toBeNull();
});

test('a state mismatch is an error and not a cancellation', async () => {
  rejectAuthorization('authentication_error', 'Response state param did not match request state');

  await expect(requestConsent()).rejects.toThrow('did not match');
});
