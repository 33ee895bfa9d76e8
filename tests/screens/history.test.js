import { fireEvent } from "@testing-library/react-native";
import Notifier from "../../services/notifier";
import {
  choose,
  comeBackAfter,
  control,
  launch,
  openTab,
  relaunch,
  screen,
  see,
  seeNo,
  settle,
  type,
} from "../support/app";
import { itemById, seed } from "../support/data";
import { makeHistory } from "../support/seed";
import { DAY, MINUTE, START } from "../support/time";

const listed = () =>
  screen
    .queryAllByRole("button", { name: /, (Skipped|Bought) / })
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);

describe("History", () => {
  const openHistory = async () => {
    await seed(
      {
        title: "Café table",
        state: "bought",
        decidedAt: START - 20 * DAY,
        regret: "glad",
        score: 75,
      },
      { title: "100% wool scarf", state: "skipped", priceMinor: null },
      {
        title: "Table lamp",
        state: "skipped",
        decidedAt: START - 2 * DAY,
        currency: "EUR",
      },
    );
    await launch();
    await openTab("History");
  };

  test("groups by month, with each outcome, regret answer and score", async () => {
    await openHistory();
    expect(listed()).toEqual(["100% wool scarf", "Table lamp", "Café table"]);
    [
      "January 2027",
      "December 2026",
      "Bought Dec 17, 2026 · Glad",
      "Skipped Jan 5",
      "Worth-it 75",
    ].forEach(see);
    expect(screen.getByTestId("money-kept")).toHaveTextContent("$0.00+ €45.00");
    see("from 2 things you skipped · 1 with no price");
  });

  test("searches by name as people type it, and filters by outcome", async () => {
    await openHistory();
    for (const [search, names] of [
      [" TABLE cafe ", ["Café table"]],
      ["%", ["100% wool scarf"]],
      ["_' OR 1", []],
      ["table", ["Table lamp", "Café table"]],
    ]) {
      await type("Search by name", search);
      expect(listed()).toEqual(names);
    }
    await choose("Bought");
    expect(listed()).toEqual(["Café table"]);
    await type("Search by name", "lamp");
    see("No matches");
  });

  test("loads a page at a time", async () => {
    await seed(...makeHistory(100, START, 5));
    await launch();
    await openTab("History");
    const list = () => screen.UNSAFE_getAllByProps({ testID: "stash-list" })[0];
    const loaded = () =>
      list()
        .props.rows.filter(({ title }) => title)
        .map(({ title }) => Number(title.match(/\d+/)));
    expect(loaded()).toHaveLength(30);

    for (let page = 0; page < 4; page++) {
      fireEvent(screen.getByTestId("stash-list"), "endReached");
      await settle();
    }
    expect(loaded()).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 1),
    );
  });
});

test("the regret prompt comes 14 days after a buy, takes no slot, stays until answered and can be corrected", async () => {
  const [{ id }] = await seed({ state: "bought", decidedAt: START });
  await launch();
  await openTab("Ready to decide");
  await comeBackAfter(14 * DAY - MINUTE);
  seeNo("Glad you bought it?");
  await comeBackAfter(MINUTE);
  see("Glad you bought it?");
  see("0 / 5");
  expect(Notifier.badge).toBe(0);

  await comeBackAfter(-5 * DAY);
  await choose("Regret");
  seeNo("Glad you bought it?");

  await relaunch(`/screens/ItemDetail?id=${id}`);
  expect(control("Regret", "radio")).toBeChecked();
  await comeBackAfter(30 * DAY);
  await choose("Not sure");
  expect(itemById(id)).toMatchObject({
    regret: "unsure",
    regretOn: "2027-01-15",
  });
});
