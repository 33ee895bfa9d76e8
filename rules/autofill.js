import pickBy from "lodash/pickBy";
import { isCurrency } from "../utils/currencies";
import { linkKey, MAX_LINK_LENGTH, toWebLink } from "../utils/links";
import { isValidMinor, minorPerMajor } from "../utils/money";
import { readPriceText, readSharedText } from "../utils/sharedText";
import { tidyLine } from "../utils/text";
import { MAX_TITLE_LENGTH } from "./item";

/** A name that the user didn't type, cut to fit. */
export const fitTitle = (text) => {
  const letters = Array.from(tidyLine(text ?? ""));
  return letters.length > MAX_TITLE_LENGTH
    ? `${letters
        .slice(0, MAX_TITLE_LENGTH - 1)
        .join("")
        .trimEnd()}…`
    : letters.join("");
};

/** A page's price as an item's. The page's currency is kept, and a bare figure is in `fallback`. */
export const foundPrice = ({ priceMinor = null, currency }, fallback) => {
  if (priceMinor === null) return null;
  if (currency) return { priceMinor, currency };
  return {
    priceMinor: Math.round((priceMinor / 100) * minorPerMajor(fallback)),
    currency: fallback,
  };
};

/** The shop's address, which stands in for a name until the page gives one. Null without a link. */
export const shopName = (text) => {
  const link = toWebLink(text);
  return link && fitTitle(new URL(link).hostname.replace(/^www\./, ""));
};

/** Whether two links, either of which may be missing or bad, lead to the same product. */
export const isSameLink = (one, other) => {
  const links = [one, other].map(toWebLink);
  return links.every(Boolean) && linkKey(links[0]) === linkKey(links[1]);
};

const hasPrice = (source) => Number.isInteger(source?.priceMinor);

/**
 * One product from several accounts of it, the most trusted first. Any may be missing. The prices
 * that lost join `otherPrices`.
 */
export const combineDetails = (...accounts) => {
  const sources = accounts.filter(Boolean);
  const first = (field) => sources.map((one) => one[field]).find(Boolean);
  const [price, ...rivals] = sources
    .filter(hasPrice)
    .map(({ priceMinor, currency }) => ({ priceMinor, currency }));
  return {
    title: fitTitle(first("title")),
    imageUrl: first("imageUrl"),
    category: first("category"),
    ...price,
    otherPrices: [
      ...rivals,
      ...sources.flatMap((one) => one.otherPrices ?? []),
    ],
  };
};

/**
 * What a result that came after Save changes in a record. `standIns` are the saved values that the
 * user had not chosen, and only one that still stands is replaced. Nobody is there to check a
 * price, so it is marked, and one whose currency is in doubt is left out.
 */
export const lateChanges = (record, found, standIns) => {
  const isOpen = (field) => record[field] === standIns[field];
  const { title, categoryId, imageUri, priceMinor, currency } = found;
  const takesPrice =
    hasPrice(found) &&
    currency &&
    isOpen("priceMinor") &&
    (isOpen("currency") || currency === record.currency);
  return {
    ...pickBy(
      { title, categoryId, imageUri },
      (value, field) => value && isOpen(field),
    ),
    ...(takesPrice && { priceMinor, currency, priceUnseen: true }),
  };
};

// One over the limit, so that the form still says that it is too long.
const textOf = (param) =>
  String([param].flat()[0] ?? "")
    .trim()
    .slice(0, MAX_LINK_LENGTH + 1);

const readMinor = (minor, currency) =>
  /^\d+$/.test(minor) &&
  (currency === null || isCurrency(currency)) &&
  isValidMinor(Number(minor), currency ?? "USD")
    ? { priceMinor: Number(minor), currency }
    : null;

const MAX_OTHER_PRICES = 3;

/** "4550:EUR,3999:" as prices. One with no currency is in hundredths, as on a page. */
const readOtherPrices = (text) =>
  text
    .split(",", MAX_OTHER_PRICES)
    .map((entry) => entry.split(":"))
    .map(([minor, currency]) => readMinor(minor, currency || null))
    .filter(Boolean);

// The extension puts the photo itself in the fragment, for hosts that allow no cross-site read.
const INLINE_PHOTO = /^data:image\/(jpeg|png|webp);base64,/;

/**
 * A share link's parameters. `given` is what they state outright and `message` what the shared text
 * says, which the page may correct. `fields` start the item, with a bad link or name left in for
 * the form to point out.
 */
export const readShare = (params, ownCurrency) => {
  const param = (name) => textOf(params[name]);
  const quote = (text) => (text ? readPriceText(text, ownCurrency) : null);
  const text = readSharedText([params.text].flat()[0]);
  const title = tidyLine(param("title"));
  const price = param("priceMinor")
    ? readMinor(
        param("priceMinor"),
        param("currency").toUpperCase() || ownCurrency,
      )
    : quote(param("price"));
  const quoted = quote(text.priceText);
  return {
    fields: {
      sourceUrl: param("url") || text.url,
      title: title || fitTitle(text.title),
      ...(price ?? quoted),
    },
    given: {
      title,
      ...price,
      otherPrices: readOtherPrices(param("otherPrices")),
      category: param("category"),
      imageUrl: INLINE_PHOTO.test(params["#"])
        ? params["#"]
        : toWebLink(param("image")),
    },
    message: { title: text.title, ...quoted },
    complete: Boolean(title && (price || param("otherPrices"))),
    badPrice: Boolean(param("priceMinor") || param("price")) && !price,
  };
};
