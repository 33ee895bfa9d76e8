export default {
  appName: "Cooldown",
  add: "Add",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  discard: "Discard",
  done: "Done",
  edit: "Edit",
  notNow: "Not now",
  save: "Save",
  tryAgain: "Try again",
  position: "%{position} of %{total}",
  writeFailed:
    "Couldn't save that, so nothing changed. Check that the device has free space, then try again.",

  // Locale tags that give dates in this language, for a device set to another.
  dates: { dayFirst: "en-GB", monthFirst: "en-US" },
  factSeparator: " · ",
  sentenceSeparator: " ",
  amountSeparator: " + ",
  listSeparator: ", ",
  noPrice: "No price",
  unpriced: "%{count} with no price",
  plus: "+ %{amount}",

  minutes: { one: "1 minute", other: "%{count} minutes" },
  hours: { one: "1 hour", other: "%{count} hours" },
  days: { one: "1 day", other: "%{count} days" },
  left: "%{span} left",

  defaultList: "Default",
  categories: {
    clothing: "Clothing",
    electronics: "Electronics",
    home: "Home",
    food: "Food & takeaway",
    hobbies: "Hobbies",
    other: "Other",
  },
};
