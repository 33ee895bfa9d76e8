import { isWrittenWhole } from "../../../utils/currencies";
import { currencyOf } from "../../../utils/currencyMarks";
import { findPrice, toMinor } from "../../../utils/priceText";
import { toCurrency } from "./currency";

const MAX_OFFERS = 100;

/** A figure as `{ priceMinor, currency }`, or undefined if it is zero or past the limit. */
export const toPrice = (figure, currency) => {
  const priceMinor = toMinor(figure, currency);
  return priceMinor ? { priceMinor, currency } : undefined;
};

/** In metadata a dot is a decimal point, unless the currency is written without decimals. */
const figureOf = (amount, currency) => {
  const text =
    typeof amount === "number" ? amount.toFixed(amount % 1 ? 3 : 0) : amount;
  if (typeof text !== "string" || /^\s*-|e\+/.test(text)) return undefined;
  const [, whole, fraction] = text.trim().match(/^(\d+)\.(\d+)$/) ?? [];
  return whole && !isWrittenWhole(currency)
    ? { whole, fraction }
    : findPrice(text);
};

/** Whether an offer is for the variant that the link's parameters pick. */
const isLinked = (offer, url) => {
  const picks = offer.url?.slice(0, 500).split("?")[1]?.split("&");
  return Boolean(
    url?.search &&
    picks?.every((pair) => url.search.slice(1).split("&").includes(pair)),
  );
};

/** The currency that a page's offers name, if any does. */
export const statedCurrency = (sources) =>
  sources
    .flat()
    .map(({ currency }) => toCurrency(currency))
    .find(Boolean);

/**
 * The prices in each source of metadata that has any, as lists of `{ priceMinor, currency, upTo, linked }`.
 * `shownMark` is the mark on the page's own price, for offers that name no currency.
 */
export const readDeclaredPrices = ({ url, getClues }, sources, shownMark) => {
  const stated = statedCurrency(sources);
  const read = (offer) => {
    const currency =
      toCurrency(offer.currency) ??
      stated ??
      currencyOf(figureOf(offer.amount)?.mark ?? shownMark, getClues);
    const [price, highest] = [offer.amount, offer.highest].map((amount) => {
      const figure = figureOf(amount, currency);
      return figure && toPrice(figure, currency);
    });
    return price
      ? [{ ...price, upTo: highest?.priceMinor, linked: isLinked(offer, url) }]
      : [];
  };
  return sources
    .map((offers) => offers.slice(0, MAX_OFFERS).flatMap(read))
    .filter(({ length }) => length);
};
