import { refreshEntitlement } from "../../services/billing";
import store from "../../services/billing/store";
import { act } from "@testing-library/react-native";
import {
  addItem,
  comeBackAfter,
  control,
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  wait,
} from "../support/app";
import { rowsOf, seed } from "../support/data";
import { startAsPro } from "../support/pro";
import { DAY } from "../support/time";

const UNREACHABLE = "Store unreachable, try again";

const openPaywall = async () => {
  await seed();
  await launch("/Settings");
  await tap("Upgrade to Pro");
};

test("a sixth save opens the Paywall, and buying returns to the draft", async () => {
  await seed({}, {}, {}, {}, {});
  await launch();
  await addItem("Sixth", "12");
  expect(screen).toHavePathname("/screens/Paywall");
  see("Your stash is full");
  see("This is a test store. No money is charged.");
  see("Yearly: $14.99 a year");
  see("Lifetime: $39.99 once");

  await tap(/^Yearly:/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sixth");
  await tap("Save");
  expect(rowsOf("items")).toHaveLength(6);
  expect(rowsOf("drafts")).toEqual([]);
  await relaunch("/Settings");
  see("Yearly, paid until Jan 6, 2028");
});

test("a cancel shows nothing", async () => {
  await openPaywall();
  store.setMode("cancel");
  await tap(/^Lifetime:/);
  expect(screen.queryByRole("alert")).toBeNull();
  expect(control(/^Lifetime:/)).toBeEnabled();
});

test("a slow store fails after 15 seconds, and the user can try again", async () => {
  await openPaywall();
  store.setMode("timeout");
  await tap(/^Yearly:/);
  expect(control(/^Yearly:/)).toBeDisabled();
  await wait(15_000);
  see(UNREACHABLE);

  store.setMode("succeed");
  await tap(/^Yearly:/);
  expect(screen).toHavePathname("/Settings");
  see("Pro is active");
});

test("prices can be asked for again", async () => {
  store.setMode("fail");
  await openPaywall();
  seeNo("Yearly: $14.99 a year");
  store.setMode("succeed");
  await tap("Try again");
  see("Yearly: $14.99 a year");
});

test("a pending purchase says so, and unlocks when it clears", async () => {
  await openPaywall();
  store.setMode("pending");
  await tap(/^Lifetime:/);
  see(/Your purchase is pending/);
  await act(() => store.grant("lifetime"));
  await wait();
  see("Pro is active");
  await tap("Done");
  seeNo("Free plan");
});

test("Restore says when there is nothing, and brings back what there is", async () => {
  await openPaywall();
  await tap("Restore purchases");
  see(/no active Pro purchase/);

  store.setMode("fail");
  await store.grant("lifetime");
  store.setMode("succeed");
  await tap("Restore purchases");
  expect(screen).toHavePathname("/Settings");
  see("Pro is restored");
});

test("Terms and Privacy open inside the app", async () => {
  await openPaywall();
  await tap("Terms");
  see("Renewing and cancelling");
  await tap("Back");
  await tap("Privacy");
  see("What uses the network");
});

test("a store that never answers doesn't hold up the first screen", async () => {
  await startAsPro();
  store.setMode("timeout");
  await seed({});
  await launch();
  see("Canvas trainers");
  seeNo("1 / 5");
});

test("Pro outlasts 29 days without the store, ends after 30, and returns with it", async () => {
  await startAsPro();
  await refreshEntitlement();
  store.setMode("fail");
  await seed();
  await launch("/Settings");
  await comeBackAfter(29 * DAY);
  see("Pro is active");
  await comeBackAfter(DAY);
  see("Pro has ended");
  store.setMode("succeed");
  await comeBackAfter(0);
  see("Pro is active");
});
