import type { CallableErrorDetails } from '@pairfold/domain';
import { HttpsError } from 'firebase-functions/https';

/** Creates an error that only a new consent resolves. The app acts on its `reason`. */
export function createGrantError(
  reason: CallableErrorDetails['reason'],
  message: string,
): HttpsError {
  return new HttpsError('permission-denied', message, { reason } satisfies CallableErrorDetails);
}
