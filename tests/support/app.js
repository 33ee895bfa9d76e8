// Drives the whole app through its screens.
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { ActionSheetIOS, AppState, Platform } from "react-native";
import { endProcess } from "./process";
import { drain } from "./time";

export { screen };
export { within } from "expo-router/testing-library";

const STEP_MS = 100;

/** Lets reads, writes and the renders that follow them finish. */
export const settle = async () => {
  for (let round = 0; round < 3; round++) {
    await act(async () => {
      jest.advanceTimersByTime(0);
      await drain();
    });
  }
};

/** Time passes with the app open. The default outlasts the double-tap guards. */
export const wait = async (ms = 600) => {
  const steps = ms <= 1000 ? Math.ceil(ms / STEP_MS) : 1;
  for (let step = 0; step < steps; step++) {
    await act(async () => {
      jest.advanceTimersByTime(ms / steps);
      await drain();
    });
  }
  await settle();
};

export const launch = async (initialUrl = "/") => {
  AppState.currentState = "active";
  renderRouter("./app", { initialUrl });
  await settle();
  await wait();
};

export const quit = async () => {
  screen.unmount();
  await endProcess();
};

export const relaunch = async (initialUrl) => {
  await quit();
  await launch(initialUrl);
};

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

/** Leaves the app in the background for `ms`, then returns to it. */
export const comeBackAfter = async (ms) => {
  await setAppState("background");
  jest.setSystemTime(Date.now() + ms);
  await setAppState("active");
  await wait();
};

export const control = (name, role = "button") =>
  screen.getByRole(role, { name });

/** Presses a control with no pause after it, as half of a double tap. */
export const tapFast = async (name, role) => {
  const target = control(name, role);
  fireEvent(target, "touchStart");
  fireEvent.press(target);
  await settle();
};

export const tap = async (name, role) => {
  expect(control(name, role)).toBeEnabled();
  await tapFast(name, role);
  await wait();
};

export const choose = (name) => tap(name, "radio");
export const openTab = (name) => tap(name, "tab");

export const type = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};

/** Adds an item from Stash and stops at the first question. */
export const addItem = async (name, price = "") => {
  await tap("Add");
  await type("Name", name);
  await type("Price", price);
  await tap("Save");
};

export const see = (text) =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seeNo = (text) => expect(screen.queryByText(text)).toBeNull();

let iosSheet;
ActionSheetIOS.showActionSheetWithOptions = ({ options }, onSelect) => {
  iosSheet = { options, onSelect };
};

/** Picks from the open action sheet, which on iOS is the system's own. */
export const pickFromMenu = async (label) => {
  if (Platform.OS !== "ios") return tap(label);
  expect(iosSheet.options).toContain(label);
  await act(async () => iosSheet.onSelect(iosSheet.options.indexOf(label)));
  await wait();
};
