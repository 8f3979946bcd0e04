import { CancelledError, OfflineError, TransientError } from '@pairfold/domain';

// Every HTTP stack here passes on only the Java exception's message. These are the messages of
// UnknownHostException, ConnectException and NoRouteToHostException.
const CONNECT_FAILURE_PATTERN = /unable to resolve host|failed to connect|unreachable|no route to/i;

/** The query of an upload URI is a credential, so no error message contains one. */
function removeQuery(url: string): string {
  return url.replace(/\?.*/, '');
}

export function createNetworkError(url: string, cause: string): OfflineError | TransientError {
  const message = `Request to ${removeQuery(url)} failed: ${cause}`;
  return CONNECT_FAILURE_PATTERN.test(cause)
    ? new OfflineError(message)
    : new TransientError(message);
}

export function createCancelledError(url: string): CancelledError {
  return new CancelledError(`Request to ${removeQuery(url)} was aborted`);
}
