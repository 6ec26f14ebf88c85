import * as SecureStore from 'expo-secure-store';

// iOS can launch the app while the phone is locked, when the default keychain class is unreadable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds one token under `key`, in the iOS keychain or the Android keystore. */
export const createTokenStore = (key) => ({
  getToken: () => SecureStore.getItemAsync(key, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
});
