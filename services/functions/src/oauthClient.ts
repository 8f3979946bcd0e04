import {
  type Account,
  DRIVE_SCOPE,
  type DriveAccessToken,
  type ExchangeDriveCodeRequest,
} from '@pairfold/domain';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { type Credentials, gaxios, OAuth2Client } from 'google-auth-library';

import * as parameters from './parameters';

const REQUEST_TIMEOUT_MS = 8000;

/** The bound of `displayName` in firestore.rules. */
const MAX_DISPLAY_NAME_LENGTH = 256;

interface ProviderGrant {
  token: DriveAccessToken;
  hasDriveScope: boolean;
}

interface CodeGrant extends ProviderGrant {
  account: Account;
  /** The provider can omit it when the account has consented before. */
  refreshToken: string | null;
}

interface ProviderFailure {
  status?: number;
  errorCode?: string;
}

function createClient(): OAuth2Client {
  return new OAuth2Client({
    clientId: parameters.oauthClientId.value(),
    clientSecret: parameters.oauthClientSecret.value(),
    redirectUri: parameters.oauthRedirectUri.value(),
    endpoints: {
      oauth2TokenUrl: parameters.oauthTokenUrl.value(),
      oauth2RevokeUrl: parameters.oauthRevokeUrl.value(),
      oauth2FederatedSignonPemCertsUrl: parameters.oauthCertificatesUrl.value(),
    },
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

function describeFailure(error: unknown): ProviderFailure {
  const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
  const errorCode = (response?.data as { error?: unknown } | undefined)?.error;
  return {
    status: response?.status,
    errorCode: typeof errorCode === 'string' ? errorCode : undefined,
  };
}

/** The library's errors quote requests and tokens, so `error` is neither logged nor rethrown. */
function reportFailure(operation: string, error: unknown): HttpsError {
  const message = `The OAuth ${operation} failed`;
  logger.error(message, describeFailure(error));
  return new HttpsError('unavailable', message);
}

function parseCredentials({ access_token, expiry_date, scope }: Credentials): ProviderGrant {
  if (!access_token || !expiry_date) {
    throw new Error('The token response lacks access_token or expires_in');
  }
  return {
    token: {
      accessToken: access_token,
      expiresInSeconds: Math.floor((expiry_date - Date.now()) / 1000),
    },
    // RFC 6749 section 5.1: an omitted scope equals the requested scope.
    hasDriveScope: scope?.split(' ').includes(DRIVE_SCOPE) ?? true,
  };
}

async function verifyIdToken(client: OAuth2Client, idToken: string): Promise<Account> {
  // Without `audience` the library accepts a token that was issued to any client.
  const audience = parameters.oauthClientId.value();
  const payload = (await client.verifyIdToken({ idToken, audience })).getPayload();
  if (!payload?.email) {
    throw new Error('The ID token has no email claim');
  }
  const displayName = (payload.name ?? payload.email).slice(0, MAX_DISPLAY_NAME_LENGTH);
  return { id: payload.sub, email: payload.email, displayName };
}

/** Resolves with null when the provider refuses the code or its verifier. */
export async function exchangeCode(request: ExchangeDriveCodeRequest): Promise<CodeGrant | null> {
  const client = createClient();
  try {
    const { authorizationCode: code, codeVerifier } = request;
    const { tokens } = await client.getToken({ code, codeVerifier });
    const account = await verifyIdToken(client, tokens.id_token ?? '');
    return { ...parseCredentials(tokens), account, refreshToken: tokens.refresh_token ?? null };
  } catch (error) {
    if (describeFailure(error).errorCode === 'invalid_grant') {
      return null;
    }
    throw reportFailure('code exchange', error);
  }
}

/** Resolves with null when the provider refuses `refreshToken`. */
export async function refreshGrant(refreshToken: string): Promise<ProviderGrant | null> {
  const client = createClient();
  client.setCredentials({ refresh_token: refreshToken });
  try {
    return parseCredentials((await client.refreshAccessToken()).credentials);
  } catch (error) {
    if (describeFailure(error).errorCode === 'invalid_grant') {
      return null;
    }
    throw reportFailure('token refresh', error);
  }
}

/** Disconnects every device of the account. */
export async function revokeGrant(refreshToken: string): Promise<void> {
  try {
    await createClient().revokeToken(refreshToken);
  } catch (error) {
    // Status 400 means that the token has already expired or been revoked.
    if (describeFailure(error).status !== 400) {
      throw reportFailure('token revocation', error);
    }
  }
}
