export default {
  title: "Progress",
  thisMonth: "This month",
  trend: "Kept in the last %{count} weeks",
  thisWeek: "This week",
  openThisWeek: "See this week's summary",
  weeks: "Weekly summaries",
  quietWeeks: { one: "A quiet week", other: "%{count} quiet weeks" },

  empty: "Decide a few items to see insights",
  emptyHint:
    "Cooldown asks how a buy turned out after %{days} days. Regret rates appear once a category or a price band has %{count} answers.",
  byCategory: "Regret rate by category",
  byBand: "Regret rate by price",
  percent: "%{percent}%",
  regretted: "%{regretted} of %{answered} buys regretted",
  bands: {
    low: "Under %{low}",
    middle: "%{low} to %{high}",
    high: "Over %{high}",
  },
};
