import pLimit, { type LimitFunction } from 'p-limit';

import type { FileSystem } from '@pairfold/domain';

import { ReportStore } from './reportStore';
import { SyncLog } from './syncLog';

/** What the engine keeps for a pair between runs. It holds no FileIndex. */
export interface PairStores {
  /** Held by every call that uses the pair's FileIndex. */
  indexLock: LimitFunction;
  report: ReportStore;
  log: SyncLog;
}

export function createPairStores(fileSystem: FileSystem, stateDirectory: string): PairStores {
  return {
    indexLock: pLimit(1),
    report: new ReportStore(fileSystem, stateDirectory),
    log: new SyncLog(fileSystem, stateDirectory),
  };
}
