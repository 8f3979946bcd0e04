import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { SecureStore } from '../../ports/secureStore';
import { REFRESH_TOKEN_KEY } from './firebaseSession';

/** Keeps Firebase's user in the keystore. Only the React Native build of Firebase supports it. */
export function createKeystorePersistence(secureStore: SecureStore): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secureStore.getItem(key),
    setItem: (key, value) => secureStore.setItem(key, value),
    async removeItem(key) {
      // The SDK also removes its user after a server error at startup. Only a sign-out removes
      // REFRESH_TOKEN_KEY first.
      if ((await secureStore.getItem(REFRESH_TOKEN_KEY)) === null) {
        await secureStore.removeItem(key);
      }
    },
  });
}
