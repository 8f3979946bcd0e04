import type { FailureReason, LogAction, LogMessage, SyncRun, UnsyncedItem } from '@pairfold/domain';

import { BlockedPaths, type OperationPaths } from '../plan/blockedPaths';
import { getSubject, isTransfer, type Operation } from '../plan/syncPlan';
import type { SyncLog } from '../state/syncLog';

const RESOLUTION_MESSAGES = {
  keep_local: 'conflict_kept_local',
  keep_remote: 'conflict_kept_remote',
  keep_both: 'conflict_kept_both',
} as const;

/** The failure after which no further transfer in that direction is attempted. */
const STOP_REASONS = { upload: 'drive_full', download: 'device_full' } as const;

/** Records the outcome of each operation in the SyncRun's counts and in the log. */
export class RunRecorder {
  /** By relative path. */
  readonly failures = new Map<string, UnsyncedItem>();
  /** A failed operation has had its retries, so later plans of the same run leave it alone. */
  readonly failedPaths = new BlockedPaths();

  private readonly stopReasons = new Set<FailureReason>();

  constructor(
    readonly run: SyncRun,
    private readonly log: SyncLog,
  ) {}

  addLogEntry(
    action: LogAction,
    message: LogMessage,
    relativePath = '',
    size: number | null = null,
  ): void {
    this.log.addEntry({ runId: this.run.id, relativePath, action, message, size });
  }

  recordSuccess(operation: Operation): void {
    const { run } = this;
    const { isDirectory, size } = getSubject(operation);
    if (operation.resolution) {
      const path = operation.type === 'rename_copy' ? operation.sourcePath : operation.path;
      this.addLogEntry('conflict', RESOLUTION_MESSAGES[operation.resolution], path);
    }
    switch (operation.type) {
      case 'upload':
        run.uploaded += 1;
        run.uploadedBytes += size;
        return this.logOperation(operation, 'upload', 'uploaded');
      case 'download':
        run.downloaded += 1;
        run.downloadedBytes += size;
        return this.logOperation(operation, 'download', 'downloaded');
      case 'create_local_directory':
        run.changedDirectories += 1;
        return this.logOperation(operation, 'create_folder', 'directory_created_local');
      case 'create_remote_directory':
        run.changedDirectories += 1;
        return this.logOperation(operation, 'create_folder', 'directory_created_remote');
      case 'move':
        run.moved += 1;
        return this.logOperation(operation, 'move', `moved_${operation.side}`);
      case 'delete':
        run[isDirectory ? 'changedDirectories' : 'deleted'] += 1;
        return this.logOperation(operation, 'delete', `deleted_${operation.side}`);
    }
  }

  recordFailure(operation: Operation, reason: FailureReason): void {
    this.recordFailedPaths(operation, reason, getLoggedSize(operation));
  }

  recordFailedPaths(
    paths: OperationPaths,
    reason: FailureReason,
    size: number | null = null,
  ): void {
    const relativePath = paths.path;
    this.failedPaths.addOperation(paths);
    this.failures.set(relativePath, { relativePath, category: 'failed', reason });
    if (!this.stopReasons.has(reason)) {
      this.addLogEntry('error', reason, relativePath, size);
    }
    if (reason === 'drive_full' || reason === 'device_full') {
      this.stopReasons.add(reason);
      this.run.errorCode ??= reason;
    }
  }

  /** Fails a transfer without attempting it, and returns true, when its target is full. */
  rejectStoppedTransfer(operation: Operation): boolean {
    const isStopped = isTransfer(operation) && this.stopReasons.has(STOP_REASONS[operation.type]);
    if (isStopped) {
      this.recordFailure(operation, STOP_REASONS[operation.type]);
    }
    return isStopped;
  }

  private logOperation(operation: Operation, action: LogAction, message: LogMessage): void {
    this.addLogEntry(action, message, operation.path, getLoggedSize(operation));
  }
}

function getLoggedSize(operation: Operation): number | null {
  const { isDirectory, size } = getSubject(operation);
  return isDirectory ? null : size;
}
