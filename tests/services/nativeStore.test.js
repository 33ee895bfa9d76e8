import { Linking } from "react-native";
import { PRODUCT_IDS } from "../../rules/plans";
import createBilling from "../../services/billing/createBilling";
import createNativeStore from "../../services/billing/createNativeStore";
import clock from "../../services/device/clock";
import { toIso } from "../../utils/dates";
import { createFakeRelay } from "../support/doubles/storeBilling";

const start = (platform) => {
  const fake = createFakeRelay(platform);
  return { ...fake, billing: createBilling(createNativeStore(fake.relay)) };
};

describe("Google Play", () => {
  test("a purchase is acknowledged once it is paid, and has no expiry", async () => {
    const { billing, controls, purchases } = start("android");
    controls.setMode("pending");
    await billing.purchase(PRODUCT_IDS.yearly);
    await billing.getEntitlement();
    expect(purchases[0].acknowledged).toBe(false);

    await controls.grant("yearly");
    expect(purchases[0].acknowledged).toBe(true);
    expect(await billing.getEntitlement()).toMatchObject({
      tier: "pro",
      expiresAt: null,
    });
  });

  test("a failed acknowledgement still grants Pro and is tried again", async () => {
    const { billing, relay, purchases } = start("android");
    jest.spyOn(relay, "acknowledge").mockRejectedValueOnce(new Error("Down"));
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toBe("purchased");
    expect(purchases[0].acknowledged).toBe(false);
    await billing.getEntitlement();
    expect(purchases[0].acknowledged).toBe(true);
  });

  test("a suspended subscription is not Pro", async () => {
    const { billing, purchases } = start("android");
    await billing.purchase(PRODUCT_IDS.yearly);
    purchases[0].suspended = true;
    expect((await billing.getEntitlement()).tier).toBe("free");
  });
});

describe("the App Store", () => {
  test("gives the expiry, and a grace period counts as active", async () => {
    const { billing, purchases } = start("ios");
    await billing.purchase(PRODUCT_IDS.yearly);
    const { expiresAt } = await billing.getEntitlement();
    expect(expiresAt).toBe(toIso(purchases[0].expiresAt));

    purchases[0].expiresAt = clock.now() - 1000;
    expect(await billing.getEntitlement()).toMatchObject({
      tier: "pro",
      expiresAt: null,
    });
  });

  test("is synced only by Restore, since that asks for a password", async () => {
    const { billing, relay } = start("ios");
    const sync = jest.spyOn(relay, "sync");
    await billing.purchase(PRODUCT_IDS.yearly);
    await billing.getEntitlement();
    expect(sync).not.toHaveBeenCalled();
    await billing.restore();
    expect(sync).toHaveBeenCalledTimes(1);
  });

  test("a switch to lifetime opens the store's own page", async () => {
    const { billing, controls, relay } = start("ios");
    const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await controls.grant("yearly");
    await billing.switchToLifetime();
    expect(open).toHaveBeenCalledWith(relay.subscriptionsUrl);
  });
});

describe("a phone build without the module", () => {
  const loadStore = ({ development, expoGo }) => {
    jest.replaceProperty(global, "__DEV__", development);
    let store;
    jest.isolateModules(() => {
      jest.doMock("expo", () => ({
        isRunningInExpoGo: () => expoGo,
        requireOptionalNativeModule: () => null,
      }));
      store = jest.requireActual("../../services/billing/store").default;
    });
    return store;
  };
  afterEach(() => jest.replaceProperty(global, "__DEV__", true));

  test("uses the test store in Expo Go", () => {
    expect(loadStore({ development: true, expoGo: true }).isTest).toBe(true);
  });

  test.each([
    { development: true, expoGo: false },
    { development: false, expoGo: false },
    { development: false, expoGo: true },
  ])("reports the store as unreachable in %p", async (build) => {
    const billing = createBilling(loadStore(build));
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toThrow(
      "Store unreachable, try again",
    );
  });
});
