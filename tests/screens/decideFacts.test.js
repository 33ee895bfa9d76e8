import { launch, screen, see, seeNo, tap } from "../support/app";
import { seed } from "../support/data";
import { openDecide, skipped, withGoalAndPay } from "../support/deciding";
import { sqlite } from "../support/doubles/sqlite";
import { startAsPro } from "../support/pro";
import { insertRow } from "../support/seed";
import { DAY, START } from "../support/time";

const expectFacts = (...texts) => {
  const facts = screen.queryAllByTestId("fact");
  expect(facts).toHaveLength(texts.length);
  texts.forEach((text, index) =>
    expect(facts[index]).toHaveTextContent(text, { exact: false }),
  );
};
const buys = (...answers) =>
  answers.map((regret, index) => ({
    title: `Old buy ${index}`,
    state: "bought",
    decidedAt: START - 40 * DAY,
    regret,
  }));
const withBudget = async (amountMinor, currency = "USD") => {
  await seed({ state: "bought", priceMinor: 13500 });
  insertRow(sqlite.handle, "budgets", {
    monthKey: "default",
    amountMinor,
    currency,
  });
};

test("shows the three strongest facts, in order", async () => {
  await startAsPro();
  await withBudget(40000);
  await withGoalAndPay();
  await openDecide(
    { priceMinor: 34900, linkedToId: "first" },
    skipped(39900, 9, { id: "first" }),
    ...buys("regret", "regret", "regret", "glad"),
  );
  expectFacts(
    "Buying puts January $84 over budget",
    "You skipped this on Dec 28, 2026, at $399.00",
    "You regretted 3 of 4 Clothing buys you looked back on",
  );
});

test.each([
  [13499, "Buying takes January to $45.01 over budget", "About 2 hours"],
  [18000, "Buying leaves $0 of the budget for January", "About 2 hours"],
  [90000, "About 2 hours of your work", "Buying leaves $720 of the budget"],
])("a budget of %d ranks by how much it bears", async (budget, ...facts) => {
  await startAsPro();
  await withBudget(budget);
  await withGoalAndPay();
  await openDecide({});
  expectFacts(...facts);
});

test("another currency gets no budget and no hours", async () => {
  await startAsPro();
  await withBudget(100);
  await withGoalAndPay();
  await openDecide({ currency: "EUR" });
  expectFacts();
});

test("the budget is Pro's, and the question and the score show without any fact", async () => {
  await withBudget(100);
  await openDecide({});
  expectFacts();
  see("What will you stop wearing if you buy this?");
  see(/Not scored/);
});

test("the record counts the buys looked back on, and opens only those", async () => {
  await openDecide({}, ...buys("glad", "glad", "unsure", null, null, null));
  await tap("You were glad of 2 of 3 Clothing buys you looked back on");
  see("Old buy 2");
  seeNo("Old buy 3");
});

test("an earlier skip opens that item", async () => {
  await openDecide(
    { linkedToId: "first" },
    skipped(4500, 2, { id: "first", title: "The first pair" }),
  );
  await tap("You skipped this on Jan 4");
  see("The first pair");
});

test("a skip of the same page is named without calling it the same thing", async () => {
  const sourceKey = "shop.example/p?";
  const [{ id }] = await seed(
    { state: "ready", sourceKey },
    skipped(4500, 2, { sourceKey }),
  );
  await launch(`/screens/Decide?id=${id}`);
  expectFacts("You skipped an item with this link on Jan 4");
});
