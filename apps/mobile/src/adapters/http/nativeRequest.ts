import type { HttpRequest } from '@pairfold/domain';

import { createCancelledError } from './networkErrors';

export const PROGRESS_INTERVAL_MS = 250;

export interface NativeRequest<Result> {
  /** Settles after `cancel` too. */
  result: Promise<Result>;
  cancel: () => void;
}

/** Connects a native request to `signal`. After an abort it rejects with `CancelledError`. */
export async function runNativeRequest<Result>(
  { url, signal }: Pick<HttpRequest, 'url' | 'signal'>,
  startRequest: () => NativeRequest<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw createCancelledError(url);
  }
  const { result, cancel } = startRequest();
  signal?.addEventListener('abort', cancel);
  try {
    return await result;
  } catch (error) {
    throw signal?.aborted ? createCancelledError(url) : error;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

export function normalizeHeaders(headers: Record<string, string> = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}
