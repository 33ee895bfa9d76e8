import { toIso } from "../utils/dates";

/** Each plan's product id, the same in both stores, best plan first. */
export const PRODUCT_IDS = {
  lifetime: "cooldown_pro_lifetime",
  yearly: "cooldown_pro_yearly",
  monthly_legacy: "cooldown_pro_monthly",
};

export const PLANS = Object.keys(PRODUCT_IDS);
export const PLANS_ON_SALE = ["yearly", "lifetime"];

/**
 * The record to cache for `owned`, the store's list of active `{ productId, expiresAt }`.
 * With nothing owned it keeps the last plan of the `previous` record.
 */
export const toEntitlement = (owned, previous, now) => {
  const checkedAt = toIso(now);
  for (const source of PLANS) {
    const held = owned.find((one) => one.productId === PRODUCT_IDS[source]);
    if (!held) continue;
    // Still listed after its expiry means a grace period, whose end the list doesn't give.
    const expiresAt = held.expiresAt > now ? toIso(held.expiresAt) : null;
    return { tier: "pro", source, expiresAt, checkedAt };
  }
  const source = previous?.source ?? null;
  return { tier: "free", source, expiresAt: null, checkedAt };
};
