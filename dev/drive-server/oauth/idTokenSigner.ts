import { generateKeyPairSync, type KeyPairKeyObjectResult, randomUUID } from 'node:crypto';

import type { Account } from '@pairfold/domain';
import { SignJWT } from 'jose';

/** The issuer that google-auth-library requires. */
const ISSUER = 'https://accounts.google.com';

export interface IdTokenSigner {
  signIdToken(account: Account, audience: string): Promise<string>;
  /** Public keys in PEM format, by key ID. */
  getCertificates(): Record<string, string>;
}

export function createIdTokenSigner(): IdTokenSigner {
  const keyId = randomUUID();
  let keyPair: KeyPairKeyObjectResult | undefined;

  // Generated at first use, because it is slow and most drive tests never sign in.
  function getKeyPair(): KeyPairKeyObjectResult {
    keyPair ??= generateKeyPairSync('rsa', { modulusLength: 2048 });
    return keyPair;
  }

  return {
    signIdToken: (account, audience) =>
      new SignJWT({ email: account.email, email_verified: true, name: account.displayName })
        .setProtectedHeader({ alg: 'RS256', kid: keyId })
        .setIssuer(ISSUER)
        .setAudience(audience)
        .setSubject(account.id)
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(getKeyPair().privateKey),
    getCertificates: () => ({
      [keyId]: getKeyPair().publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    }),
  };
}
