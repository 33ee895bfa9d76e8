import { PLANS_ON_SALE, PRODUCT_IDS, toEntitlement } from "../../rules/plans";
import Refusal from "../../rules/Refusal";
import { isSubscriber } from "../../rules/tier";
import { t } from "../../utils/i18n";
import clock from "../device/clock";
import { isOffline, onReconnect } from "../device/network";
import { entitlementStore, saveEntitlement } from "./entitlement";

const TIMEOUT_MS = 15_000;
const IDS_ON_SALE = PLANS_ON_SALE.map((plan) => PRODUCT_IDS[plan]);

const cached = () => entitlementStore.getState().entitlement;

const unreachable = (cause) => {
  throw new Refusal(t("pro.unreachable"), { cause });
};

/** Runs a step that waits on the store alone. Steps that wait on the user have no limit. */
const timed = (step) => {
  let timer;
  const limit = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error("Timed out")), TIMEOUT_MS);
  });
  const answer = isOffline().then((offline) =>
    offline ? Promise.reject(new Error("Offline")) : step(),
  );
  return Promise.race([answer, limit])
    .catch(unreachable)
    .finally(() => clearTimeout(timer));
};

/** Billing over one store, the local or the native one. docs/pro.md describes both sides. */
const createBilling = (store) => {
  let lastAsked = 0;
  let lastAnswered = 0;

  const loadProducts = async () => {
    const found = await store.getProducts(IDS_ON_SALE);
    return PLANS_ON_SALE.map((plan) => {
      const product = found.find(({ id }) => id === PRODUCT_IDS[plan]);
      if (!product) throw new Error(`The store does not list ${plan}`);
      return { id: product.id, plan, price: product.price };
    });
  };

  const loadEntitlement = async () => {
    const turn = ++lastAsked;
    const owned = await store.getOwned();
    const next = toEntitlement(owned, cached(), clock.now());
    // Both stores answer from the device when cut off. Prices prove that this one was reached.
    if (next.tier === "free" && cached()?.tier === "pro") {
      await loadProducts();
    }
    // A slow answer from before a purchase must not undo it.
    if (turn > lastAnswered) {
      lastAnswered = turn;
      await saveEntitlement(next);
    }
    return cached();
  };

  const getProducts = () => timed(loadProducts);
  const getEntitlement = () => timed(loadEntitlement);

  const purchase = async (productId) => {
    const product = (await getProducts()).find(({ id }) => id === productId);
    if (!product) throw new Error(`${productId} is not on sale`);
    const outcome = await store.purchase(productId).catch(unreachable);
    if (outcome !== "purchased") return outcome;
    const { tier, source } = await getEntitlement();
    // The store's list can trail its own receipt. It reports a change when it catches up.
    const listed =
      tier === "pro" && [product.plan, "lifetime"].includes(source);
    return listed ? "purchased" : "pending";
  };

  const restore = async () => {
    await getProducts();
    if ((await store.sync().catch(unreachable)) === "cancelled") {
      return "cancelled";
    }
    return (await getEntitlement()).tier === "pro" ? "restored" : "nothing";
  };

  const switchToLifetime = async () => {
    const subscribed = isSubscriber(cached(), clock.now());
    const outcome = await purchase(PRODUCT_IDS.lifetime);
    if (subscribed && outcome === "purchased") {
      // The purchase stands even if the page won't open, and the user was told where it is.
      await store.openSubscriptions().catch(() => {});
    }
    return outcome;
  };

  const checkAgain = () => getEntitlement().catch(() => {});
  // Renewals, refunds, and purchases that clear after a wait or a time-out.
  store.onChange(checkAgain);
  onReconnect(checkAgain);

  return { getProducts, purchase, restore, getEntitlement, switchToLifetime };
};

export default createBilling;
