import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyStore } from '../storageServices';

/** Keeps the keys out of iOS backups. `requireAuthentication` would lose them on a new fingerprint. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const nativeKeyStore: KeyStore = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteItem: (name) => deleteItemAsync(name, OPTIONS),
};
