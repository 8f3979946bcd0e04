import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { TransientError, UnauthorizedError } from '@pairfold/domain';

import { SIGNED_OUT_STATE } from '../accountLifecycle';
import { restartLifecycle, startSignedIn } from './accountFixture';

jest.useFakeTimers();

describe.each(['signOut', 'deleteAccount'])('%s', (method) => {
  test('signs out without reporting a refusal', async () => {
    const fixture = await startSignedIn();

    await fixture[method]();

    expect(fixture.getState()).toEqual(SIGNED_OUT_STATE);
    expect(fixture.onRefreshRefused).not.toHaveBeenCalled();
  });

  test('leaves no credential on the device', async () => {
    const fixture = await startSignedIn();

    await fixture[method]();

    expect(fixture.secureStore.items.size).toBe(0);
    expect(fixture.authClient.getSignedInAccountId()).toBeNull();
  });

  test('changes nothing until all runs have stopped', async () => {
    const fixture = await startSignedIn();
    fixture.stopAllRuns.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000)));

    void fixture[method]();
    await jest.advanceTimersByTimeAsync(999);
    expect(fixture.getState().status).toBe('signed_in');
    expect(fixture.authClient.savedAccounts.size).toBe(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.getState().status).toBe('signed_out');
  });
});

test('signOut keeps the account on the backend', async () => {
  const fixture = await startSignedIn();

  await fixture.signOut();

  expect(fixture.authClient.savedAccounts.has(TEST_ACCOUNT.id)).toBe(true);
});

test('signOut holds after a restart when the keystore removal failed', async () => {
  const previousFixture = await startSignedIn();
  previousFixture.secureStore.failingMethods.add('removeItem');
  await previousFixture.signOut();

  const fixture = await restartLifecycle(previousFixture);

  expect(fixture.getState().status).toBe('signed_out');
});

test('deleteAccount removes the account from the backend', async () => {
  const fixture = await startSignedIn();

  await fixture.deleteAccount();

  expect(fixture.authClient.savedAccounts.size).toBe(0);
});

test('deleteAccount rejects and keeps the sign-in during an outage', async () => {
  const fixture = await startSignedIn();
  fixture.authClient.errors.deleteAccount = new TransientError();

  await expect(fixture.deleteAccount()).rejects.toThrow(TransientError);

  expect(fixture.getState().status).toBe('signed_in');
});

test('deleteAccount rejects and requires a new sign-in when Firebase refuses the user', async () => {
  const fixture = await startSignedIn();
  fixture.authClient.errors.deleteAccount = new UnauthorizedError();

  await expect(fixture.deleteAccount()).rejects.toThrow(UnauthorizedError);

  expect(fixture.getState()).toMatchObject({ status: 'signed_out', notice: 'refresh_refused' });
});
