import memoize from "lodash/memoize";
import { isCurrency, minorDigits } from "./currencies";

const MAJOR_LIMIT = 1e10;
const MAX_TYPED_LENGTH = 64;
const byArguments = (...values) => values.join();

export const minorPerMajor = (currency) => 10 ** minorDigits(currency);

export const isValidMinor = (minor, currency) =>
  Number.isInteger(minor) &&
  minor >= 0 &&
  minor < MAJOR_LIMIT * minorPerMajor(currency);

const formatter = memoize(
  (currency, locale, digits, currencyDisplay) =>
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      currencyDisplay,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
  byArguments,
);

/** `whole` leaves out the decimals, for round figures in labels. */
export const formatMoney = (minor, currency, locale, { whole } = {}) =>
  formatter(
    currency,
    locale,
    whole ? 0 : minorDigits(currency),
    "symbol",
  ).format(minor / minorPerMajor(currency));

// The zero of each script's run of ten digits: Arabic, Persian, N'Ko, the Indic scripts, Thai to Khmer.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xde6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0x1810,
];

const toAsciiDigit = (character) => {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero ? String(code - zero) : character;
};

/** Rewrites any script's digits, separators and spaces in ASCII. */
export const toAsciiNumber = (text) =>
  text
    .replace(/[’‘´`ʼ٬]/g, "'")
    .normalize("NFKC")
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, "")
    .replace(/[\u0660-\u1819]/g, toAsciiDigit)
    .replace(/[٫。]/g, ".")
    .replace(/[،、]/g, ",")
    .replace(/\s+/g, " ")
    .trim();

const decimalMark = memoize((locale) =>
  toAsciiNumber(new Intl.NumberFormat(locale).format(1.5)).charAt(1),
);

/** An amount as the text of a price field, which `parseTypedPrice` reads back unchanged. */
export const toTypedPrice = (minor, currency, locale) =>
  minor === null
    ? ""
    : (minor / minorPerMajor(currency))
        .toFixed(minorDigits(currency))
        .replace(".", decimalMark(locale));

const tidyMark = (mark) => mark.replace(/[\d\s.,]/g, "").toUpperCase();

// Lettered marks that people write, beyond the symbols that `Intl` gives.
const LOCAL_MARKS = {
  AED: "دإ DH DHS",
  CHF: "FR SFR",
  CNY: "元 RMB",
  CZK: "KČ",
  EUR: "EURO EUROS",
  HUF: "FT",
  INR: "RS",
  JPY: "円 YEN",
  KRW: "원",
  PEN: "S/",
  PLN: "ZŁ ZL",
  RUB: "РУБ Р",
  SAR: "رس SR",
  SEK: "KR",
  SGD: "S$",
  TRY: "TL",
  UAH: "ГРН",
  USD: "US$",
  VND: "Đ",
};

const marksOf = memoize((currency, locale) => {
  const written = [
    [locale, "symbol"],
    ["en", "symbol"],
    ["en", "narrowSymbol"],
  ].map(([tag, display]) =>
    toAsciiNumber(formatter(currency, tag, 0, display).format(1)),
  );
  const local = LOCAL_MARKS[currency]?.split(" ") ?? [];
  return [currency, ...written, ...local].map(tidyMark);
}, byArguments);

const isOwnMark = (mark, currency, locale) => {
  const own = marksOf(currency, locale);
  // "$45 USD" and "AU$45" carry two marks, or part of the code.
  const rest = mark
    .replace(currency, "")
    .replace(currency.slice(0, 2) + "$", "$");
  return !rest || own.includes(mark) || own.includes(rest);
};

const isMoneyMark = (mark) =>
  /[$¢-¥฿\u20a0-\u20bf]/.test(mark) ||
  isCurrency(mark) ||
  Object.values(LOCAL_MARKS).some((marks) => marks.split(" ").includes(mark));

// Western (1,234,567), Indian (12,34,567) and East Asian (123,4567) grouping.
const GROUPED = /^\d+$|^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$|^[1-9]\d{0,3}(_\d{4})+$/;

/** Where the decimal mark is in a figure, or -1 when its separators only group. */
const findDecimal = (figure, locale) => {
  const at = Math.max(figure.lastIndexOf("."), figure.lastIndexOf(","));
  if (at < 0 || figure.indexOf(figure[at]) < at) return -1;
  const couldGroup = /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure);
  return couldGroup && figure[at] !== decimalMark(locale) ? -1 : at;
};

/**
 * Reads a price as people type it. Gives `{ minor }`, null when blank, or `{ error }`:
 * "unreadable", "negative", "otherCurrency", "decimals" or "tooLarge".
 */
export const parseTypedPrice = (text, currency, locale) => {
  const typed = toAsciiNumber(String(text ?? ""));
  if (!typed) return { minor: null };
  if (typed.length > MAX_TYPED_LENGTH) return { error: "unreadable" };

  // "45,-" is how much of Europe writes a whole amount.
  // A point straight after a letter ends an abbreviation, as in "Rs.45".
  const parts = typed
    .replace(/(\d) ?[.,:][-–—]+/, "$1")
    .replace(/([a-zа-я\u0620-\u064a/])\./gi, "$1 ")
    .match(/^([^\d.,]*)([.,]?\d[\d.,' ]*)(\D*)$/);
  if (!parts) return { error: "unreadable" };
  const [, before, figure, after] = parts;
  if (/[-−–—]/.test(before)) return { error: "negative" };

  const foreign = [before, after]
    .map(tidyMark)
    .find((mark) => !isOwnMark(mark, currency, locale));
  if (foreign) {
    return { error: isMoneyMark(foreign) ? "otherCurrency" : "unreadable" };
  }

  const number = figure.trim();
  const at = findDecimal(number, locale);
  const whole = (at < 0 ? number : number.slice(0, at)).trim() || "0";
  const fraction = at < 0 ? "" : number.slice(at + 1).trim();
  if (!GROUPED.test(whole.replace(/\D/g, "_")) || /\D/.test(fraction)) {
    return { error: "unreadable" };
  }

  const digits = minorDigits(currency);
  if (/[1-9]/.test(fraction.slice(digits))) return { error: "decimals" };
  const minor = Number(
    whole.replace(/\D/g, "") + fraction.slice(0, digits).padEnd(digits, "0"),
  );
  return isValidMinor(minor, currency) ? { minor } : { error: "tooLarge" };
};
