import {
  type Account,
  type AccountPlan,
  type DriveAccessToken,
  DriveScopeMissingError,
  UnauthorizedError,
} from '@pairfold/domain';
import type { AuthClient } from '@pairfold/mobile/src/ports/authClient';

import { type ConsentSelection, getTestAccount } from '../testAccounts';
import { createListenerSet } from './listenerSet';

const TOKEN_LIFETIME_SECONDS = 3600;

type BackendMethod = Exclude<keyof AuthClient, 'onAuthStateChanged'>;

export interface FakeAuthClient extends AuthClient {
  plan: AccountPlan;
  /** Every call of a method rejects with its entry, until the entry is deleted. */
  readonly errors: Partial<Record<BackendMethod, Error>>;
  /** Every call of a method first waits for its entry, in milliseconds. */
  readonly delaysMs: Partial<Record<BackendMethod, number>>;
  /** The `accounts` collection, by account ID. */
  readonly savedAccounts: Map<string, Account>;
  /** Every access token issued so far, oldest first. */
  readonly issuedTokens: string[];
  getSignedInAccountId(): string | null;
  /** Changes Firebase's state, as disabling the user on the server does with null. */
  setSignedInAccountId(accountId: string | null): void;
  /** Refuses every refresh until the next code exchange. */
  revokeGrant(): void;
}

/** The state outlives the app's services, so a test restarts the app with the same instance. */
export function createFakeAuthClient(): FakeAuthClient {
  const { addListener, notifyListeners } = createListenerSet<string | null>();
  let signedInAccountId: string | null = null;
  let isGrantRevoked = false;

  async function applyFaults(method: BackendMethod): Promise<void> {
    const delayMs = client.delaysMs[method];
    if (delayMs) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    const error = client.errors[method];
    if (error) {
      throw error;
    }
  }

  function issueAccessToken(accountId: string): DriveAccessToken {
    const accessToken = `test-access-token.${accountId}.${client.issuedTokens.length + 1}`;
    client.issuedTokens.push(accessToken);
    return { accessToken, expiresInSeconds: TOKEN_LIFETIME_SECONDS };
  }

  const client: FakeAuthClient = {
    plan: 'free',
    errors: {},
    delaysMs: {},
    savedAccounts: new Map(),
    issuedTokens: [],
    getSignedInAccountId: () => signedInAccountId,
    setSignedInAccountId(accountId) {
      if (accountId !== signedInAccountId) {
        signedInAccountId = accountId;
        notifyListeners(accountId);
      }
    },
    revokeGrant() {
      isGrantRevoked = true;
    },
    async exchangeDriveCode({ authorizationCode }) {
      await applyFaults('exchangeDriveCode');
      const { accountId, isDriveScopeGranted } = JSON.parse(authorizationCode) as ConsentSelection;
      if (!isDriveScopeGranted) {
        throw new DriveScopeMissingError('The grant lacks the drive scope');
      }
      isGrantRevoked = false;
      const account = getTestAccount(accountId);
      return { ...issueAccessToken(accountId), customToken: accountId, account };
    },
    async signInWithCustomToken(customToken) {
      await applyFaults('signInWithCustomToken');
      client.setSignedInAccountId(customToken);
    },
    onAuthStateChanged(listener) {
      void Promise.resolve().then(() => listener(signedInAccountId));
      return addListener(listener);
    },
    async refreshDriveToken() {
      const accountId = signedInAccountId;
      await applyFaults('refreshDriveToken');
      if (accountId === null || isGrantRevoked) {
        throw new UnauthorizedError('The refresh was refused');
      }
      return issueAccessToken(accountId);
    },
    async saveAccount(account) {
      await applyFaults('saveAccount');
      client.savedAccounts.set(account.id, account);
    },
    async getPlan() {
      await applyFaults('getPlan');
      return client.plan;
    },
    async deleteAccount() {
      await applyFaults('deleteAccount');
      if (signedInAccountId === null) {
        throw new UnauthorizedError('No Firebase user is signed in');
      }
      client.savedAccounts.delete(signedInAccountId);
      client.revokeGrant();
    },
    async signOut() {
      await applyFaults('signOut');
      client.setSignedInAccountId(null);
    },
  };
  return client;
}
