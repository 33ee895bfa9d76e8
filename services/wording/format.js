import memoize from "lodash/memoize";
import once from "lodash/once";
import { categoryKey } from "../../rules/categories";
import { coarseSpan } from "../../rules/item";
import { localDay, MINUTE_MS } from "../../utils/dates";
import { i18n, t } from "../../utils/i18n";
import { formatMoney, minorPerMajor } from "../../utils/money";
import clock from "../device/clock";
import { deviceLocale } from "../device/locale";

export const money = (minor, currency, options) =>
  formatMoney(minor, currency, deviceLocale(), options);

/** "$84" or "$84.50": exact, without spare zeros. */
export const briefMoney = (minor, currency) =>
  money(minor, currency, { whole: minor % minorPerMajor(currency) === 0 });

export const priceLabel = ({ priceMinor, currency }) =>
  priceMinor === null ? t("common.noPrice") : money(priceMinor, currency);

const addedUp = (amounts) =>
  amounts
    .map(({ minor, currency }) => money(minor, currency))
    .join(t("common.amountSeparator"));

/** A total's other currencies, as "+ €12.00 + ¥800", or "" when it has none. */
export const otherAmounts = ({ others }) =>
  others.length > 0 ? t("common.plus", { amount: addedUp(others) }) : "";

/** A whole total, as "$45.00 + €12.00". */
export const allAmounts = (total) => addedUp([total, ...total.others]);

/** "2 with no price", or false when a total has none. */
export const unpricedNote = ({ unpriced }) =>
  unpriced > 0 && t("common.unpriced", { count: unpriced });

/** One line from those of `facts` that have something to say. */
export const joinFacts = (facts) =>
  facts.filter(Boolean).join(t("common.factSeparator"));

/** One label from several, as a screen reader should say them. */
export const joinList = (parts) =>
  parts.filter(Boolean).join(t("common.listSeparator"));

export const categoryName = (category) => {
  const key = categoryKey(category);
  return key ? t(`common.categories.${key}`) : category.name;
};

/** "3 days" or "5 hours". `round` is `Math.floor` for time that has passed. */
export const span = (ms, round) => {
  const { unit, count } = coarseSpan(ms, round);
  return t(`common.${unit}`, { count });
};

export const waitLength = (minutes) => span(minutes * MINUTE_MS);

export const timeLeft = ({ dueAt }, now) =>
  t("common.left", { span: span(Date.parse(dueAt) - now) });

/** A date's words are in the app's language. Its order, clock and digits follow the region. */
const dateStyle = once(() => {
  const own = (options) => new Intl.DateTimeFormat(deviceLocale(), options);
  if (deviceLocale().split("-")[0] === i18n.locale)
    return { locale: deviceLocale() };
  const { hourCycle, numberingSystem } = own({
    hour: "numeric",
  }).resolvedOptions();
  const isDayFirst = /31.*12/.test(
    own({
      day: "numeric",
      month: "numeric",
      calendar: "gregory",
      numberingSystem: "latn",
      timeZone: "UTC",
    }).format(Date.UTC(2000, 11, 31)),
  );
  return {
    locale: t(isDayFirst ? "common.dates.dayFirst" : "common.dates.monthFirst"),
    options: { hourCycle, numberingSystem },
  };
});

// Formatters work in UTC on the local date and time, so a cached one stays right after travel.
const dateFormatter = memoize(
  (parts) =>
    new Intl.DateTimeFormat(dateStyle().locale, {
      ...dateStyle().options,
      ...parts,
      calendar: "gregory",
      timeZone: "UTC",
    }),
  (parts) => JSON.stringify(parts),
);

/** A "YYYY-MM-DD" date with the given `Intl.DateTimeFormat` parts. */
export const formatDay = (day, parts) =>
  dateFormatter(parts).format(Date.parse(day));

const dayParts = (day) => ({
  day: "numeric",
  month: "short",
  ...(day.slice(0, 4) !== localDay(clock.now()).slice(0, 4) && {
    year: "numeric",
  }),
});

/** "3 Jan", with the year when it is not this one. */
export const shortDay = (day) => formatDay(day, dayParts(day));

/** "January 2027", from "2027-01". */
export const monthName = (monthKey) =>
  formatDay(`${monthKey}-01`, { month: "long", year: "numeric" });

/** An instant, as "Sat 9 Jan, 14:30". */
export const dayAndTime = (instant) => {
  const date = new Date(instant);
  return dateFormatter({
    weekday: "short",
    ...dayParts(localDay(date)),
    hour: "numeric",
    minute: "2-digit",
  }).format(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
};

/** "Saturday", from "2027-01-09". */
export const weekdayName = (day) => formatDay(day, { weekday: "long" });

/** A minute of the day, as "11:20 PM" or "23:20". */
export const timeOfDay = (minute) =>
  dateFormatter({ hour: "numeric", minute: "2-digit" }).format(
    minute * MINUTE_MS,
  );

/** An hour of the day, as "10 PM". */
export const hourName = (hour) =>
  dateFormatter({ hour: "numeric" }).format(hour * 60 * MINUTE_MS);
