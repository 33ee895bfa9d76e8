export default {
  title: "Stash",
  counter: "%{used} / %{limit}",
  tabs: { waiting: "Waiting", ready: "Ready to decide", history: "History" },
  readyHint: {
    zero: "Nothing is ready",
    one: "1 item is ready",
    other: "%{count} items are ready",
  },
  prompts: {
    one: "1 buy to look back on",
    other: "%{count} buys to look back on",
  },
  chooseList: "Show one list",
  showReady: "See what's ready",
  empty: {
    start: {
      title: "Nothing stashed yet",
      hint: "Tempted by something? Tap Add, or tap Share in any shop's app and choose Cooldown.",
    },
    waiting: {
      title: "Nothing is waiting",
      hint: "Tap Add, or share a product to Cooldown from any shop's app.",
    },
    allReady: {
      title: "Every wait is over",
      hint: {
        one: "1 item is ready to decide.",
        other: "%{count} items are ready to decide.",
      },
    },
    ready: {
      title: "Nothing to decide",
      hint: "Items come here when their wait is over.",
    },
    history: {
      title: "No decisions yet",
      hint: "What you buy or skip is listed here.",
    },
    noMatch: { title: "No matches", hint: "Try another name or filter." },
  },
  search: "Search by name",
  outcome: "Outcome",
  outcomes: { all: "All", skipped: "Skipped", bought: "Bought" },
  regretSaved: "Noted. You can change it in the item's details.",
  drafts: {
    title: "Drafts",
    count: { one: "1 draft", other: "%{count} drafts" },
    mark: "Draft",
    full: "Drafts have no timer and count in no total. Decide an item to make room for one.",
    none: "No drafts",
    noneHint: "A save that a full stash has no room for is kept here.",
    start: "Start wait",
    startNamed: "Start wait: %{name}",
    started: "The wait for “%{name}” has started.",
    discard: "Discard draft: %{name}",
    discardTitle: "Discard the draft “%{name}”?",
  },
};
