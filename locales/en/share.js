export default {
  limit:
    "The free plan holds %{limit} items at a time. This one can wait in the app as a draft.",
  edit: "Edit name and price",
  more: "More details",
  openApp: "Open app",
  kept: "Kept as a draft until there is room.",
  badPrice: "The link's price couldn't be read; fill it in.",
  extension: {
    title: "Stash in Cooldown",
    reading: "Reading this page…",
    noPage: "Open a product's page, then try again.",
    openApp: "Open in the app",
    toPhone: "Send to your phone",
    scan: "Scan this with your phone's camera.",
    tooLong: "This page's address is too long for a code.",
    address: "Web app address",
    openWeb: "Open in the web app",
    badAddress:
      "Enter the address where you use Cooldown, such as localhost:8081.",
    notOpened: "Couldn't open the web app. Check the address and try again.",
  },
};
