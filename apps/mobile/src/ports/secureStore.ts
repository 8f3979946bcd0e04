/** Strings in the device keystore. */
export interface SecureStore {
  /** Resolves with null when `key` is absent, and rejects when the keystore cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
