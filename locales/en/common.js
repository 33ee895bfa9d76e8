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

  trouble: {
    newer: {
      title: "Your data is from a newer Cooldown",
      hint: "Update the app to open it. Nothing has been changed or deleted.",
    },
    otherTab: {
      title: "Cooldown is open in another tab",
      hint: "Use that tab, or close it and try again here.",
    },
    insecure: {
      title: "Cooldown needs a secure address",
      hint: "Browsers keep its data only for https addresses and localhost.",
    },
    database: {
      title: "Cooldown can't open your data",
      hint: "Nothing has been deleted. Check that the device has free space, then try again.",
    },
    screen: {
      title: "This screen couldn't be shown",
      hint: "Nothing has been deleted.",
    },
  },
};
