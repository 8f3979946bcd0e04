import type { SecureStore } from '@pairfold/mobile/src/ports/secureStore';

export interface FakeSecureStore extends SecureStore {
  readonly items: Map<string, string>;
  /** Calls of these methods reject. */
  readonly failingMethods: Set<keyof SecureStore>;
}

export interface FakeSecureStoreOptions {
  initialItems?: Record<string, string>;
  /** Receives all items after each change, so that the preview can persist them. */
  onChange?: (items: Record<string, string>) => void;
}

export function createFakeSecureStore(options: FakeSecureStoreOptions = {}): FakeSecureStore {
  const items = new Map(Object.entries(options.initialItems ?? {}));
  const failingMethods = new Set<keyof SecureStore>();

  function applyFault(method: keyof SecureStore): Promise<void> {
    return failingMethods.has(method)
      ? Promise.reject(new Error(`Injected keystore failure in ${method}`))
      : Promise.resolve();
  }

  return {
    items,
    failingMethods,
    async getItem(key) {
      await applyFault('getItem');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      await applyFault('setItem');
      items.set(key, value);
      options.onChange?.(Object.fromEntries(items));
    },
    async removeItem(key) {
      await applyFault('removeItem');
      items.delete(key);
      options.onChange?.(Object.fromEntries(items));
    },
  };
}
