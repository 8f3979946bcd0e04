import type { EpochMs, SyncProgress } from '@pairfold/domain';

import type { AppStores, OverallProgress } from '../../stores/appStores';

const PUBLISH_INTERVAL_MS = 250;
const SPEED_WINDOW_MS = 10_000;
const MIN_SPEED_SPAN_MS = 1000;

export const INITIAL_PROGRESS: SyncProgress = {
  phase: 'scanning',
  completedFileCount: 0,
  totalFileCount: 0,
  transferredBytes: 0,
  totalBytes: 0,
  currentTransfer: null,
};

/** Throttles the engine's progress into the progress store. */
export interface ProgressTracker {
  updatePair(pairId: string, progress: SyncProgress): void;
  /** Keeps what the pair has transferred in the totals. */
  finishPair(pairId: string): void;
  /** Call when the queue becomes idle. */
  resetProgress(): void;
}

/** Null while the total is unknown. Uses the file count for a run of only empty files. */
export function getProgressFraction(progress: SyncProgress): number | null {
  const { transferredBytes, totalBytes, completedFileCount, totalFileCount } = progress;
  if (totalFileCount === 0) {
    return null;
  }
  return Math.min(
    totalBytes > 0 ? transferredBytes / totalBytes : completedFileCount / totalFileCount,
    1,
  );
}

function addProgress(total: SyncProgress, progress: SyncProgress): SyncProgress {
  return {
    phase: progress.totalFileCount > 0 ? progress.phase : total.phase,
    completedFileCount: total.completedFileCount + progress.completedFileCount,
    totalFileCount: total.totalFileCount + progress.totalFileCount,
    transferredBytes: total.transferredBytes + progress.transferredBytes,
    totalBytes: total.totalBytes + progress.totalBytes,
    currentTransfer: total.currentTransfer ?? progress.currentTransfer,
  };
}

export function createProgressTracker(progressStore: AppStores['progress']): ProgressTracker {
  const progressByPairId = new Map<string, SyncProgress>();
  let finishedTotal = INITIAL_PROGRESS;
  let speedSamples: { time: EpochMs; transferredBytes: number }[] = [];
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasUnpublishedChange = false;

  function measureSpeed({ phase, transferredBytes }: SyncProgress): number | null {
    // The first bytes are the baseline, because a resumed transfer starts at its stored offset.
    if (phase === 'scanning' || transferredBytes === 0) {
      return null;
    }
    const time = Date.now();
    const windowStartIndex = speedSamples.findLastIndex(
      (sample) => time - sample.time >= SPEED_WINDOW_MS,
    );
    speedSamples = speedSamples.slice(Math.max(windowStartIndex, 0));
    const [baseline] = speedSamples;
    speedSamples.push({ time, transferredBytes });
    if (!baseline || time - baseline.time < MIN_SPEED_SPAN_MS) {
      return null;
    }
    const byteCount = transferredBytes - baseline.transferredBytes;
    return byteCount > 0 ? (byteCount * 1000) / (time - baseline.time) : null;
  }

  function computeOverallProgress(): OverallProgress {
    const total = [...progressByPairId.values()].reduce(addProgress, finishedTotal);
    const bytesPerSecond = measureSpeed(total);
    const remainingBytes = Math.max(total.totalBytes - total.transferredBytes, 0);
    const remainingSeconds = bytesPerSecond && Math.ceil(remainingBytes / bytesPerSecond);
    return { ...total, bytesPerSecond, remainingSeconds };
  }

  function publishThrottled(): void {
    hasUnpublishedChange = throttleTimer !== undefined;
    if (hasUnpublishedChange) {
      return;
    }
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      if (hasUnpublishedChange) {
        publishThrottled();
      }
    }, PUBLISH_INTERVAL_MS);
    progressStore.setState({
      progressByPairId: Object.fromEntries(progressByPairId),
      overallProgress: computeOverallProgress(),
    });
  }

  return {
    updatePair(pairId, progress) {
      progressByPairId.set(pairId, progress);
      publishThrottled();
    },
    finishPair(pairId) {
      const progress = progressByPairId.get(pairId) ?? INITIAL_PROGRESS;
      progressByPairId.delete(pairId);
      finishedTotal = addProgress(finishedTotal, {
        ...progress,
        totalFileCount: progress.completedFileCount,
        totalBytes: progress.transferredBytes,
        currentTransfer: null,
      });
      publishThrottled();
    },
    resetProgress() {
      clearTimeout(throttleTimer);
      throttleTimer = undefined;
      finishedTotal = INITIAL_PROGRESS;
      speedSamples = [];
      progressStore.setState(progressStore.getInitialState(), true);
    },
  };
}
