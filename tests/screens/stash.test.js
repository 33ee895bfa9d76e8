import range from "lodash/range";
import {
  addItem,
  choose,
  comeBackAfter,
  control,
  launch,
  openTab,
  pickFromMenu,
  screen,
  see,
  seeNo,
  tap,
  tapFast,
  type,
  wait,
} from "../support/app";
import { rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsPro } from "../support/pro";
import { seedLists } from "../support/proData";
import { seedDrafts } from "../support/seedDrafts";
import { DAY, HOUR, MINUTE, START } from "../support/time";

const PROMPT = { state: "bought", decidedAt: START - 15 * DAY };
const isOn = (tab) => expect(control(tab, "tab")).toBeSelected();
const rows = () => screen.queryAllByRole("button", { name: /, Not scored$/ });

describe("opens on what needs the user", () => {
  test.each([
    [[], "Waiting"],
    [[{}, { state: "ready" }], "Ready to decide"],
    [[PROMPT], "Ready to decide"],
    [[PROMPT, {}], "Waiting"],
  ])("with %j, on %s", async (items, tab) => {
    await seed(...items);
    await launch();
    isOn(tab);
    seeNo("Nothing is waiting");
  });

  test("also on coming back, but not after a quick look elsewhere", async () => {
    await seed({ days: 1 }, { state: "ready" });
    await launch();
    await openTab("History");
    await comeBackAfter(MINUTE);
    isOn("History");
    await comeBackAfter(DAY);
    isOn("Ready to decide");
  });

  test("and when the last wait ends in front of them", async () => {
    await seed({ days: 1 / 24 });
    await launch();
    await openTab("Waiting");
    await wait(HOUR);
    isOn("Ready to decide");
  });
});

test("regret prompts are counted above the list, and the count leads to them past any number of ready items", async () => {
  await seed(...Array(40).fill({ state: "ready" }), PROMPT, PROMPT);
  await launch();
  seeNo("Glad you bought it?");
  await tap("2 buys to look back on");
  see("Glad you bought it?");
});

describe("a new item is shown", () => {
  test.each(["History", "Ready to decide"])(
    "when added from %s",
    async (tab) => {
      await seed({ state: "ready" }, { state: "skipped" });
      await launch();
      await openTab(tab);
      await addItem("Kettle");
      await tap("Not now");
      isOn("Waiting");
      see("Kettle");
    },
  );

  test("ahead of a page of sooner ones, until the tab changes", async () => {
    await startAsPro();
    await seed(...Array(40).fill({ days: 1 }));
    await launch();
    await addItem("Kettle");
    await tap("Not now");
    expect(rows()[0]).toHaveAccessibleName(/^Kettle/);
    await openTab("History");
    await openTab("Waiting");
    seeNo("Kettle");
  });

  test.each([
    ["Gadgets", null],
    ["All lists", "Snacks"],
  ])(
    "under %s, when Add took the viewed list and %s was chosen instead",
    async (filter, other) => {
      await startAsPro();
      await seed();
      seedLists(sqlite.handle, { Snacks: 30, Gadgets: 14 * 1440 });
      await launch();
      await choose("Gadgets");
      await tap("Add");
      expect(control("Gadgets", "radio")).toBeChecked();
      if (other) await choose(other);
      await type("Name", "Drone");
      await tap("Save");
      await tap("Not now");
      see("Drone");
      expect(control(filter, "radio")).toBeChecked();
    },
  );
});

test("17 lists take one chip", async () => {
  await startAsPro();
  await seed();
  seedLists(
    sqlite.handle,
    Object.fromEntries(range(16).map((n) => [`List ${n}`, 1440])),
  );
  await seed({ title: "Lamp" }, { title: "Drone", listId: "List 15" });
  await launch();
  seeNo(/^List \d/);
  await tap("All lists");
  await pickFromMenu("List 15");
  see("Drone");
  seeNo("Lamp");
});

test("20 currencies show three beside the total, and the rest on request", async () => {
  const currencies =
    "EUR GBP JPY CHF SEK NOK DKK PLN CZK HUF CAD AUD NZD SGD HKD INR BRL MXN ZAR KRW".split(
      " ",
    );
  await seed(...currencies.map((currency) => ({ state: "skipped", currency })));
  await launch();
  const amounts = () =>
    screen.getByText(/^\+ .*\+/).props.children.split("+").length - 1;
  expect(amounts()).toBe(3);
  await tap("+ 17 more currencies");
  expect(amounts()).toBe(20);
});

describe("drafts", () => {
  const open = async (active, drafts) => {
    await seed(...Array(active).fill({}));
    seedDrafts(sqlite.handle, drafts);
    await launch();
  };

  test("200 are one count on Stash, and each can be discarded from their own screen", async () => {
    await open(5, 200);
    seeNo(/^Draft \d/);
    await tap("200 drafts");
    seeNo("Start wait");
    expect(screen.getAllByText(/^Draft \d/).length).toBeLessThan(40);
    await tap("Discard draft: Draft 2");
    await tap("Discard");
    await tap("Back");
    see("199 drafts");
  });

  test("with a slot free, one tap starts the oldest, and a double tap no second", async () => {
    await open(3, 2);
    await tapFast("Start wait: Draft 1");
    await tapFast("Start wait: Draft 2");
    await wait();
    expect(rows()[0]).toHaveAccessibleName(/^Draft 1, \$20.00, 3 days left/);
    expect(rowsOf("drafts")).toMatchObject([{ title: "Draft 2" }]);
  });
});
