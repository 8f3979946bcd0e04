import { OfflineError, TransientError } from '@pairfold/domain';
import type { Auth } from 'firebase/auth';

const REQUEST_TIMEOUT_MS = 20_000;

/** The token endpoint's errors that concern the user. The others concern the project. */
const REFUSAL_PATTERN = /TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN/;

/** The URL that the SDK itself uses for the Firebase Auth REST API's token endpoint. */
function getTokenUrl({ config, emulatorConfig }: Auth): string {
  const prefix = emulatorConfig
    ? `${emulatorConfig.protocol}://${emulatorConfig.host}:${emulatorConfig.port}/`
    : `${config.apiScheme}://`;
  return `${prefix}${config.tokenApiHost}/v1/token?key=${config.apiKey}`;
}

/** Rejects when Firebase neither accepts nor refuses `refreshToken`. */
export async function isRefreshTokenRefused(auth: Auth, refreshToken: string): Promise<boolean> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  let response: Response;
  try {
    response = await fetch(getTokenUrl(auth), {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
      signal: abortController.signal,
    });
  } catch {
    throw new OfflineError('The Firebase token endpoint is unreachable');
  } finally {
    clearTimeout(timer);
  }
  if (response.ok) {
    return false;
  }
  if (response.status === 400 && REFUSAL_PATTERN.test(await response.text())) {
    return true;
  }
  throw new TransientError(`The Firebase token endpoint returned status ${response.status}`);
}
