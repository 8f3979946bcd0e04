import { createStore } from 'zustand/vanilla';

import type {
  AccountState,
  AppStores,
  ConfigurationState,
  DeviceState,
  HistoryState,
  ProgressState,
  PromptState,
  QueueState,
  ReportState,
} from './appStores';
import { BACKGROUND_STORE, type BackgroundState } from './backgroundStore';
import { CONFIGURATION_STORE } from './configurationStore';
import { HISTORY_STORE } from './historyStore';
import {
  createPersistedStore,
  type PersistedStore,
  type StorageEnvironment,
} from './persistedStore';

export interface PersistedStores {
  configuration: PersistedStore<ConfigurationState>;
  history: PersistedStore<HistoryState>;
  background: PersistedStore<BackgroundState>;
  flushWrites(): Promise<void>;
}

export function createStores(
  environment: StorageEnvironment,
  initialAccountState: AccountState,
): { stores: AppStores; persisted: PersistedStores } {
  const configuration = createPersistedStore(environment, CONFIGURATION_STORE);
  const history = createPersistedStore(environment, HISTORY_STORE);
  const background = createPersistedStore(environment, BACKGROUND_STORE);

  async function flushWrites(): Promise<void> {
    await Promise.all([configuration, history, background].map((store) => store.flushWrites()));
  }

  return {
    persisted: { configuration, history, background, flushWrites },
    stores: {
      account: createStore(() => initialAccountState),
      configuration: configuration.store,
      history: history.store,
      reports: createStore<ReportState>(() => ({ reportsByPairId: {} })),
      progress: createStore<ProgressState>(() => ({ progressByPairId: {}, overallProgress: null })),
      queue: createStore<QueueState>(() => ({ waitingPairIds: [] })),
      prompts: createStore<PromptState>(() => ({ conflictPrompt: null, notificationTarget: null })),
      device: createStore<DeviceState>(() => ({
        networkStatus: 'unmetered',
        hasStoragePermission: false,
        hasNotificationPermission: false,
        isBatteryRestricted: false,
        volumes: [],
      })),
    },
  };
}
