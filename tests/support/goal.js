const moment = require("moment");

/** Writes a goal set at `setAt` and hourly pay into a better-sqlite3 handle. */
const seedGoal = (db, setAt, overrides) => {
  const settings = {
    goalName: "Lisbon in May",
    goalMinor: 120_000,
    goalCurrency: "USD",
    goalSetAt: new Date(setAt).toISOString(),
    goalSetOn: moment(setAt).format("YYYY-MM-DD"),
    payMinor: 2200,
    payCurrency: "USD",
    ...overrides,
  };
  const columns = Object.keys(settings).map((key) => `${key} = @${key}`);
  db.prepare(`UPDATE settings SET ${columns}`).run(settings);
};

module.exports = { seedGoal };
