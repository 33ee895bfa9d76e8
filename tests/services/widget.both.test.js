import { isRunningInExpoGo } from "expo";
import { AppRegistry, Platform } from "react-native";
import { WEEKLY_ID } from "../../rules/reminders";
import { syncInBackground } from "../../services/startup/background";
import { saveNote } from "../../services/commands/answers";
import { decideItem, extendWait } from "../../services/commands/decisions";
import Notifier from "../../services/notifier";
import { sync } from "../../services/sync";
import { darkPalette, lightPalette } from "../../utils/palette";
import { itemById, seed, takeReports } from "../support/data";
import { registeredTasks } from "../support/doubles/backgroundTask";
import { endProcess } from "../support/process";
import { DAY, drain, HOUR, START } from "../support/time";
import { lookAtWidget, nativeWidget } from "../support/widget";

jest.mock("expo-task-manager", () =>
  require("../support/doubles/backgroundTask"),
);
jest.mock("expo-background-task", () =>
  require("../support/doubles/backgroundTask"),
);

const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation();

const LAMP = { id: "lamp", title: "Desk lamp", priceMinor: 6800, days: 1 };
const TENT = { id: "tent", title: "Tent", days: 7 };
const SKIPPED = [
  { state: "skipped", priceMinor: 128450 },
  { state: "skipped", priceMinor: 1200, currency: "EUR" },
];
const KEPT = ["Money kept", "$1,284.50", "+ €12.00"];

const showWith = async (...items) => {
  await seed(...items);
  await sync();
};

test("with nothing stashed, both sizes say so and open Stash", async () => {
  await showWith();
  for (const size of ["small", "medium"]) {
    expect(lookAtWidget(size)).toMatchObject({
      texts: [
        "Money kept",
        "$0.00",
        "Nothing waiting",
        "Tap to stash something",
      ],
      url: "cooldown://",
    });
  }
});

test("it shows money kept, the soonest item and the count ready", async () => {
  await showWith(TENT, LAMP, ...SKIPPED);
  expect(lookAtWidget("small")).toMatchObject({
    texts: [...KEPT, "Desk lamp", "1 day left", "None ready yet"],
    url: "cooldown://",
  });
  expect(lookAtWidget("medium").texts).toEqual([
    ...[...KEPT, "None ready yet"],
    ...["Next up", "Desk lamp", "$68.00", "1 day left"],
  ]);
});

test("a ready item leads, opens Decide, and gives way once decided", async () => {
  await showWith(
    TENT,
    { ...LAMP, state: "ready", priceMinor: null },
    ...SKIPPED,
  );
  expect(lookAtWidget("medium")).toMatchObject({
    texts: [
      ...KEPT,
      "1 ready to decide",
      "Next up",
      "Desk lamp",
      "No price",
      "Ready",
    ],
    url: "cooldown://screens/Decide?id=lamp",
  });

  await decideItem("lamp", "skipped");
  await drain();
  expect(lookAtWidget().texts).toEqual([
    ...KEPT,
    "Tent",
    "7 days left",
    "None ready yet",
  ]);
});

test.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])(
  "the %s widget takes that palette",
  async (scheme, { card, ink, muted, green }) => {
    await showWith(LAMP);
    expect(lookAtWidget("small", scheme)).toMatchObject({
      background: card,
      colors: [muted, green, ink, muted, ink],
    });
  },
);

test("a failing widget fails no write, and the next sync mends it", async () => {
  await showWith(LAMP);
  nativeWidget.isBroken = true;
  expect(await decideItem("lamp", "skipped")).toBe(true);
  await drain();
  expect(itemById("lamp").state).toBe("skipped");
  expect(takeReports()).toEqual([expect.stringMatching(/unavailable/)]);

  nativeWidget.isBroken = false;
  await sync();
  expect(lookAtWidget().texts).toContain("$68.00");
});

