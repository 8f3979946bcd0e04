/** Timers fire late. A body may make up this much lost time, so that it reaches the full rate. */
const TIMER_SLACK_MS = 100;

export interface LinkSettings {
  /** Added to every request. */
  latencyMs: number;
  /** Shared by all connections. */
  uploadBitsPerSecond: number;
  downloadBitsPerSecond: number;
  /** Writes above this rate get 403 `userRateLimitExceeded`. Upload chunks do not count. */
  writesPerSecond: number;
}

export const UNLIMITED_LINK: LinkSettings = {
  latencyMs: 0,
  uploadBitsPerSecond: Infinity,
  downloadBitsPerSecond: Infinity,
  writesPerSecond: Infinity,
};

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

/** Simulates the network and the drive's write limit. `settings` may change at any time. */
export class Link {
  private readonly busyUntil = { upload: 0, download: 0 };
  private writesBusyUntil = 0;

  constructor(readonly settings: LinkSettings) {}

  waitForLatency(): Promise<void> {
    return waitForDelay(this.settings.latencyMs);
  }

  /** Yields each block of one body once the link has had time to carry it. */
  async *throttleBlocks<Block extends Uint8Array>(
    direction: 'upload' | 'download',
    blocks: AsyncIterable<Block> | Iterable<Block>,
    onBlock: (byteCount: number) => void,
  ): AsyncGenerator<Block> {
    const bodyStartTime = performance.now();
    for await (const block of blocks) {
      const now = performance.now();
      const durationMs = ((block.length * 8) / this.settings[`${direction}BitsPerSecond`]) * 1000;
      const startTime = Math.max(this.busyUntil[direction], bodyStartTime, now - TIMER_SLACK_MS);
      this.busyUntil[direction] = startTime + durationMs;
      await waitForDelay(startTime + durationMs - now);
      onBlock(block.length);
      yield block;
    }
  }

  /** A token bucket that holds one second of writes. */
  admitWrite(): boolean {
    const now = performance.now();
    const endTime = Math.max(this.writesBusyUntil, now) + 1000 / this.settings.writesPerSecond;
    if (this.writesBusyUntil > now && endTime > now + 1000) {
      return false;
    }
    this.writesBusyUntil = endTime;
    return true;
  }
}
