import type { SyncRun, SyncTrigger } from './syncRun';

/** A run that starts now. */
export function createSyncRun(id: string, pairId: string, trigger: SyncTrigger): SyncRun {
  return {
    id,
    pairId,
    trigger,
    startedAt: new Date().toISOString(),
    endedAt: null,
    uploaded: 0,
    downloaded: 0,
    deleted: 0,
    moved: 0,
    changedDirectories: 0,
    conflicts: 0,
    failed: 0,
    uploadedBytes: 0,
    downloadedBytes: 0,
    result: 'running',
    errorCode: null,
  };
}
