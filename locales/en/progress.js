export default {
  title: "Progress",
  thisMonth: "%{amount} this month",
  openThisWeek: "See this week's summary",
  weeks: "Weekly summaries",
  earlierWeeks: "Show earlier weeks",
  quietWeeks: { one: "A quiet week", other: "%{count} quiet weeks" },

  empty: "Decide a few items to see insights",
  emptyHint:
    "After %{decisions} decisions you'll see how much you let go, and after %{stashes} stashes, any time of day or shop that stands out.",
  ratesHint:
    "Cooldown asks how a buy turned out after %{days} days. Regret rates appear once a category or a price band has %{count} answers.",
  rates: "Regret rate",
  byCategory: "Regret rate by category",
  byBand: "Regret rate by price",
  showAll: "Show all %{count}",
  percent: "%{percent}%",
  regretted: "%{regretted} of %{answered} buys regretted",
};
