import { SECOND_TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { OfflineError, TransientError, UnauthorizedError } from '@pairfold/domain';

import {
  expireAccessToken,
  flushPromises,
  restartLifecycle,
  startLifecycle,
  startSignedIn,
} from './accountFixture';

jest.useFakeTimers();

test('rejects with UnauthorizedError while signed out', async () => {
  const { tokenProvider } = await startLifecycle();

  await expect(tokenProvider.getAccessToken()).rejects.toThrow(UnauthorizedError);
});

test('returns an unexpired token without a refresh', async () => {
  const { authClient, tokenProvider } = await startSignedIn();

  const accessToken = await tokenProvider.getAccessToken();

  expect(authClient.issuedTokens).toEqual([accessToken]);
});

test('refreshes a token 30 s before its expiry', async () => {
  const { authClient, tokenProvider } = await startSignedIn();
  await jest.advanceTimersByTimeAsync(3_570_000);

  expect(await tokenProvider.getAccessToken()).toBe(authClient.issuedTokens[1]);
});

test('concurrent callers share one refresh', async () => {
  const { authClient, tokenProvider } = await startSignedIn();
  const [rejectedToken] = authClient.issuedTokens;

  const accessTokens = await Promise.all([
    tokenProvider.refreshAccessToken(rejectedToken),
    tokenProvider.refreshAccessToken(rejectedToken),
    tokenProvider.getAccessToken(),
  ]);

  expect(authClient.issuedTokens).toHaveLength(2);
  expect(accessTokens).toEqual(Array(3).fill(authClient.issuedTokens[1]));
});

test('a late rejection of a replaced token causes no second refresh', async () => {
  const { authClient, tokenProvider } = await startSignedIn();
  const [rejectedToken] = authClient.issuedTokens;
  const replacementToken = await tokenProvider.refreshAccessToken(rejectedToken);

  expect(await tokenProvider.refreshAccessToken(rejectedToken)).toBe(replacementToken);
});

test('a refreshed token survives a restart', async () => {
  const fixture = await startSignedIn();
  await expireAccessToken();
  const accessToken = await fixture.tokenProvider.getAccessToken();

  const { tokenProvider } = await restartLifecycle(fixture);

  expect(await tokenProvider.getAccessToken()).toBe(accessToken);
});

test('a refresh succeeds when the keystore cannot be written', async () => {
  const { authClient, secureStore, tokenProvider } = await startSignedIn();
  secureStore.failingMethods.add('setItem');
  await expireAccessToken();

  expect(await tokenProvider.getAccessToken()).toBe(authClient.issuedTokens[1]);
});

test('an offline refresh rejects with OfflineError and keeps the sign-in', async () => {
  const fixture = await startSignedIn();
  fixture.networkMonitor.setStatus('offline');
  await expireAccessToken();

  await expect(fixture.tokenProvider.getAccessToken()).rejects.toThrow(OfflineError);

  expect(fixture.getState().status).toBe('signed_in');
});

test.each([OfflineError, TransientError])(
  'the refresh succeeds again after %p',
  async (ErrorType) => {
    const { authClient, tokenProvider } = await startSignedIn();
    await expireAccessToken();

    authClient.errors.refreshDriveToken = new ErrorType();
    await expect(tokenProvider.getAccessToken()).rejects.toThrow(ErrorType);

    delete authClient.errors.refreshDriveToken;
    expect(await tokenProvider.getAccessToken()).toBe(authClient.issuedTokens[1]);
  },
);

test.each([
  ['completes', undefined],
  ['is refused', new UnauthorizedError()],
])(
  "a previous account's refresh that %s does not affect the next account",
  async (_name, error) => {
    const fixture = await startSignedIn();
    await expireAccessToken();
    fixture.authClient.delaysMs.refreshDriveToken = 5000;
    fixture.authClient.errors.refreshDriveToken = error;
    const lateResult = fixture.tokenProvider.getAccessToken().catch((rejection) => rejection);
    await flushPromises();

    await fixture.signOut();
    fixture.oauthConsent.accountId = SECOND_TEST_ACCOUNT.id;
    await fixture.signIn();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await lateResult).toBeInstanceOf(UnauthorizedError);
    expect(await fixture.tokenProvider.getAccessToken()).toContain(SECOND_TEST_ACCOUNT.id);
  },
);

describe('a refused refresh', () => {
  async function startWithRevokedGrant() {
    const fixture = await startSignedIn();
    fixture.authClient.revokeGrant();
    await expireAccessToken();
    return fixture;
  }

  function expectRefusal({ tokenProvider }) {
    return expect(tokenProvider.getAccessToken()).rejects.toThrow(UnauthorizedError);
  }

  test('signs out with its notice', async () => {
    const fixture = await startWithRevokedGrant();

    await expectRefusal(fixture);

    expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'refresh_refused' });
    expect(fixture.authClient.getSignedInAccountId()).toBeNull();
  });

  test('removes the access token from the keystore', async () => {
    const fixture = await startWithRevokedGrant();

    await expectRefusal(fixture);

    expect(fixture.readKeystoreText()).not.toContain(fixture.authClient.issuedTokens[0]);
  });

  test('is reported once for concurrent callers', async () => {
    const fixture = await startWithRevokedGrant();

    await Promise.all([expectRefusal(fixture), expectRefusal(fixture)]);

    expect(fixture.onRefreshRefused).toHaveBeenCalledTimes(1);
  });

  test('stops the run that requested it without a deadlock', async () => {
    const fixture = await startWithRevokedGrant();

    const run = expectRefusal(fixture);
    fixture.stopAllRuns.mockReturnValue(run);
    await run;

    expect(fixture.stopAllRuns).toHaveBeenCalledTimes(1);
  });

  test('delays the next sign-in until the stopped runs have ended', async () => {
    const fixture = await startWithRevokedGrant();
    fixture.stopAllRuns.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000)));
    await expectRefusal(fixture);

    void fixture.signIn();
    await jest.advanceTimersByTimeAsync(999);
    expect(fixture.getState().status).toBe('signing_in');

    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.getState().status).toBe('signed_in');
  });
});
