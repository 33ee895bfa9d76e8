import {
  addItem,
  control,
  launch,
  openTab,
  screen,
  see,
  seeNo,
  tap,
} from "../../support/app";
import { seed } from "../../support/data";
import { sqlite } from "../../support/doubles/sqlite";
import { insertRow } from "../../support/seed";
import { on, TWO_WEEKS } from "../../support/weeks";

const EMPTY = "Decide a few items to see insights";

test("it starts empty, and follows the first decision", async () => {
  await seed();
  await launch("/Progress");
  see(EMPTY);
  seeNo("Weekly summaries");

  await openTab("Stash");
  await addItem("Desk lamp", "45");
  await tap("Not now");
  await tap(/^Desk lamp/);
  await tap("Decide early");
  await tap("Skip it");
  await tap("Done");
  await tap("Back");
  await openTab("Progress");
  see(/^\$45\.00 this month/);
  see("1 stashed · 1 skipped");
  see(EMPTY);
});

test("it shows money kept and the weeks, with quiet runs folded", async () => {
  await seed(...TWO_WEEKS, {
    state: "skipped",
    currency: "EUR",
    decidedAt: on(-5),
    days: 1,
  });
  await launch("/Progress");
  expect(screen.getByTestId("kept-all-time")).toHaveTextContent(
    "$285.00+ €45.00",
  );
  see(/^\$105\.00 this month/);

  see("$163.00 kept");
  see("4 stashed · 3 skipped · 2 bought");
  see("3 quiet weeks");
  await tap("Nov 30 – Dec 20, 2026");
  see("Dec 14 – Dec 20, 2026");
  await tap("Back");
  await tap("See this week's summary");
  see("Jan 4 – Jan 10");
});

test("the list of weeks loads a page at a time, back to the first", async () => {
  await seed(
    ...Array.from({ length: 40 }, (_, weeks) => ({
      state: "skipped",
      decidedAt: on(31 - 7 * weeks),
    })),
  );
  await launch("/Progress");
  for (let page = 0; page < 2; page++) {
    seeNo("Mar 30 – Apr 5, 2026");
    await tap("Show earlier weeks");
  }
  seeNo("Show earlier weeks");
  expect(control("Mar 30 – Apr 5, 2026")).toBeEnabled();
});

test("price bands name their currency, and both edges are in the middle one", async () => {
  const buy = (priceMinor, regret, currency = "USD") => ({
    state: "bought",
    priceMinor,
    regret,
    currency,
  });
  await seed(
    buy(5000, "regret"),
    buy(30_000, "unsure"),
    buy(12_000, "glad"),
    buy(4999, "regret"),
    buy(4999, "regret"),
    buy(null, "regret"),
    buy(30_001, "regret"),
    ...[301, 400, 500].map((yen) => buy(yen, "glad", "JPY")),
  );
  await launch("/Progress");
  const [clothing, ...bands] = screen.getAllByTestId("regret-rate");
  expect(clothing).toHaveTextContent("Clothing50%5 of 10 buys regretted");
  expect(bands).toHaveLength(2);
  expect(bands[0]).toHaveTextContent("$50 to $30033%1 of 3 buys regretted");
  expect(bands[1]).toHaveTextContent("Over ¥3000%0 of 3 buys regretted");
  seeNo(EMPTY);

  await tap(/^\$50 to \$300/);
  see("3 items · $470.00");
  see("1 glad · 1 regretted · 1 not sure");
  await tap("Back");
  await tap(/^Clothing, 50%/);
  see(/^10 items/);
  see("4 glad · 5 regretted · 1 not sure");
});

test("with 100 categories, the highest rates come first and the rest on request", async () => {
  await seed();
  const ids = Array.from({ length: 100 }, (_, index) => `Kind ${index}`);
  for (const id of ids)
    insertRow(sqlite.handle, "categories", { id, name: id, builtIn: 0 });
  await seed(
    ...ids.flatMap((categoryId) =>
      ["glad", "unsure", categoryId === "Kind 77" ? "regret" : "glad"].map(
        (regret) => ({ state: "bought", categoryId, regret, priceMinor: null }),
      ),
    ),
  );
  await launch("/Progress");
  expect(screen.getAllByTestId("regret-rate")).toHaveLength(8);
  expect(screen.getAllByTestId("regret-rate")[0]).toHaveTextContent(
    /^Kind 7733%/,
  );
  await tap("Show all 100");
  expect(screen.getAllByTestId("regret-rate")).toHaveLength(100);
});
