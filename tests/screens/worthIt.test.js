import { AccessibilityInfo } from "react-native";
import {
  addItem,
  choose,
  comeBackAfter,
  control,
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  tapFast,
  type,
  wait,
} from "../support/app";
import { itemById, rowsOf, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsPro } from "../support/pro";
import { seedBudget, seedPurchases } from "../support/proData";
import { DAY, START } from "../support/time";

const FIFTY = ["Weekly", "Yes", "Yes", "No"];
const answer = async (answers) => {
  for (const label of answers) await choose(label);
};
const score = () => screen.getByTestId("worth-it-score");

const openQuestions = async (brief, ...others) => {
  const [item] = await seed(brief, ...others);
  await launch(`/screens/WorthIt?id=${item.id}`);
  return item;
};

test.each([0, 1, 2, 3])(
  "Not now after %s answers leaves the item saved and not scored",
  async (count) => {
    await seed();
    await launch();
    await addItem("Kettle", "30");
    await answer(FIFTY.slice(0, count));
    see(`${count + 1} of 4`);
    await tap("Not now");
    expect(screen).toHavePathname("/");
    see("Parked until Saturday");
    expect(
      control("Kettle, $30.00, 3 days left, Not scored"),
    ).toBeOnTheScreen();
  },
);

test("a relaunch part-way keeps the item and no partial answers", async () => {
  await seed();
  await launch();
  await addItem("Kettle");
  await answer(["Daily", "No"]);
  await relaunch();
  see("Not scored");
  expect(rowsOf("items")).toMatchObject([
    { title: "Kettle", answers: null, worthItScore: null },
  ]);
});

test("taps 0.45 s apart all count", async () => {
  await openQuestions({});
  for (const label of FIFTY) {
    await tapFast(label, "radio");
    await wait(450);
  }
  expect(score()).toHaveTextContent("50");
});

test("a double tap never answers the next question", async () => {
  await openQuestions({});
  await choose("Weekly");
  await tapFast("Yes", "radio");
  for (let tries = 0; tries < 2; tries++) {
    await wait(120);
    await tapFast("No", "radio");
  }
  await wait();
  ["3 of 4", "Weekly wear · Have something similar"].forEach(see);
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  await tap("Back");
  expect(control("Yes", "radio")).toBeChecked();
});

test("screen-reader focus moves to each question and to the result", async () => {
  await openQuestions({});
  await answer(FIFTY);
  const focused = AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
    ([view]) => view.props.children,
  );
  expect(focused).toEqual([
    "How often would you wear it?",
    "Do you already have something that does the job?",
    "Can you afford it right now?",
    "Would you still want it at full price?",
    "You said you have something that does the job",
  ]);
});

test.each([
  [4500, "USD", "About $0.12"],
  [100, "JPY", "Under ¥1"],
  [12500, "KWD", "About KWD 0.034"],
])(
  "the cost per use of %s %s is on the result, and not among the choices",
  async (priceMinor, currency, cost) => {
    await openQuestions({ priceMinor, currency });
    seeNo(/a use/);
    await answer(["Daily", "No", "Yes", "Yes"]);
    see(`${cost} a use over a year`);
  },
);

test("food is asked about in its own words", async () => {
  await openQuestions({ category: "Food & takeaway" });
  see("How often do you order it?");
  await choose("Weekly");
  see("Is there food at home that would do?");
  await choose("Yes");
  see("Can you afford it right now?");
});

test.each([
  [true, 11600, "$84.00 of January's budget is left"],
  [true, 21000, "January is already $10.00 over budget"],
  [false, 11600, null],
])(
  "with Pro %s and %s spent, the third question says: %s",
  async (pro, amountMinor, line) => {
    if (pro) await startAsPro();
    await seed();
    seedBudget(sqlite.handle, 20000);
    seedPurchases(sqlite.handle, [{ amountMinor, date: "2027-01-02" }]);
    await openQuestions({});
    await answer(["Daily", "No"]);
    if (line) see(line);
    else seeNo(/budget/);
  },
);

