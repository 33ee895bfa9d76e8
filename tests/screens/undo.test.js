import { act } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import Notifier from "../../services/notifier";
import {
  addItem,
  launch,
  openTab,
  quit,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  tapFast,
  wait,
} from "../support/app";
import { itemById, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";

const skipFirst = async (...briefs) => {
  const items = await seed(...briefs);
  await launch(`/screens/Decide?id=${items[0].id}`);
  await tap("Skip it");
  return items[0];
};
const undoButtons = () => screen.queryAllByRole("button", { name: "Undo" });
const moneyKept = () => screen.getByTestId("money-kept");
const swipe = async (translationX) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("toast-swipe"), [
      { translationX: 0 },
      { translationX },
    ]),
  );
  await wait();
};

test("follows across screens and a relaunch, and restores the state, the total and the reminder", async () => {
  const { id, dueAt } = await skipFirst({});
  await tap("Done");
  await openTab("Settings");
  see("Skipped Canvas trainers");
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([
    [
      "Skipped Canvas trainers. Undo is available for 10 seconds.",
      { queue: true },
    ],
  ]);

  await relaunch();
  await tap("Undo");
  expect(moneyKept()).toHaveTextContent("$0.00");
  expect(itemById(id)).toMatchObject({
    state: "waiting",
    decidedAt: null,
    decidedOn: null,
  });
  expect(await Notifier.pending()).toContainEqual(
    expect.objectContaining({ id, dueAt }),
  );
});

test("on the result, it brings the question back", async () => {
  await skipFirst({ state: "ready" });
  await tap("Undo");
  see("Do you still want it?");
  expect(Notifier.badge).toBe(1);
});

test("ends 10 seconds after the decision, and a clock set back does not revive it", async () => {
  const { id } = await skipFirst({ state: "ready" });
  const decidedAt = Date.parse(itemById(id).decidedAt);
  await wait(decidedAt + 9999 - Date.now());
  expect(undoButtons()).toHaveLength(1);
  await wait(1);
  expect(undoButtons()).toHaveLength(0);

  await quit();
  jest.setSystemTime(decidedAt + 1000);
  await launch();
  expect(undoButtons()).toHaveLength(0);
});

describe("with several decisions", () => {
  const skipTwo = async () => {
    const first = await skipFirst(
      { state: "ready" },
      { state: "ready", title: "Lamp", priceMinor: 1000 },
    );
    await tap("Next item");
    await tap("Skip it");
    await tap("Done");
    return Date.parse(itemById(first.id).decidedAt);
  };

  test("the latest shows, and using it brings back the one before, for what is left of its time", async () => {
    const firstAt = await skipTwo();
    see("Skipped Lamp");
    seeNo("Skipped Canvas trainers");
    await tap("Undo");
    expect(moneyKept()).toHaveTextContent("$45.00");
    await wait(firstAt + 9999 - Date.now());
    see("Skipped Canvas trainers");
    await wait(1);
    expect(undoButtons()).toHaveLength(0);
  });

  test("each can be undone, but not both by a double tap", async () => {
    await skipTwo();
    await tapFast("Undo");
    await wait(250);
    await tapFast("Undo");
    await wait();
    expect(moneyKept()).toHaveTextContent("$45.00");
    await tap("Undo");
    expect(moneyKept()).toHaveTextContent("$0.00");
  });

  test("one swipe puts them all away", async () => {
    await skipTwo();
    await swipe(150);
    expect(undoButtons()).toHaveLength(0);
  });
});

test("a swipe puts it away and keeps the decision", async () => {
  const { id } = await skipFirst({ state: "ready" });
  await swipe(30);
  expect(undoButtons()).toHaveLength(1);
  await swipe(-150);
  expect(undoButtons()).toHaveLength(0);
  expect(itemById(id).state).toBe("skipped");
});

test("ends when a new save takes its free slot", async () => {
  await skipFirst({}, {}, {}, {}, {});
  await tap("Done");
  expect(undoButtons()).toHaveLength(1);
  await addItem("Kettle");
  await tap("Not now");
  see("5 / 5");
  expect(undoButtons()).toHaveLength(0);
});

test("still works over the limit, as after a lapse", async () => {
  await skipFirst(...Array(7).fill({}));
  await tap("Done");
  await tap("Undo");
  see("7 / 5");
});

describe("a failure at each step of a decision loses nothing and counts nothing twice", () => {
  const openEarly = async () => {
    const [item] = await seed({});
    await launch(`/screens/Decide?id=${item.id}`);
    return item.id;
  };
  const expectSkippedOnce = async (id) => {
    await relaunch();
    expect(moneyKept()).toHaveTextContent("$45.00");
    see("from 1 thing you skipped");
    expect((await Notifier.pending()).map((entry) => entry.id)).not.toContain(
      id,
    );
  };

  test.each([/^UPDATE items SET state = \?/, /^INSERT INTO undos/, /^COMMIT/])(
    "the write fails at %s",
    async (statement) => {
      const id = await openEarly();
      sqlite.failOn = statement;
      await tap("Skip it");
      see(/Couldn't save that/);
      seeNo("Undo");
      expect(itemById(id).state).toBe("waiting");
      expect(takeReports()).toHaveLength(1);

      sqlite.failOn = null;
      await tap("Skip it");
      await expectSkippedOnce(id);
    },
  );

  test.each([
    [
      "the notifier fails",
      () => Promise.reject(new Error("refused")),
      ["refused"],
    ],
    ["the app is killed before the notifier acts", async () => {}, []],
  ])("%s", async (_, cancel, reports) => {
    const id = await openEarly();
    const realCancel = Notifier.cancel;
    Notifier.cancel = cancel;
    await tap("Skip it");
    see("You kept $45.00");
    expect((await Notifier.pending()).map((entry) => entry.id)).toContain(id);
    expect(takeReports()).toEqual(reports);

    Notifier.cancel = realCancel;
    await expectSkippedOnce(id);
  });

  test("the screens can't be read after the write, and the user taps again", async () => {
    const id = await openEarly();
    sqlite.failOn = /FROM drafts ORDER/;
    await tap("Skip it");
    expect(takeReports()).toHaveLength(1);
    sqlite.failOn = null;
    await tap("Buy it");
    await expectSkippedOnce(id);
  });
});
