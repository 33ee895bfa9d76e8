export default {
  currency: "Currency",
  currencyIs: "Currency: %{currency}",
  searchCurrencies: "Search currencies",
  noCurrency: "No currency matches.",
  // What people search for, beyond the names of currencies and countries in ISO 4217.
  otherNames: {
    AED: "Dubai",
    CNY: "RMB",
    EUR: "Europe, Holland",
    GBP: "UK, British, England, Scotland, Wales",
    JPY: "Japanese",
    KRW: "South Korean",
    PLN: "Polish",
    RUB: "Rouble",
    TRY: "Turkey",
    USD: "USA, American",
    VND: "Vietnamese",
  },
  errors: {
    ambiguous:
      "That could be %{thousands} or %{units}. Type the one that you mean.",
    unreadable: "Enter a number, such as %{example}.",
    negative: "This can't be negative.",
    otherCurrency:
      "That is another currency. Remove its symbol, or change the currency from %{currency}.",
    decimals: {
      zero: "%{currency} amounts have no decimals.",
      other: "%{currency} amounts have at most %{count} decimals.",
    },
    tooLarge: "Enter less than 10 billion.",
  },
};
