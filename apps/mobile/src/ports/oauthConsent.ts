import type { ExchangeDriveCodeRequest } from '@pairfold/domain';

export interface OAuthConsent {
  /** Opens the provider's consent page. Resolves with null when the user cancels. */
  requestConsent(): Promise<ExchangeDriveCodeRequest | null>;
}
