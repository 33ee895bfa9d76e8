import escapeRegExp from "lodash/escapeRegExp";
import { CURRENCIES, isCurrency } from "./currencies";

// Each currency's marks as shops print them and people type them. Where no
// clue settles a shared mark, the first currency listed with it is taken.
const MARKS = {
  USD: "$|US$|US $|U$S|$US",
  EUR: "€|Euro|euro|euros|Eur|eur",
  GBP: "£",
  JPY: "¥|円|yen",
  INR: "₹|Rs.|Rs",
  SEK: "kr|Kr|:-",
  RUB: "₽|руб|рублей|р.",
  AED: "د.إ|Dhs|DH",
  AMD: "֏",
  ARS: "$|AR$",
  AUD: "$|A$|AU$|AU $",
  AZN: "₼",
  BDT: "৳|Tk",
  BGN: "лв",
  BHD: "BD|د.ب",
  BRL: "R$",
  BYN: "руб|р.",
  CAD: "$|C$|C $|CA$|CDN$|$CA",
  CHF: "Fr.|SFr.",
  CLP: "$",
  CNY: "¥|元|RMB",
  COP: "$",
  CRC: "₡",
  CZK: "Kč",
  DKK: "kr|Kr",
  DOP: "$|RD$",
  EGP: "£|E£|ج.م|جنيه",
  GEL: "₾",
  GHS: "₵|GH₵",
  HKD: "$|HK$",
  HUF: "Ft",
  IDR: "Rp.|Rp",
  ILS: '₪|ש"ח',
  ISK: "kr",
  JOD: "JD|د.أ",
  KES: "KSh|Ksh",
  KRW: "₩|원",
  KWD: "KD|د.ك",
  KZT: "₸|тг",
  LKR: "Rs.|Rs",
  MAD: "DH|Dhs|د.م",
  MXN: "$|MX$",
  MYR: "RM",
  NGN: "₦",
  NOK: "kr|Kr",
  NPR: "Rs.|Rs",
  NZD: "$|NZ$",
  OMR: "ر.ع",
  PEN: "S/.|S/",
  PHP: "₱",
  PKR: "Rs.|Rs",
  PLN: "zł|zl",
  QAR: "ر.ق",
  RON: "lei|Lei|LEI",
  RSD: "din|дин",
  SAR: "ر.س|SR",
  SGD: "$|S$",
  THB: "฿|บาท",
  TND: "DT|د.ت",
  TRY: "₺|TL",
  TWD: "$|NT$|元",
  UAH: "₴|грн",
  UYU: "$|$U",
  VND: "₫|đ|VNĐ",
  ZAR: "R",
};

/** Whether web shops commonly price in a currency. */
export const isCommon = (code) => code in MARKS;

const LISTED = [
  ...Object.entries(MARKS).flatMap(([code, marks]) =>
    marks.split("|").map((mark) => [mark, code]),
  ),
  ...CURRENCIES.filter(({ name }) => /Dollar|Peso/.test(name)).map(
    ({ code }) => ["$", code],
  ),
  ...CURRENCIES.map(({ code }) => [code, code]),
];

/** A mark without its case, points and spaces, which people type as they like. */
export const tidyMark = (mark) => mark.replace(/[\d\s.,]/g, "").toUpperCase();

const BY_MARK = new Map();
for (const [mark, code] of LISTED) {
  const codes = BY_MARK.get(tidyMark(mark)) ?? [];
  if (!codes.includes(code)) BY_MARK.set(tidyMark(mark), [...codes, code]);
}

/** The currencies that a sign or code can stand for, the likeliest first. */
export const currenciesMarked = (mark = "") =>
  BY_MARK.get(tidyMark(mark)) ?? [];

/** The currency that a mark stands for. `getClues` lists likely ones, for a shared mark or none. */
export const currencyOf = (mark, getClues) => {
  const codes = currenciesMarked(mark);
  if (!codes.length) return getClues()[0] ?? null;
  const clued =
    codes.length > 1 && getClues().find((code) => codes.includes(code));
  return clued || codes[0];
};

const LETTER = "A-Za-zÀ-žА-я";
const standingAlone = (mark) =>
  (/^[A-Za-zА-яđ]/.test(mark) ? `(?<![${LETTER}])` : "") +
  escapeRegExp(mark) +
  (/[A-Za-zА-яđčł]$/.test(mark) ? `(?![${LETTER}])` : "");

/** The source of a pattern for any mark in running text. Rare codes, such as ALL and TOP, are words there. */
export const MARK = [...new Set(LISTED.map(([mark]) => mark))]
  .filter((mark) => !isCurrency(mark) || isCommon(mark))
  .sort((a, b) => b.length - a.length)
  .map(standingAlone)
  .join("|");
