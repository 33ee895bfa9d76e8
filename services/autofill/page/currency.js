import countryToCurrency from "country-to-currency";
import { isCurrency } from "../../../utils/currencies";

export const toCurrency = (text) => {
  const code = text?.trim().toUpperCase().replace(/^RUR$/, "RUB");
  return isCurrency(code) ? code : undefined;
};

const MAX_MENTIONS = 200;
const SOLD_EVERYWHERE = /(?<!\.com)\.(ai|cc|co|io|me|to|tv)$/;
const BY_COUNTRY = { ...countryToCurrency, UK: "GBP", EU: "EUR" };
const STATED =
  /currency(?:_?code|_?iso)?\\?["']?\s?[:=]\s?(?:\{"active":)?\\?["']([A-Z]{3})\\?["']/gi;

/** Currencies that a page points to, the most telling first. */
export const currencyClues = ({ markup, scripts, meta, url }) => {
  const stated = new Set();
  let mentions = 0;
  for (const [, code] of (scripts + markup).matchAll(STATED)) {
    stated.add(toCurrency(code));
    if (++mentions === MAX_MENTIONS) break;
  }
  const { hostname = "", pathname = "" } = url ?? {};
  const countries = [
    pathname.match(/^\/[a-z]{2}[-_]([a-z]{2})\//i)?.[1],
    hostname.replace(SOLD_EVERYWHERE, "").match(/\.([a-z]{2})$/)?.[1],
    pathname.match(/^\/([a-z]{2})\/[a-z]{2}\//)?.[1],
    markup
      .slice(0, 5000)
      .match(/<html[^<>]{0,300}lang=["']?[a-z]{2}[-_]([a-z]{2})/i)?.[1],
    meta.get("og:locale")?.slice(3),
  ];
  const local = countries.map((code) =>
    toCurrency(BY_COUNTRY[code?.toUpperCase()]),
  );
  // A page that states many is listing what it can convert to.
  return [...(stated.size === 1 ? stated : []), ...local, ...stated].filter(
    Boolean,
  );
};
