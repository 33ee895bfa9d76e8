export default {
  name: "Cooldown",
  description: "Stash the product on this page in Cooldown, and decide later.",
  title: "Stash in Cooldown",
  reading: "Reading this page…",
  noPage: "Open a product's page, then try again.",
  unread: "Couldn't read details; fill them in",
  choosePrice: "Price unclear. You choose it next.",
  openApp: "Open in the app",
  toPhone: "Send to your phone",
  scan: "Scan this with your phone's camera.",
  tooLong: "This page's address is too long for a code.",
  address: "Web app address",
  openWeb: "Open in the web app",
  badAddress:
    "Enter the address where you use Cooldown, such as localhost:8081.",
  notOpened: "Couldn't open the web app. Check the address and try again.",
};
