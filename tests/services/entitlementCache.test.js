import { isPro } from "../../rules/tier";
import { refreshEntitlement } from "../../services/billing";
import {
  entitlementStore,
  loadCachedEntitlement,
} from "../../services/billing/entitlement";
import store from "../../services/billing/store";
import clock from "../../services/device/clock";
import { keychain } from "../support/doubles/secureStore";
import { startAsPro } from "../support/pro";

const pro = () => isPro(entitlementStore.getState().entitlement, clock.now());

const relaunch = () => {
  entitlementStore.setState({ entitlement: null });
  return loadCachedEntitlement();
};

test("Pro survives a relaunch while the store is down", async () => {
  await startAsPro("yearly");
  store.setMode("fail");
  await relaunch();
  await refreshEntitlement();
  expect(pro()).toBe(true);
});

test.each([
  ["cut short", (text) => text.slice(0, 20)],
  ["empty", () => ""],
  ["null", () => "null"],
  ["a list", () => "[]"],
  ["missing its dates", () => '{"tier":"pro","source":"yearly"}'],
  ["an unknown plan", (text) => text.replace("lifetime", "weekly")],
  ["a bad date", (text) => text.replace(/\d{4}-/, "soon")],
])("a cache that is %s means free until the store answers", async (_, harm) => {
  await store.grant("lifetime");
  keychain.set("entitlement", harm(keychain.get("entitlement")));
  await relaunch();
  expect(entitlementStore.getState().entitlement).toBeNull();
  await refreshEntitlement();
  expect(pro()).toBe(true);
});
