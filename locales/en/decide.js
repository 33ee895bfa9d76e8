export default {
  title: "Decide",
  question: "Do you still want it?",
  waited: "You waited %{span}",
  early: "You're deciding early, with %{left}.",
  addPrice: "Add a price",
  correctPrice: "%{price}, correct the price",
  priceTitle: "What does it cost now?",
  skip: "Skip it",
  keep: "Keep %{amount} for other things",
  buy: "Buy it",
  waitLonger: "Wait longer",
  next: "Next item",

  budget: {
    furtherOver: "Buying takes %{month} to <b>%{amount} over</b> budget",
    over: "Buying puts %{month} <b>%{amount} over</b> budget",
    near: "Buying leaves <b>%{amount}</b> of the budget for %{month}",
    under: "Buying leaves <b>%{amount}</b> of the budget for %{month}",
  },
  earlierSkip: {
    linked: "You <b>skipped this</b> on %{day}",
    linkedAt: "You <b>skipped this</b> on %{day}, at %{price}",
    samePage: "You <b>skipped an item</b> with this link on %{day}",
  },
  record: {
    regret:
      "You regretted <b>%{count} of %{answered}</b> %{category} buys you looked back on",
    regretAll:
      "You regretted <b>all %{answered}</b> %{category} buys you looked back on",
    glad: "You were glad of <b>%{count} of %{answered}</b> %{category} buys you looked back on",
    gladAll:
      "You were glad of <b>all %{answered}</b> %{category} buys you looked back on",
  },

  sleep: {
    title: "Sleep on it?",
    message: "Cooldown can ask again on %{time}. Buying now is fine too.",
    accept: "Sleep on it",
    buy: "Buy it now",
  },

  result: {
    kept: "You kept %{amount}",
    skipped: "You skipped it",
    noPrice:
      "It has no price, so money kept stays the same. You can add one in History.",
    bought: "Enjoy it",
    askAgainIn:
      "Cooldown will ask again in %{count} days, to see how it turned out.",
    waiting: "No rush",
    askAgainAt: "Cooldown will ask again on %{time}.",
    already: {
      skipped: "You already skipped this",
      bought: "You already bought this",
    },
  },
  toSettings: {
    goal: "Set a goal",
    goalOrPay: "Set a goal or hourly pay",
  },
  recap: {
    title: "That's everything decided for now",
    skipped: "%{count} skipped",
    skippedAmount: "%{amount} kept",
    bought: "%{count} bought",
    boughtAmount: "%{amount} spent",
    waiting: "%{count} waiting longer",
  },

  undoEnded: "That decision can no longer be undone.",
};
