import { DAY_MINUTES, DAY_MS } from "../utils/dates";
import { t } from "../utils/i18n";
import Refusal from "./Refusal";

export const FREE_LIMIT = 5;
export const SHORT_WAITS = [10, 30, 60, 360];
const CACHE_TRUST_MS = 30 * DAY_MS;

/** The first instant at which a cached Pro entitlement no longer counts. */
export const proEndsAt = ({ expiresAt, checkedAt }) =>
  Math.min(
    Date.parse(checkedAt) + CACHE_TRUST_MS + 1,
    expiresAt ? Date.parse(expiresAt) : Infinity,
  );

export const isPro = (entitlement, now) =>
  entitlement?.tier === "pro" && now < proEndsAt(entitlement);

/** `activeCount` is the number of waiting and ready items. */
export const hasRoom = (pro, activeCount) => pro || activeCount < FREE_LIMIT;

export const canChooseWait = (pro, minutes) =>
  pro || minutes % DAY_MINUTES === 0;

export const canChooseList = (pro, list) => pro || list.isDefault;

/** For changes to lists and Spending, which stay readable after a lapse. */
export const requirePro = (pro) => {
  if (!pro) throw new Refusal(t("pro.needed"));
};

/** A record keeps its last plan as `source` after Pro ends, which tells lapsed from never had. */
export const hasLapsed = (entitlement, now) =>
  Boolean(entitlement?.source) && !isPro(entitlement, now);

/** Pro is off only because the store has not been heard from for 30 days. */
export const isUnconfirmed = (entitlement, now) =>
  entitlement?.tier === "pro" &&
  !isPro(entitlement, now) &&
  !(Date.parse(entitlement.expiresAt) <= now);

export const isSubscriber = (entitlement, now) =>
  isPro(entitlement, now) && entitlement.source !== "lifetime";
