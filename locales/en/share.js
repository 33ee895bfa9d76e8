export default {
  limit:
    "The free plan holds %{limit} items at a time. This one can wait in the app as a draft.",
  edit: "Edit name and price",
  more: "More details",
  openApp: "Open app",
  kept: "Kept as a draft until there is room.",
  badPrice: "The link's price couldn't be read; fill it in.",
};
