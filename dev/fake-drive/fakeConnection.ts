import {
  CancelledError,
  OfflineError,
  UnauthorizedError,
  type AccessTokenProvider,
  type DriveStore,
} from '@pairfold/domain';

import { runWithHooks, type CallHooks } from '../fakes/callHooks';

/**
 * One simulated request. `upload` is a whole small upload, or the start or status query of a
 * resumable one. `download` opens the response, and `downloadChunk` writes a part of it.
 */
export interface DriveCall {
  method: keyof DriveStore | 'uploadChunk' | 'downloadChunk';
  fileId?: string;
  name?: string;
  localPath?: string;
  /** The range of file content that the call carries. */
  offset?: number;
  byteCount?: number;
}

export interface FakeDriveFaults {
  offline: boolean;
  /** Delays every call and chunk. At 0, and with unlimited bandwidth, no timer is used. */
  latencyMs: number;
  /** The speed of each transfer. */
  bytesPerSecond: number;
  /** The drive stores and acknowledges each upload without its last byte. */
  truncateUploads: boolean;
  /** Each download ends one byte early, without an error. */
  truncateDownloads: boolean;
}

export interface FakeConnectionOptions {
  /** When set, each call takes a token from it and refreshes an expired one once. */
  tokenProvider?: AccessTokenProvider;
  /** Ties the drive to another fake's state. `faults.offline` applies as well. */
  isOffline?: () => boolean;
}

export interface FailureOptions {
  /** Defaults to any method. */
  method?: DriveCall['method'];
  /** Defaults to 1. */
  count?: number;
}

function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finishDelay = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishDelay);
      resolve();
    };
    const timer = setTimeout(finishDelay, delayMs);
    signal?.addEventListener('abort', finishDelay);
  });
}

/** Everything between one device and the drive model: network, authorization and test hooks. */
export class FakeConnection {
  readonly hooks: CallHooks<DriveCall> = {};
  readonly calls: DriveCall[] = [];
  readonly faults: FakeDriveFaults = {
    offline: false,
    latencyMs: 0,
    bytesPerSecond: Infinity,
    truncateUploads: false,
    truncateDownloads: false,
  };
  readonly expiredTokens = new Set<string>();
  private readonly failures: { error: Error; method?: string; count: number }[] = [];

  constructor(private readonly options: FakeConnectionOptions) {}

  failNext(error: Error, { method, count = 1 }: FailureOptions = {}): void {
    this.failures.push({ error, method, count });
  }

  async runCall<Result>(
    call: DriveCall,
    signal: AbortSignal | undefined,
    applyEffect: () => Result,
  ): Promise<Result> {
    const { latencyMs, bytesPerSecond } = this.faults;
    const delayMs = latencyMs + ((call.byteCount ?? 0) / bytesPerSecond) * 1000;
    this.assertConnected(call, signal);
    if (delayMs > 0) {
      await waitForDelay(delayMs, signal);
    }
    if (this.options.tokenProvider) {
      await this.authorizeCall(this.options.tokenProvider);
    }
    return runWithHooks(this.hooks, call, () => {
      this.assertConnected(call, signal);
      const failure = this.failures.find(
        ({ method = call.method, count }) => count > 0 && method === call.method,
      );
      if (failure) {
        failure.count -= 1;
        throw failure.error;
      }
      this.calls.push(call);
      return applyEffect();
    });
  }

  private assertConnected({ method }: DriveCall, signal?: AbortSignal): void {
    if (signal?.aborted) {
      throw new CancelledError(`${method} was aborted`);
    }
    if (this.faults.offline || this.options.isOffline?.()) {
      throw new OfflineError(`${method} failed because the fake drive is offline`);
    }
  }

  private async authorizeCall(tokenProvider: AccessTokenProvider): Promise<void> {
    const token = await tokenProvider.getAccessToken();
    if (
      this.expiredTokens.has(token) &&
      this.expiredTokens.has(await tokenProvider.refreshAccessToken(token))
    ) {
      throw new UnauthorizedError('The refreshed access token is expired too');
    }
  }
}
