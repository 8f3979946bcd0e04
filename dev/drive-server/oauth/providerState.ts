import type { Grant, GrantStore } from './grantStore';
import type { IdTokenSigner } from './idTokenSigner';

/** Each fault applies until it is unset. */
export interface OAuthFaults {
  /** The token, revoke and certificate endpoints return an HTML 503. */
  isUnavailable?: boolean;
  /** A code exchange returns no refresh token. */
  omitsRefreshToken?: boolean;
  /** The token endpoint returns `invalid_client`, as it does after a secret rotation. */
  rejectsClientSecret?: boolean;
  /** ID tokens name this client in place of the requesting one. */
  idTokenAudience?: string;
}

/** What an unused authorization code stands for. */
export interface Authorization extends Grant {
  codeChallenge: string;
  includesRefreshToken: boolean;
}

export interface ProviderState {
  authorizationsByCode: Map<string, Authorization>;
  grantStore: GrantStore;
  idTokenSigner: IdTokenSigner;
  faults: OAuthFaults;
}
