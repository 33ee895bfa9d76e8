import { minorPerMajor } from "../../../utils/money";
import { currencyOf, toCurrency } from "./currency";
import { findPrice, toMinor } from "./priceText";

// Standard rates of VAT and GST, in percent.
const TAX_RATES = [
  7.7, 8.1, 10, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 27,
];

const isTaxed = (gross, net) =>
  TAX_RATES.some((rate) => Math.abs(net * (1 + rate / 100) - gross) <= 1);

export const priceOf = (figure, getClues, stated) => {
  const currency =
    toCurrency(stated) ?? currencyOf(figure.mark ?? stated, getClues);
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

/** Settles on one price from those that a page declares in metadata and those that it shows. */
export const choosePrice = ({ url, getClues }, offers, shown) => {
  const best = shown.find(({ sure }) => sure);
  const stated = offers.map(({ currency }) => currency).find(toCurrency);
  const declared = offers.flatMap((offer) => {
    const figure = figureOf(offer.amount);
    if (!figure) return [];
    const mark = figure.mark ?? best?.figure.mark;
    const price = priceOf(
      { ...figure, mark },
      getClues,
      toCurrency(offer.currency) ?? stated,
    );
    return price ? [{ price, figure, linked: isLinked(offer, url) }] : [];
  });
  const clues = () => [toCurrency(stated), ...getClues()].filter(Boolean);
  if (!declared.length) return best && priceOf(best.figure, clues);

  const { price, figure, linked } =
    declared.find((entry) => entry.linked) ?? declared[0];
  if (linked || !best) return price;

  const minorOf = (entry) => toMinor(entry.figure, price.currency);
  const seen = minorOf(best);
  const sameMoney =
    currencyOf(best.figure.mark, () => [price.currency]) === price.currency;
  const sightings = shown.filter(
    (entry) => minorOf(entry) === price.priceMinor,
  );
  if (sightings.some(({ former, hidden }) => !former && !hidden)) return price;
  const agreeing = declared.find((entry) => entry.price.priceMinor === seen);
  if (agreeing) return agreeing.price;

  const superseded = sightings.some(
    ({ former, index }) => former && Math.abs(index - best.index) <= 6,
  );
  // Templates also print cents as whole units, and "19.990" for 19.99.
  const misprinted =
    !figure.fraction &&
    [minorPerMajor(price.currency), 1000].includes(price.priceMinor / seen);
  const outdated = superseded || misprinted || isTaxed(seen, price.priceMinor);
  return sameMoney && outdated ? { ...price, priceMinor: seen } : price;
};
