import type { Account } from './account';
import type { IsoDateTime } from './time';

export interface ExchangeDriveCodeRequest {
  authorizationCode: string;
  codeVerifier: string;
}

export interface DriveAccessToken {
  accessToken: string;
  tokenExpiresAt: IsoDateTime;
}

export interface ExchangeDriveCodeResponse extends DriveAccessToken {
  customToken: string;
  account: Account;
}
