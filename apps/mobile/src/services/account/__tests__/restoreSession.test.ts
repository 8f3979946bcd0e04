import { SECOND_TEST_ACCOUNT, TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { OfflineError } from '@pairfold/domain';

import version1Record from '../__fixtures__/session.v1.json';
import { flushPromises, restartLifecycle, startLifecycle, startSignedIn } from './accountFixture';

jest.useFakeTimers();

test('a fresh installation is signed out without a notice', async () => {
  const fixture = await startLifecycle();

  expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: null });
  expect(fixture.onRefreshRefused).not.toHaveBeenCalled();
});

test('a signed-out app that starts offline shows the offline notice', async () => {
  const fixture = await restartLifecycle(await startLifecycle(), ({ networkMonitor }) =>
    networkMonitor.setStatus('offline'),
  );

  expect(fixture.getState().notice).toBe('offline');
});

test('restores the account offline, without waiting for Firebase', async () => {
  const fixture = await restartLifecycle(
    await startSignedIn(),
    ({ authClient, networkMonitor }) => {
      networkMonitor.setStatus('offline');
      authClient.onAuthStateChanged = jest.fn();
    },
  );

  expect(fixture.getState()).toMatchObject({
    status: 'signed_in',
    account: TEST_ACCOUNT,
    notice: null,
  });
});

test('loads the account, plan and token of a version 1 record', async () => {
  const { account, plan, accessToken } = version1Record.session;

  const fixture = await restartLifecycle(await startLifecycle(), ({ authClient, secureStore }) => {
    secureStore.items.set('session', JSON.stringify(version1Record));
    authClient.setSignedInAccountId(account.id);
    authClient.errors.getPlan = new OfflineError();
  });

  expect(fixture.getState()).toMatchObject({ account, plan });
  expect(await fixture.tokenProvider.getAccessToken()).toBe(accessToken);
});

test('applies a plan that changed on the server', async () => {
  const fixture = await restartLifecycle(await startSignedIn(), ({ authClient }) => {
    authClient.plan = 'ad_free';
  });

  expect(fixture.getState().plan).toBe('ad_free');
});

test('the next call restores the session after a failed keystore read', async () => {
  const fixture = await restartLifecycle(await startSignedIn(), ({ secureStore }) =>
    secureStore.failingMethods.add('getItem'),
  );
  fixture.secureStore.failingMethods.clear();

  await fixture.restoreSession();
  await flushPromises();

  expect(fixture.getState().status).toBe('signed_in');
});

test('the notice of a refused refresh survives a restart', async () => {
  const previousFixture = await startSignedIn();
  previousFixture.authClient.setSignedInAccountId(null);
  await flushPromises();

  const fixture = await restartLifecycle(previousFixture);

  expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'refresh_refused' });
  expect(fixture.onRefreshRefused).not.toHaveBeenCalled();
});

test.each([null, SECOND_TEST_ACCOUNT.id])(
  'signs out when Firebase restores the user %s',
  async (accountId) => {
    const fixture = await restartLifecycle(await startSignedIn(), ({ authClient }) =>
      authClient.setSignedInAccountId(accountId),
    );

    expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'refresh_refused' });
  },
);
