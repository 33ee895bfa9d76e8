import iso from "currency-codes/data";

// Metals, funds and test codes, which no shop prices in.
const NOT_MONEY =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
// Issued after the table in currency-codes was published.
const NEWER = [{ code: "XCG", digits: 2, currency: "Caribbean Guilder" }];

/** ISO 4217 currencies as `{ code, name, digits }`, in code order. */
export const CURRENCIES = [...iso, ...NEWER]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }))
  .sort((a, b) => (a.code < b.code ? -1 : 1));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => DIGITS.has(code);

/** Decimal places of the minor unit. `Intl` disagrees with ISO for some, such as HUF. */
export const minorDigits = (code) => DIGITS.get(code) ?? 2;
