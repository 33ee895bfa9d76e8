export default {
  title: "Weekly summary",
  range: "%{from} – %{to}",
  previous: "Previous week",
  next: "Next week",
  when: { current: "This week so far", last: "Last week" },
  kept: {
    current: "Kept so far this week",
    last: "Kept last week",
    earlier: "Kept that week",
  },
  quiet: "A quiet week",
  quietHint: "Nothing was stashed, skipped or bought.",
  quietSoFar: "Nothing has been stashed, skipped or bought so far.",

  change: {
    more: "%{amount} more",
    less: "%{amount} less",
    fewer: "%{amount} fewer",
    same: "the same",
    and: " and ",
    different: "%{changes} than %{then}",
    unchanged: "The same as %{then}",
    weekBefore: "the week before",
    sameDays: "by %{weekday} last week",
  },

  lists: {
    stashed: "Stashed",
    skipped: "Skipped",
    bought: "Bought",
    kept: "Skipped in all",
    answered: "Looked back on",
    due: "Coming due",
  },
  items: { one: "1 item", other: "%{count} items" },
  keptAmount: "%{amount} kept",
  spentAmount: "%{amount} spent",
  counted: {
    stashed: "%{count} stashed",
    skipped: "%{count} skipped",
    bought: "%{count} bought",
  },
  opensItems: "Opens the items",
  upTo: "Up to %{day}",
  noItems: "No items here",
  noItemsHint: "Go back to see the rest of the week.",

  chart: {
    title: "Day by day",
    kept: "Kept",
    spent: "Spent",
    nothing: "Nothing",
    asList: "Show as a list",
    asChart: "Show as a chart",
    hasMore: "Has items with no price, or not in %{currency}.",
  },

  biggestSkip: "Biggest skip",
  biggestSkipIn: "Biggest skip in %{currency}",
  scores: "Average worth-it score",
  scored: { one: "1 scored item", other: "%{count} scored items" },
  lookedBack: {
    one: "You looked back on 1 buy",
    other: "You looked back on %{count} buys",
  },
  answers: {
    glad: "%{count} glad",
    regret: "%{count} regretted",
    unsure: "%{count} not sure",
  },
  runningTotal: "Running total",
  keptBy: "Kept by %{day}",
  keptByNow: "Kept so far",

  due: {
    one: "1 item comes due this week",
    other: "%{count} items come due this week",
  },

  card: {
    title: "Last week's summary",
    dismiss: "Dismiss last week's summary",
  },

  share: {
    action: "Share this week",
    heading: "My week on Cooldown, %{range}",
    headingSoFar: "My week on Cooldown so far, %{range}",
    kept: "Money kept: %{amount}",
    line: "%{label}: %{facts}",
    copied: "Copied the summary, ready to paste.",
    failed: "Couldn't share the summary. Try again.",
  },
};
