import fc from "fast-check";
import { priceMessage } from "../../rules/forms/price";
import { searchCurrencies } from "../../utils/currencySearch";
import { CURRENCIES, priceScale } from "../../utils/currencies";
import { formatMoney, parseTypedPrice, toTypedPrice } from "../../utils/money";
import cases from "../cases/typed-prices.json";

test.each(cases)("reads $text as $currency in $locale", (row) => {
  expect(parseTypedPrice(row.text, row.currency, row.locale)).toEqual(
    row.error ? { error: expect.any(String) } : { minor: row.minor },
  );
});

test.each([
  ["45.5000", "USD", "en-US", { minor: 4550 }],
  ["1045.500", "USD", "en-US", { minor: 104550 }],
  ["45.500", "USD", "en-US", { error: "ambiguous" }],
  ["1.500", "USD", "de-DE", { minor: 150000 }],
  ["4,990", "HUF", "hu-HU", { minor: 499000 }],
  ["1,250", "KWD", "en-US", { minor: 1250000 }],
  ["1,250", "KWD", "de-DE", { minor: 1250 }],
  ["1.299€90", "EUR", "fr-FR", { minor: 129990 }],
  ["49€90", "USD", "en-US", { error: "otherCurrency" }],
  ["1200.00", "JPY", "en-US", { minor: 1200 }],
  ["0,500", "KWD", "en-US", { minor: 500 }],
  ["45,-", "EUR", "de-DE", { minor: 4500 }],
  ["$45 usd", "USD", "en-US", { minor: 4500 }],
  ["AU$45", "AUD", "en-US", { minor: 4500 }],
  ["$45", "CAD", "en-US", { minor: 4500 }],
  ["Rs.1,299", "INR", "en-IN", { minor: 129900 }],
  ["1,200円", "JPY", "ja-JP", { minor: 1200 }],
  ["99,90 zł", "PLN", "en-US", { minor: 9990 }],
  ["129 kr.", "DKK", "da-DK", { minor: 12900 }],
  ["9999999999.99", "USD", "en-US", { minor: 999999999999 }],
  ["45 EUR", "USD", "en-US", { error: "otherCurrency" }],
  ["CA$45", "USD", "en-US", { error: "otherCurrency" }],
  ["99 zł", "USD", "en-US", { error: "otherCurrency" }],
  ["1019.999", "USD", "en-US", { error: "decimals" }],
  ["-$5", "USD", "en-US", { error: "negative" }],
  ["5k", "USD", "en-US", { error: "unreadable" }],
  ["10 20", "USD", "en-US", { error: "unreadable" }],
  ["10-20", "USD", "en-US", { error: "unreadable" }],
])("reads %s as %s in %s", (text, currency, locale, expected) => {
  expect(parseTypedPrice(text, currency, locale)).toEqual(expected);
});

test("reads back every amount that it formats", () => {
  const locales = "en-US de-DE fr-FR de-CH en-IN ja-JP ar-EG fa-IR pt-BR sv-SE";
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999_999 }),
      fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
      fc.constantFrom(...locales.split(" ")),
      fc.constantFrom(formatMoney, toTypedPrice),
      (minor, currency, locale, write) => {
        const text = write(minor, currency, locale);
        expect([text, parseTypedPrice(text, currency, locale)]).toEqual([
          text,
          { minor },
        ]);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test("any text gives a whole amount or a reason", () => {
  const unit = fc.constantFrom(..."0123456789.,' -$€e٤٫\n１USD");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 80 }), (text) => {
      const { minor, error } = parseTypedPrice(text, "USD", "en-US");
      expect(
        error || minor === null || Number.isSafeInteger(minor),
      ).toBeTruthy();
    }),
    { seed: 2, numRuns: 3000 },
  );
});

test("formats with ISO digits where Intl's differ", () => {
  expect(formatMoney(499000, "HUF", "en-US")).toMatch(/^HUF\s4,990\.00$/);
  expect(formatMoney(1200, "JPY", "en-US")).toBe("¥1,200");
  expect(formatMoney(1250, "KWD", "en-US")).toMatch(/^KWD\s1\.250$/);
});

test("gives both readings of a price that could be thousands", () => {
  expect(priceMessage("€1.500", "EUR", "en-US")).toMatch("1500.00 or 1.50.");
  expect(priceMessage("12.500", "TND", "fr-TN")).toMatch(
    "12500,000 or 12,500.",
  );
});

test("takes a plain dollar sign where Intl has no narrow symbols, as on iOS", () => {
  const { NumberFormat } = Intl;
  const wide = jest
    .spyOn(Intl, "NumberFormat")
    .mockImplementation(
      (locale, options) =>
        new NumberFormat(locale, { ...options, currencyDisplay: "symbol" }),
    );
  for (const currency of ["CAD", "AUD", "MXN", "JMD"])
    expect(parseTypedPrice("$45", currency, "en-GB")).toEqual({ minor: 4500 });
  wide.mockRestore();
});

test("scales thresholds by a power of ten", () => {
  expect(["EUR", "SEK", "JPY", "KRW", "VND"].map(priceScale)).toEqual([
    1, 10, 100, 1000, 10000,
  ]);
});

test.each([
  ["japan", "JPY"],
  ["uk", "GBP"],
  ["Poland", "PLN"],
  ["€", "EUR"],
  ["korea", "KRW"],
  ["south korea", "KRW"],
  ["vietnam", "VND"],
  ["zł", "PLN"],
  ["$", "USD"],
  ["chf", "CHF"],
  ["germany", "EUR"],
  ["mexico", "MXN"],
  ["", "SEK"],
])("a search for “%s” leads with %s", (search, code) => {
  expect(searchCurrencies(search, "SEK")[0].code).toBe(code);
});

test("a search that matches no currency finds none", () => {
  expect(searchCurrencies("zzz", "USD")).toEqual([]);
  expect(searchCurrencies("#", "USD")).toEqual([]);
});
