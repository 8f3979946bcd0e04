import type { NetworkStatus } from '@pairfold/mobile/src/ports/networkMonitor';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** The state of the simulated device, which the panel edits. */
export interface DeviceConditions {
  networkStatus: NetworkStatus;
  /** Null when unlimited. */
  megabitsPerSecond: number | null;
  storagePermission: 'not_requested' | 'granted' | 'denied';
  isSdCardMounted: boolean;
  isCharging: boolean;
}

const INITIAL_CONDITIONS: DeviceConditions = {
  networkStatus: 'unmetered',
  megabitsPerSecond: 20,
  storagePermission: 'not_requested',
  isSdCardMounted: false,
  isCharging: true,
};

export const conditionsStore = createStore<DeviceConditions>()(
  persist(() => INITIAL_CONDITIONS, { name: 'deviceConditions' }),
);
