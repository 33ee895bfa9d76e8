import AsyncStorage from "@react-native-async-storage/async-storage";

// Browsers have no secure store, and the web build only ever holds test purchases.
const KEY = "entitlement";

export const readCache = () => AsyncStorage.getItem(KEY);

export const writeCache = (text) => AsyncStorage.setItem(KEY, text);