test("the second question recalls the last three buys in the category", async () => {
  const buy = (title, daysAgo, more) => ({
    title,
    state: "bought",
    decidedAt: START - daysAgo * DAY,
    ...more,
  });
  await openQuestions(
    {},
    buy("Boots", 1),
    buy("Sandals", 2),
    buy("Slippers", 3),
    buy("Clogs", 4),
    buy("Kettle", 1, { category: "Home" }),
    buy("Loafers", 1, { state: "skipped" }),
  );
  await choose("Daily");
  ["Boots", "Sandals", "Slippers"].forEach(see);
  ["Clogs", "Kettle", "Loafers"].forEach(seeNo);
});

test("tapping an answer on the result changes just that one, and it counts as the first score", async () => {
  const { id } = await openQuestions({});
  await answer(FIFTY);
  await tap("Weekly wear");
  expect(control("Weekly", "radio")).toBeChecked();
  await choose("Daily");
  expect(score()).toHaveTextContent("60");
  seeNo(/when you stashed it|at first|, now daily/);
  expect(itemById(id)).toMatchObject({ worthItScore: 60, firstScore: 60 });
});

test("a change on a later day is a retake, even on a result that was left open", async () => {
  const { id } = await openQuestions({});
  await answer(["Daily", "Yes", "Yes", "No"]);
  await comeBackAfter(DAY);
  await tap("Daily wear");
  await choose("Weekly");
  see("You said daily, now weekly");
  see("60 when you stashed it, 50 now");
  expect(itemById(id)).toMatchObject({
    firstScore: 60,
    firstScoredOn: "2027-01-06",
  });
});

test("two sets with one score still show what changed", async () => {
  await openQuestions({});
  await answer(FIFTY);
  await tap("Done");
  await tap(/^Canvas trainers/);
  await tap("Answer again");
  await answer(["Monthly", "Yes", "Yes", "Yes"]);
  expect(score()).toHaveTextContent("50");
  see("You said weekly, now monthly");
  see("You said only on sale, now even at full price");
  seeNo(/when you stashed it/);
});

