import type { SyncProgress } from '@pairfold/domain';

import { getSubject, type TransferOperation } from '../plan/syncPlan';

export class ProgressTracker {
  /** The bytes that each running transfer has moved, oldest transfer first. */
  private readonly activeTransfers = new Map<TransferOperation, number>();
  private readonly progress: SyncProgress = {
    phase: 'scanning',
    completedFileCount: 0,
    totalFileCount: 0,
    transferredBytes: 0,
    totalBytes: 0,
    currentTransfer: null,
  };

  constructor(private readonly onProgress?: (progress: SyncProgress) => void) {}

  reportScan(): void {
    this.publishProgress();
  }

  /** Sets the totals to what has been transferred so far, plus the transfers of a new plan. */
  reportPlan(fileCount: number, byteCount: number): void {
    const { progress } = this;
    progress.totalFileCount = progress.completedFileCount + fileCount;
    progress.totalBytes = progress.transferredBytes + byteCount;
    progress.phase = progress.totalFileCount > 0 ? 'transferring' : 'scanning';
    this.publishProgress();
  }

  reportOffset(operation: TransferOperation, offset: number): void {
    const byteCount = Math.min(offset, getSubject(operation).size);
    this.progress.transferredBytes += byteCount - (this.activeTransfers.get(operation) ?? 0);
    this.activeTransfers.set(operation, byteCount);
    this.publishProgress();
  }

  /** A transfer that did not complete leaves the totals, so the progress still reaches its end. */
  reportEnd(operation: TransferOperation, isCompleted: boolean): void {
    const { progress } = this;
    const { size } = getSubject(operation);
    progress.transferredBytes -= this.activeTransfers.get(operation) ?? 0;
    this.activeTransfers.delete(operation);
    if (isCompleted) {
      progress.completedFileCount += 1;
      progress.transferredBytes += size;
    } else {
      progress.totalFileCount -= 1;
      progress.totalBytes -= size;
    }
    this.publishProgress();
  }

  private publishProgress(): void {
    const [current] = this.activeTransfers.keys();
    if (current) {
      this.progress.currentTransfer = { relativePath: current.path, direction: current.type };
    }
    this.onProgress?.({ ...this.progress });
  }
}
