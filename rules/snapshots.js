import { DAY_MS } from "../utils/dates";

const keptDays = ({ kind }) => (kind === "daily" ? 7 : 30);

/** Whether a snapshot or a damaged file has had its time. A clock set far back ends it too. */
export const hasExpired = (copy, now) =>
  Math.abs(now - copy.at) >= keptDays(copy) * DAY_MS;
