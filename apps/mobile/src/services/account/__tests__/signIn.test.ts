import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { OfflineError, TransientError } from '@pairfold/domain';

import { flushPromises, startLifecycle, startSignedIn } from './accountFixture';

jest.useFakeTimers();

test('an approved consent signs in to the app and to Firebase', async () => {
  const fixture = await startSignedIn();

  expect(fixture.getState()).toEqual({
    status: 'signed_in',
    account: TEST_ACCOUNT,
    plan: 'free',
    notice: null,
  });
  expect(fixture.authClient.getSignedInAccountId()).toBe(TEST_ACCOUNT.id);
});

test('the access token is in the keystore and not in the account store', async () => {
  const fixture = await startSignedIn();

  const [accessToken] = fixture.authClient.issuedTokens;
  expect(fixture.readKeystoreText()).toContain(accessToken);
  expect(JSON.stringify(fixture.getState())).not.toContain(accessToken);
});

test('saves the account document', async () => {
  const fixture = await startSignedIn();

  expect(fixture.authClient.savedAccounts.get(TEST_ACCOUNT.id)).toEqual(TEST_ACCOUNT);
});

test("applies the server's plan", async () => {
  const fixture = await startLifecycle();
  fixture.authClient.plan = 'ad_free';

  await fixture.signIn();
  await flushPromises();

  expect(fixture.getState().plan).toBe('ad_free');
});

test('a slow or failing Firestore does not block the sign-in', async () => {
  const fixture = await startLifecycle();
  fixture.authClient.delaysMs.saveAccount = 60_000;
  fixture.authClient.errors.getPlan = new TransientError();

  await fixture.signIn();

  expect(fixture.getState().status).toBe('signed_in');
});

test.each([
  ['cancel', 'cancelled'],
  ['approve_without_drive', 'drive_scope_missing'],
  ['fail', 'service_error'],
])('the consent response %s ends with the notice %s', async (response, notice) => {
  const fixture = await startLifecycle();
  fixture.oauthConsent.response = response;

  await fixture.signIn();

  expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice });
});

test.each([TransientError, OfflineError])(
  '%p from the backend is a service error while the device is online',
  async (ErrorType) => {
    const fixture = await startLifecycle();
    fixture.authClient.errors.exchangeDriveCode = new ErrorType();

    await fixture.signIn();

    expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'service_error' });
  },
);

test('a keystore that cannot be written is a service error', async () => {
  const fixture = await startLifecycle();
  fixture.secureStore.failingMethods.add('setItem');

  await fixture.signIn();

  expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'service_error' });
});

test('does not open the consent page while offline', async () => {
  const fixture = await startLifecycle();
  const requestConsent = jest.spyOn(fixture.oauthConsent, 'requestConsent');
  fixture.networkMonitor.setStatus('offline');

  await fixture.signIn();

  expect(requestConsent).not.toHaveBeenCalled();
  expect(fixture.getState().notice).toBe('offline');
});

test('the offline notice follows the network status', async () => {
  const fixture = await startLifecycle();

  fixture.networkMonitor.setStatus('offline');
  expect(fixture.getState().notice).toBe('offline');

  fixture.networkMonitor.setStatus('metered');
  expect(fixture.getState().notice).toBeNull();
});

test('a second call during a sign-in does nothing', async () => {
  const fixture = await startLifecycle();

  await Promise.all([fixture.signIn(), fixture.signIn()]);

  expect(fixture.authClient.issuedTokens).toHaveLength(1);
});

describe.each(['exchangeDriveCode', 'signInWithCustomToken'])('a slow %s', (method) => {
  async function startSlowSignIn() {
    const fixture = await startLifecycle();
    fixture.authClient.delaysMs[method] = 30_000;
    void fixture.signIn();
    return fixture;
  }

  test('times out after 20 s as a cancellation', async () => {
    const fixture = await startSlowSignIn();

    await jest.advanceTimersByTimeAsync(19_999);
    expect(fixture.getState().status).toBe('signing_in');

    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'cancelled' });
  });

  test('signs nobody in when it completes after the timeout', async () => {
    const fixture = await startSlowSignIn();

    await jest.advanceTimersByTimeAsync(31_000);

    expect(fixture.getState().status).toBe('signed_out');
    expect(fixture.authClient.getSignedInAccountId()).toBeNull();
  });
});

test('time on the consent page does not count toward the timeout', async () => {
  const fixture = await startLifecycle();
  const request = await fixture.oauthConsent.requestConsent();
  fixture.oauthConsent.requestConsent = () =>
    new Promise((resolve) => setTimeout(resolve, 120_000, request));

  void fixture.signIn();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fixture.getState().status).toBe('signed_in');
});
