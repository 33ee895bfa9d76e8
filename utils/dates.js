import moment from "moment";

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

const DAY_FORMAT = "YYYY-MM-DD";

export const toIso = (time) => new Date(time).toISOString();

/** The device's calendar date at an instant, as "YYYY-MM-DD". */
export const localDay = (time) => moment(time).format(DAY_FORMAT);

/** The last instant of a date, or of an instant's date, on the device's clock. */
export const endOfDay = (time) => moment(time).endOf("day").valueOf();

export const nextMidnight = (time) => endOfDay(time) + 1;

// Calendar dates have no zone. Doing their arithmetic in UTC keeps clock changes out of it.
const calendar = (day) => moment.utc(day, DAY_FORMAT, true);

export const isDay = (text) =>
  typeof text === "string" && calendar(text).isValid();

export const addDays = (day, count) =>
  calendar(day).add(count, "days").format(DAY_FORMAT);

/** The Monday of a date's week, in every locale. */
export const mondayOf = (day) =>
  calendar(day).startOf("isoWeek").format(DAY_FORMAT);

export const monthOf = (day) => day.slice(0, 7);

export const addMonths = (monthKey, count) =>
  calendar(`${monthKey}-01`).add(count, "months").format("YYYY-MM");

/** Local noon on a date, for pickers that take an instant. */
export const noonOn = (day) => moment(day, DAY_FORMAT).hour(12).toDate();
