import { fireEvent } from "expo-router/testing-library";
import { Share } from "react-native";
import {
  control,
  launch,
  openTab,
  screen,
  see,
  seeNo,
  settle,
  tap,
  wait,
} from "../../support/app";
import { seed, takeReports } from "../../support/data";
import { on, TWO_WEEKS } from "../../support/weeks";

const LAST_WEEK = "/screens/WeeklySummary?week=2026-12-28";

/** A finger's tap, a quarter of a second before the next. */
const touch = async (name) => {
  fireEvent(control(name), "touchStart");
  fireEvent.press(control(name));
  await settle();
  await wait(250);
};

afterEach(() => Share.share.mockRestore?.());

test("a week is shared as text with no item's name, and a failure is shown", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValueOnce({});
  await seed(...TWO_WEEKS, {
    state: "skipped",
    decidedAt: on(34),
    days: 0.25,
    priceMinor: null,
  });
  await launch();
  await openTab("Progress");
  await tap("Dec 28 – Jan 3");
  await tap("Share this week");
  expect(share).toHaveBeenCalledWith({
    message: [
      "My week on Cooldown, Dec 28 – Jan 3",
      "Money kept: $163.00",
      "Stashed: 5 items · $187.00 · 1 with no price",
      "Skipped: 4 items · $163.00 · 1 with no price",
      "Bought: 2 items · $82.00",
    ].join("\n"),
  });

  share.mockRejectedValueOnce(new Error("No activity"));
  await tap("Share this week");
  see("Couldn't share the summary. Try again.");
  expect(takeReports()).toEqual(["No activity"]);
});

test.each([
  ["stays up and refuses another", () => new Promise(() => {}), 1000],
  ["answers before it has appeared", async () => ({}), 0],
])(
  "Share opens one sheet and reports nothing, where the sheet %s",
  async (_, open, pause) => {
    const share = jest
      .spyOn(Share, "share")
      .mockImplementationOnce(open)
      .mockRejectedValue(new Error("An earlier share has not completed"));
    await seed(...TWO_WEEKS);
    await launch(LAST_WEEK);
    await touch("Share this week");
    await wait(pause);
    await touch("Share this week");
    expect(share).toHaveBeenCalledTimes(1);
    seeNo(/Couldn't share/);
  },
);

test("a double tap on a tile opens its list, and not the item that arrives under the finger", async () => {
  await seed(...TWO_WEEKS);
  await launch(LAST_WEEK);
  await touch(/^Skipped: 3/);
  await touch(/^Trail jacket/);
  expect(screen).toHavePathname("/screens/Items");
  await touch(/^Trail jacket/);
  expect(screen).toHavePathname("/screens/ItemDetail");
});
