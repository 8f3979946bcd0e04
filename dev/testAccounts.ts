import type { Account } from '@pairfold/domain';

export const TEST_ACCOUNT: Account = {
  id: 'test-account-1',
  email: 'test1@example.com',
  displayName: 'Test account 1',
};

export const SECOND_TEST_ACCOUNT: Account = {
  id: 'test-account-2',
  email: 'test2@example.com',
  displayName: 'Test account 2',
};

export const TEST_ACCOUNTS: readonly Account[] = [TEST_ACCOUNT, SECOND_TEST_ACCOUNT];

export function getTestAccount(accountId: string): Account {
  const account = TEST_ACCOUNTS.find(({ id }) => id === accountId);
  if (!account) {
    throw new Error(`No test account has the ID ${accountId}`);
  }
  return account;
}

/** What the user selects on the consent page. */
export interface ConsentSelection {
  accountId: string;
  isDriveScopeGranted: boolean;
}
