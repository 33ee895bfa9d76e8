import Notifier from "../../services/notifier";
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
  type,
  wait,
} from "../support/app";
import { itemById, rowsOf, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { DAY, START } from "../support/time";
import { fireEvent } from "@testing-library/react-native";

const openAdd = async (...items) => {
  await seed(...items);
  await launch();
  await tap("Add");
};

const openEdit = async (brief) => {
  const [item] = await seed(brief);
  await launch(`/screens/ItemDetail?id=${item.id}`);
  await tap("Edit");
  return item;
};

test("stashes every field, with the due time shown first and a reminder set", async () => {
  await openAdd();
  await type("Name", "  Espresso\n grinder'); DROP TABLE items; -- ");
  await type("Price", "1.299,5");
  await tap("Currency: USD");
  await choose("EUR");
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("1.299,5");
  await choose("Home");
  expect(control("Wait 14 days")).toHaveTextContent(/Bigger buys/);
  expect(control("3 days", "radio")).toBeChecked();
  await choose("Custom");
  await type("Number of days", "20");
  see(/^Ready on Jan 26 at 12:00.PM\.$/);
  seeNo(/Bigger buys/);
  await tap("Save");

  const [item] = rowsOf("items");
  expect(item).toMatchObject({
    title: "Espresso grinder'); DROP TABLE items; --",
    searchText: expect.stringMatching(/^espresso grinder/),
    priceMinor: 129950,
    currency: "EUR",
    categoryId: rowsOf("categories").find(({ name }) => name === "Home").id,
    state: "waiting",
    reflectionQuestion: expect.stringMatching(/\?$/),
  });
  expect(Date.parse(item.dueAt) - Date.parse(item.stashedAt)).toBe(20 * DAY);
  expect(await Notifier.pending()).toContainEqual(
    expect.objectContaining({
      id: item.id,
      dueAt: item.dueAt,
      body: expect.stringContaining("€1,299.50"),
    }),
  );
});

test("each bad field gets its own message, and what was typed stays", async () => {
  await openAdd();
  await tap("Save");
  see("Enter a name.");

  await type("Link", "javascript:alert(1)");
  await type("Name", "x".repeat(121));
  await type("Price", "€45");
  await choose("Custom");
  await type("Number of days", "366");
  await tap("Save");
  see(/Enter a web link/);
  see("Use 120 characters or fewer. This has 121.");
  see(/That is another currency/);
  see("Enter a whole number of days from 1 to 365.");
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("€45");
  expect(rowsOf("items")).toEqual([]);
});

test("a name may be 120 emoji, zero is a price and blank is none", async () => {
  await seed();
  await launch();
  for (const [name, price] of [
    ["🎧".repeat(120), "0"],
    ["Mystery", " "],
  ]) {
    await addItem(name, price);
    await tap("Not now");
  }
  expect(rowsOf("items").map(({ priceMinor }) => priceMinor)).toEqual([
    0,
    null,
  ]);
  see("$0.00");
  see("No price");
});

test("a double tap on Save makes one item and stays on the questions", async () => {
  await openAdd();
  await type("Name", "Kettle");
  const save = control("Save");
  fireEvent.press(save);
  fireEvent.press(save);
  await wait(100);
  await tapFast("Not now");
  await wait();
  expect(rowsOf("items")).toHaveLength(1);
  see("How often would you use it?");
});

test("a failed write says so, changes nothing and can be tried again", async () => {
  await openAdd();
  await type("Name", "Kettle");
  sqlite.failOn = /^UPDATE undos/;
  await tap("Save");
  see(/Couldn't save that/);
  expect(rowsOf("items")).toEqual([]);
  expect(takeReports()).toEqual(["database or disk is full"]);

  sqlite.failOn = null;
  await tap("Save");
  expect(rowsOf("items")).toMatchObject([{ title: "Kettle" }]);
});

test("leaving with typed text asks first", async () => {
  await openAdd();
  await type("Name", "Kettle");
  await tap("Close");
  await tap("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kettle");
  await tap("Close");
  await tap("Discard");
  expect(screen).toHavePathname("/");
});

test.each([
  ["waiting", "Already in your stash"],
  ["skipped", "You skipped this before"],
])(
  "the link of a %s item is pointed out before it is saved again",
  async (state, message) => {
    const [item] = await seed({});
    await launch(`/screens/ItemForm?id=${item.id}`);
    await type("Link", "http://127.0.0.1:9/p/1");
    await tap("Save");
    if (state === "skipped") {
      await relaunch(`/screens/Decide?id=${item.id}`);
      await tap("Skip it");
      await tap("Done");
    }

    await tap("Add");
    await type("Name", "Trainers again");
    await type("Link", "http://127.0.0.1:9/p/1/?utm_source=mail#top");
    await tap("Save");
    see(message);
    expect(rowsOf("items")).toHaveLength(1);
    await tap("Another one");
    expect(rowsOf("items")).toMatchObject([{}, { linkedToId: null }]);
  },
);

test("saves refused at the limit are kept as drafts until saved or discarded", async () => {
  await seed({}, {}, {}, {}, { id: "ready", title: "Lamp", state: "ready" });
  await launch();
  for (const name of ["Sixth", "Seventh"]) {
    await addItem(name, "12");
    see(/This one is kept as a draft/);
    await relaunch();
  }
  see("5 / 5");
  await tap("2 drafts");
  await tap("Discard draft: Seventh");
  await tap("Discard");

  await tap("Sixth");
  await tap("Save");
  await tap("Decide ready items");
  await tap("Skip it");
  await relaunch();
  await tap("Sixth");
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("12.00");
  await tap("Save");
  expect(rowsOf("drafts")).toEqual([]);
  expect(rowsOf("items").at(-1)).toMatchObject({
    title: "Sixth",
    priceMinor: 1200,
    state: "waiting",
  });
});

describe("editing", () => {
  test("a new wait counts from when the item was stashed, and moves its reminder", async () => {
    const { id } = await openEdit({ stashedAt: START - 2 * DAY });
    await choose("1 day");
    see(/the item is ready at once/);
    await choose("7 days");
    await tap("Save");

    see("5 days left");
    const dueAt = new Date(START + 5 * DAY).toISOString();
    expect(await Notifier.pending()).toContainEqual(
      expect.objectContaining({ id, dueAt }),
    );
  });

  test("an untouched wait stays, whatever its length", async () => {
    const { id, dueAt } = await openEdit({ days: 400.3 });
    await type("Name", "Renamed");
    await tap("Save");
    expect(itemById(id)).toMatchObject({ title: "Renamed", dueAt });
  });

  test.each([
    [null, true],
    ["My old pair is fine", false],
  ])(
    "with note %j, a new category picks the question again: %s",
    async (reflectionNote, changes) => {
      const { id, reflectionQuestion } = await openEdit({ reflectionNote });
      await choose("Electronics");
      await tap("Save");
      expect(itemById(id).reflectionQuestion !== reflectionQuestion).toBe(
        changes,
      );
    },
  );

  test("a decided item's price can be corrected, but not its wait", async () => {
    await openEdit({ state: "skipped" });
    expect(screen.queryByRole("radio", { name: "7 days" })).toBeNull();
    await type("Price", "50");
    await tap("Save");
    await tap("Back");
    expect(screen.getByTestId("money-kept")).toHaveTextContent("$50.00");
  });
});
