import * as Keychain from 'react-native-keychain';

import type { SecureStore } from '../ports/secureStore';

export const deviceSecureStore: SecureStore = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials === false ? null : credentials.password;
  },

  async setItem(key, value) {
    // This storage needs neither an activity nor an unlocked screen, so Auto Sync can read it.
    const storage = Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;
    await Keychain.setGenericPassword(key, value, { service: key, storage });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
