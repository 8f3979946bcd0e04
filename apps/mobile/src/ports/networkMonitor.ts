/** `unmetered` is what users call Wi-Fi. `metered` is cellular data or a metered hotspot. */
export type NetworkStatus = 'unmetered' | 'metered' | 'offline';

export interface NetworkMonitor {
  /** Asks the system each time, because a change of the metered flag alone emits no event. */
  getStatus(): Promise<NetworkStatus>;
  /** Returns a function that removes `listener`. */
  addListener(listener: (status: NetworkStatus) => void): () => void;
}
