export default {
  title: "Your data",
  deviceOnly:
    "Your data is on this device only, and not in its cloud backup. Back it up to keep a copy or to move it.",
  percent: "%{percent}%",
  photosLeftOut: {
    one: "1 photo was missing or broken, and was left out",
    other: "%{count} photos were missing or broken, and were left out",
  },
  backup: {
    label: "Back up everything",
    last: "One zip with photos and drafts. Last made %{time}.",
    never: "One zip with photos and drafts. None made yet.",
    working: "Backing up",
    failed:
      "Couldn't back up. Your data is unchanged. Check that the device has free space, then try again.",
    card: "Your decisions are on this device only. Keep a copy somewhere else.",
  },
  export: {
    label: "Export data",
    hint: "A JSON file. It holds no photos, drafts or Pro purchase.",
    working: "Exporting",
    failed:
      "Couldn't export. Your data is unchanged. Check that the device has free space, then try again.",
  },
  restore: {
    label: "Restore from export",
    hint: "Takes a backup or an export, and asks before replacing your data.",
    checking: "Checking the file",
    refused: "Can't restore this file",
    unreadable:
      "The file couldn't be read. Check that it is downloaded and that the device has free space.",
    untouched: "%{problem} Your data is unchanged.",
    title: "Restore this file?",
    holds: "The file holds %{parts} and settings.",
    items: { one: "1 item", other: "%{count} items" },
    drafts: { one: "1 draft", other: "%{count} drafts" },
    lists: { one: "1 list", other: "%{count} lists" },
    categories: { one: "1 category", other: "%{count} categories" },
    outsidePurchases: {
      one: "1 outside purchase",
      other: "%{count} outside purchases",
    },
    budgets: { one: "1 budget", other: "%{count} budgets" },
    replaces: {
      one: "It replaces what is on this device, including your 1 item. You can undo this for 30 days, under Snapshots.",
      other:
        "It replaces what is on this device, including your %{count} items. You can undo this for 30 days, under Snapshots.",
    },
    confirm: "Replace my data",
    confirmFirst: "Restore my data",
    working: "Restoring",
    done: { one: "Restored 1 item", other: "Restored %{count} items" },
  },
  snapshots: {
    label: "Snapshots",
    hint: "Undo a restore, or go back to an earlier day.",
    about: "Copies of your records that Cooldown keeps on this device.",
    none: "There is none yet. The first is made after a day of use.",
    kinds: {
      daily: "Daily",
      restore: "Before a restore",
      migration: "Before an update",
      repair: "Before a repair",
    },
    latest: "Restore the latest snapshot",
    earlier: "Earlier snapshots",
    title: "Restore this snapshot?",
    holds: "The snapshot holds %{parts} and settings.",
    refused: "Can't restore this snapshot",
    unreadable: "It couldn't be read. Try another one.",
  },
  startAgain: {
    label: "Start again",
    title: "Start again?",
    message:
      "Cooldown opens empty. The damaged file and any snapshots stay on this device for now.",
    confirm: "Start with no data",
    working: "Starting again",
  },
  badFile: {
    tooLarge: {
      records:
        "The records come to over %{limit} MB, the most that can be restored.",
      photo:
        "A file in the zip unpacks to over %{limit} MB, the most that a photo can be.",
      backup:
        "The backup comes to over %{limit} MB, the most that can be restored.",
    },
    zipCutShort: "The zip is cut short or damaged. Download or copy it again.",
    zipDamaged:
      "The records in the zip are damaged, or locked with a password.",
    notBackup: "This zip isn't a Cooldown backup: it has no export.json.",
    outside:
      "The zip names a path outside itself, so it isn't a Cooldown backup.",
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
    drafts: "Draft %{number}",
    outsidePurchases: "Outside purchase %{number}",
    budgets: "Budget %{number}",
  },
  deleteAll: {
    label: "Delete all data",
    title: "Delete all data?",
    message:
      "This removes every item, photo, list, budget, setting, reminder and snapshot from this device. It can't be undone. Pro stays, if you have it.",
    word: "DELETE",
    prompt: "Type %{word} to confirm",
    capitals: "Type it in capital letters.",
    confirm: "Delete everything",
    working: "Deleting your data",
    failed: "Couldn't delete your data. Try again.",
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
    sentToTab: {
      title: "Sent to your open Cooldown tab",
      hint: "Switch to that tab to save the item. You can close this one.",
    },
    insecure: {
      title: "Cooldown needs a secure address",
      hint: "Browsers keep its data only for https addresses and localhost.",
    },
    damaged: {
      title: "Your data is damaged",
      hint: "Cooldown can't read all of the file that holds it. Whatever you choose, that file is kept aside for 30 days.",
    },
    full: {
      title: "This device is out of space",
      hint: "Nothing has been deleted. Free some space, then try again.",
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
