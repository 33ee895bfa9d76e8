import { PRODUCT_IDS } from "../../../rules/plans";
import clock from "../../../services/device/clock";
import { DAY_MS } from "../../../utils/dates";

const TERM_DAYS = {
  [PRODUCT_IDS.yearly]: 365,
  [PRODUCT_IDS.monthly_legacy]: 30,
};

/**
 * Stands in for modules/store-billing, answering as its Swift ("ios") or Kotlin ("android") does.
 * `controls` has the same calls as the local store.
 */
export const createFakeRelay = (platform) => {
  let mode = "succeed";
  let listener;
  const loaded = new Set();
  const purchases = [];

  const add = (productId, pending = false) => {
    if (platform === "android") {
      const token = `token-${purchases.length}`;
      const flags = { pending, suspended: false, acknowledged: false };
      purchases.push({ productId, token, ...flags });
    } else if (!pending) {
      const days = TERM_DAYS[productId];
      const expiry = days && { expiresAt: clock.now() + days * DAY_MS };
      purchases.push({ productId, ...expiry });
    }
  };

  const answer =
    (respond) =>
    async (...values) => {
      if (mode === "fail") throw new Error("Refused");
      return mode === "timeout" ? new Promise(() => {}) : respond(...values);
    };

  const acknowledge = answer((token) => {
    const purchase = purchases.find((one) => one.token === token);
    if (!purchase || purchase.pending) throw new Error("Not purchased");
    purchase.acknowledged = true;
  });

  const relay = {
    subscriptionsUrl: "https://store.example/subscriptions",
    addListener: (event, callback) => {
      if (event === "onChange") listener = callback;
    },
    getProducts: answer((ids) => {
      ids.forEach((id) => loaded.add(id));
      return ids.map((id) => ({ id, price: "12,99 €" })).reverse();
    }),
    purchase: answer((id) => {
      if (!loaded.has(id)) throw new Error(`${id} has not been loaded`);
      if (mode === "cancel") return "cancelled";
      add(id, mode === "pending");
      return mode === "pending" ? "pending" : "purchased";
    }),
    getPurchases: answer(() => purchases.map((one) => ({ ...one }))),
    sync: answer(() => (mode === "cancel" ? "cancelled" : "synced")),
    ...(platform === "android" && { acknowledge }),
  };

  const controls = {
    setMode: (next) => {
      mode = next;
    },
    grant: (plan) => {
      const held = purchases.find((one) => one.productId === PRODUCT_IDS[plan]);
      if (held) held.pending = false;
      else add(PRODUCT_IDS[plan]);
      return listener?.();
    },
    expire: () => {
      purchases.length = 0;
      return listener?.();
    },
  };

  return { relay, controls, purchases };
};
