import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import Notifier from "../../services/notifier";
import {
  comeBackAfter,
  launch,
  openTab,
  quit,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { itemById, seed } from "../support/data";
import { DAY } from "../support/time";

const ITEMS = {
  waiting: {},
  ready: { state: "ready" },
  decided: { state: "bought" },
  deleted: null,
};

const seedCase = async (kind) => {
  const [item] = await seed(...(ITEMS[kind] ? [ITEMS[kind]] : []));
  return item ?? { id: "gone", dueAt: new Date().toISOString() };
};

const press = async (entry, action) => {
  await act(async () => Notifier.press(entry, action));
  await wait();
  await wait();
};

const WAYS = {
  "a link": (item) => launch(`/screens/Decide?id=${item.id}`),
  "a notification, with the app open": async (item, action) => {
    await launch("/Settings");
    await press(item, action);
  },
  "a notification, with the app killed": async (item, action) => {
    Notifier.press(item, action);
    await launch();
    await wait();
  },
};

describe.each(Object.keys(WAYS))("%s", (way) => {
  test.each([
    ["waiting", /deciding early/],
    ["ready", "Do you still want it?"],
    ["decided", "You already bought this"],
    ["deleted", "This item was deleted"],
  ])(
    "to a %s item shows %s, writes nothing, and has Stash behind it",
    async (kind, text) => {
      const item = await seedCase(kind);
      await WAYS[way](item);
      see(text);
      expect(itemById(item.id)?.state).toBe(item.state);
      await tap("Close");
      expect(screen).toHavePathname("/");
    },
  );
});

describe.each([
  ["skip", "You kept $45.00", "skipped"],
  ["buy", "Enjoy it", "bought"],
  ["wait", "No rush", "waiting"],
])("the notification's %s button", (action, result, state) => {
  test.each([
    ["waiting", "a notification, with the app open"],
    ["ready", "a notification, with the app killed"],
  ])("acts on a %s item from %s", async (kind, way) => {
    const item = await seedCase(kind);
    await WAYS[way](item, action);
    see(result);
    expect(itemById(item.id).state).toBe(state);
    expect(screen.queryAllByRole("button", { name: "Undo" })).toHaveLength(
      action === "wait" ? 0 : 1,
    );
  });

  test.each([
    ["decided", "You already bought this"],
    ["deleted", "This item was deleted"],
  ])("changes nothing for a %s item", async (kind, text) => {
    const item = await seedCase(kind);
    await WAYS["a notification, with the app killed"](item, action);
    see(text);
    expect(itemById(item.id)?.dueAt).toBe(ITEMS[kind] ? item.dueAt : undefined);
  });

  test("acts once, though the system delivers the press again", async () => {
    const item = await seedCase("ready");
    await launch();
    await press(item, action);
    if (action !== "wait") await tap("Undo");
    const before = itemById(item.id);

    await quit();
    await WAYS["a notification, with the app killed"](item, action);
    expect(itemById(item.id)).toEqual(before);
  });
});

test("the reminder names the item and its price, and leaves the tray once the item is decided", async () => {
  const [{ id }] = await seed({}, { state: "ready", title: "Lamp" });
  await launch();
  await quit();
  jest.setSystemTime(Date.now() + 3 * DAY);
  expect(Notifier.fireDue()).toMatchObject([
    { id, body: "Canvas trainers, $45.00. The wait is over.", badge: 2 },
  ]);

  await launch();
  expect(Notifier.badge).toBe(2);
  await openTab("Ready to decide");
  await tap(/^Canvas trainers/);
  await tap("Buy it");
  expect(await Notifier.delivered()).toEqual([]);
  expect(Notifier.badge).toBe(1);
});

test("a reminder opens over another item's result, and then over nothing but Stash", async () => {
  const [first, second] = await seed({ state: "ready" }, { title: "Lamp" });
  await launch("/Settings");
  await act(async () => router.push(`/screens/Decide?id=${first.id}`));
  await wait();
  await wait();
  await tap("Skip it");
  await comeBackAfter(3 * DAY);
  await press(second);
  see("Lamp");
  seeNo("2 of 2");
  await tap("Close");
  expect(screen).toHavePathname("/");
});

test("a reminder opens over a half-typed form, and Back finds the typing", async () => {
  const [item] = await seed({ state: "ready" });
  await launch();
  await tap("Add");
  await type("Name", "Kettle");
  await press(item);
  see("Do you still want it?");
  seeNo("Discard what you typed?");
  await tap("Close");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kettle");
});

test("a link with no id, or two, is a deleted item", async () => {
  await seed({});
  await launch("/screens/Decide");
  see("This item was deleted");
  await relaunch("/screens/Decide?id=a&id=b");
  see("This item was deleted");
});
