import { inspect } from 'node:util';

import {
  TEST_FUNCTION_PARAMETERS,
  TEST_OAUTH_CLIENT_SECRET,
} from '@pairfold/dev/firebase/testConfiguration';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, test, vi } from 'vitest';

import { exchangeCode, refreshGrant, revokeGrant } from '../oauthClient';
import { requestConsent, setUpBackend } from './backendFixture';

vi.mock('firebase-functions/logger', () => ({ error: vi.fn() }));

/** Matches the local provider's codes, tokens and secret, and the start of any JWT. */
const CREDENTIAL_PATTERN = /test-(code|access-token|refresh-token|client-secret)|eyJ/;

const backend = setUpBackend();

beforeEach(() => {
  Object.assign(process.env, TEST_FUNCTION_PARAMETERS, {
    OAUTH_CLIENT_SECRET: TEST_OAUTH_CLIENT_SECRET,
  });
  vi.clearAllMocks();
});

test.each([
  ['code exchange', { rejectsClientSecret: true }, () => requestConsent().then(exchangeCode)],
  ['ID token check', { idTokenAudience: 'other' }, () => requestConsent().then(exchangeCode)],
  ['refresh', { rejectsClientSecret: true }, () => refreshGrant('test-refresh-token')],
  ['revocation', { isUnavailable: true }, () => revokeGrant('test-refresh-token')],
])('a failed %s puts no credential in the log or the error', async (_name, faults, sendRequest) => {
  Object.assign(backend.provider.faults, faults);

  const error = await sendRequest().catch((rejection) => rejection);

  expect(logger.error).toHaveBeenCalledOnce();
  expect(inspect([error, logger.error.mock.calls], { depth: null })).not.toMatch(
    CREDENTIAL_PATTERN,
  );
});

test("logs the provider's status and error code", async () => {
  backend.provider.faults.rejectsClientSecret = true;

  await expect(refreshGrant('test-refresh-token')).rejects.toThrow();

  expect(logger.error).toHaveBeenCalledWith('The OAuth token refresh failed', {
    status: 401,
    errorCode: 'invalid_client',
  });
});
