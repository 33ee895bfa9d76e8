// The real Notifier, through expo-notifications' own JavaScript.
import { AndroidImportance } from "expo-notifications";
import { AppState, Platform } from "react-native";
import { decideItem } from "../../services/commands/decisions";
import { changeSettings } from "../../services/commands/settings";
import Notifier from "../../services/notifier";
import { permissionStore } from "../../services/notifier/syncNotifications";
import { sync, syncEffects } from "../../services/sync";
import { saveNote } from "../../services/commands/answers";
import { seed } from "../support/data";
import {
  handler,
  resetSystem,
  scheduler,
  system,
} from "../support/doubles/notifications";
import { sqlite } from "../support/doubles/sqlite";
import { DAY, HOUR, START } from "../support/time";

jest.mock("../../services/notifier", () =>
  jest.requireActual("../../services/notifier"),
);
jest.mock(
  "expo-notifications/build/NotificationScheduler",
  () => require("../support/doubles/notifications").scheduler,
);
jest.mock(
  "expo-notifications/build/NotificationPresenterModule",
  () => require("../support/doubles/notifications").presenter,
);
jest.mock(
  "expo-notifications/build/NotificationPermissionsModule",
  () => require("../support/doubles/notifications").permissions,
);
jest.mock(
  "expo-notifications/build/BadgeModule",
  () => require("../support/doubles/notifications").badge,
);
jest.mock(
  "expo-notifications/build/NotificationCategoriesModule",
  () => require("../support/doubles/notifications").categories,
);
jest.mock(
  "expo-notifications/build/NotificationChannelManager",
  () => require("../support/doubles/notifications").channels,
);
jest.mock(
  "expo-notifications/build/NotificationsEmitterModule",
  () => require("../support/doubles/notifications").emitter,
);
jest.mock(
  "expo-notifications/build/NotificationsHandler",
  () => require("../support/doubles/notifications").handler,
);
jest.mock(
  "expo-notifications/build/DevicePushTokenAutoRegistration.fx",
  () => ({}),
);

jest.mock(
  "expo-notifications/build/NotificationChannelGroupManager",
  () => ({}),
);
jest.mock("expo-notifications/build/TopicSubscriptionModule", () => ({}));

const isIos = Platform.OS === "ios";
const NO_QUIET_HOURS = { quietFrom: 0, quietTo: 0 };
const hourly = (length) =>
  Array.from({ length }, (_, index) => ({ stashedAt: START - index * HOUR }));

beforeEach(() => {
  resetSystem();
  AppState.currentState = "active";
});

test("schedules a reminder whose buttons all open the app, and the summary for Monday 09:00", async () => {
  const [{ id }] = await seed({});
  await sync();

  const { content, trigger } = system.scheduled.get(id);
  expect(trigger).toMatchObject({ type: "date", timestamp: START + 3 * DAY });
  expect(system.categories.get(content.categoryIdentifier)).toMatchObject(
    ["Skip it", "Buy it", "Wait a day"].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: true },
    })),
  );
  expect(system.scheduled.get("weekly-summary").trigger).toMatchObject({
    type: "weekly",
    weekday: 2,
    hour: 9,
    minute: 0,
  });
});

test("keeps the summary and the soonest reminders, 63 on iOS and all on Android, and tops up", async () => {
  const items = await seed(...hourly(70));
  await changeSettings(NO_QUIET_HOURS);
  const soonest = items.map(({ id }) => id).reverse();
  const expected = (from) =>
    new Set([
      ...soonest.slice(from, isIos ? from + 63 : undefined),
      "weekly-summary",
    ]);
  await sync();
  expect(new Set(system.scheduled.keys())).toEqual(expected(0));

  await decideItem(soonest[0], "skipped");
  await syncEffects();
  expect(new Set(system.scheduled.keys())).toEqual(expected(1));

  await changeSettings({ notifyDue: false });
  await syncEffects();
  expect([...system.scheduled.keys()]).toEqual(["weekly-summary"]);
});

