import { act, fireEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, ActionSheetIOS, Platform } from "react-native";
import {
  control,
  launch,
  pickFromMenu,
  screen,
  see,
  seeNo,
  settle,
  tap,
  type,
  wait,
} from "../support/app";
import { itemById, seed } from "../support/data";
import { DAY, START } from "../support/time";

/** A finger's tap, and the time until the next one. */
const touch = async (pause, name, role) => {
  fireEvent(control(name, role), "touchStart");
  fireEvent.press(control(name, role));
  await settle();
  await wait(pause);
};

const openDecide = async () => {
  await seed({ id: "a", state: "ready" }, { id: "b", state: "ready" });
  await launch("/screens/Decide?id=a");
};

test("a second tap is kept off a screen that opens or is returned to, and the next one counts", async () => {
  await launch();
  await touch(250, "Get started");
  await touch(200, "Spending", "tab");
  expect(screen).toHavePathname("/");

  await touch(450, "Add");
  await touch(250, /^(Back|Close)$/);
  await touch(200, "Spending", "tab");
  expect(screen).toHavePathname("/");
  await touch(0, "Spending", "tab");
  expect(screen).toHavePathname("/Spending");
});

test("a second tap is kept off a dialog that opens, and off the screen that it uncovers", async () => {
  await seed();
  await launch("/Settings");
  await touch(250, "Add category");
  await touch(200, "Cancel");
  await type("Name", "Gifts");
  await touch(250, "Save");
  await touch(200, "Stash", "tab");
  see("Gifts");
  expect(screen).toHavePathname("/Settings");
});

test("a second tap is kept off the buttons that a menu uncovers", async () => {
  await openDecide();
  const show = jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions");
  await tap("Wait longer");
  if (Platform.OS === "ios") {
    const [{ cancelButtonIndex }, onSelect] = show.mock.lastCall;
    await act(async () => onSelect(cancelButtonIndex));
  } else {
    await touch(250, "Cancel");
  }
  seeNo("+1 day");
  await touch(450, "Skip it");
  expect(itemById("a").state).toBe("ready");
  await touch(450, "Skip it");
  expect(itemById("a").state).toBe("skipped");
});

test("a screen reader is not held up", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await seed();
  await launch();
  await touch(100, "Progress", "tab");
  await touch(100, "Settings", "tab");
  expect(screen).toHavePathname("/Settings");
});

test("quick taps on a stepper all count", async () => {
  await seed({ state: "skipped", stashedAt: START - 60 * DAY });
  await launch("/screens/WeeklySummary?week=2027-01-04");
  for (let step = 0; step < 3; step++) await touch(150, "Previous week");
  see(/Dec 14/);
});

test("a menu closes when its screen moves to another item", async () => {
  await openDecide();
  await tap("Wait longer");
  await act(async () => router.navigate("/screens/Decide?id=b"));
  await wait();
  seeNo("+1 day");
  if (Platform.OS === "ios") {
    expect(ActionSheetIOS.dismissActionSheet).toHaveBeenCalledTimes(1);
    // An answer that was already on its way.
    await pickFromMenu("+1 day");
  }
  expect(itemById("a").state).toBe("ready");
});
