import { fireEvent } from "expo-router/testing-library";
import { changeSettings } from "../../../services/commands/settings";
import {
  choose,
  control,
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../../support/app";
import { seed } from "../../support/data";
import { HOUR, START } from "../../support/time";
import { on, TWO_WEEKS } from "../../support/weeks";

const LAST_WEEK = "/screens/WeeklySummary?week=2026-12-28";
const THIS_WEEK = "/screens/WeeklySummary";

const expectTile = (event, ...lines) =>
  expect(screen.getByTestId(`week-${event}`)).toHaveTextContent(lines.join(""));
const expectStory = (text) =>
  expect(screen.getByTestId("week-story")).toHaveTextContent(text);
const skip = (day, more) => ({
  state: "skipped",
  decidedAt: on(day),
  days: 0.25,
  ...more,
});

test("a finished week gives its counts, its amounts and what they mean", async () => {
  const answer = (regret, day) => ({
    state: "bought",
    decidedAt: on(1),
    regret,
    regretAt: on(day),
  });
  await seed(
    ...TWO_WEEKS,
    skip(35),
    answer("glad", 27),
    answer("glad", 28),
    answer("regret", 34),
  );
  await launch(LAST_WEEK);

  see("Dec 28 – Jan 3");
  expectStory("You let go of 3 things and kept $163. You bought 2, for $82.");
  expect(screen.getByLabelText("$163 kept and $82 spent")).toBeOnTheScreen();
  expectTile("stashed", "Stashed", 4, "$187.00");
  expectTile("skipped", "Skipped", 3, "$163.00");
  expectTile("bought", "Bought", 2, "$82.00");
  see("1 glad · 1 regretted");
  expect(screen.getByTestId("week-running-total")).toHaveTextContent(
    /\$285\.00Kept by Jan 3/,
  );

  see("$70.00 kept · $52.00 spent · 1 skipped · 1 bought");
  seeNo("Sunday");

  await tap("You looked back on 2 buys");
  see("Bought Dec 1, 2026 · Regret");
  see("2 items · $90.00");
  await tap("Back");
  await tap("Running total");
  see("5 items · $285.00");
});

test("parts with nothing true to say are left out", async () => {
  await seed({ stashedAt: on(29), days: 30, score: 50 });
  await launch(LAST_WEEK);
  expectTile("stashed", "Stashed", 1, "$45.00");
  for (const part of [
    /usual week/,
    /pattern/,
    /budget/,
    /looked back/,
    "Running total",
    /\d to decide|due/,
  ]) {
    seeNo(part);
  }
  expect(screen.queryByLabelText(/spent/)).toBeNull();
});

test("other currencies stand apart, and items with no price are counted and flagged", async () => {
  await seed(
    skip(22, { currency: "EUR", priceMinor: 2000 }),
    skip(29),
    skip(29, { currency: "EUR", priceMinor: 1200 }),
    skip(30, { currency: "JPY", priceMinor: 8000, title: "Teapot" }),
    skip(31, { priceMinor: null }),
    skip(31, { priceMinor: 0 }),
  );
  await launch(LAST_WEEK);
  expectTile("skipped", "Skipped5$45.00+ €12.00 + ¥8,000", "1 with no price");
});

test("after a change of currency, the new one leads and the bar keeps the old", async () => {
  await seed(skip(29), skip(30, { priceMinor: null }));
  await changeSettings({ currency: "EUR" });
  await launch(LAST_WEEK);
  expectTile("skipped", "Skipped2€0.00+ $45.00", "1 with no price");
  expect(screen.getByLabelText("$45 kept and $0 spent")).toBeOnTheScreen();
});

test("the bar starts on the currency with most items, or the larger figure, and the user picks", async () => {
  const buy = (day) => skip(day, { state: "bought", priceMinor: 200 });
  const euros = (day) => skip(day, { currency: "EUR", priceMinor: 90_000 });
  await seed(euros(29), buy(30), euros(22), buy(23), buy(24));
  await launch(LAST_WEEK);
  expect(screen.getByLabelText("€900 kept and €0 spent")).toBeOnTheScreen();
  await choose("USD");
  expect(screen.getByLabelText("$0 kept and $2 spent")).toBeOnTheScreen();
  await choose("EUR");

  await tap("Previous week");
  expect(screen.getByLabelText("$0 kept and $4 spent")).toBeOnTheScreen();
});

test("a usual week is the median of up to eight earlier active ones, from three on", async () => {
  // Every other week, from the latest back.
  const counts = [1, 2, 6, 4, 4, 4, 1, 1, 1];
  await seed(
    ...counts.flatMap((count, index) =>
      Array(count).fill(skip(22 - 14 * index)),
    ),
  );
  await launch(LAST_WEEK);
  see("In a usual week you stash 3, skip 3 and buy 0.");
  await relaunch("/screens/WeeklySummary?week=2026-10-12");
  see("In a usual week you stash 1, skip 1 and buy 0.");
  await relaunch("/screens/WeeklySummary?week=2026-09-28");
  seeNo(/usual week/);
});

test("photos open their items, and a busy week's last place opens the rest", async () => {
  await seed(...TWO_WEEKS, ...Array(4).fill(skip(28)));
  await launch(LAST_WEEK);
  await tap("Bought: Desk fan");
  expect(screen).toHavePathname("/screens/ItemDetail");
  await tap("Back");
  expect(screen.getAllByRole("button", { name: /^Skipped: \D/ })).toHaveLength(
    3,
  );
  await tap("+4 more skipped");
  see("7 items · $343.00");
});

test("an empty list says which list it is", async () => {
  await seed(skip(29));
  await launch(LAST_WEEK);
  await tap(/^Bought: 0/);
  see("Nothing bought");
});

test("counts and days open their items, where an edit or a deletion shows at once", async () => {
  await seed(...TWO_WEEKS);
  await launch(LAST_WEEK);

  await tap(/^Stashed: /);
  see("4 items · $187.00");
  seeNo("Trail jacket");
  await tap("Back");

  await tap(/^Skipped: 3/);
  await tap(/^Trail jacket/);
  await tap("Edit");
  await type("Price", "99.99");
  await tap("Save");
  await tap("Back");
  see("3 items · $204.99");
  await tap("Back");
  expectStory(/kept \$204\.99\./);

  await tap(/^Saturday/);
  see("Saturday, Jan 2");
  see("Game controller");
  await tap(/^Desk fan/);
  await tap("Delete");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  await wait();
  seeNo("Desk fan");
  await tap("Back");
  expectTile("bought", "Bought", 1, "$30.00");
});

test("what is next leads into the queue, and a decision and its Undo show at once", async () => {
  await seed(
    { state: "ready", days: 1 },
    { title: "Linen overshirt", stashedAt: START - HOUR },
    { title: "Espresso grinder", days: 5 },
  );
  await launch(THIS_WEEK);
  see("1 item comes due this week");

  await tap("1 to decide");
  await tap("Skip it");
  await tap("Done");
  expectTile("skipped", "Skipped", 1, "$45.00");
  seeNo("1 to decide");

  await tap(/^Undo/);
  expectTile("skipped", "Skipped", 0, "$0.00");
  see("1 to decide");

  await tap("1 item comes due this week");
  expect(control(/^Linen overshirt/)).toBeEnabled();
  seeNo("Espresso grinder");
});

test("what is next shows on the week just ended, and on no earlier one", async () => {
  await seed(...TWO_WEEKS, { state: "ready" });
  await launch(LAST_WEEK);
  see(/^1 to decide/);
  await tap("Previous week");
  seeNo(/to decide/);
});
