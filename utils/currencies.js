import iso from "currency-codes/data";

// Metals, funds and test codes, which no shop prices in.
const NOT_MONEY =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
// Issued after the table in currency-codes was published.
const NEWER = [
  {
    code: "XCG",
    digits: 2,
    currency: "Caribbean Guilder",
    countries: ["Curaçao", "Sint Maarten"],
  },
];

/** ISO 4217 currencies as `{ code, name, digits, countries }`, in code order. */
export const CURRENCIES = [...iso, ...NEWER]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency: name, digits, countries }) => ({
    code,
    name,
    digits,
    countries,
  }))
  .sort((a, b) => (a.code < b.code ? -1 : 1));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => DIGITS.has(code);

/** Decimal places of the minor unit. `Intl` disagrees with ISO for some, such as HUF. */
export const minorDigits = (code) => DIGITS.get(code) ?? 2;

/** Whether prices in it are written without decimals, so that "150.000" can only be thousands. */
export const isWrittenWhole = (code) =>
  minorDigits(code) === 0 || ["IDR", "COP", "HUF"].includes(code);

// The power of ten nearest to the units that a US dollar buys. These are fixed, and never convert an amount.
const SCALES = {
  10: "AED BOB BRL BWP CNY CUP CZK DKK EGP ERN GHS GTQ HKD HNL ILS LSL LYD MAD MDL MOP MVR MXN MYR NAD NOK PEN PLN QAR RON SAR SBD SCR SEK SLE SVC SZL TJS TMT TTD TWD ZAR ZMW ZWG",
  100: "AFN ALL BDT BTN CVE DJF DOP DZD ETB GMD GYD HTG INR ISK JMD JPY KES KGS LKR LRD MKD MRU MUR MZN NIO NPR PHP PKR RSD RUB SRD THB TRY UAH UYU VED VES VUV XPF YER",
  1000: "AMD AOA ARS BIF CDF CLP CRC HUF IQD KMF KPW KRW KZT MMK MWK NGN RWF SDG SOS TZS XAF XOF",
  10_000: "COP GNF IDR KHR LAK MGA MNT PYG SSP SYP UGX UZS VND",
  100_000: "IRR LBP",
};

/** What a threshold set in dollars is multiplied by in a currency: 1 for euros, 100 for yen. */
export const priceScale = (code) =>
  Number(
    Object.keys(SCALES).find((scale) => SCALES[scale].includes(code)) ?? 1,
  );
