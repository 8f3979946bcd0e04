import {
  CancelledError,
  DriveScopeMissingError,
  type ExchangeDriveCodeRequest,
  OfflineError,
} from '@pairfold/domain';

import type { AppDependencies } from '../../ports/appDependencies';
import type { AuthClient } from '../../ports/authClient';
import type { NetworkStatus } from '../../ports/networkMonitor';
import type { SignInNotice } from '../../stores/appStores';
import { createSessionToken, type Session } from './sessionStore';

const SIGN_IN_TIMEOUT_MS = 20_000;

export type SignInDependencies = Pick<
  AppDependencies,
  'authClient' | 'oauthConsent' | 'networkMonitor'
>;

/** Runs the consent, the code exchange and the Firebase sign-in. Stores nothing. */
export async function requestSession(dependencies: SignInDependencies): Promise<Session> {
  if ((await dependencies.networkMonitor.getStatus()) === 'offline') {
    throw new OfflineError('Sign-in requires a network connection');
  }
  const request = await dependencies.oauthConsent.requestConsent();
  if (!request) {
    throw new CancelledError('The consent was cancelled');
  }
  return exchangeCodeForSession(dependencies.authClient, request);
}

/** The timeout starts here, so that the time spent on the consent page does not count. */
async function exchangeCodeForSession(
  authClient: AuthClient,
  request: ExchangeDriveCodeRequest,
): Promise<Session> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new CancelledError(`Sign-in timed out after ${SIGN_IN_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), SIGN_IN_TIMEOUT_MS);
  });
  try {
    const response = await Promise.race([authClient.exchangeDriveCode(request), timeout]);
    await Promise.race([authClient.signInWithCustomToken(response.customToken), timeout]);
    return { account: response.account, plan: 'free', ...createSessionToken(response) };
  } finally {
    clearTimeout(timer);
  }
}

export function getSignInNotice(error: unknown, networkStatus: NetworkStatus): SignInNotice {
  if (error instanceof CancelledError) {
    return 'cancelled';
  }
  if (error instanceof DriveScopeMissingError) {
    return 'drive_scope_missing';
  }
  // An unreachable backend also raises OfflineError, so only the device's own status is reliable.
  return networkStatus === 'offline' ? 'offline' : 'service_error';
}
