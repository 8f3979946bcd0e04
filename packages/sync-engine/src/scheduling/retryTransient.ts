import { RateLimitError, TransientError } from '@pairfold/domain';

import { waitForDelay } from './cancellation';
import type { TransferLimiter } from './transferLimiter';

const RETRY_DELAYS_MS = [2000, 4000, 8000];

export interface Attempt {
  isRetry: boolean;
  signal?: AbortSignal;
  /** Reports progress that a retry will keep, because only consecutive failures count. */
  resetFailureCount: () => void;
}

export interface RetryOptions {
  signal?: AbortSignal;
  limiter?: TransferLimiter;
}

/** Repeats `request` after a `TransientError`, at most three times: after 2, 4 and 8 seconds. */
export async function retryTransient<Result>(
  request: (attempt: Attempt) => Promise<Result>,
  { signal, limiter }: RetryOptions = {},
): Promise<Result> {
  let failureCount = 0;
  let knownSuccessCount = limiter?.successCount;
  const resetFailureCount = (): void => {
    failureCount = 0;
  };

  for (let isRetry = false; ; isRetry = true) {
    const sendRequest = (): Promise<Result> => request({ isRetry, signal, resetFailureCount });
    try {
      return await (limiter ? limiter.paceRequest(sendRequest, signal) : sendRequest());
    } catch (error) {
      if (error instanceof RateLimitError && limiter?.successCount !== knownSuccessCount) {
        // Other requests succeed, so the limiter's pacing replaces the backoff.
        knownSuccessCount = limiter?.successCount;
        resetFailureCount();
        continue;
      }
      const delayMs = RETRY_DELAYS_MS[failureCount];
      if (!(error instanceof TransientError) || delayMs === undefined) {
        throw error;
      }
      failureCount += 1;
      await waitForDelay(delayMs, signal);
    }
  }
}
