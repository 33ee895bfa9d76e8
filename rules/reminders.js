import moment from "moment";
import { MINUTE_MS } from "../utils/dates";

/** iOS keeps 64 pending notifications, and one is the weekly summary's. */
export const MAX_DUE_REMINDERS = 63;
export const WEEKLY_ID = "weekly-summary";
export const WEEKLY_HOUR = 9;
export const REMINDER_ACTIONS = ["skip", "buy", "wait"];

/** The next Monday 09:00 on the device's clock. */
export const nextWeeklyAt = (now) => {
  const thisWeek = moment(now).startOf("isoWeek").hour(WEEKLY_HOUR);
  return (
    thisWeek.valueOf() > now ? thisWeek : thisWeek.add(1, "week")
  ).valueOf();
};

/** Android may deliver an inexact alarm late, and re-arming it meanwhile would lose it. */
export const mayWeeklyBeLate = (now) =>
  nextWeeklyAt(now - 120 * MINUTE_MS) <= now;
