import {
  DEFAULT_SETTINGS,
  INTERVAL_MINUTES_OPTIONS,
  SYNC_TYPES,
  type FolderPair,
} from '@pairfold/domain';

import type { ConfigurationState } from './appStores';
import type { StoreDefinition } from './persistedStore';

function isValidPair(pair: FolderPair): boolean {
  const textFields = [pair.id, pair.accountId, pair.localUri, pair.remoteFolderId, pair.remotePath];
  return (
    textFields.every((field) => typeof field === 'string') &&
    SYNC_TYPES.includes(pair.syncType) &&
    Array.isArray(pair.remoteAncestorIds) &&
    Array.isArray(pair.filters.patterns)
  );
}

function toStoredPair(pair: FolderPair): FolderPair {
  return pair.status === 'queued' || pair.status === 'syncing' ? { ...pair, status: 'idle' } : pair;
}

export const CONFIGURATION_STORE: StoreDefinition<ConfigurationState> = {
  fileName: 'configuration.json',
  keepsCopies: true,
  initialState: {
    settings: DEFAULT_SETTINGS,
    preferences: { language: 'system', isAutoSyncOfferDismissed: false, lastBackupAt: null },
    pairs: [],
  },
  isValidState: ({ settings, preferences, pairs }) =>
    INTERVAL_MINUTES_OPTIONS.includes(settings.intervalMinutes) &&
    typeof settings.wifiOnly === 'boolean' &&
    typeof preferences.language === 'string' &&
    pairs.every(isValidPair),
  toStoredState: (state) => ({ ...state, pairs: state.pairs.map(toStoredPair) }),
};
