// `count` is how many of the other buys were regretted.
const compared = (buys) => {
  const sentence = (others) =>
    `You regretted <b>%{counted} of %{total}</b> ${buys}, and ${others} of %{otherTotal} others.`;
  return {
    zero: sentence("none"),
    one: sentence("1"),
    other: sentence("%{count}"),
  };
};

export default {
  title: "Your patterns",
  one: "A pattern",
  new: "A new pattern",
  seeThem: "See them",

  compared: {
    similar: compared("buys when you had something similar"),
    rarely: compared("buys that you expected to use rarely"),
    unaffordable: compared("buys that you said you couldn't afford"),
    discounted: compared("buys that you didn't want at full price"),
    early: compared("buys that you decided on early"),
    late: compared("buys stashed between %{from} and %{to}"),
    category: compared("%{name} buys"),
    low: compared("buys under %{low}"),
    middle: compared("buys from %{low} to %{high}"),
    high: compared("buys over %{high}"),
  },
  regretted: {
    category:
      "You regretted <b>%{counted} of %{total}</b> %{name} buys you looked back on.",
    shop: "You regretted <b>%{counted} of %{total}</b> buys from %{name} you looked back on.",
  },
  glad: {
    category:
      "You were glad of <b>all %{total}</b> %{name} buys you looked back on.",
    shop: "You were glad of <b>all %{total}</b> buys from %{name} you looked back on.",
  },
  when: {
    hours:
      "<b>%{counted} of %{total}</b> things tempted you between %{from} and %{to}.",
  },
  most: {
    category:
      "<b>%{counted} of %{total}</b> things you stashed were in %{name}.",
    shop: "<b>%{counted} of %{total}</b> things you stashed came from %{name}.",
  },
  letGo: {
    skipped:
      "You let go of <b>%{counted} of %{total}</b> things you decided on.",
  },

  latest: {
    stashes: "This counts your latest %{size} stashes.",
    decisions: "This counts your latest %{size} decisions.",
    answers: "This counts the latest %{size} buys you looked back on.",
    all: "Patterns count your latest %{size} stashes, decisions and answers.",
  },
  use: {
    form: "When you stash something like this, the app now suggests a longer wait.",
    decide: "When a decision fits this, the app now mentions it.",
  },

  groups: {
    similar: "Had something similar",
    rarely: "Rare use",
    unaffordable: "Couldn't afford it",
    discounted: "Not at full price",
    early: "Decided early",
    late: "%{from} to %{to}",
    hours: "%{from} to %{to}",
    category: "%{name}",
    shop: "%{name}",
    low: "Under %{low}",
    middle: "%{low} to %{high}",
    high: "Over %{high}",
    skipped: "Skipped",
  },
  bought: "Bought",
  others: "Others",
  noon: "Noon",
  midnight: "Midnight",
};
