import { useStore } from "zustand";
import { hasLapsed, isSubscriber, isUnconfirmed } from "../../rules/tier";
import { entitlementStore } from "../../services/billing/entitlement";
import clock from "../../services/device/clock";
import useOverview from "./useOverview";

/** The tier in more detail than the overview's `pro`, which also renders this again at an expiry. */
const usePlan = () => {
  const { entitlement } = useStore(entitlementStore);
  return {
    entitlement,
    pro: useOverview("pro"),
    lapsed: hasLapsed(entitlement, clock.now()),
    unconfirmed: isUnconfirmed(entitlement, clock.now()),
    subscriber: isSubscriber(entitlement, clock.now()),
  };
};

export default usePlan;