test("an unaffordable 80 leads with that, ends on the wait, and is never bare in its row", async () => {
  const { id } = await openQuestions({});
  await answer(["Daily", "No", "No", "Yes"]);
  expect(score()).toHaveTextContent("80");
  expect(screen.getByTestId("worth-it-headline")).toHaveTextContent(
    "You said you can't afford it right now",
  );
  seeNo("40 of 40");
  await tap("How the score adds up");
  ["40 of 40", "25 of 25", "0 of 20", "15 of 15"].forEach(see);

  see("Parked until Saturday");
  expect(
    screen.getByPlaceholderText("A note for Saturday's you"),
  ).toBeOnTheScreen();
  await type("Your note", "The old pair works");
  await tap("Done");
  expect(itemById(id).reflectionNote).toBe("The old pair works");
  expect(control(/Worth-it 80, Can't afford it$/)).toBeOnTheScreen();
  see("Can't afford it");
});

test("the result gives the price in hours of work and as a share of the goal", async () => {
  await seed();
  sqlite.handle.exec(`UPDATE settings SET payMinor = 2200, payCurrency = 'USD',
    goalName = 'Lisbon in May', goalMinor = 120000, goalCurrency = 'USD',
    goalSetAt = '2027-01-01T12:00:00.000Z', goalSetOn = '2027-01-01'`);
  await openQuestions({ priceMinor: 34900 });
  await answer(FIFTY);
  ["About 16 hours of your work", "29% of Lisbon in May"].forEach(see);
});

test.each([
  [1 / 24, /^Parked until 1:00\sPM$/],
  [1, "Parked until tomorrow"],
  [6, "Parked until Tuesday"],
  [7, "Parked until Jan 13"],
])("a wait of %s days reads %s", async (days, line) => {
  await openQuestions({ days });
  await tap("Not now");
  see(line);
});

test("an answer on the item's screen changes alone, and returns there", async () => {
  const [{ id }] = await seed({ score: 50 });
  await launch(`/screens/ItemDetail?id=${id}`);
  await tap("Have something similar");
  await choose("No");
  expect(screen).toHavePathname("/screens/ItemDetail");
  see("You said you only want it on sale");
  see("50 when you stashed it, 75 now");
});

describe("on Decide", () => {
  const openDecide = async (answers) => {
    const { id } = await openQuestions({ state: "ready" });
    await answer(answers);
    await relaunch(`/screens/Decide?id=${id}`);
    return id;
  };

  test("the doubt is asked again in place, and the next one never takes its place", async () => {
    const id = await openDecide(["Daily", "Yes", "No", "Yes"]);
    ["Can you afford it now?", "You said no.", "Worth-it score 55"].forEach(
      see,
    );
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
    await choose("Yes");
    [
      "Can you afford it now?",
      "Worth-it score 75",
      "You said you couldn't afford it, now you can",
      "You said you have something that does the job",
    ].forEach(see);
    expect(itemById(id)).toMatchObject({ worthItScore: 75, firstScore: 55 });
  });

  test("with no doubt nothing is asked", async () => {
    await openDecide(["Daily", "No", "Yes", "Yes"]);
    see("Your answers raise no doubts");
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("a failed answer says so and marks nothing", async () => {
    await openDecide(["Daily", "No", "No", "Yes"]);
    sqlite.failOn = /SET answers/;
    await choose("Yes");
    see(/Couldn't save that/);
    expect(takeReports()).toHaveLength(1);
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });
});

test.each(["Decide", "ItemDetail"])(
  "answering again from %s shows the first score of an item with no first answers, and returns there",
  async (route) => {
    const [{ id }] = await seed({
      state: "ready",
      score: 65,
      firstAnswers: null,
    });
    await launch(`/screens/${route}?id=${id}`);

    await tap("Answer again");
    await answer(["Rarely", "Yes", "No"]);
    await tap("Not now");
    see(/^Worth-it score 65/);

    await tap("Answer again");
    await answer(FIFTY);
    see("65 when you stashed it, 50 now");
    await tap("Done");
    expect(screen).toHavePathname(`/screens/${route}`);
    see("65 when you stashed it, 50 now");
  },
);

test.each(["Decide", "ItemDetail"])(
  "%s invites the questions for an unscored item",
  async (route) => {
    const [{ id }] = await seed({ state: "ready" });
    await launch(`/screens/${route}?id=${id}`);
    await tap("Answer 4 questions");
    await answer(FIFTY);
    await tap("Done");
    await tap("Answer again");
    await answer(["Daily", "Yes", "Yes", "No"]);
    see("50 at first, 60 now");
  },
);

test("answers are frozen after a decision", async () => {
  const { id } = await openQuestions({ state: "bought", score: 50 });
  expect(score()).toHaveTextContent("50");
  expect(screen.queryByRole("button", { name: "Weekly wear" })).toBeNull();
  await relaunch(`/screens/ItemDetail?id=${id}`);
  see("Worth-it score 50 of 100");
  seeNo("Answer again");
});

const RECORD = /similarly scored buys you looked back on$/;

test.each([
  [["glad", "regret"], FIFTY, null],
  [["glad", "regret", "unsure"], FIFTY, /^You regretted 1 of 3 /],
  [["glad", "glad", "glad"], FIFTY, null],
  [
    ["glad", "glad", "regret"],
    ["Daily", "No", "Yes", "Yes"],
    /^You were glad of 2 of 3 /,
  ],
])(
  "with regret answers %j in the band, %j gets the record %s",
  async (regrets, answers, line) => {
    const [inBand, outside] = answers === FIFTY ? [65, 75] : [75, 65];
    await openQuestions(
      {},
      ...regrets.map((regret) => ({ state: "bought", score: inBand, regret })),
      { state: "bought", score: outside, regret: "regret" },
    );
    await answer(answers);
    if (line) expect(screen.getByText(RECORD)).toHaveTextContent(line);
    else seeNo(RECORD);
  },
);

test("a failed save keeps the answers for another try", async () => {
  await openQuestions({});
  sqlite.failOn = /SET answers/;
  await answer(FIFTY);
  see(/Couldn't save that/);
  expect(takeReports()).toHaveLength(1);
  sqlite.failOn = null;
  await choose("No");
  expect(score()).toHaveTextContent("50");
});
