import { type AccessTokenProvider, UnauthorizedError } from '@pairfold/domain';

import type { Session } from './sessionStore';

/** A token this close to its expiry could expire before the request reaches the drive. */
const EXPIRY_MARGIN_MS = 60_000;

interface AccessTokenProviderOptions {
  getSession: () => Session | null;
  /** Replaces the token of `session` in place. */
  refreshSession: (session: Session) => Promise<void>;
}

export function createAccessTokenProvider({
  getSession,
  refreshSession,
}: AccessTokenProviderOptions): AccessTokenProvider {
  const pendingRefreshes = new Map<Session, Promise<void>>();

  async function getValidToken(rejectedToken?: string): Promise<string> {
    const session = getSession();
    if (!session) {
      throw new UnauthorizedError('No account is signed in');
    }
    const isExpired = Date.parse(session.tokenExpiresAt) - Date.now() < EXPIRY_MARGIN_MS;
    if ((isExpired || session.accessToken === rejectedToken) && !pendingRefreshes.has(session)) {
      const refresh = refreshSession(session).finally(() => pendingRefreshes.delete(session));
      pendingRefreshes.set(session, refresh);
    }
    await pendingRefreshes.get(session);
    if (getSession() !== session) {
      throw new UnauthorizedError('The account was signed out during the token refresh');
    }
    return session.accessToken;
  }

  return {
    getAccessToken: () => getValidToken(),
    refreshAccessToken: getValidToken,
  };
}
