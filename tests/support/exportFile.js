/** The smallest useful export: only the fields of the specification's data model. */
const plainExport = () => ({
  format: 1,
  items: [
    {
      id: "lamp",
      title: "Café lamp 💡",
      priceMinor: 4500,
      currency: "USD",
      imageUri: null,
      sourceUrl: "https://shop.example/lamp",
      categoryId: "home",
      listId: null,
      cooldownMinutes: 4320,
      stashedAt: "2026-12-01T12:00:00.000Z",
      dueAt: "2026-12-04T12:00:00.000Z",
      state: "skipped",
      decidedAt: "2026-12-05T12:00:00.000Z",
      answers: {
        usage: "weekly",
        ownAlternative: true,
        affordable: true,
        fullPriceStillWant: false,
      },
      worthItScore: 50,
      reflectionQuestion: "Where will it live?",
      reflectionNote: "Two lines\nof thought",
      regret: null,
      regretAskedAt: null,
    },
  ],
  lists: [
    {
      id: "main",
      name: "Default",
      cooldownMinutes: 4320,
      sortIndex: 0,
      isDefault: true,
    },
  ],
  categories: [{ id: "home", name: "Home", builtIn: true }],
  outsidePurchases: [
    {
      id: "rug",
      title: "Rug",
      amountMinor: 9900,
      currency: "USD",
      categoryId: "home",
      date: "2026-12-02",
    },
  ],
  budgets: [{ monthKey: "default", amountMinor: 20000 }],
  settings: {
    currency: "USD",
    defaultCooldownMinutes: 4320,
    notifyDue: true,
    notifyWeekly: false,
    onboarded: true,
  },
});

module.exports = { plainExport };
