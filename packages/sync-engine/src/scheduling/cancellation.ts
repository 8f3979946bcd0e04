import type { LimitFunction } from 'p-limit';

import { CancelledError } from '@pairfold/domain';

/** Ends one run: the first error passed to `stopRun` aborts every request in flight. */
export class Cancellation {
  private readonly controllers = new Set<AbortController>();
  private stop: { error: unknown } | null = null;

  stopRun(error: unknown): void {
    this.stop ??= { error };
    this.controllers.forEach((controller) => controller.abort());
  }

  /** Throws the error that stopped the run, if there is one. */
  assertActive(): void {
    if (this.stop) {
      throw this.stop.error;
    }
  }

  /** Each task has its own signal, so that no signal collects the listeners of a whole run. */
  async runAbortable<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    this.assertActive();
    const controller = new AbortController();
    this.controllers.add(controller);
    try {
      return await task(controller.signal);
    } catch (error) {
      this.assertActive();
      throw error;
    } finally {
      this.controllers.delete(controller);
    }
  }
}

/** Calls `onAbort` when `signal` is aborted, or at once if it already is. Returns the unsubscriber. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  onAbort: (error: CancelledError) => void,
): () => void {
  const listener = (): void => onAbort(new CancelledError('The signal was aborted'));
  if (signal?.aborted) {
    listener();
  }
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Rejects with `CancelledError` as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      resolve();
    }, delayMs);
    const unsubscribe = subscribeToAbort(signal, (error) => {
      clearTimeout(timer);
      reject(error);
    });
  });
}

/** Like `limit(task)`, but rejects at once when `signal` is aborted while `task` is queued. */
export function runLimited<Result>(
  limit: LimitFunction,
  signal: AbortSignal | undefined,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, reject);
    limit(async () => {
      unsubscribe();
      if (!signal?.aborted) {
        resolve(await task());
      }
    }).catch(reject);
  });
}
