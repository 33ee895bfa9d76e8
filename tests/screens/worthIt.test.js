import { AccessibilityInfo } from "react-native";
import {
  addItem,
  choose,
  control,
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  tapFast,
  wait,
} from "../support/app";
import { itemById, rowsOf, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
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

test("a double tap never answers the next question", async () => {
  await openQuestions({});
  await choose("Weekly");
  await tapFast("Yes", "radio");
  expect(control("Yes", "radio")).toBeChecked();
  for (let tries = 0; tries < 3; tries++) {
    await wait(100);
    await tapFast("No", "radio");
  }
  await wait();
  see("3 of 4");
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
    "How often would you use it?",
    "Do you already have something that does the job?",
    "Can you afford it right now?",
    "Would you still want it at full price?",
    "Could go either way",
  ]);
});

test.each([
  [4500, "USD", ["About $0.12", "About $0.87", "About $3.75"]],
  [100, "JPY", ["Under ¥1", "About ¥2", "About ¥8"]],
  [12500, "KWD", ["About KWD 0.034", "About KWD 0.240", "About KWD 1.042"]],
  [null, "USD", []],
])(
  "usage choices show the cost per use of %s %s",
  async (priceMinor, currency, lines) => {
    await openQuestions({ priceMinor, currency });
    expect(screen.queryAllByText(/a use over a year/)).toHaveLength(
      lines.length,
    );
    for (const line of lines) see(`${line} a use over a year`);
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
  await tap("How often: Weekly, 30 of 40");
  expect(control("Weekly", "radio")).toBeChecked();
  await choose("Daily");
  expect(score()).toHaveTextContent("60");
  seeNo(/when you stashed it/);
  expect(itemById(id)).toMatchObject({ worthItScore: 60, firstScore: 60 });
});

test("a score of 80 says plainly that the item is not affordable", async () => {
  await openQuestions({});
  await answer(["Daily", "No", "No", "Yes"]);
  expect(score()).toHaveTextContent("80");
  see("Whatever the score, you said you can't afford it right now.");
});

test.each(["Decide", "ItemDetail"])(
  "answering again from %s shows what the wait changed, and returns there",
  async (route) => {
    const [{ id }] = await seed({ state: "ready", score: 65 });
    await launch(`/screens/${route}?id=${id}`);

    await tap("Answer again");
    await answer(["Rarely", "Yes", "No"]);
    await tap("Not now");
    see("Worth-it score 65");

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
  expect(screen.queryByRole("button", { name: /How often/ })).toBeNull();
  await relaunch(`/screens/ItemDetail?id=${id}`);
  see("Worth-it score 50");
  seeNo("Answer again");
});

test.each([
  [["glad", "regret"], null],
  [["glad", "regret", "unsure"], "Glad of 1 of 3 buys you scored 40 to 69."],
])(
  "with regret answers %j in the band, the record reads %s",
  async (regrets, line) => {
    const buys = regrets.map((regret) => ({
      state: "bought",
      score: 65,
      regret,
    }));
    await openQuestions({}, ...buys, {
      state: "bought",
      score: 75,
      regret: "glad",
    });
    await answer(FIFTY);
    expect(screen.queryByText(/^Glad of/)?.props.children ?? null).toBe(line);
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
