import { isPro } from "../../rules/tier";
import { entitlementStore } from "../billing/entitlement";
import clock from "../device/clock";

/** The time and the tier, as rules take them. */
export const currentContext = () => {
  const now = clock.now();
  return { now, pro: isPro(entitlementStore.getState().entitlement, now) };
};
