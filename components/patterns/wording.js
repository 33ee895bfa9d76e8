import { PRICE_BAND_EDGES } from "../../rules/item";
import { POOL_SIZE } from "../../rules/patterns";
import { KINDS } from "../../rules/patterns/candidates";
import { LATE_HOUR, SPAN_HOURS, splitBand } from "../../rules/patterns/traits";
import { categoryName, hourName, money } from "../../services/wording/format";
import { t, tParts } from "../../utils/i18n";
import { minorPerMajor } from "../../utils/money";

const spanFrom = (hour) => ({
  from: hourName(hour),
  to: hourName((hour + SPAN_HOURS) % 24),
});

/** A group's key in the text, and the values that its name takes. */
const termsOf = ({ trait, group, category }) => {
  switch (trait) {
    case "band": {
      const { currency, band } = splitBand(group);
      const edge = (major) =>
        money(major * minorPerMajor(currency), currency, { whole: true });
      const { low, high } = PRICE_BAND_EDGES;
      return [band, { low: edge(low), high: edge(high) }];
    }
    case "category":
      return [trait, { name: category ? categoryName(category) : "" }];
    case "hours":
      return [trait, spanFrom(Number(group))];
    case "late":
      return [trait, spanFrom(LATE_HOUR)];
    default:
      return [trait, { name: group }];
  }
};

/** "Clothing", "Under $50" or "Decided early". */
export const groupName = (pattern) => {
  const [key, terms] = termsOf(pattern);
  return t(`patterns.groups.${key}`, terms);
};

export const othersName = ({ trait }) =>
  t(trait === "skipped" ? "patterns.bought" : "patterns.others");

export const patternParts = (pattern) => {
  const { kind, count, total, otherCount, otherTotal } = pattern;
  const [key, terms] = termsOf(pattern);
  return tParts(`patterns.${kind}.${key}`, {
    ...terms,
    counted: count,
    total,
    count: otherCount ?? count,
    otherTotal,
  });
};

/** Says that older items are left out, or is false when none can be. */
export const latestNote = ({ kind, isPoolFull }) =>
  isPoolFull && t(`patterns.latest.${KINDS[kind].pool}`, { size: POOL_SIZE });

const ICONS = {
  glad: "happy-outline",
  hours: "time-outline",
  late: "moon-outline",
  early: "flash-outline",
  shop: "storefront-outline",
  category: "pricetag-outline",
  band: "cash-outline",
  skipped: "leaf-outline",
  similar: "copy-outline",
};

export const patternIcon = ({ kind, trait }) =>
  ICONS[kind] ?? ICONS[trait] ?? "help-circle-outline";
