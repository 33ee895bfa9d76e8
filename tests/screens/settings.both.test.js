import { Linking, Platform, StyleSheet } from "react-native";
import { WEEKLY_ID } from "../../rules/reminders";
import Notifier from "../../services/notifier";
import { darkPalette } from "../../utils/palette";
import {
  choose,
  comeBackAfter,
  control,
  launch,
  openTab,
  pickFromMenu,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
} from "../support/app";
import { itemById, rowsOf, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { categoryIdsOf, insertRow } from "../support/seed";

const pendingIds = async () => (await Notifier.pending()).map(({ id }) => id);
const customNames = () =>
  rowsOf("categories").flatMap(({ name, builtIn }) => (builtIn ? [] : name));

const addCategory = async (name) => {
  await tap("Add category");
  await type("Name", name);
  await tap("Save");
};

test("the default cooldown sets new items' wait and moves no running timer", async () => {
  const [before] = await seed({ id: "lamp" });
  await launch("/Settings");
  await tap("Default cooldown");
  await choose("7 days");
  await tap("Save");
  expect(itemById("lamp").dueAt).toBe(before.dueAt);

  await openTab("Stash");
  await tap("Add");
  expect(control("7 days", "radio")).toBeChecked();
});

test("each notification switch cancels and restores only its own reminders", async () => {
  await seed({ id: "lamp" });
  await launch("/Settings");
  await tap("Cooldown ends", "switch");
  expect(await pendingIds()).toEqual([WEEKLY_ID]);
  await tap("Weekly summary", "switch");
  expect(await pendingIds()).toEqual([]);

  await relaunch("/Settings");
  expect(control("Cooldown ends", "switch")).not.toBeChecked();
  await tap("Cooldown ends", "switch");
  expect(await pendingIds()).toEqual(["lamp"]);
});

test("only Android links to the exact-alarm setting, and it sets its alarms again on return", async () => {
  await seed({ id: "lamp" });
  await launch("/Settings");
  if (Platform.OS === "ios") return seeNo("On-time reminders");

  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  const { schedule } = Notifier;
  Notifier.schedule = jest.fn(schedule);
  await tap("On-time reminders");
  expect(sendIntent).toHaveBeenCalledWith(
    "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
  );
  await comeBackAfter(5000);
  expect(Notifier.schedule.mock.calls.map(([id]) => id)).toContain("lamp");
});

test("the theme choice applies at once and outlives a relaunch", async () => {
  const inkOfTitle = () =>
    StyleSheet.flatten(screen.getByText("Currency").props.style).color;
  await seed();
  await launch("/Settings");
  expect(control("System", "radio")).toBeChecked();
  await choose("Dark");
  expect(inkOfTitle()).toBe(darkPalette.ink);
  await relaunch("/Settings");
  expect(inkOfTitle()).toBe(darkPalette.ink);
});

test("a category is added, renamed, and then offered on the form", async () => {
  await seed();
  await launch("/Settings");
  await addCategory("  Books\n");
  await tap("Books");
  await pickFromMenu("Rename");
  await type("Name", "BOOKS");
  await tap("Save");
  expect(customNames()).toEqual(["BOOKS"]);

  await openTab("Stash");
  await tap("Add");
  expect(control("BOOKS", "radio")).toBeOnTheScreen();
});

test("a bad category name or a failed save is explained, and the text stays", async () => {
  await seed();
  await launch("/Settings");
  await tap("Add category");
  for (const [name, message] of [
    [" ", /name/],
    ["x".repeat(41), /40/],
    ["clothing ", "You already have “Clothing”."],
  ]) {
    await type("Name", name);
    await tap("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(message);
  }

  sqlite.failOn = /INSERT INTO categories/;
  await type("Name", "Books");
  await tap("Save");
  see(/Couldn't save/);
  expect(takeReports()).toHaveLength(1);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Books");
  expect(customNames()).toEqual([]);
});

test("deleting a category moves its items, drafts and outside purchases to Other", async () => {
  await seed();
  insertRow(sqlite.handle, "categories", {
    id: "books",
    name: "Books",
    builtIn: 0,
  });
  await seed({ category: "Books" }, { category: "Books", state: "bought" });
  const record = {
    id: "atlas",
    title: "Atlas",
    currency: "USD",
    categoryId: "books",
  };
  insertRow(sqlite.handle, "drafts", { ...record, cooldownMinutes: 1440 });
  insertRow(sqlite.handle, "outsidePurchases", {
    ...record,
    amountMinor: 900,
    date: "2027-01-02",
  });

  await launch("/Settings");
  await tap("Books");
  await pickFromMenu("Delete");
  see("Its items and purchases move to Other.");
  await tap("Delete");

  seeNo("Books");
  const moved = ["items", "drafts", "outsidePurchases"].flatMap(rowsOf);
  expect(moved.map(({ categoryId }) => categoryId)).toEqual(
    Array(4).fill(categoryIdsOf(sqlite.handle).Other),
  );
});
