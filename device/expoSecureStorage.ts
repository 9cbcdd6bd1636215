import * as SecureStore from 'expo-secure-store';

import {SecureStorage} from 'services/SecureStorage';

// The background task reads secrets while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const expoSecureStorage: SecureStorage = {
  getSecret: key => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  deleteSecret: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
