import { Linking } from "react-native";

/**
 * The App Store or Google Play, through modules/store-billing.
 * `relay` is null in a build without that module, where every call fails.
 */
const createNativeStore = (relay) => {
  const call = async (name, ...values) => {
    if (!relay) throw new Error("This build has no store module");
    return relay[name](...values);
  };

  const getOwned = async () => {
    const active = (await call("getPurchases")).filter(
      ({ pending, suspended }) => !pending && !suspended,
    );
    // Play refunds what isn't acknowledged in three days. A failure is retried at the next check.
    for (const { acknowledged, token } of active) {
      if (acknowledged === false) call("acknowledge", token).catch(() => {});
    }
    return active;
  };

  return {
    isTest: false,
    getProducts: (ids) => call("getProducts", ids),
    purchase: (id) => call("purchase", id),
    getOwned,
    sync: () => call("sync"),
    openSubscriptions: () => Linking.openURL(relay.subscriptionsUrl),
    onChange: (listener) => relay?.addListener("onChange", listener),
  };
};

export default createNativeStore;
