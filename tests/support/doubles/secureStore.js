// Stands in for expo-secure-store's native half, so that its own checks still run.
export const keychain = new Map();

export default {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => {
    keychain.set(key, value);
  },
};
