import moment from "moment";
import { MINUTE_MS } from "../utils/dates";
import { lastWeekOf } from "./weekly";

export const WEEKLY_ID = "weekly-summary";
export const WEEKLY_HOUR = 9;
export const REMINDER_ACTIONS = ["skip", "buy", "wait"];

/** What a tap on a notification leads to: a catch-up opens its first item. */
export const targetOf = ({ id, dueAt, itemIds }) => ({
  id: itemIds?.[0] ?? id,
  dueAt,
});

/** The next Monday 09:00 on the device's clock. */
export const nextWeeklyAt = (now) => {
  const thisWeek = moment(now).startOf("isoWeek").hour(WEEKLY_HOUR);
  return (
    thisWeek.valueOf() > now ? thisWeek : thisWeek.add(1, "week")
  ).valueOf();
};

/**
 * Android may deliver an inexact alarm late, and re-arming it meanwhile would lose it. That holds
 * only for an alarm first set (for `armedAt`) in this time zone and before the clock's time.
 */
export const mayWeeklyBeLate = (armedAt, now) =>
  nextWeeklyAt(now - 120 * MINUTE_MS) <= now &&
  armedAt <= now &&
  nextWeeklyAt(armedAt - 1) === armedAt;

/**
 * The week that had just ended at a delivery. Read on the world's earliest clock, Monday 09:00
 * anywhere is past Sunday, so travel between the delivery and the tap changes nothing.
 */
export const weekAnnouncedAt = (deliveredAt) =>
  lastWeekOf(moment(deliveredAt).utcOffset("+14:00").format("YYYY-MM-DD"));
