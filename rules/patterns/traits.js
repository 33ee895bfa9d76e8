import countBy from "lodash/countBy";
import { MIN_REGRET_ANSWERS } from "../decision";
import { priceBand } from "../item";

// The ways in which items are grouped. `groups(items)` names the groups worth trying, and
// `has(item, group)` is true, false, or null for an item that is on neither side. `isGroup` checks
// a name from a link.

export const SPAN_HOURS = 6;
export const LATE_HOUR = 22;
// The four quarters of the day come first, so that they win a tie with the spans between them.
const SPAN_STARTS = [LATE_HOUR, 4, 10, 16, 19, 1, 7, 13].map(String);

export const hourOf = ({ stashedMinute }) => Math.floor(stashedMinute / 60);

export const isInSpan = (hour, start) => (hour - start + 24) % 24 < SPAN_HOURS;

const wasStashedIn = (item, start) =>
  Number.isInteger(item.stashedMinute) ? isInSpan(hourOf(item), start) : null;

const HOST = /^https?:\/\/(?:[^/]*@)?(?:www\.|m\.)?([^/:?#]+)/;
const shopOf = ({ sourceUrl }) => sourceUrl?.match(HOST)?.[1];

/** A price band in one currency, as "USD-low". */
export const bandGroup = (currency, band) => `${currency}-${band}`;

const bandOf = (item) =>
  Number.isInteger(item.priceMinor)
    ? bandGroup(item.currency, priceBand(item))
    : null;

export const splitBand = (group) => {
  const [currency, band] = group.split("-");
  return { currency, band };
};

// No pattern has a smaller group, so most of 100 shops or categories are never counted.
const groupsBy = (keyOf) => (items) =>
  Object.entries(countBy(items.map(keyOf).filter(Boolean)))
    .filter(([, count]) => count >= MIN_REGRET_ANSWERS)
    .map(([group]) => group);

const keyed = (keyOf) => ({
  groups: groupsBy(keyOf),
  has: (item, group) => keyOf(item) === group,
  isGroup: Boolean,
});

const fixed = (groups, has) => ({
  groups: () => groups,
  has,
  isGroup: (group) => groups.includes(group),
});

const yesOrNo = (has) => fixed(["yes"], has);

const answered = (key, value) =>
  yesOrNo(({ answers }) => (answers ? answers[key] === value : null));

export const TRAITS = {
  hours: fixed(SPAN_STARTS, wasStashedIn),
  shop: keyed(shopOf),
  category: keyed(({ categoryId }) => categoryId),
  band: {
    groups: groupsBy(bandOf),
    has: (item, group) =>
      group.startsWith(item.currency) && bandOf(item)
        ? bandOf(item) === group
        : null,
    isGroup: (group) => /^[A-Z]{3}-(low|middle|high)$/.test(group),
  },
  skipped: yesOrNo(({ state }) => state === "skipped"),
  late: yesOrNo((item) => wasStashedIn(item, LATE_HOUR)),
  // Buying an item that is still waiting would be deciding early.
  early: yesOrNo((item) => item.state === "waiting" || !!item.decidedEarly),
  rarely: answered("usage", "rarely"),
  similar: answered("ownAlternative", true),
  unaffordable: answered("affordable", false),
  discounted: answered("fullPriceStillWant", false),
};
