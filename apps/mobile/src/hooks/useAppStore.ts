import { useStore, type ExtractState } from 'zustand';

import type { AppStores } from '../stores/appStores';
import { useServices } from './useServices';

/** `selectValue` must return a stable reference; wrap it in `useShallow` when it builds one. */
export function useAppStore<StoreName extends keyof AppStores, Value>(
  storeName: StoreName,
  selectValue: (state: ExtractState<AppStores[StoreName]>) => Value,
): Value {
  return useStore(useServices().stores[storeName], selectValue);
}
