import type {
  Account,
  AccountPlan,
  DriveAccessToken,
  ExchangeDriveCodeRequest,
  ExchangeDriveCodeResponse,
} from '@pairfold/domain';

/**
 * Firebase Authentication, the callable functions and the account's Firestore document. During an
 * outage every method rejects with `OfflineError` or `TransientError`.
 */
export interface AuthClient {
  /** Rejects with `DriveScopeMissingError` when the consent excludes the drive. */
  exchangeDriveCode(request: ExchangeDriveCodeRequest): Promise<ExchangeDriveCodeResponse>;
  signInWithCustomToken(customToken: string): Promise<void>;
  /**
   * Calls `listener` with the restored state and each change, and never with null because of an
   * outage. Returns its remover.
   */
  onAuthStateChanged(listener: (accountId: string | null) => void): () => void;
  /** Rejects with `UnauthorizedError` only when the provider or Firebase refuses the refresh. */
  refreshDriveToken(): Promise<DriveAccessToken>;
  saveAccount(account: Account): Promise<void>;
  getPlan(accountId: string): Promise<AccountPlan>;
  deleteAccount(): Promise<void>;
  signOut(): Promise<void>;
}
