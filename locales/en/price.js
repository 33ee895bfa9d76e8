export default {
  currency: "Currency",
  currencyIs: "Currency: %{currency}",
  searchCurrencies: "Search currencies",
  noCurrency: "No currency matches.",
  errors: {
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
