import type { IsoDateTime, SyncErrorCode } from '@pairfold/domain';

import type { StoreDefinition } from './persistedStore';

/** One pass of Auto Sync over the enabled pairs. It can span several background windows. */
export interface AutoSyncCycle {
  startedAt: IsoDateTime;
  pendingPairIds: string[];
}

/** The problems of one pair that the user already knows about. */
export interface NotifiedProblems {
  conflictPaths: string[];
  heldDeletionCount: number;
  errorCode: SyncErrorCode | null;
}

/** State of background work that must survive the process. No screen reads it. */
export interface BackgroundState {
  autoSyncEnabledAt: IsoDateTime | null;
  unfinishedCycle: AutoSyncCycle | null;
  notifiedProblemsByPairId: Record<string, NotifiedProblems>;
  hasRequestedNotifications: boolean;
  /** Restored pairs whose local root the next run creates, if this device lacks it. */
  restoredRootPairIds: string[];
  lastPrunedAt: IsoDateTime | null;
}

export const BACKGROUND_STORE: StoreDefinition<BackgroundState> = {
  fileName: 'background.json',
  initialState: {
    autoSyncEnabledAt: null,
    unfinishedCycle: null,
    notifiedProblemsByPairId: {},
    hasRequestedNotifications: false,
    restoredRootPairIds: [],
    lastPrunedAt: null,
  },
  isValidState: ({ unfinishedCycle, notifiedProblemsByPairId, restoredRootPairIds }) =>
    Array.isArray(restoredRootPairIds) &&
    (unfinishedCycle === null || Array.isArray(unfinishedCycle.pendingPairIds)) &&
    Object.values(notifiedProblemsByPairId).every(({ conflictPaths }) =>
      Array.isArray(conflictPaths),
    ),
};
