// Writes Pro's records straight into a database (a better-sqlite3 handle), for tests and benchmarks.
const { randomUUID } = require("node:crypto");
const { categoryIdsOf, insertRow } = require("./seed");

/** `waits` gives each new list's wait in minutes by its name, which is also its id. */
const seedLists = (db, waits) =>
  Object.entries(waits).forEach(([name, cooldownMinutes], index) =>
    insertRow(db, "lists", {
      id: name,
      name,
      cooldownMinutes,
      sortIndex: index + 1,
      isDefault: 0,
    }),
  );

/** Each purchase needs a `date`, and `category` is a name. */
const seedPurchases = (db, purchases) => {
  const categoryIds = categoryIdsOf(db);
  for (const { category = "Other", ...given } of purchases) {
    insertRow(db, "outsidePurchases", {
      id: randomUUID(),
      title: "Groceries",
      amountMinor: 2000,
      currency: "USD",
      categoryId: categoryIds[category],
      ...given,
    });
  }
};

const seedBudget = (db, amountMinor, monthKey = "default") =>
  insertRow(db, "budgets", { monthKey, amountMinor, currency: "USD" });

module.exports = { seedBudget, seedLists, seedPurchases };
