import countryToCurrency from "country-to-currency";
import escapeRegExp from "lodash/escapeRegExp";
import { CURRENCIES, isCurrency } from "../../../utils/currencies";

// Each currency's marks as shops print them. Where no clue
// settles a shared mark, the first currency listed with it is taken.
const MARKS = {
  USD: "$|US$|US $|U$S",
  EUR: "€|Euro|euro|euros|Eur|eur",
  GBP: "£",
  JPY: "¥|円",
  INR: "₹|Rs.|Rs",
  SEK: "kr|Kr|:-",
  RUB: "₽|руб|рублей|р.",
  AED: "د.إ|Dhs",
  ARS: "$|AR$",
  AUD: "$|A$|AU$|AU $",
  BDT: "৳|Tk",
  BGN: "лв",
  BRL: "R$",
  BYN: "руб|р.",
  CAD: "$|C$|C $|CA$|CDN$",
  CHF: "Fr.",
  CLP: "$",
  CNY: "¥|元",
  COP: "$",
  CZK: "Kč",
  DKK: "kr|Kr",
  EGP: "E£|ج.م|جنيه",
  HKD: "$|HK$",
  HUF: "Ft",
  IDR: "Rp.|Rp",
  ILS: '₪|ש"ח',
  ISK: "kr",
  KES: "KSh|Ksh",
  KRW: "₩|원",
  KWD: "KD|د.ك",
  KZT: "₸|тг",
  LKR: "Rs.|Rs",
  MXN: "$|MX$",
  MYR: "RM",
  NGN: "₦",
  NOK: "kr|Kr",
  NZD: "$|NZ$",
  PEN: "S/.|S/",
  PHP: "₱",
  PKR: "Rs.|Rs",
  PLN: "zł",
  RON: "lei|Lei|LEI",
  RSD: "din|дин",
  SAR: "ر.س",
  SGD: "$|S$",
  THB: "฿|บาท",
  TRY: "₺|TL",
  TWD: "$|NT$|元",
  UAH: "₴|грн",
  UYU: "$|$U",
  VND: "₫|đ|VNĐ",
  ZAR: "R",
};

const BY_MARK = new Map(CURRENCIES.map(({ code }) => [code, [code]]));
for (const [code, marks] of Object.entries(MARKS)) {
  for (const mark of marks.split("|")) {
    BY_MARK.set(mark, [...(BY_MARK.get(mark) ?? []), code]);
  }
}

const LETTER = "A-Za-zÀ-žА-я";
const standingAlone = (mark) =>
  (/^[A-Za-zА-яđ]/.test(mark) ? `(?<![${LETTER}])` : "") +
  escapeRegExp(mark) +
  (/[A-Za-zА-яđčł]$/.test(mark) ? `(?![${LETTER}])` : "");

/** The source of a pattern for any mark, or the code of a currency that shops commonly use. */
export const MARK = [...BY_MARK.keys()]
  .filter((mark) => !isCurrency(mark) || mark in MARKS)
  .sort((a, b) => b.length - a.length)
  .map(standingAlone)
  .join("|");

export const toCurrency = (text) => {
  const code = text?.trim().toUpperCase().replace(/^RUR$/, "RUB");
  return isCurrency(code) ? code : undefined;
};

const SOLD_EVERYWHERE = /(?<!\.com)\.(ai|cc|co|io|me|to|tv)$/;
const BY_COUNTRY = { ...countryToCurrency, UK: "GBP", EU: "EUR" };
const STATED =
  /currency(?:_?code|_?iso)?\\?["']?\s?[:=]\s?(?:\{"active":)?\\?["']([A-Z]{3})\\?["']/gi;

/** Currencies that a page points to, the most telling first. */
export const currencyClues = ({ html, markup, meta, url }) => {
  const stated = new Set();
  for (const [, code] of html.matchAll(STATED)) stated.add(toCurrency(code));
  const { hostname = "", pathname = "" } = url ?? {};
  const countries = [
    pathname.match(/^\/[a-z]{2}[-_]([a-z]{2})\//i)?.[1],
    hostname.replace(SOLD_EVERYWHERE, "").match(/\.([a-z]{2})$/)?.[1],
    pathname.match(/^\/([a-z]{2})\/[a-z]{2}\//)?.[1],
    markup.match(/<html[^<>]{0,300}lang=["']?[a-z]{2}[-_]([a-z]{2})/i)?.[1],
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

/** The currency that a mark stands for on a page, or with no mark the page's likeliest. */
export const currencyOf = (mark, getClues) => {
  const codes = BY_MARK.get(mark);
  if (!codes) return getClues()[0] ?? null;
  const clued =
    codes.length > 1 && getClues().find((code) => codes.includes(code));
  return clued || codes[0];
};