test("a reminder due within the second is still accepted, and one that is late is left to arrive", async () => {
  const [{ id }] = await seed({ stashedAt: START - 3 * DAY + 300 });
  await sync();
  jest.setSystemTime(START + 500);
  await sync();
  expect(system.scheduled.get(id).trigger.timestamp).toBe(START + 1000);
  expect(system.badge).toBe(Platform.OS === "ios" ? 1 : 0);
});

test("an unread summary stays in the tray when the last ready item is decided", async () => {
  const [{ id }] = await seed({ state: "ready" });
  system.presented = [
    { request: { identifier: "weekly-summary", content: {} } },
  ];
  await sync();
  await decideItem(id, "bought");
  await syncEffects();
  expect(system.presented).toHaveLength(1);
});

test.each([
  [
    { status: "undetermined", granted: false, canAskAgain: true },
    "undetermined",
  ],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])(
  "the system's %j is %s, and nothing is scheduled",
  async (permission, status) => {
    await seed({});
    system.permission = permission;
    await sync();
    expect(permissionStore.getState().status).toBe(status);
    expect(system.scheduled.size).toBe(0);
  },
);

test("hears the press that launched the app once, with its delivery time in milliseconds", () => {
  const dueAt = new Date(START).toISOString();
  system.lastResponse = {
    actionIdentifier: "skip",
    notification: {
      date: isIos ? START / 1000 : START,
      request: {
        identifier: "a",
        content: isIos
          ? { data: { dueAt } }
          : { dataString: JSON.stringify({ dueAt }) },
      },
    },
  };
  const listener = jest.fn();
  Notifier.onResponse(listener)();
  Notifier.onResponse(listener)();
  expect(listener.mock.calls).toEqual([
    [{ id: "a", dueAt, action: "skip", deliveredAt: START }],
  ]);
});

test("a reminder that comes while the app is open shows its banner", async () => {
  const [{ id }] = await seed({});
  await sync();
  expect(await handler.showsBanner(system.scheduled.get(id))).toBe(true);
});

test("a reminder in quiet hours has no sound, banner or buttons, and a catch-up follows at 10:00", async () => {
  const [{ id }] = await seed({ stashedAt: START - 11 * HOUR });
  await sync();
  const reminder = system.scheduled.get(id);
  expect(reminder.trigger.timestamp).toBe(START + 3 * DAY - 11 * HOUR);
  expect(reminder.content).toMatchObject({
    sound: false,
    interruptionLevel: "passive",
  });
  expect(reminder.content.categoryIdentifier).toBeUndefined();
  expect(await handler.showsBanner(reminder)).toBe(false);
  expect(system.channels.get(reminder.trigger.channelId)?.importance).toBe(
    isIos ? undefined : AndroidImportance.LOW,
  );
  expect(system.scheduled.get("catch-up-2027-01-09")).toMatchObject({
    content: { sound: true, body: "Canvas trainers is ready to decide." },
    trigger: { timestamp: START + 3 * DAY - 2 * HOUR },
  });
});

test("a skip or a note reschedules nothing, and iOS's badge numbers follow as the app leaves", async () => {
  const [ready, soonest] = await seed(
    { state: "ready" },
    ...hourly(40).reverse(),
  );
  await sync();
  const scheduling = jest.spyOn(scheduler, "scheduleNotificationAsync");
  await decideItem(ready.id, "skipped");
  await syncEffects();
  sqlite.log.length = 0;
  await saveNote(soonest.id, "Later");
  expect(sqlite.log.length).toBeLessThanOrEqual(4);
  expect(scheduling).not.toHaveBeenCalled();

  AppState.currentState = "background";
  await syncEffects();
  expect(scheduling).toHaveBeenCalledTimes(isIos ? 40 : 0);
  if (isIos) expect(system.scheduled.get(soonest.id).content.badge).toBe(1);
  scheduling.mockRestore();
});
