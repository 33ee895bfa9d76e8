import { getLocales } from "expo-localization";
import { readFileSync, writeFileSync } from "node:fs";
import { closeDatabase } from "../../services/db/connection";
import Notifier from "../../services/notifier";
import {
  addItem,
  choose,
  comeBackAfter,
  control,
  launch,
  quit,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { rowsOf, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { DAY, HOUR } from "../support/time";

describe("onboarding", () => {
  test("sets the currency and the default wait, and is not shown again", async () => {
    getLocales.mockReturnValueOnce([
      { languageTag: "en-US", regionCode: "GB", currencyCode: null },
    ]);
    await launch();
    see("GBP");
    expect(control("3 days", "radio")).toBeChecked();

    await tap("Currency");
    await type("Search currencies", "euro");
    await choose("EUR");
    await choose("7 days");
    await tap("Get started");
    see("Nothing stashed yet");
    see("0 / 5");

    await relaunch();
    expect(screen.getByTestId("money-kept")).toHaveTextContent("€0.00");
    await addItem("Kettle", "30");
    await tap("Not now");
    see("€30.00");
    see("7 days left");
    expect(rowsOf("lists")).toMatchObject([
      { isDefault: 1, cooldownMinutes: 7 * 1440 },
    ]);
  });

  test("a prompt that is never answered does not block it", async () => {
    Notifier.status = "undetermined";
    Notifier.requestPermission = jest.fn(() => new Promise(() => {}));
    await launch();
    await tap("Get started");
    expect(Notifier.requestPermission).toHaveBeenCalledTimes(1);
    see("Nothing stashed yet");
    expect(control("Turn on")).toBeOnTheScreen();
  });

  test("a refusal shows the banner until notifications are allowed in system settings", async () => {
    Notifier.status = "denied";
    await launch();
    await tap("Get started");
    await addItem("Kettle");
    await tap("Not now");
    await tap("Open settings");
    expect(Notifier.openSettings).toHaveBeenCalledTimes(1);
    expect(await Notifier.pending()).toEqual([]);

    Notifier.status = "granted";
    await comeBackAfter(HOUR);
    seeNo(/Notifications are off/);
    expect(await Notifier.pending()).toContainEqual(
      expect.objectContaining({ id: rowsOf("items")[0].id }),
    );
  });
});

describe("a database that can't be used is explained and left alone", () => {
  test.each([
    [
      "newer",
      () => sqlite.handle.pragma("user_version = 99"),
      "Your data is from a newer Cooldown",
    ],
    [
      "damaged",
      () => writeFileSync(sqlite.handle.name, "not a database".repeat(99)),
      "Your data is damaged",
    ],
  ])("%s", async (_, spoil, message) => {
    await seed({});
    spoil();
    const path = sqlite.handle.name;
    await closeDatabase();
    const before = readFileSync(path);

    await launch();
    see(message);
    await quit();
    expect(readFileSync(path).equals(before)).toBe(true);
    expect(takeReports()).not.toEqual([]);
  });
});

describe("an open app follows the time", () => {
  test("it makes no queries between due times, and an item turns ready by itself", async () => {
    await seed({ days: 0.25 });
    await launch();
    see("6 hours left");

    sqlite.log.length = 0;
    await wait(5 * HOUR);
    see("1 hour left");
    expect(sqlite.log).toEqual([]);

    await wait(HOUR);
    expect(control(/Canvas trainers.*Ready/)).toBeOnTheScreen();
    expect(Notifier.badge).toBe(1);
  });

  test("a ready item stays ready when the clock goes back", async () => {
    await seed({});
    await launch();
    await comeBackAfter(3 * DAY);
    await comeBackAfter(-2 * DAY);
    expect(control(/Canvas trainers.*Ready/)).toBeOnTheScreen();
  });
});

test("an unknown link leads to Stash", async () => {
  await seed();
  await launch("/nowhere");
  see("Nothing stashed yet");
});
