import countryToCurrency from "country-to-currency";
import once from "lodash/once";
import sortBy from "lodash/sortBy";
import { CURRENCIES } from "./currencies";
import { currenciesMarked, isCommon } from "./currencyMarks";
import { t } from "./i18n";
import { foldForSearch } from "./text";

const LEADING = ["USD", "EUR", "GBP", "CAD", "AUD", "INR", "JPY"];

// Each name is kept from each of its words on, so that a search starts at a word.
const tailsOf = (name) =>
  name
    .split(/[ (]+/)
    .map((_, at, words) => foldForSearch(words.slice(at).join(" ")));

const searchable = once(() =>
  CURRENCIES.map((currency) => {
    const { code, name, countries } = currency;
    const everyday = t("price.otherNames")[code]?.split(", ") ?? [];
    return {
      currency,
      everyday: everyday.map(foldForSearch),
      tails: [code, name, ...countries, ...everyday].flatMap(tailsOf),
    };
  }),
);

/** The currencies that match a code, name, country or sign, the likeliest first. With no search, all of them. */
export const searchCurrencies = (search, current) => {
  const typed = search.trim();
  const wanted = foldForSearch(typed);
  const exact = [
    ...currenciesMarked(typed),
    countryToCurrency[typed.toUpperCase()],
  ];
  const first = [current, ...LEADING];
  const isExact = ({ currency, everyday }) =>
    exact.includes(currency.code) || everyday.includes(wanted);
  const begins = ({ tails }) =>
    wanted && tails.some((tail) => tail.startsWith(wanted));
  const found = searchable().filter(
    (entry) => !typed || isExact(entry) || begins(entry),
  );
  return sortBy(
    found,
    (entry) => !isExact(entry),
    ({ currency: { code } }) =>
      first.includes(code) ? first.indexOf(code) : first.length,
    ({ currency: { code } }) => Boolean(typed) && !isCommon(code),
  ).map(({ currency }) => currency);
};
