import intersection from "lodash/intersection";
import uniqBy from "lodash/uniqBy";
import { currenciesMarked } from "../../../utils/currencyMarks";
import { toMinor } from "../../../utils/priceText";
import { TAXED } from "./wording";

// How many runs of text may lie between two prices that are shown together.
export const NEAR = 6;

const amountOf = ({ figure }) => toMinor(figure, null);

const hasNote = ({ after }) =>
  /[^\s\d!-@]{2}/.test(after) && !TAXED.test(after);

const isInstalmentOf = (part, whole) =>
  (`${part.before} ${part.after}`.match(/\d+/g) ?? []).some(
    (count) =>
      count > 1 && Math.abs(amountOf(whole) / count - amountOf(part)) <= 1,
  );

// Each says why one price gives way to another beside it.
const REASONS = [
  (one, other) =>
    one.untaxed && !other.untaxed && amountOf(one) < amountOf(other),
  (one, other) => one.usual && !other.usual && amountOf(one) > amountOf(other),
  (one, other) =>
    other.current && !one.current && amountOf(one) > amountOf(other),
  // Words after a figure qualify it, in any language: "a litre", "with a code", "for two".
  (one, other) =>
    hasNote(one) && !other.after && !other.usual && !other.untaxed,
  (one, other) => other.priced && !one.priced && !one.current,
  isInstalmentOf,
];

/**
 * The page's price tag: the likeliest shown price and those beside it, as `{ standing, outranked }`.
 * More than one is left standing when nothing on the page says which is to be paid.
 */
export const readPriceTag = (shown) => {
  const best = shown.find(({ sure }) => sure);
  // A figure in another currency is the shop's conversion of the price.
  const isBeside = ({ sure, hidden, figure: { mark }, index }) =>
    sure &&
    !hidden &&
    mark &&
    Math.abs(index - best.index) <= NEAR &&
    (!best.figure.mark ||
      intersection(currenciesMarked(mark), currenciesMarked(best.figure.mark))
        .length > 0);
  const beside = shown.filter((price) => price === best || isBeside(price));
  const givesWay = (one) =>
    beside.some(
      (other) =>
        amountOf(one) !== amountOf(other) &&
        REASONS.some((reason) => reason(one, other)),
    );
  const standing = beside.filter((price) => !givesWay(price));
  return {
    standing: uniqBy(standing.length ? standing : beside, amountOf),
    outranked: standing.length ? beside.filter(givesWay) : [],
  };
};
