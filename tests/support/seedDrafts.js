const { categoryIdsOf, insertRow } = require("./seed");

/** Writes "Draft 1" to "Draft <count>" straight into a database (a better-sqlite3 handle). */
const seedDrafts = (db, count) => {
  const categoryId = categoryIdsOf(db).Other;
  for (let number = 1; number <= count; number++) {
    insertRow(db, "drafts", {
      id: `draft-${number}`,
      title: `Draft ${number}`,
      priceMinor: 2000,
      currency: "USD",
      categoryId,
      cooldownMinutes: 3 * 1440,
    });
  }
};

module.exports = { seedDrafts };
