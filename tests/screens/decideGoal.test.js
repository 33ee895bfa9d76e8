import {
  choose,
  launch,
  openTab,
  screen,
  see,
  seeNo,
  tap,
  type,
} from "../support/app";
import { rowsOf, seed, takeReports } from "../support/data";
import { openDecide, skipped, withGoalAndPay } from "../support/deciding";
import { sqlite } from "../support/doubles/sqlite";

const goalReads = (label) =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
const settings = () => rowsOf("settings")[0];

test("Skip moves the goal by the skips since it was set, and Undo moves it back", async () => {
  await withGoalAndPay();
  await openDecide(
    { priceMinor: 34900 },
    skipped(59900, 5),
    skipped(99485, 30),
    skipped(7000, 3, { currency: "EUR" }),
  );
  await tap("Skip it");
  see("About 16 hours of your work");
  goalReads("Lisbon in May: from 50% to 79%");
  see("$948 of $1,200 kept since you set it");
  seeNo(/Set a goal/);

  await tap("Undo");
  await tap("Close");
  goalReads("Lisbon in May: 50%");
});

test("a skip in another currency shows no hours and leaves the goal", async () => {
  await withGoalAndPay();
  await openDecide({ currency: "EUR" });
  await tap("Skip it");
  seeNo(/of your work/);
  goalReads("Lisbon in May: 0%");
});

test("a reached goal says so, and a new one starts at zero", async () => {
  await withGoalAndPay({ goalMinor: 4500 });
  await openDecide({});
  await tap("Skip it");
  see("Goal reached");
  await tap("Set a new goal");
  await type("Goal name", "A bike");
  await type("Amount", "600");
  await tap("Save");
  goalReads("A bike: 0%");
  seeNo("Goal reached");
});

test("a skip's quiet link leads to Settings, where both are set", async () => {
  await openDecide({});
  await tap("Skip it");
  await tap("Set a goal or hourly pay");
  expect(screen).toHavePathname("/Settings");

  await tap("Set a goal");
  await type("Goal name", "  A  bike ");
  await type("Amount", "600");
  await tap("Save");
  see("$0 of $600 kept since you set it");
  await tap("Hourly pay");
  await type("Pay for one hour", "21.50");
  await tap("Save");
  expect(settings()).toMatchObject({ goalName: "A bike", payMinor: 2150 });
  await openTab("Stash");
  goalReads("A bike: 0%");
});

test("editing keeps the goal's start, also in another currency, and both can be removed", async () => {
  await withGoalAndPay();
  await seed(skipped(30000, 5), skipped(7000, 3, { currency: "EUR" }));
  await launch("/Settings");
  await tap("Edit goal");
  await type("Amount", "900");
  await tap("Save");
  see("$300 of $900 kept since you set it");
  await tap("Edit goal");
  await tap("Currency: USD");
  await type("Search currencies", "euro");
  await choose("EUR");
  await tap("Save");
  see("€70 of €900 kept since you set it");

  await tap("Edit goal");
  await tap("Remove goal");
  await tap("Hourly pay");
  await tap("Remove hourly pay");
  expect(settings()).toMatchObject({ goalSetAt: null, payMinor: null });
});

test.each([
  ["Set a goal", "Amount"],
  ["Hourly pay", "Pay for one hour"],
])("%s refuses what is no amount, at its field", async (row, field) => {
  await seed();
  await launch("/Settings");
  await tap(row);
  if (field === "Amount") await type("Goal name", "A bike");
  for (const [text, message] of [
    ["", /above zero/],
    ["0", /above zero/],
    ["-5", /negative/],
    ["lots", /such as 45\.50/],
  ]) {
    await type(field, text);
    await tap("Save");
    see(message);
  }
  expect(settings()).toMatchObject({ goalMinor: null, payMinor: null });
});

test("a failed write says so and keeps what was typed", async () => {
  await seed();
  await launch("/Settings");
  await tap("Hourly pay");
  await type("Pay for one hour", "20");
  sqlite.handle.exec(`CREATE TEMP TRIGGER full BEFORE UPDATE ON settings
    BEGIN SELECT raise(ABORT, 'disk full'); END`);
  await tap("Save");
  see(/Couldn't save that/);
  expect(takeReports()).toHaveLength(1);
  expect(settings().payMinor).toBeNull();

  sqlite.handle.exec("DROP TRIGGER full");
  await tap("Save");
  expect(settings().payMinor).toBe(2000);
});
