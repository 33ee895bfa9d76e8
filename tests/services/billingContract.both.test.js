import { Platform } from "react-native";
import { PRODUCT_IDS } from "../../rules/plans";
import { hasLapsed, isPro } from "../../rules/tier";
import createBilling from "../../services/billing/createBilling";
import createLocalStore from "../../services/billing/createLocalStore";
import createNativeStore from "../../services/billing/createNativeStore";
import {
  entitlementStore,
  loadCachedEntitlement,
} from "../../services/billing/entitlement";
import clock from "../../services/device/clock";
import { connection } from "../support/doubles/netinfo";
import { createFakeRelay } from "../support/doubles/storeBilling";

const UNREACHABLE = "Store unreachable, try again";

const VERSIONS = {
  local: () => {
    const store = createLocalStore();
    return { store, controls: store };
  },
  store: () => {
    const { relay, controls } = createFakeRelay(Platform.OS);
    return { store: createNativeStore(relay), controls };
  },
};

const cached = () => entitlementStore.getState().entitlement;
const plan = () => (isPro(cached(), clock.now()) ? cached().source : "free");

describe.each(Object.keys(VERSIONS))("the %s version", (version) => {
  let store, controls, billing;

  beforeEach(() => {
    jest.useFakeTimers();
    ({ store, controls } = VERSIONS[version]());
    billing = createBilling(store);
    jest.spyOn(store, "openSubscriptions").mockResolvedValue();
  });
  afterEach(() => jest.useRealTimers());

  const CALLS = {
    getProducts: () => billing.getProducts(),
    purchase: () => billing.purchase(PRODUCT_IDS.lifetime),
    restore: () => billing.restore(),
    getEntitlement: () => billing.getEntitlement(),
    switchToLifetime: () => billing.switchToLifetime(),
  };

  test("sells yearly and lifetime, each with a price, and never monthly", async () => {
    const price = expect.stringMatching(/\d/);
    expect(await billing.getProducts()).toEqual([
      { id: PRODUCT_IDS.yearly, plan: "yearly", price },
      { id: PRODUCT_IDS.lifetime, plan: "lifetime", price },
    ]);
    await expect(billing.purchase(PRODUCT_IDS.monthly_legacy)).rejects.toThrow(
      "not on sale",
    );
  });

  test.each(["yearly", "lifetime"])("%s is Pro, and cached", async (name) => {
    expect(await billing.purchase(PRODUCT_IDS[name])).toBe("purchased");
    entitlementStore.setState({ entitlement: null });
    await loadCachedEntitlement();
    expect(plan()).toBe(name);
  });

  test("a cancel changes nothing and is no error", async () => {
    controls.setMode("cancel");
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toBe("cancelled");
    expect(await billing.restore()).toBe("cancelled");
    expect(cached()).toBeNull();
  });

  describe.each(Object.keys(CALLS))("%s keeps the tier", (name) => {
    beforeEach(() => billing.purchase(PRODUCT_IDS.yearly));

    test("when the store refuses", async () => {
      controls.setMode("fail");
      await expect(CALLS[name]()).rejects.toThrow(UNREACHABLE);
      expect(plan()).toBe("yearly");
    });

    test("when the device is offline", async () => {
      connection.isConnected = false;
      await expect(CALLS[name]()).rejects.toThrow(UNREACHABLE);
      expect(plan()).toBe("yearly");
    });

    test("when the store takes 15 seconds", async () => {
      controls.setMode("timeout");
      const failed = jest.fn();
      CALLS[name]().catch(({ message }) => failed(message));
      await jest.advanceTimersByTimeAsync(14_999);
      expect(failed).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(failed).toHaveBeenCalledWith(UNREACHABLE);
      expect(plan()).toBe("yearly");
    });
  });

  test("time in the payment sheet has no limit", async () => {
    const pay = store.purchase;
    store.purchase = async (id) => {
      await new Promise((resolve) => setTimeout(resolve, 300_000));
      return pay(id);
    };
    const outcome = billing.purchase(PRODUCT_IDS.yearly);
    await jest.advanceTimersByTimeAsync(300_000);
    expect(await outcome).toBe("purchased");
  });

  test("a pending purchase unlocks only when it clears", async () => {
    controls.setMode("pending");
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toBe("pending");
    await billing.getEntitlement();
    expect(plan()).toBe("free");
    await controls.grant("yearly");
    expect(plan()).toBe("yearly");
  });

  test("a payment whose confirmation timed out is honoured at the next check", async () => {
    const pay = store.purchase;
    store.purchase = (id) => pay(id).finally(() => controls.setMode("timeout"));
    const failure = billing.purchase(PRODUCT_IDS.yearly).catch((e) => e);
    await jest.advanceTimersByTimeAsync(15_000);
    expect((await failure).message).toBe(UNREACHABLE);

    controls.setMode("succeed");
    await createBilling(store).getEntitlement();
    expect(plan()).toBe("yearly");
  });

  test("a slow answer from before a purchase doesn't undo it", async () => {
    let answer;
    jest
      .spyOn(store, "getOwned")
      .mockImplementationOnce(() => new Promise((done) => (answer = done)));
    const slow = billing.getEntitlement();
    await billing.purchase(PRODUCT_IDS.yearly);
    answer([]);
    await slow;
    expect(plan()).toBe("yearly");
  });

  test("an empty answer from a store that is cut off keeps Pro", async () => {
    await billing.purchase(PRODUCT_IDS.lifetime);
    jest.spyOn(store, "getOwned").mockResolvedValue([]);
    jest.spyOn(store, "getProducts").mockResolvedValue([]);
    await expect(billing.getEntitlement()).rejects.toThrow(UNREACHABLE);
    expect(plan()).toBe("lifetime");
  });

  test("restore finds a purchase, or says that there is none", async () => {
    expect(await billing.restore()).toBe("nothing");
    expect(hasLapsed(cached(), clock.now())).toBe(false);
    await controls.grant("lifetime");
    entitlementStore.setState({ entitlement: null });
    expect(await billing.restore()).toBe("restored");
    expect(plan()).toBe("lifetime");
  });

  test("a subscription that ends has lapsed", async () => {
    await billing.purchase(PRODUCT_IDS.yearly);
    await controls.expire();
    expect(plan()).toBe("free");
    expect(hasLapsed(cached(), clock.now())).toBe(true);
  });

  test.each(["yearly", "monthly_legacy"])(
    "%s switches to lifetime, then opens the store's subscriptions",
    async (name) => {
      await controls.grant(name);
      expect(plan()).toBe(name);

      controls.setMode("cancel");
      expect(await billing.switchToLifetime()).toBe("cancelled");
      expect(store.openSubscriptions).not.toHaveBeenCalled();

      controls.setMode("succeed");
      expect(await billing.switchToLifetime()).toBe("purchased");
      expect(cached()).toMatchObject({ source: "lifetime", expiresAt: null });
      expect(store.openSubscriptions).toHaveBeenCalledTimes(1);
    },
  );
});
