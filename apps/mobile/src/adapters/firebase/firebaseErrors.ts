import {
  type CallableErrorDetails,
  DriveScopeMissingError,
  OfflineError,
  TransientError,
  UnauthorizedError,
} from '@pairfold/domain';
import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';
import { FunctionsError } from 'firebase/functions';

const DOMAIN_ERROR_TYPES = [OfflineError, TransientError, UnauthorizedError];

/** Keeps only the error code, because a message from the SDK can quote the request. */
function convertFirebaseError(error: FirebaseError): Error {
  const details = error instanceof FunctionsError ? error.details : undefined;
  const reason = (details as CallableErrorDetails | undefined)?.reason;
  if (reason === 'drive_scope_missing') {
    return new DriveScopeMissingError('The grant lacks the drive scope');
  }
  if (reason === 'refresh_refused') {
    return new UnauthorizedError('The drive token refresh was refused');
  }
  const message = `The Firebase request failed with ${error.code}`;
  return error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED
    ? new OfflineError(message)
    : new TransientError(message);
}

/** Runs `operation`, and converts its failure to an error that `AuthClient` documents. */
export async function convertErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof FirebaseError) {
      throw convertFirebaseError(error);
    }
    if (DOMAIN_ERROR_TYPES.some((errorType) => error instanceof errorType)) {
      throw error;
    }
    throw new TransientError(`The Firebase request failed on the device: ${String(error)}`);
  }
}
