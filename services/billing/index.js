import createBilling from "./createBilling";
import store from "./store";

export const Billing = createBilling(store);

export const isTestStore = store.isTest;

/** Asks the store again. If it can't be reached, the cache stands. */
export const refreshEntitlement = () =>
  Billing.getEntitlement().catch(() => {});
