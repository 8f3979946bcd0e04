import { TransientError, UnauthorizedError } from '@pairfold/domain';
import { deleteApp } from 'firebase/app';
import { onAuthStateChanged, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import pLimit from 'p-limit';

import type { AuthClient } from '../../ports/authClient';
import type { SecureStore } from '../../ports/secureStore';
import {
  type FirebaseServices,
  type FirebaseServicesOptions,
  initializeServices,
} from './firebaseServices';
import { isRefreshTokenRefused } from './refreshTokenCheck';

export const REFRESH_TOKEN_KEY = 'firebaseRefreshToken';

type AuthStateListener = (accountId: string | null) => void;

export interface FirebaseSessionOptions extends FirebaseServicesOptions {
  secureStore: SecureStore;
}

export interface FirebaseSession extends Pick<
  AuthClient,
  'signInWithCustomToken' | 'onAuthStateChanged' | 'signOut'
> {
  getServices(): FirebaseServices;
  /** Rejects with `UnauthorizedError` only when the refresh token is absent or refused. */
  getAuthenticatedServices(): Promise<FirebaseServices>;
}

/**
 * The SDK reports no user after any server error or keystore failure at startup, exactly as it
 * does for a deleted user. This module distinguishes the two by checking its own copy of the
 * refresh token, and initializes the SDK again once that token is accepted.
 */
export function createFirebaseSession(options: FirebaseSessionOptions): FirebaseSession {
  const { secureStore } = options;
  const unsubscribeByListener = new Map<AuthStateListener, () => void>();
  const runExclusively = pLimit(1);
  let services: FirebaseServices | undefined;

  function getServices(): FirebaseServices {
    services ??= initializeServices(options);
    return services;
  }

  async function hasIdToken(): Promise<boolean> {
    const { auth } = getServices();
    await auth.authStateReady();
    return Boolean(await auth.currentUser?.getIdToken().catch(() => null));
  }

  async function isSignedOut(): Promise<boolean> {
    const refreshToken = await secureStore.getItem(REFRESH_TOKEN_KEY);
    return refreshToken === null || isRefreshTokenRefused(getServices().auth, refreshToken);
  }

  async function notifyListener(listener: AuthStateListener, user: User | null): Promise<void> {
    if (user) {
      listener(user.uid);
      return;
    }
    const isSignOutConfirmed = await isSignedOut().catch(() => false);
    // A new sign-in can complete during the check.
    if (isSignOutConfirmed && !getServices().auth.currentUser) {
      listener(null);
    }
  }

  function subscribeListener(listener: AuthStateListener): void {
    const { auth } = getServices();
    const unsubscribe = onAuthStateChanged(auth, (user) => void notifyListener(listener, user));
    unsubscribeByListener.set(listener, unsubscribe);
  }

  async function reinitializeServices(): Promise<void> {
    unsubscribeByListener.forEach((unsubscribe) => unsubscribe());
    await deleteApp(getServices().app);
    services = initializeServices(options);
    [...unsubscribeByListener.keys()].forEach(subscribeListener);
  }

  async function getAuthenticatedServices(): Promise<FirebaseServices> {
    if (await hasIdToken()) {
      return getServices();
    }
    if (await isSignedOut()) {
      throw new UnauthorizedError('The Firebase refresh token is absent or was refused');
    }
    await reinitializeServices();
    if (await hasIdToken()) {
      return getServices();
    }
    throw new TransientError('Firebase could not restore the signed-in user');
  }

  return {
    getServices,
    getAuthenticatedServices: () => runExclusively(getAuthenticatedServices),
    signInWithCustomToken: (customToken) =>
      runExclusively(async () => {
        const { user } = await signInWithCustomToken(getServices().auth, customToken);
        await secureStore.setItem(REFRESH_TOKEN_KEY, user.refreshToken);
      }),
    signOut: () =>
      runExclusively(async () => {
        await secureStore.removeItem(REFRESH_TOKEN_KEY);
        await signOut(getServices().auth);
      }),
    onAuthStateChanged(listener) {
      subscribeListener(listener);
      return () => {
        unsubscribeByListener.get(listener)?.();
        unsubscribeByListener.delete(listener);
      };
    },
  };
}
