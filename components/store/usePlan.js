import { useStore } from "zustand";
import { hasLapsed, isSubscriber, isUnconfirmed } from "../../rules/tier";
import { entitlementStore } from "../../services/billing/entitlement";
import clock from "../../services/device/clock";
import useOverview from "./useOverview";

const useRule = (rule) =>
  useStore(entitlementStore, ({ entitlement }) =>
    rule(entitlement, clock.now()),
  );

/** The tier in more detail than the overview's `pro`, which also renders this again at an expiry. */
const usePlan = () => ({
  entitlement: useStore(entitlementStore).entitlement,
  pro: useOverview("pro"),
  lapsed: useRule(hasLapsed),
  unconfirmed: useRule(isUnconfirmed),
  subscriber: useRule(isSubscriber),
});

export default usePlan;
