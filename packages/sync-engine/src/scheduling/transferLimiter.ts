import pLimit from 'p-limit';

import { RateLimitError, RESUMABLE_THRESHOLD_BYTES } from '@pairfold/domain';

import { runLimited, waitForDelay } from './cancellation';

export const MAX_SMALL_TRANSFERS = 32;
export const MAX_LARGE_TRANSFERS = 3;

const MIN_INTERVAL_MS = 10;
const INITIAL_INTERVAL_MS = 100;
const MAX_INTERVAL_MS = 1000;
/** The request rate settles at about twice the allowed rate, which leaves little of that unused. */
const SLOWDOWN_FACTOR = 1.15;
const RECOVERY_FACTOR = 0.85;
const FULL_RECOVERY_MS = 60_000;

export function isLargeTransfer(size: number): boolean {
  return size > RESUMABLE_THRESHOLD_BYTES;
}

/** Shared by all pairs. Bounds concurrent transfers, and spaces requests after a rate limit. */
export class TransferLimiter {
  /** The number of requests that have succeeded so far. */
  successCount = 0;

  private readonly smallTransferLimit = pLimit(MAX_SMALL_TRANSFERS);
  private readonly largeTransferLimit = pLimit(MAX_LARGE_TRANSFERS);
  private readonly startQueue = pLimit(1);
  private intervalMs = 0;
  private lastStartAt = 0;
  private lastSlowdownAt = 0;
  private slowdownCount = 0;

  runTransfer(size: number, signal: AbortSignal, transfer: () => Promise<void>): Promise<void> {
    const limit = isLargeTransfer(size) ? this.largeTransferLimit : this.smallTransferLimit;
    return runLimited(limit, signal, transfer);
  }

  async paceRequest<Result>(request: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    if (this.intervalMs < MIN_INTERVAL_MS || Date.now() - this.lastSlowdownAt > FULL_RECOVERY_MS) {
      this.intervalMs = 0;
    } else {
      await runLimited(this.startQueue, signal, () => this.waitForInterval(signal));
    }
    const slowdownCountAtStart = this.slowdownCount;
    try {
      const result = await request();
      this.successCount += 1;
      this.intervalMs *= RECOVERY_FACTOR;
      return result;
    } catch (error) {
      // Requests that were in flight together slow the rate only once.
      if (error instanceof RateLimitError && slowdownCountAtStart === this.slowdownCount) {
        const nextIntervalMs = this.intervalMs * SLOWDOWN_FACTOR || INITIAL_INTERVAL_MS;
        this.intervalMs = Math.min(nextIntervalMs, MAX_INTERVAL_MS);
        this.slowdownCount += 1;
        this.lastSlowdownAt = Date.now();
      }
      throw error;
    }
  }

  private async waitForInterval(signal?: AbortSignal): Promise<void> {
    const elapsedMs = Math.max(Date.now() - this.lastStartAt, 0);
    if (elapsedMs < this.intervalMs) {
      await waitForDelay(this.intervalMs - elapsedMs, signal);
    }
    this.lastStartAt = Date.now();
  }
}
