export default {
  title: "Your data",
  deviceOnly:
    "Your data is on this device only, and not in its cloud backup. Export it to keep a copy or to move it.",
  percent: "%{percent}%",
  export: {
    label: "Export data",
    hint: "A JSON file. It holds no photos, drafts or Pro purchase.",
    working: "Exporting",
    failed:
      "Couldn't export. Your data is unchanged. Check that the device has free space, then try again.",
  },
  restore: {
    label: "Restore from export",
    hint: "Checks the file, then asks before replacing your data.",
    checking: "Checking the file",
    refused: "Can't restore this file",
    unreadable:
      "The file couldn't be read. Check that it is downloaded and that the device has free space.",
    untouched: "%{problem} Your data is unchanged.",
    title: "Restore this export?",
    holds: "The file holds %{parts} and settings.",
    items: { one: "1 item", other: "%{count} items" },
    lists: { one: "1 list", other: "%{count} lists" },
    categories: { one: "1 category", other: "%{count} categories" },
    outsidePurchases: {
      one: "1 outside purchase",
      other: "%{count} outside purchases",
    },
    budgets: { one: "1 budget", other: "%{count} budgets" },
    replaces: {
      zero: "It replaces everything on this device. This can't be undone.",
      one: "It replaces everything on this device, including your 1 item. This can't be undone.",
      other:
        "It replaces everything on this device, including your %{count} items. This can't be undone.",
    },
    confirm: "Replace my data",
    working: "Restoring",
    done: { one: "Restored 1 item", other: "Restored %{count} items" },
  },
  badFile: {
    tooLarge: "The file is over %{limit} MB, the most that can be restored.",
    empty: "The file is empty.",
    notUtf8:
      "This isn't a Cooldown export, or an editor saved it in an encoding other than UTF-8.",
    notExport: "This isn't a Cooldown export.",
    cutShort: "The file is cut short or damaged: it isn't complete JSON.",
    newer:
      "The file is from a newer version of Cooldown. Update the app to restore it.",
    missing:
      "The file's “%{part}” is missing or wrong, so it isn't a complete export.",
    notRecord: "%{record} is not a record.",
    badField: "%{record} has a missing or wrong “%{field}”.",
    repeated: "%{record} has the same “%{field}” as an earlier one.",
    twoDefaults: "The file has more than one default list.",
  },
  records: {
    settings: "The settings record",
    categories: "Category %{number}",
    lists: "List %{number}",
    items: "Item %{number}",
    outsidePurchases: "Outside purchase %{number}",
    budgets: "Budget %{number}",
  },
  deleteAll: {
    label: "Delete all data",
    title: "Delete all data?",
    message:
      "This removes every item, photo, list, budget, setting and reminder from this device. It can't be undone. Pro stays, if you have it.",
    word: "DELETE",
    prompt: "Type %{word} to confirm",
    capitals: "Type it in capital letters.",
    confirm: "Delete everything",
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
