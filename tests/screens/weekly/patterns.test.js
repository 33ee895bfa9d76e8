import { launch, screen, see, seeNo, tap, within } from "../../support/app";
import { seed } from "../../support/data";
import { buys, on, REGRETTED_CLOTHES } from "../../support/weeks";

const LAST_WEEK = "/screens/WeeklySummary?week=2026-12-28";
const CLOTHING = "You regretted 6 of 7 Clothing buys, and 1 of 10 others.";

test("a summary shows the pattern that is new by its end, with its buys a tap away", async () => {
  await seed(...REGRETTED_CLOTHES, ...buys(1, "regret", { regretAt: on(35) }));
  await launch(LAST_WEEK);
  see("A new pattern");
  see(CLOTHING);
  see(/suggests a longer wait/);

  await tap("See them");
  see("7 items · $315.00");
  see("1 glad · 6 regretted");
  await tap("Back");

  await tap("Previous week");
  see("You were glad of all 4 Hobbies buys you looked back on.");
  seeNo(/suggests a longer wait/);
  await tap("Next week");
  await tap("Next week");
  see("A pattern");
  see("You regretted 7 of 8 Clothing buys, and 1 of 10 others.");
});

test("a past summary promises no longer wait once its pattern has faded", async () => {
  await seed(...REGRETTED_CLOTHES, ...buys(9, "glad", { regretAt: on(35) }));
  await launch(LAST_WEEK);
  see(CLOTHING);
  seeNo(/suggests a longer wait/);
});

test("Progress lists all that hold, and each opens what it counts", async () => {
  const late = {
    state: "skipped",
    stashedMinute: 23 * 60,
    category: "Electronics",
    sourceUrl: "https://www.shop.example/a",
  };
  await seed(...REGRETTED_CLOTHES, ...Array(30).fill(late));
  await launch("/Progress");
  expect(
    within(screen.getByTestId("patterns"))
      .getAllByRole("button")
      .map(({ props }) => props.accessibilityLabel.replaceAll("\u202f", " ")),
  ).toEqual([
    "40 of 47 things tempted you between 10 PM and 4 AM.",
    CLOTHING,
    "You were glad of all 4 Hobbies buys you looked back on.",
    "30 of 47 things you stashed came from shop.example.",
    "You let go of 30 of 47 things you decided on.",
  ]);
  seeNo(/latest 100/);
  await tap(/^40 of 47/);
  see("40 items · $1,800.00");
});

test("a comparison by a worth-it answer leaves out the buys with no answers", async () => {
  await seed(
    ...buys(7, "regret", { score: 50 }),
    ...buys(1, "glad", { score: 50 }),
    ...buys(9, "glad", { score: 75 }),
    ...buys(5, "unsure"),
  );
  await launch("/Progress");
  see(
    "You regretted 7 of 8 buys when you had something similar, and none of 9 others.",
  );
});

test("a long history says that only the latest items count", async () => {
  await seed(...Array(100).fill({ state: "skipped" }), ...buys(20, null));
  await launch("/Progress");
  see("You let go of 100 of 100 things you decided on.");
  see("Patterns count your latest 100 stashes, decisions and answers.");
});