test("it is written once for each change that it shows, and for no other", async () => {
  await showWith(LAMP, TENT);
  const writesAfter = async (change) => {
    nativeWidget.writes = 0;
    await change();
    await drain();
    return nativeWidget.writes;
  };
  expect(await writesAfter(() => saveNote("lamp", "Too big?"))).toBe(0);
  expect(await writesAfter(sync)).toBe(0);
  expect(await writesAfter(() => extendWait("tent", 1))).toBe(1);
  expect(await writesAfter(() => decideItem("lamp", "skipped"))).toBe(1);
});

test.each([
  [HOUR / 2 - 1, 1],
  [HOUR / 2, 2],
  [-1, 2],
])(
  "with nothing changed, a sync %d ms later makes %d writes in all",
  async (ms, writes) => {
    await showWith();
    jest.setSystemTime(START + ms);
    await sync();
    expect(nativeWidget.writes).toBe(writes);
  },
);

test("in Expo Go the widget's native code is never called", async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  nativeWidget.isBroken = true;
  await showWith(LAMP);
  expect(takeReports()).toEqual([]);
});

test("the 30-minute task brings the widget and the weekly reminder up to date", async () => {
  await seed(LAMP, TENT);
  await endProcess();
  syncInBackground();
  const [task] = registeredTasks.values();
  expect(task.minimumInterval).toBe(30);

  jest.setSystemTime(START + DAY);
  await task.run();
  expect(itemById("lamp").state).toBe("ready");
  expect(lookAtWidget().texts).toContain("1 ready to decide");
  expect((await Notifier.pending()).map(({ id }) => id)).toEqual([
    "tent",
    WEEKLY_ID,
  ]);
});

if (Platform.OS === "ios") {
  const textsAt = (time) => {
    jest.setSystemTime(time);
    return lookAtWidget().texts.slice(2);
  };

  test("the timeline counts down and turns items ready with the app closed", async () => {
    await showWith({ ...LAMP, stashedAt: START - 1234 }, TENT);
    const due = START + DAY - 1234;
    expect(textsAt(START + 19 * HOUR)).toEqual([
      "Desk lamp",
      "5 hours left",
      "None ready yet",
    ]);
    expect(textsAt(due - 1)).toEqual([
      "Desk lamp",
      "30 minutes left",
      "None ready yet",
    ]);
    expect(textsAt(due)).toEqual(["Desk lamp", "Ready", "1 ready to decide"]);
    expect(lookAtWidget().url).toBe("cooldown://screens/Decide?id=lamp");
    expect(textsAt(START + 7 * DAY)).toEqual([
      "Desk lamp",
      "Ready",
      "2 ready to decide",
    ]);
  });

  test("after its two days of half hours, the timeline gives a date that can't go stale", async () => {
    await showWith(TENT);
    expect(textsAt(START + 5 * DAY)).toContain("Ready on Jan 13");
  });

  test("the placeholder, which has no props, is blank", async () => {
    await showWith(LAMP);
    nativeWidget.timeline = [];
    expect(lookAtWidget().texts).toEqual([]);
  });
} else {
  test("a widget that was just added is drawn, though nothing changed", async () => {
    await showWith(LAMP);
    syncInBackground();
    const [, provideTask] = registerHeadlessTask.mock.lastCall;
    nativeWidget.reset();
    await provideTask()({ widgetAction: "WIDGET_ADDED" });
    expect(lookAtWidget().texts).toContain("Desk lamp");
  });

  test("each update from Android works the widget out again from the database", async () => {
    await showWith(LAMP, TENT);
    await endProcess();
    syncInBackground();
    const [, provideTask] = registerHeadlessTask.mock.lastCall;
    const update = async (time) => {
      jest.setSystemTime(time);
      await provideTask()({
        widgetAction: "WIDGET_UPDATE",
        widgetName: "CooldownWidget",
      });
      return lookAtWidget();
    };

    expect((await update(START + 19 * HOUR)).texts).toContain("5 hours left");
    expect(await update(START + DAY)).toMatchObject({
      spoken: "Money kept, $0.00, Desk lamp, Ready, 1 ready to decide",
      url: "cooldown://screens/Decide?id=lamp",
    });
    expect(itemById("lamp").state).toBe("ready");
  });
}
