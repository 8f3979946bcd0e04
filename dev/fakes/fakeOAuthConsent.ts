import type { OAuthConsent } from '@pairfold/mobile/src/ports/oauthConsent';

import { type ConsentSelection, TEST_ACCOUNT } from '../testAccounts';

export interface FakeOAuthConsent extends OAuthConsent {
  /** The test account that the next consent selects. */
  accountId: string;
  response: 'approve' | 'approve_without_drive' | 'cancel' | 'fail';
}

/** Its authorization code is a `ConsentSelection` as JSON, which the fake `AuthClient` parses. */
export function createFakeOAuthConsent(): FakeOAuthConsent {
  const consent: FakeOAuthConsent = {
    accountId: TEST_ACCOUNT.id,
    response: 'approve',
    requestConsent() {
      if (consent.response === 'fail') {
        return Promise.reject(new Error('Injected consent failure'));
      }
      if (consent.response === 'cancel') {
        return Promise.resolve(null);
      }
      const selection: ConsentSelection = {
        accountId: consent.accountId,
        isDriveScopeGranted: consent.response === 'approve',
      };
      return Promise.resolve({
        authorizationCode: JSON.stringify(selection),
        codeVerifier: 'test-code-verifier',
      });
    },
  };
  return consent;
}
