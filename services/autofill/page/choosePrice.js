import { minorPerMajor } from "../../../utils/money";
import { currencyOf } from "../../../utils/currencyMarks";
import { findPrice, toMinor } from "../../../utils/priceText";
import { toCurrency } from "./currency";

// Standard rates of VAT and GST, in percent.
const TAX_RATES = [
  7.7, 8.1, 10, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 27,
];

const isTaxed = (gross, net) =>
  TAX_RATES.some((rate) => Math.abs(net * (1 + rate / 100) - gross) <= 1);

export const priceOf = (figure, getClues, stated) => {
  const currency = stated ?? currencyOf(figure.mark, getClues);
  const priceMinor = toMinor(figure, currency);
  return priceMinor ? { priceMinor, currency } : undefined;
};

const figureOf = (amount) => {
  if (typeof amount === "string") return findPrice(amount);
  if (typeof amount !== "number" || !(amount > 0 && amount < 1e12))
    return undefined;
  const [whole, fraction] = amount.toFixed(4).split(".");
  return { whole, fraction };
};

/** Whether an offer is for the variant that the link's parameters pick. */
const isLinked = (offer, url) =>
  url?.search &&
  offer.url?.includes("?") &&
  offer.url
    .split("?")[1]
    .split("&")
    .every((pair) => url.search.slice(1).split("&").includes(pair));

/** The first declared price, unless what the page shows explains why it is not the one to pay. */
const reconcile = (declared, shown, best) => {
  const [{ price, figure }] = declared;
  const { priceMinor, currency } = price;
  const sightings = shown.filter(
    (entry) => toMinor(entry.figure, currency) === priceMinor,
  );
  if (sightings.some(({ former, hidden }) => !former && !hidden)) return price;

  const seen = toMinor(best.figure, currency);
  const sameMoney = currencyOf(best.figure.mark, () => [currency]) === currency;
  const alsoDeclared = declared.some(
    (entry) => entry.price.priceMinor === seen,
  );
  const superseded = sightings.some(
    ({ former, index }) => former && Math.abs(index - best.index) <= 6,
  );
  // Templates also print cents as whole units, and "19.990" for 19.99.
  const misprinted =
    !figure.fraction &&
    [minorPerMajor(currency), 1000].includes(priceMinor / seen);
  const explained =
    alsoDeclared || superseded || misprinted || isTaxed(seen, priceMinor);
  return seen && sameMoney && explained
    ? { priceMinor: seen, currency }
    : price;
};

/** Settles on one price from those that a page declares in metadata and those that it shows. */
export const choosePrice = ({ url, getClues }, offers, shown) => {
  const best = shown.find(({ sure }) => sure);
  const stated = offers
    .map(({ currency }) => toCurrency(currency))
    .find(Boolean);
  const declared = offers.flatMap((offer) => {
    const figure = figureOf(offer.amount);
    const mark = figure?.mark ?? best?.figure.mark;
    const price =
      figure &&
      priceOf(
        { ...figure, mark },
        getClues,
        toCurrency(offer.currency) ?? stated,
      );
    return price ? [{ price, figure, linked: isLinked(offer, url) }] : [];
  });
  if (!declared.length) {
    return best && priceOf(best.figure, stated ? () => [stated] : getClues);
  }
  const linked = declared.find((entry) => entry.linked);
  return (
    linked?.price ??
    (best ? reconcile(declared, shown, best) : declared[0].price)
  );
};
