import { launch, screen } from "../../support/app";
import { seed } from "../../support/data";
import { on } from "../../support/weeks";

const EARLIER = { state: "skipped", decidedAt: on(10) };
const skip = (priceMinor, currency = "USD") => ({
  state: "skipped",
  priceMinor,
  currency,
});
const buy = (...price) => ({ ...skip(...price), state: "bought" });
const stash = (...price) => ({ ...skip(...price), state: "waiting", days: 30 });

const storyOf = async (week, day, items, ...history) => {
  await seed(
    ...history,
    ...items.map((item) => ({
      days: 0.1,
      ...item,
      stashedAt: on(day, 8),
      decidedAt: on(day, 11),
    })),
  );
  await launch(`/screens/WeeklySummary?week=${week}`);
  return screen.getByTestId("week-story");
};

test.each([
  [
    "You let go of 1 thing and kept $229. You bought 2, for $537.",
    [skip(22_900), buy(50_000), buy(3700)],
  ],
  [
    "You let go of 2 things and kept $55.50. You bought nothing from your stash.",
    [skip(5000), skip(550), stash(100)],
  ],
  ["You decided on 1 thing and bought it, for $68.", [buy(6800)]],
  [
    "You decided on 2 things and bought them, for at least $68.",
    [buy(6800), buy(null)],
  ],
  [
    "You stashed 2 things, worth $30, to decide on later.",
    [stash(1000), stash(2000)],
  ],
  ["You stashed 1 thing to decide on later.", [stash(null)]],
  ["You let go of 2 things. You bought 1.", [skip(null), skip(0), buy(null)]],
  [
    "You let go of 2 things and kept at least $45. You bought 2, for at least $2.",
    [skip(4500), skip(null), buy(200), buy(null)],
  ],
  [
    "You let go of 2 things and kept €900 + ¥8,000. You bought 1, for $2.",
    [skip(90_000, "EUR"), skip(8000, "JPY"), buy(200)],
  ],
  ["Nothing was stashed, skipped or bought.", []],
])("a finished week reads: %s", async (story, items) => {
  expect(await storyOf("2026-12-28", 30, items, EARLIER)).toHaveTextContent(
    story,
  );
});

test.each([
  [
    "So far this week, you've let go of 1 thing and kept $45. You've bought 1, for $2.",
    [skip(4500), buy(200)],
  ],
  [
    "So far this week, you've stashed 1 thing, worth $45, to decide on later.",
    [stash(4500)],
  ],
  ["Nothing has been stashed, skipped or bought so far.", []],
])("a week in progress reads: %s", async (story, items) => {
  expect(await storyOf("2027-01-04", 36, items, EARLIER)).toHaveTextContent(
    story,
  );
});

test.each([
  [
    "In your first week, you let go of 1 thing and kept $45. You bought nothing from your stash.",
    "2026-12-28",
    30,
    skip(4500),
  ],
  [
    "So far in your first week, you've decided on 1 thing and bought it, for $2.",
    "2027-01-04",
    36,
    buy(200),
  ],
])("the first week reads: %s", async (story, week, day, item) => {
  expect(await storyOf(week, day, [item])).toHaveTextContent(story);
});
