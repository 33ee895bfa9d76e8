import { PRODUCT_IDS, toEntitlement } from "../../rules/plans";
import { hasLapsed, isPro, isUnconfirmed } from "../../rules/tier";
import { DAY_MS } from "../../utils/dates";

const CHECKED = Date.parse("2027-03-01T12:00:00Z");
const holding = (plan, expiresAt) => ({
  productId: PRODUCT_IDS[plan],
  expiresAt,
});

test("the cache is trusted at 30 days and not a moment later", () => {
  const record = toEntitlement([holding("lifetime")], null, CHECKED);
  expect(isPro(record, CHECKED + 30 * DAY_MS)).toBe(true);
  expect(isPro(record, CHECKED + 30 * DAY_MS + 1)).toBe(false);
});

test("a yearly plan ends at the moment of its expiry", () => {
  const expiry = CHECKED + 5 * DAY_MS;
  const record = toEntitlement([holding("yearly", expiry)], null, CHECKED);
  expect(isPro(record, expiry - 1)).toBe(true);
  expect(hasLapsed(record, expiry - 1)).toBe(false);
  expect(isPro(record, expiry)).toBe(false);
  expect(hasLapsed(record, expiry)).toBe(true);
});

test("a plan is unconfirmed from the cache's end until its own expiry", () => {
  const expiry = CHECKED + 60 * DAY_MS;
  const record = toEntitlement([holding("yearly", expiry)], null, CHECKED);
  const instants = [CHECKED + 30 * DAY_MS, CHECKED + 31 * DAY_MS, expiry];
  expect(instants.map((now) => isUnconfirmed(record, now))).toEqual([
    false,
    true,
    false,
  ]);
  expect(isUnconfirmed(toEntitlement([], record, CHECKED), CHECKED)).toBe(
    false,
  );
});

test("lifetime outranks a subscription, and other products give nothing", () => {
  const owned = [holding("yearly", CHECKED + DAY_MS), holding("lifetime")];
  expect(toEntitlement(owned, null, CHECKED).source).toBe("lifetime");
  expect(toEntitlement([{ productId: "tip" }], null, CHECKED)).toMatchObject({
    tier: "free",
    source: null,
  });
});

test("lapsed stays lapsed through later checks", () => {
  const pro = toEntitlement([holding("yearly")], null, CHECKED);
  const lapsed = toEntitlement([], toEntitlement([], pro, CHECKED), CHECKED);
  expect(hasLapsed(lapsed, CHECKED)).toBe(true);
  expect(hasLapsed(null, CHECKED)).toBe(false);
});
