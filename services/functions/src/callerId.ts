import { type CallableRequest, HttpsError } from 'firebase-functions/https';

/** Returns the uid of the verified Firebase ID token. No request field can select an account. */
export function getCallerId(request: CallableRequest<unknown>): string {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'The request has no Firebase ID token');
  }
  return request.auth.uid;
}
