export default {
  title: "Decide",
  question: "Do you still want it?",
  waited: "%{category} · you waited %{span}",
  early: "You're deciding early, with %{left}.",
  record: "You were glad of %{glad} of your %{answered} %{category} buys.",
  addPrice: "Add a price",
  correctPrice: "%{price}, correct the price",
  priceTitle: "What does it cost now?",
  skip: "Skip it",
  keep: "Keep %{amount} for other things",
  buy: "Buy it",
  waitLonger: "Wait longer",
  next: "Next item",

  result: {
    kept: "You kept %{amount}",
    skipped: "You skipped it",
    skippedLine: "%{name} · skipped",
    noPrice:
      "It has no price, so money kept stays the same. You can add one in History.",
    bought: "Enjoy it",
    boughtLine: "%{name} · bought",
    askAgainIn:
      "Cooldown will ask again in %{count} days, to see how it turned out.",
    waiting: "No rush",
    askAgainAt: "Cooldown will ask again on %{time}.",
    already: {
      skipped: "You already skipped this",
      bought: "You already bought this",
    },
  },
  keptThisWeek: "%{amount} of it this week",
  recap: {
    title: "That's everything decided for now",
    skipped: "%{count} skipped",
    skippedAmount: "%{amount} kept",
    bought: "%{count} bought",
    boughtAmount: "%{amount} spent",
    waiting: "%{count} waiting longer",
  },

  toast: { skipped: "Skipped %{name}", bought: "Bought %{name}" },
  undo: "Undo",
  undoOffer: "Undo is available for 10 seconds.",
  undoEnded: "That decision can no longer be undone.",
};
