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
import { setConnected } from "../support/doubles/netinfo";
import { startAsPro } from "../support/pro";
import { DAY } from "../support/time";

const UNREACHABLE = "Store unreachable, try again";

const openPaywall = async () => {
  await seed();
  await launch("/Settings");
  await tap("Upgrade to Pro");
};

test("a sixth save opens the Paywall, and buying stashes it", async () => {
  await seed({}, {}, {}, {}, {});
  await launch();
  await addItem("Sixth", "12");
  expect(screen).toHavePathname("/screens/Paywall");
  see("Your stash is full");
  see("This is a test store. No money is charged.");
  see("Yearly: $14.99 a year");
  see("Lifetime: $39.99 once");

  await tap(/^Yearly:/);
  await wait();
  see("How often would you use it?");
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

test.each([
  ["lifetime", /^Lifetime:/],
  ["yearly", /^Yearly:/],
])(
  "a pending %s purchase says so, and unlocks when it clears",
  async (plan, button) => {
    await openPaywall();
    store.setMode("pending");
    await tap(button);
    see(/Your purchase is pending/);
    await act(() => store.grant(plan));
    await wait();
    see("Pro is active");
    seeNo(/is pending/);
    seeNo(/^Lifetime:/);
    await tap("Done");
    seeNo("Free plan");
  },
);

test("a pending switch to lifetime clears with a word on the subscription", async () => {
  await startAsPro("yearly");
  await seed();
  await launch("/screens/Paywall");
  store.setMode("pending");
  await tap(/^Lifetime:/);
  see(/Your purchase is pending/);
  await act(() => store.grant("lifetime"));
  await wait();
  seeNo(/is pending/);
  see(/subscription still renews/);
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

test("Pro outlasts 29 days without the store, pauses after 30, and returns with it", async () => {
  await startAsPro();
  await refreshEntitlement();
  store.setMode("fail");
  await seed();
  await launch("/Settings");
  await comeBackAfter(29 * DAY);
  see("Pro is active");
  await comeBackAfter(DAY);
  see("Connect to confirm Pro");
  store.setMode("succeed");
  await comeBackAfter(0);
  see("Pro is active");
});

describe("after 31 days offline", () => {
  beforeEach(async () => {
    await startAsPro();
    await seed();
    setConnected(false);
    jest.setSystemTime(Date.now() + 31 * DAY);
  });

  const reconnect = async () => {
    await act(async () => setConnected(true));
    await wait();
  };

  test.each(["/Settings", "/Spending", "/screens/Lists", "/screens/Paywall"])(
    "%s asks a lifetime owner to connect, and Pro returns with the network",
    async (route) => {
      await launch(route);
      see("Connect to confirm Pro");
      seeNo(/Pro has ended|Renew Pro|Upgrade to Pro|^Yearly/);
      await tap("Check again");
      see(UNREACHABLE);

      await reconnect();
      seeNo("Connect to confirm Pro");
      seeNo(/Pro has ended|Renew Pro|Upgrade to Pro|^Yearly/);
    },
  );

  test("a purchase that was refunded meanwhile has ended", async () => {
    await store.expire();
    await launch("/Settings");
    await reconnect();
    see("Pro has ended");
  });
});
