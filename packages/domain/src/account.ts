/** The Firestore collection with one document per account, keyed by `Account.id`. */
export const ACCOUNTS_COLLECTION = 'accounts';

export type AccountPlan = 'free' | 'ad_free';

/** The signed-in user. Tokens are kept in the keystore and never in this record. */
export interface Account {
  id: string;
  email: string;
  displayName: string;
}

/** The user approved the consent page without granting access to the drive. */
export class DriveScopeMissingError extends Error {
  override readonly name = 'DriveScopeMissingError';
}

export interface AccessTokenProvider {
  /** Resolves with an unexpired token, refreshing it first if necessary. */
  getAccessToken(): Promise<string>;
  /**
   * Resolves with a replacement for `rejectedToken`; concurrent callers share one refresh.
   * Rejects with `UnauthorizedError` only when the refresh is refused, and with `OfflineError`
   * or `TransientError` during an outage.
   */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}
