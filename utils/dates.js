import moment from "moment";

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

const DAY_FORMAT = "YYYY-MM-DD";

export const toIso = (time) => new Date(time).toISOString();

/** The device's calendar date at an instant, as "YYYY-MM-DD". */
export const localDay = (time) => moment(time).format(DAY_FORMAT);

/** The minute of the day on the device's clock at an instant, from 0 to 1439. */
export const localMinute = (time) => {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
};

/** The last instant of a date, or of an instant's date, on the device's clock. */
export const endOfDay = (time) => moment(time).endOf("day").valueOf();

export const nextMidnight = (time) => endOfDay(time) + 1;

// Calendar dates have no zone. Doing their arithmetic in UTC keeps clock changes out of it.
const calendar = (day) => moment.utc(day, DAY_FORMAT, true);

// Quicker than moment, for a file of 10,000 records. Date.parse alone takes 30 February for a day in March.
export const isDay = (text) =>
  typeof text === "string" &&
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  Number.isFinite(Date.parse(text)) &&
  toIso(Date.parse(text)).startsWith(text);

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
