import { PRODUCT_IDS, toEntitlement } from "../../rules/plans";
import {
  entitlementStore,
  saveEntitlement,
} from "../../services/billing/entitlement";
import store from "../../services/billing/store";
import clock from "../../services/device/clock";
import { connection } from "./doubles/netinfo";
import { keychain } from "./doubles/secureStore";

/** Call before launching, after setting the clock. Also takes "yearly" and "monthly_legacy". */
export const startAsPro = (plan = "lifetime") => {
  store.reset();
  const owned = [{ productId: PRODUCT_IDS[plan] }];
  return saveEntitlement(toEntitlement(owned, null, clock.now()));
};

export const startAsLapsed = () => {
  store.reset();
  return saveEntitlement(toEntitlement([], { source: "yearly" }, clock.now()));
};

export const resetPro = () => {
  store.reset();
  keychain.clear();
  connection.isConnected = true;
  entitlementStore.setState({ entitlement: null });
};
