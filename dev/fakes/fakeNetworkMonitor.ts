import type { NetworkMonitor, NetworkStatus } from '@pairfold/mobile/src/ports/networkMonitor';

import { createListenerSet } from './listenerSet';

export interface FakeNetworkMonitor extends NetworkMonitor {
  /** With `isSilent`, no listener is called, as when Android changes only the metered flag. */
  setStatus(status: NetworkStatus, options?: { isSilent?: boolean }): void;
  isOffline(): boolean;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { addListener, notifyListeners } = createListenerSet<NetworkStatus>();
  let currentStatus: NetworkStatus = 'unmetered';
  return {
    getStatus: () => Promise.resolve(currentStatus),
    isOffline: () => currentStatus === 'offline',
    addListener,
    setStatus(status, { isSilent = false } = {}) {
      currentStatus = status;
      if (!isSilent) {
        notifyListeners(status);
      }
    },
  };
}
