import { isCurrency } from "../utils/currencies";
import { MAX_LINK_LENGTH, toWebLink } from "../utils/links";
import { isValidMinor, minorPerMajor } from "../utils/money";
import { readSharedText } from "../utils/sharedText";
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

/** What a result that came after Save adds to a record: only what it lacks. */
export const lateChanges = (record, found) => ({
  ...(record.priceMinor === null && foundPrice(found, record.currency)),
  ...(!record.imageUri && found.imageUri && { imageUri: found.imageUri }),
});

// One over the limit, so that the form still says that it is too long.
const textOf = (param) =>
  String([param].flat()[0] ?? "")
    .trim()
    .slice(0, MAX_LINK_LENGTH + 1);

/**
 * A share link's parameters as the start of an item. A bad link or name is passed on for the form
 * to point out. `guessedTitle` marks a name from the shared message, which the page's may replace.
 */
export const readShare = (params, ownCurrency) => {
  const [url, title, minor, code, image] = [
    "url",
    "title",
    "priceMinor",
    "currency",
    "image",
  ].map((name) => textOf(params[name]));
  const message = readSharedText([params.text].flat()[0]);
  const currency = code.toUpperCase() || ownCurrency;
  const priced =
    /^\d+$/.test(minor) &&
    isCurrency(currency) &&
    isValidMinor(Number(minor), currency);
  return {
    fields: {
      sourceUrl: url || message.url,
      title: tidyLine(title) || fitTitle(message.title),
      ...(priced && { priceMinor: Number(minor), currency }),
    },
    imageUrl: toWebLink(image),
    guessedTitle: !title,
    complete: Boolean(title) && priced,
    badPrice: Boolean(minor) && !priced,
  };
};
