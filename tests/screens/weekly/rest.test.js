import { launch, screen, see, seeNo, tap } from "../../support/app";
import { rowsOf, seed } from "../../support/data";
import { sqlite } from "../../support/doubles/sqlite";
import { startAsPro } from "../../support/pro";
import { insertRow } from "../../support/seed";
import { on, TWO_WEEKS } from "../../support/weeks";

const LAST_WEEK = "/screens/WeeklySummary?week=2026-12-28";

const setGoalOn = (day) =>
  sqlite.handle
    .prepare(
      `UPDATE settings SET goalName = 'Lisbon', goalMinor = 50000, goalCurrency = 'USD',
         goalSetAt = ?, goalSetOn = ?`,
    )
    .run(new Date(on(day)).toISOString(), `2026-12-${day}`);

const logSpending = () => {
  const categoryId = rowsOf("categories")[0].id;
  for (const [title, date] of [
    ["Groceries", "2027-01-02"],
    ["Petrol", "2027-01-04"],
  ]) {
    insertRow(sqlite.handle, "outsidePurchases", {
      id: title,
      title,
      date,
      categoryId,
      amountMinor: 3000,
      currency: "USD",
    });
  }
  insertRow(sqlite.handle, "budgets", {
    monthKey: "default",
    amountMinor: 20_000,
    currency: "USD",
  });
};

test("the goal moves from the week's start to its end, and weeks before it show none", async () => {
  await seed(
    ...TWO_WEEKS,
    { state: "skipped", decidedAt: on(15) },
    { state: "skipped" },
  );
  setGoalOn(24);
  await launch(LAST_WEEK);
  see("Lisbon: 14% to 47%");
  await tap("Previous week");
  see("Lisbon: 0% to 14%");
  await tap("Previous week");
  seeNo(/Lisbon/);
});

test("what is left to decide and to look back on opens as one list", async () => {
  await seed(
    { state: "ready", title: "Kettle" },
    { state: "ready" },
    { state: "bought", decidedAt: on(10), title: "Old buy" },
  );
  await launch(LAST_WEEK);
  await tap("2 to decide, 1 to look back on");
  see("2 items · $90.00");
  see("Old buy");
  await tap(/^Kettle/);
  expect(screen).toHavePathname("/screens/Decide");
});

test("Pro sees outside purchases and the budget, apart from the tiles", async () => {
  await startAsPro();
  await seed(...TWO_WEEKS);
  logSpending();
  await launch(LAST_WEEK);
  expect(screen.getByTestId("week-bought")).toHaveTextContent("Bought2$82.00");
  see("January 2027: $112 of your $200 budget");
  await tap("1 outside purchase, for $30");
  see("Groceries");
  seeNo("Petrol");
});

test("the free plan sees neither", async () => {
  await seed(...TWO_WEEKS);
  logSpending();
  await launch(LAST_WEEK);
  see("Day by day");
  seeNo(/budget|outside/);
});

test("skips that were bought later have their own list", async () => {
  await seed(...TWO_WEEKS, {
    state: "skipped",
    title: "Boots",
    boughtLaterAt: new Date().toISOString(),
  });
  await launch("/screens/Items?list=boughtLater");
  see("1 item · $45.00");
  see("Boots");
});
