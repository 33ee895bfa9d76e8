import ExpoHaptics from "expo-haptics/src/ExpoHaptics";
import { openBrowserAsync } from "expo-web-browser";
import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import Notifier from "../../services/notifier";
import {
  choose,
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
import { itemById, rowsOf, seed } from "../support/data";
import { moneyKept, openDecide, skipped } from "../support/deciding";
import { DAY, START } from "../support/time";

test("shows all that the decision needs", async () => {
  const buys = ["glad", "regret", "unsure"].map((regret) => ({
    state: "bought",
    regret,
  }));
  await openDecide({ score: 50, sourceUrl: "https://shop.example/p" }, ...buys);
  [
    "Do you still want it?",
    "Canvas trainers",
    "$45.00",
    "You waited 3 days",
    "Clothing · shop.example",
    /Worth-it score 50/,
    "What will you stop wearing if you buy this?",
    "You regretted 1 of 3 Clothing buys you looked back on",
    "Keep $45.00 for other things",
    "Open link",
  ].forEach(see);
  seeNo(/deciding early/);

  await tap("Item details");
  await tap("Decide");
  await tap("Close");
  expect(screen).toHavePathname("/");
});

test("Skip counts up to the new total, with its own haptic", async () => {
  await openDecide({}, skipped(10000, 30), skipped(500, 1));
  await tapFast("Skip it");
  expect(moneyKept()).toHaveTextContent("$105.00");
  await wait(1000);
  expect(moneyKept()).toHaveTextContent("$150.00");
  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(ExpoHaptics.impactAsync).not.toHaveBeenCalled();
});

test.each([
  [{ currency: "EUR" }, "You kept €45.00", "$0.00+ €45.00"],
  [
    { priceMinor: null },
    /It has no price, so money kept stays the same/,
    "$0.00",
  ],
  [
    { priceMinor: 999_999_999_999 },
    "You kept $9,999,999,999.99",
    "$9,999,999,999.99",
  ],
])("Skip is right for %j", async (brief, line, total) => {
  await openDecide(brief);
  await tap("Skip it");
  await wait();
  see(line);
  expect(moneyKept()).toHaveTextContent(total);
});

test("Buy is friendly, offers the link without opening it, and keeps nothing", async () => {
  const { id } = await openDecide({ sourceUrl: "https://shop.example/p" });
  await tap("Buy it");
  see(/will ask again in 14 days/);
  expect(control("Open link")).toBeEnabled();
  expect(openBrowserAsync).not.toHaveBeenCalled();
  expect(ExpoHaptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(itemById(id)).toMatchObject({
    state: "bought",
    decidedOn: "2027-01-06",
  });
  await tap("Done");
  expect(moneyKept()).toHaveTextContent("$0.00");
});

test("the price and its currency can be added and corrected in place", async () => {
  await openDecide({ priceMinor: null });
  await tap("Add a price");
  await type("Price", "12.345");
  await tap("Save");
  see("That could be 12345.00 or 12.35. Type the one that you mean.");
  await tap("Currency: USD");
  await type("Search currencies", "kuwait");
  await choose("KWD");
  await tap("Save");
  see("Keep KWD 12.345 for other things");
});

test("Wait longer counts from now for an overdue item, and sets a new reminder", async () => {
  const { id } = await openDecide({ stashedAt: START - 10 * DAY });
  await tap("Wait longer");
  await pickFromMenu("+1 day");
  see(/will ask again on Thu, Jan 7, 12:0\d/);
  const { state, dueAt } = itemById(id);
  expect(state).toBe("waiting");
  expect(await Notifier.pending()).toContainEqual(
    expect.objectContaining({ id, dueAt }),
  );
});

test("deciding early says how much of the wait is left, and cancels the reminder", async () => {
  const [{ id }] = await seed({ stashedAt: START - DAY });
  await launch();
  await tap(/^Canvas trainers/);
  await tap("Decide early");
  see("You're deciding early, with 2 days left.");
  await tap("Skip it");
  expect((await Notifier.pending()).map((entry) => entry.id)).not.toContain(id);
});

test("the choices make way for the keyboard while a note is typed", async () => {
  await openDecide({});
  await act(async () =>
    DeviceEventEmitter.emit("keyboardDidShow", {
      endCoordinates: { screenY: 500, height: 300 },
    }),
  );
  seeNo("Skip it");
  await wait();
  await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
  await tapFast("Skip it");
  see("Do you still want it?");
  await wait();
  await tap("Skip it");
  see("You kept $45.00");
});

describe("the queue", () => {
  const ready = (title, priceMinor, daysAgo) => ({
    title,
    priceMinor,
    state: "ready",
    stashedAt: START - daysAgo * DAY,
  });
  const openQueue = async () => {
    await seed(
      ready("Newest", 700, 4),
      ready("Oldest", 1000, 9),
      ready("Middle", 2000, 6),
      ready("Older", null, 8),
    );
    await launch();
    await openTab("Ready to decide");
    await tap(/^Oldest/);
  };

  test("goes oldest first and ends in a recap", async () => {
    await openQueue();
    const steps = [
      ["Oldest", "Skip it"],
      ["Older", "Skip it"],
      ["Middle", "Buy it"],
    ];
    for (const [index, [title, choice]] of steps.entries()) {
      see(title);
      see(`${index + 1} of 4`);
      await tap(choice);
      see(`${index + 1} of 4`);
      await tap("Next item");
    }
    see("4 of 4");
    await tap("Wait longer");
    await pickFromMenu("+7 days");

    seeNo("Next item");
    expect(screen.getByTestId("recap-skipped")).toHaveTextContent(
      /2 skipped\$10\.00 kept1 with no price/,
    );
    expect(screen.getByTestId("recap-bought")).toHaveTextContent(
      /1 bought\$20\.00 spent/,
    );
    see("1 waiting longer");
  });

  test("a double tap can't hit Undo or Next item, or decide the next item", async () => {
    await openQueue();
    await tapFast("Skip it");
    await tapFast("Undo");
    await tapFast("Next item");
    await wait();
    see("You kept $10.00");

    await tapFast("Next item");
    await tapFast("Skip it");
    await tapFast("Buy it");
    await tapFast("Undo");
    await wait();
    see("2 of 4");
    expect(rowsOf("items").filter(({ decidedAt }) => decidedAt)).toMatchObject([
      { title: "Oldest" },
    ]);
  });

  test("an undone item rejoins it", async () => {
    await openQueue();
    await tap("Skip it");
    await tap("Next item");
    await tap("Undo");
    see("1 of 4");
    await tap("Buy it");
    await tap("Next item");
    see("Oldest");
  });
});
