import memoize from "lodash/memoize";
import { isWrittenWhole, minorDigits } from "./currencies";
import { currenciesMarked, tidyMark } from "./currencyMarks";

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

const separatorsOf = memoize((locale) => {
  const marks = toAsciiNumber(
    new Intl.NumberFormat(locale).format(1234567.5),
  ).match(/\D/g);
  return { group: marks.slice(-2, -1)[0], decimal: marks.pop() };
});

/** An amount as the text of a price field, which `parseTypedPrice` reads back unchanged. */
export const toTypedPrice = (minor, currency, locale) =>
  minor === null
    ? ""
    : (minor / minorPerMajor(currency))
        .toFixed(minorDigits(currency))
        .replace(".", separatorsOf(locale).decimal);

// What `Intl` prints adds the rarer signs. On iOS it has no narrow symbols, so the table can't lean on it.
const printedMarks = memoize(
  (currency, locale) =>
    [
      [locale, "symbol"],
      ["en", "symbol"],
      ["en", "narrowSymbol"],
    ].map(([tag, display]) =>
      tidyMark(toAsciiNumber(formatter(currency, tag, 0, display).format(1))),
    ),
  byArguments,
);

const isOwnMark = (mark, currency, locale) => {
  // "$45 USD" and "AU$45" carry two marks, or part of the code.
  const rest = mark
    .replace(currency, "")
    .replace(currency.slice(0, 2) + "$", "$");
  const isOwn = (text) =>
    currenciesMarked(text).includes(currency) ||
    printedMarks(currency, locale).includes(text);
  return !rest || isOwn(mark) || isOwn(rest);
};

const isMoneyMark = (mark) =>
  /[$¢-¥฿\u20a0-\u20bf]/.test(mark) || currenciesMarked(mark).length > 0;

// Western (1,234,567), Indian (12,34,567) and East Asian (123,4567) grouping.
const GROUPED = /^\d+$|^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$|^[1-9]\d{0,3}(_\d{4})+$/;

/** Where the decimal mark is in a figure: -1 when its separators only group, and null when it can be read both ways. */
const findDecimal = (figure, currency, locale) => {
  const at = Math.max(figure.lastIndexOf("."), figure.lastIndexOf(","));
  if (at < 0 || figure.indexOf(figure[at]) < at) return -1;
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return at;
  if (isWrittenWhole(currency)) return -1;
  const { group, decimal } = separatorsOf(locale);
  if (minorDigits(currency) === 2) return figure[at] === decimal ? null : -1;
  if (figure[at] === decimal) return at;
  return figure[at] === group ? -1 : null;
};

/** The two amounts that an "ambiguous" price such as "1.500" can mean, in minor units. */
export const bothReadings = (text, currency) => {
  const thousands =
    toAsciiNumber(text).replace(/\D/g, "") * minorPerMajor(currency);
  return [thousands, Math.round(thousands / 1000)];
};

/**
 * Reads a price as people type it. Gives `{ minor }`, null when blank, or `{ error }`:
 * "unreadable", "negative", "otherCurrency", "ambiguous", "decimals" or "tooLarge".
 */
export const parseTypedPrice = (text, currency, locale) => {
  const typed = toAsciiNumber(String(text ?? ""));
  if (!typed) return { minor: null };
  if (typed.length > MAX_TYPED_LENGTH) return { error: "unreadable" };

  // Whole amounts are written "45,-" in much of Europe and "45/-" in India, and "49€90" has its cents last.
  // A point straight after a letter ends an abbreviation, as in "Rs.45".
  const parts = typed
    .replace(/(\d) ?[.,:/][-–—]+/, "$1")
    .replace(/^(\d[\d. ]*?) ?€ ?(\d\d)$/, "$1,$2€")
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
  const at = findDecimal(number, currency, locale);
  if (at === null) return { error: "ambiguous" };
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
