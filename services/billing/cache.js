import * as SecureStore from "expo-secure-store";

const KEY = "entitlement";
// Background work reads it while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readCache = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeCache = (text) =>
  SecureStore.setItemAsync(KEY, text, OPTIONS);
