import { type AccessTokenProvider, OfflineError, UnauthorizedError } from '@pairfold/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { NetworkStatus } from '../../ports/networkMonitor';
import type { SecureStore } from '../../ports/secureStore';
import type { AccountState } from '../../stores/appStores';
import type { AccountService } from '../appServices';
import { createAccessTokenProvider } from './accessTokenProvider';
import { createSessionStore, createSessionToken, type Session } from './sessionStore';
import { getSignInNotice, requestSession, type SignInDependencies } from './signInFlow';

export const SIGNED_OUT_STATE: AccountState = {
  status: 'signed_out',
  account: null,
  plan: 'free',
  notice: null,
};

interface AccountLifecycleOptions extends SignInDependencies {
  secureStore: SecureStore;
  accountStore: StoreApi<AccountState>;
  /** Aborts every run, and resolves when they have ended. Must not reject. */
  stopAllRuns: () => Promise<void>;
  /** Called once after a forced sign-out. A run can be awaiting it, so it must not await a run. */
  onRefreshRefused: () => void | Promise<void>;
}

export interface AccountLifecycle extends AccountService {
  /**
   * Loads the sign-in from the keystore, without the network. Never rejects: after a failed read
   * nothing is removed and the next call reads again. After a successful read it does nothing.
   */
  restoreSession(): Promise<void>;
  tokenProvider: AccessTokenProvider;
}

export function createAccountLifecycle(options: AccountLifecycleOptions): AccountLifecycle {
  const { accountStore, authClient, networkMonitor, stopAllRuns, onRefreshRefused } = options;
  const sessionStore = createSessionStore(options.secureStore);
  let currentSession: Session | null = null;
  let isSessionKnown = false;
  let isSignOutRequested = false;
  let forcedStop = Promise.resolve();

  function activateSession(session: Session): void {
    currentSession = session;
    const { account, plan } = session;
    accountStore.setState({ status: 'signed_in', account, plan, notice: null });
  }

  async function updateSession(session: Session, changes: Partial<Session>): Promise<void> {
    if (session === currentSession) {
      activateSession(Object.assign(session, changes));
      // After a failed write the values stay usable in memory, and the next start fetches them.
      await sessionStore.writeSession(session).catch(() => undefined);
    }
  }

  async function endSession(notice: 'refresh_refused' | null): Promise<void> {
    currentSession = null;
    accountStore.setState({ ...SIGNED_OUT_STATE, notice });
    // If one of the two fails, handleAuthStateChange finds the mismatch at the next start.
    await Promise.allSettled([
      notice ? sessionStore.writeRefusal() : sessionStore.removeRecord(),
      authClient.signOut(),
    ]);
  }

  async function forceSignOut(session: Session): Promise<void> {
    if (session !== currentSession || isSignOutRequested) {
      return;
    }
    // Not awaited: the run whose refresh was refused cannot end until this function returns.
    forcedStop = stopAllRuns();
    await endSession('refresh_refused');
    await Promise.allSettled([onRefreshRefused()]);
  }

  async function refreshSession(session: Session): Promise<void> {
    if ((await networkMonitor.getStatus()) === 'offline') {
      throw new OfflineError('The token refresh requires a network connection');
    }
    try {
      await updateSession(session, createSessionToken(await authClient.refreshDriveToken()));
    } catch (error) {
      if (error instanceof UnauthorizedError) {
        await forceSignOut(session);
      }
      throw error;
    }
  }

  /** Keeps the stored plan when Firestore fails. */
  async function refreshPlan(session: Session): Promise<void> {
    const plan = await authClient.getPlan(session.account.id).catch(() => session.plan);
    if (plan !== session.plan) {
      await updateSession(session, { plan });
    }
  }

  function handleAuthStateChange(accountId: string | null): void {
    if (currentSession?.account.id === accountId) {
      void refreshPlan(currentSession);
    } else if (currentSession) {
      void forceSignOut(currentSession);
    } else if (accountId !== null && accountStore.getState().status === 'signed_out') {
      // A Firebase sign-in completed after its timeout, or just before the process was killed.
      authClient.signOut().catch(() => undefined);
    }
  }

  function updateOfflineNotice(networkStatus: NetworkStatus): void {
    const { status, notice } = accountStore.getState();
    if (status !== 'signed_out' || notice === 'refresh_refused') {
      return;
    }
    if (networkStatus === 'offline') {
      accountStore.setState({ notice: 'offline' });
    } else if (notice === 'offline') {
      accountStore.setState({ notice: null });
    }
  }

  /** Firebase's state can be compared with the session only after the session is known. */
  function startListeners(): void {
    if (!isSessionKnown) {
      isSessionKnown = true;
      authClient.onAuthStateChanged(handleAuthStateChange);
      networkMonitor.addListener(updateOfflineNotice);
    }
  }

  async function restoreSession(): Promise<void> {
    if (isSessionKnown) {
      return;
    }
    const record = await sessionStore.readRecord().catch(() => null);
    if (!record || isSessionKnown || accountStore.getState().status === 'signing_in') {
      return;
    }
    if (record.session) {
      activateSession(record.session);
    } else if (record.isRefreshRefused) {
      accountStore.setState({ notice: 'refresh_refused' });
    }
    startListeners();
    updateOfflineNotice(await networkMonitor.getStatus());
  }

  async function signIn(): Promise<void> {
    if (accountStore.getState().status !== 'signed_out') {
      return;
    }
    accountStore.setState({ status: 'signing_in', notice: null });
    try {
      // A run of the previous account must never receive the next account's token.
      await forcedStop;
      const session = await requestSession(options);
      await sessionStore.writeSession(session);
      activateSession(session);
      startListeners();
      // A Firestore failure must not block the sign-in.
      void Promise.allSettled([authClient.saveAccount(session.account), refreshPlan(session)]);
    } catch (error) {
      const notice = getSignInNotice(error, await networkMonitor.getStatus());
      accountStore.setState({ ...SIGNED_OUT_STATE, notice });
    }
  }

  async function requestSignOut({ deletesAccount }: { deletesAccount: boolean }): Promise<void> {
    isSignOutRequested = true;
    try {
      if (deletesAccount) {
        await stopAllRuns();
        await authClient.deleteAccount();
      }
      // Also after a deletion, because a scheduled run can start during its request.
      await stopAllRuns();
      await endSession(null);
    } catch (error) {
      // Firebase refused the user, so the deletion can be repeated only after a new sign-in.
      if (error instanceof UnauthorizedError) {
        await endSession('refresh_refused');
      }
      throw error;
    } finally {
      isSignOutRequested = false;
    }
  }

  return {
    restoreSession,
    signIn,
    signOut: () => requestSignOut({ deletesAccount: false }),
    deleteAccount: () => requestSignOut({ deletesAccount: true }),
    tokenProvider: createAccessTokenProvider({ getSession: () => currentSession, refreshSession }),
  };
}
