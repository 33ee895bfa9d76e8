import { object, string } from "yup";
import { createStore } from "zustand/vanilla";
import { PLANS } from "../../rules/plans";
import report from "../device/report";
import { readCache, writeCache } from "./cache";

const recordSchema = object({
  tier: string().oneOf(["free", "pro"]).required(),
  source: string()
    .oneOf(PLANS)
    .when("tier", ([tier], source) =>
      tier === "pro" ? source.required() : source.nullable(),
    ),
  expiresAt: string().datetime().nullable().defined(),
  checkedAt: string().datetime().required(),
})
  .required()
  .strict();

/** `entitlement` is the store's last answer, or null. Ask rules/tier.js what it allows. */
export const entitlementStore = createStore(() => ({ entitlement: null }));

/** A missing or damaged cache means free until the store answers. */
export const loadCachedEntitlement = async () => {
  const entitlement = await readCache()
    .then((text) => recordSchema.validate(JSON.parse(text)))
    .catch(() => null);
  entitlementStore.setState({ entitlement });
};

export const saveEntitlement = async (entitlement) => {
  entitlementStore.setState({ entitlement });
  // The store still holds the purchase, and the next refresh writes it again.
  await writeCache(JSON.stringify(entitlement)).catch(report);
};
