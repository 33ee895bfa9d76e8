import { fireEvent } from "expo-router/testing-library";
import { Share } from "react-native";
import { changeSettings } from "../../../services/commands/settings";
import {
  control,
  launch,
  openTab,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../../support/app";
import { seed, takeReports } from "../../support/data";
import { HOUR, START } from "../../support/time";
import { on, TWO_WEEKS } from "../../support/weeks";

const LAST_WEEK = "/screens/WeeklySummary?week=2026-12-28";
const THIS_WEEK = "/screens/WeeklySummary";

const expectTile = (event, ...lines) =>
  expect(screen.getByTestId(`week-${event}`)).toHaveTextContent(lines.join(""));
const expectKept = (text) =>
  expect(screen.getByTestId("week-kept")).toHaveTextContent(text);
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
  expectKept("$163.00");
  see("$41.00 more than the week before");
  expectTile("stashed", "Stashed", 4, "$187.00", "1 fewer");
  expectTile("skipped", "Skipped", 3, "$163.00", "1 more");
  expectTile("bought", "Bought", 2, "$82.00", "the same");
  expect(control("Biggest skip: Game controller, $70.00")).toBeEnabled();
  expect(control("Skipped, 38, 2 scored items")).toBeEnabled();
  expect(control("Bought, 70, 2 scored items")).toBeEnabled();
  see("1 glad · 1 regretted");
  expect(screen.getByTestId("week-running-total")).toHaveTextContent(
    /\$285\.00Kept by Jan 3/,
  );

  const saturday = "$70.00 kept · $52.00 spent · 1 skipped · 1 bought";
  expect(control(`Saturday: ${saturday}`)).toBeEnabled();
  expect(screen.getByLabelText("Sunday: Nothing")).toBeOnTheScreen();
  await tap("Show as a list");
  see(saturday);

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
    /week before/,
    "Biggest skip",
    "Average worth-it score",
    /looked back/,
    "Running total",
    /ready|due/,
    "Spent",
  ]) {
    seeNo(part);
  }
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
  expectKept("$45.00+ €12.00 + ¥8,000");
  see(
    "$45.00 more and €8.00 less and ¥8,000 more than the week before · 1 with no price",
  );
  expectTile(
    "skipped",
    "Skipped5$45.00+ €12.00 + ¥8,000",
    "4 more",
    "1 with no price",
  );
  see("Has items with no price, or not in USD.");
  expect(control("Biggest skip in JPY: Teapot, ¥8,000")).toBeEnabled();
});

test("after a change of currency, the new one leads and the bars keep the old", async () => {
  await seed(skip(29), skip(30, { priceMinor: null }));
  await changeSettings({ currency: "EUR" });
  await launch(LAST_WEEK);
  expectKept("€0.00+ $45.00");
  see("Has items with no price, or not in USD.");
});

test("the current week is compared with the same days of the week before", async () => {
  await seed(...TWO_WEEKS, skip(36, { priceMinor: 6000 }));
  await launch(THIS_WEEK);
  see("This week so far");
  see("$2.00 more than by Wednesday last week");
  expectTile("skipped", "Skipped", 1, "$60.00", "the same");
});

test("counts and days open their items, where an edit or a deletion shows at once", async () => {
  await seed(...TWO_WEEKS);
  await launch(LAST_WEEK);

  await tap(/^Stashed: /);
  see("4 items · $187.00");
  seeNo("Trail jacket");
  await tap("Back");

  await tap(/^Skipped: /);
  await tap(/^Trail jacket/);
  await tap("Edit");
  await type("Price", "99.99");
  await tap("Save");
  await tap("Back");
  see("3 items · $204.99");
  await tap("Back");
  expectKept("$204.99");

  await tap(/^Saturday/);
  see("Saturday, Jan 2");
  see("Game controller");
  await tap(/^Desk fan/);
  await tap("Delete");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  await wait();
  seeNo("Desk fan");
  await tap("Back");
  expectTile("bought", "Bought", 1, "$30.00", "1 fewer");

  await tap(/^Biggest skip: Trail jacket/);
  expect(screen).toHavePathname("/screens/ItemDetail");
});

test("what is next leads into the queue, and a decision and its Undo show at once", async () => {
  await seed(
    { state: "ready", days: 1 },
    { title: "Linen overshirt", stashedAt: START - HOUR },
    { title: "Espresso grinder", days: 5 },
  );
  await launch(THIS_WEEK);
  see("1 item comes due this week");
  see("Linen overshirt");
  seeNo("Espresso grinder");

  await tap("1 item is ready");
  await tap("Skip it");
  await tap("Done");
  expectKept("$45.00");
  seeNo("1 item is ready");

  await tap(/^Undo/);
  expectKept("$0.00");
  see("1 item is ready");

  await tap("1 item comes due this week");
  expect(control(/^Linen overshirt/)).toBeEnabled();
});

test("what is next shows on the week just ended, and on no earlier one", async () => {
  await seed(...TWO_WEEKS, { state: "ready" });
  await launch(LAST_WEEK);
  see("1 item is ready");
  await tap("Previous week");
  seeNo("1 item is ready");
});

test("a week is shared as text with no item's name, and a failure is shown", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValueOnce({});
  await seed(...TWO_WEEKS, skip(34, { priceMinor: null }));
  await launch();
  await openTab("Progress");
  await tap("Dec 28 – Jan 3");
  await tap("Share this week");
  expect(share).toHaveBeenCalledWith({
    message: [
      "My week on Cooldown, Dec 28 – Jan 3",
      "Money kept: $163.00",
      "Stashed: 5 items · $187.00 · 1 with no price",
      "Skipped: 4 items · $163.00 · 1 with no price",
      "Bought: 2 items · $82.00",
    ].join("\n"),
  });

  share.mockRejectedValueOnce(new Error("No activity"));
  await tap("Share this week");
  see("Couldn't share the summary. Try again.");
  expect(takeReports()).toEqual(["No activity"]);
});
