import type { Account } from './account';

/** The narrower `drive.file` scope cannot see files that were added from another device. */
export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive';

export const OAUTH_SCOPES = ['openid', 'email', 'profile', DRIVE_SCOPE];

/** The only target of `forwardOAuthRedirect`. The Android manifest registers its scheme. */
export const APP_REDIRECT_URI = 'app.pairfold.auth://oauth';

export interface ExchangeDriveCodeRequest {
  authorizationCode: string;
  codeVerifier: string;
}

export interface DriveAccessToken {
  accessToken: string;
  /** A duration, because the device's clock can differ from the server's. */
  expiresInSeconds: number;
}

export interface ExchangeDriveCodeResponse extends DriveAccessToken {
  customToken: string;
  account: Account;
}

/** Request and response of each callable function, by its deployed name. */
export interface Callables {
  exchangeDriveCode: { request: ExchangeDriveCodeRequest; response: ExchangeDriveCodeResponse };
  refreshDriveToken: { request: null; response: DriveAccessToken };
  deleteAccount: { request: null; response: null };
}

/** The app acts on `reason`, because an outage can produce any callable error code. */
export interface CallableErrorDetails {
  reason: 'drive_scope_missing' | 'refresh_refused';
}
