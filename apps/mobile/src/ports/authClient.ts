import type {
  Account,
  AccountPlan,
  DriveAccessToken,
  ExchangeDriveCodeRequest,
  ExchangeDriveCodeResponse,
} from '@pairfold/domain';

/** Firebase Authentication, the callable functions and the account's Firestore document. */
export interface AuthClient {
  exchangeDriveCode(request: ExchangeDriveCodeRequest): Promise<ExchangeDriveCodeResponse>;
  signInWithCustomToken(customToken: string): Promise<void>;
  /** Calls `listener` with the restored state and each change. Returns its remover. */
  onAuthStateChanged(listener: (accountId: string | null) => void): () => void;
  refreshDriveToken(): Promise<DriveAccessToken>;
  saveAccount(account: Account): Promise<void>;
  getPlan(accountId: string): Promise<AccountPlan>;
  deleteAccount(): Promise<void>;
  signOut(): Promise<void>;
}
