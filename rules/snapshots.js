import moment from "moment";

const keptDays = ({ kind }) => (kind === "daily" ? 7 : 30);
const dayOf = (time) => moment(time).startOf("day");

/** Whether a snapshot or a damaged file has had its days. A clock set far back ends them too. */
export const hasExpired = (copy, now) =>
  Math.abs(dayOf(now).diff(dayOf(copy.at), "days")) >= keptDays(copy);
