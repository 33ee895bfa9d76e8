export default {
  moneyKept: "Money kept",
  keptFrom: {
    zero: "What you skip adds up here",
    one: "from 1 thing you skipped",
    other: "from %{count} things you skipped",
  },
  boughtLater: "%{amount} of it was bought later",

  priceIsAlso: "%{price} is also",
  work: {
    minutes: {
      one: "About <b>1 minute</b> of your work",
      other: "About <b>%{count} minutes</b> of your work",
    },
    hours: {
      one: "About <b>1 hour</b> of your work",
      other: "About <b>%{count} hours</b> of your work",
    },
  },
  share: {
    zero: "<b>Less than 1%</b> of %{name}",
    one: "<b>1%</b> of %{name}",
    other: "<b>%{count}%</b> of %{name}",
  },

  section: "What money means to you",
  goal: {
    set: "Set a goal",
    hint: "Something that your skips count toward",
    edit: "Edit goal",
    new: "Set a new goal",
    remove: "Remove goal",
    name: "Goal name",
    amount: "Amount",
    startsNow: "Skips count toward it from now on. No money moves.",
    keepsStart: "It keeps counting from %{day}, in the currency chosen here.",
    percent: "%{percent}%",
    standing: "%{name}: %{percent}%",
    moved: "%{name}: from %{before}% to %{percent}%",
    progress: "%{kept} of %{amount} kept since you set it",
    reached: "Goal reached",
    countedOnce: "You skipped this before, so it counts toward the goal once.",
  },
  pay: {
    title: "Hourly pay",
    hint: "Shows prices as hours of your work",
    amount: "Pay for one hour",
    private:
      "It never shows in a notification, the widget or a shared summary.",
    remove: "Remove hourly pay",
  },

  wantAgain: "Want it again",
  wantAgainHint: "Starts a new wait",
  waitingAgain: "It's in your stash again",
  boughtOn: "You bought it later, on %{day}",
  mark: "Bought it after all",
  marked: "Marked as bought later",
  markedHint: "Money kept stays the same, and says how much was bought later.",
  unmark: "Take the mark back",
  log: "Log the purchase",
  logHint: "Adds it to Spending",
  logged: "Added to Spending.",
};
