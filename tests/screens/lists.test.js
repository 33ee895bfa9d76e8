import { act, fireEvent } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import store from "../../services/billing/store";
import {
  choose,
  control,
  launch,
  pickFromMenu,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { itemById, rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsLapsed, startAsPro } from "../support/pro";
import { seedLists } from "../support/proData";

const open = async (url, ...items) => {
  await seed();
  seedLists(sqlite.handle, { Snacks: 30, Gadgets: 5 * 1440 });
  const rows = await seed(...items);
  await launch(url);
  return rows;
};

const pick = async (list, action) => {
  await tap(list);
  await pickFromMenu(action);
};

const order = () =>
  screen.getAllByTestId(/^list-/).map(({ props }) => props.testID.slice(5));

describe("with Pro", () => {
  beforeEach(() => startAsPro());

  test("a new list needs a name of its own", async () => {
    await open("/screens/Lists");
    await tap("New list");
    for (const [name, message] of [
      ["  ", "Enter a name."],
      ["x".repeat(41), /40 characters or fewer/],
      [" snacks ", "You already have a list called “Snacks”."],
    ]) {
      await type("List name", name);
      await tap("Save");
      see(message);
    }
    await type("List name", "Mum's %{name}");
    await choose("6 hours");
    await tap("Save");
    expect(control("Mum's %{name}")).toHaveTextContent(/6 hours/);
  });

  test("changing or deleting a list moves no timer", async () => {
    const [{ id, dueAt }] = await open("/screens/Lists", {
      listId: "Gadgets",
      days: 5,
    });
    await pick("Gadgets", "Edit");
    await type("List name", "Tech");
    await choose("30 days");
    await tap("Save");
    expect(control("Tech")).toHaveTextContent(/30 days/);

    await pick("Tech", "Delete");
    await tap("Delete");
    expect(order()).toEqual(["Default", "Snacks"]);
    expect(itemById(id)).toMatchObject({
      dueAt,
      listId: rowsOf("lists")[0].id,
    });
  });

  test("the default list's wait is the default cooldown, in whole days", async () => {
    await open("/screens/Lists");
    await pick("Default", "Edit");
    seeNo("10 minutes");
    await choose("7 days");
    await tap("Save");
    await relaunch("/Settings");
    expect(control("Default cooldown")).toHaveTextContent(/7 days/);
  });

  test("lists reorder by drag and by button", async () => {
    await open("/screens/Lists");
    for (const row of screen.getAllByTestId(/^list-/)) {
      fireEvent(row, "layout", { nativeEvent: { layout: { height: 60 } } });
    }
    await wait();
    await act(async () =>
      fireGestureHandler(getByGestureTestId("list-Default"), [
        { translationY: 0 },
        { translationY: 100 },
      ]),
    );
    await wait();
    expect(order()).toEqual(["Snacks", "Gadgets", "Default"]);

    await pick("Gadgets", "Move up");
    await pick("Snacks", "Move down");
    await relaunch("/screens/Lists");
    expect(order()).toEqual(["Gadgets", "Default", "Snacks"]);
  });

  test("choosing a list sets the wait, and Stash filters by it", async () => {
    await open("/", { title: "Lamp" });
    await tap("Add");
    await type("Name", "Drone");
    await choose("Gadgets");
    expect(control("5 days", "radio")).toBeChecked();
    await tap("Save");
    await tap("Not now");

    await choose("Gadgets");
    see("5 days left");
    seeNo("Lamp");
    await choose("Snacks");
    see("Nothing here from “Snacks”");
    await tap("Show all lists");
    see("Lamp");
  });

  test("a lapse while the form is open refuses the short wait and keeps the typing", async () => {
    await open("/screens/ItemForm");
    await type("Name", "Crisps");
    await choose("10 minutes");
    await act(() => store.expire());
    await tap("Save");
    see(/need Pro/);
    await choose("1 day");
    await tap("Save");
    expect(rowsOf("items")).toMatchObject([
      { title: "Crisps", cooldownMinutes: 1440 },
    ]);
  });
});

describe("after a lapse", () => {
  beforeEach(startAsLapsed);

  test("lists are shown and can't be changed", async () => {
    await open("/screens/Lists");
    see("Snacks");
    expect(
      screen.queryByRole("button", { name: /Snacks|New list/ }),
    ).toBeNull();
    await tap("Renew Pro");
    see("Cooldown lists come with Pro");
  });

  test("an edit keeps the item's list and short wait", async () => {
    const item = { id: "crisps", listId: "Snacks", days: 30 / 1440 };
    await open("/screens/ItemForm?id=crisps", item);
    expect(control("30 minutes", "radio")).toBeChecked();
    await type("Name", "Popcorn");
    await tap("Save");
    expect(itemById("crisps")).toMatchObject({
      title: "Popcorn",
      listId: "Snacks",
      cooldownMinutes: 30,
    });
  });
});
