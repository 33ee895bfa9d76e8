export default {
  title: "Stash",
  counter: "%{used} / %{limit}",
  tabs: { waiting: "Waiting", ready: "Ready to decide", history: "History" },
  readyHint: {
    zero: "Nothing is ready",
    one: "1 item is ready",
    other: "%{count} items are ready",
  },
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
      title: "Nothing is waiting",
      hint: {
        one: "1 item has finished its wait.",
        other: "%{count} items have finished their wait.",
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
  drafts: "Drafts, with no timer yet",
  discardDraft: "Discard draft: %{name}",
  discardTitle: "Discard the draft “%{name}”?",
};
