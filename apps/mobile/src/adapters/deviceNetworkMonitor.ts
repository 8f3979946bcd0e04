import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkStatus } from '../ports/networkMonitor';

const UNKNOWN_STATE_RETRY_COUNT = 10;
const UNKNOWN_STATE_RETRY_DELAY_MS = 100;

/** Null until Android has reported a network to a new process. */
function convertState(state: NetInfoState): NetworkStatus | null {
  if (state.type === NetInfoStateType.unknown) {
    return null;
  }
  if (state.type === NetInfoStateType.none) {
    return 'offline';
  }
  // A carrier can mark 5G as unmetered, but "Wi-Fi only" still excludes it.
  const isMetered = state.type === NetInfoStateType.cellular || state.details.isConnectionExpensive;
  return isMetered ? 'metered' : 'unmetered';
}

export const deviceNetworkMonitor: NetworkMonitor = {
  async getStatus() {
    for (let attempt = 0; attempt < UNKNOWN_STATE_RETRY_COUNT; attempt += 1) {
      // `NetInfo.fetch` returns the state of the last event, and the metered flag emits none.
      const status = convertState(await NetInfo.refresh());
      if (status !== null) {
        return status;
      }
      await new Promise<void>((resolve) => setTimeout(resolve, UNKNOWN_STATE_RETRY_DELAY_MS));
    }
    return 'offline';
  },

  addListener(listener) {
    // NetInfo also calls its listeners on subscription, and after every `refresh`.
    let previousStatus: NetworkStatus | null | undefined;
    return NetInfo.addEventListener((state) => {
      const status = convertState(state);
      const hasChanged = previousStatus !== undefined && status !== previousStatus;
      previousStatus = status;
      if (hasChanged && status !== null) {
        listener(status);
      }
    });
  },
};
