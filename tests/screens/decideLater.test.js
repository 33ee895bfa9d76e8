import { fireEvent } from "@testing-library/react-native";
import {
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  tapFast,
  wait,
} from "../support/app";
import { itemById, rowsOf, seed } from "../support/data";
import {
  moneyKept,
  openDecide,
  skipped,
  withGoalAndPay,
} from "../support/deciding";
import { startAsPro } from "../support/pro";

const FIRST = skipped(34999, 9, { id: "first", title: "Headphones" });
const SECOND = skipped(30000, 4, { id: "second", linkedToId: "first" });
const openFirst = async (...others) => {
  await seed(FIRST, ...others);
  await launch("/screens/ItemDetail?id=first");
};
const goalIs = (percent) =>
  expect(screen.getByLabelText(`Lisbon in May: ${percent}%`)).toBeTruthy();

test("a mark by hand leaves money kept, lowers the goal, opens its items and can be taken back", async () => {
  await withGoalAndPay();
  await openFirst(skipped(12000, 2, { title: "Lamp" }));
  await tap("Bought it after all");
  seeNo("Log the purchase");

  await relaunch();
  expect(moneyKept()).toHaveTextContent("$469.99");
  goalIs(10);
  await tap("$349.99 of it was bought later");
  seeNo("Lamp");
  await tap(/^Headphones/);
  await tap("Take the mark back");

  await relaunch();
  seeNo(/bought later/);
  goalIs(39);
});

test("Pro is offered to log the purchase, once", async () => {
  await startAsPro();
  await openFirst();
  await tap("Bought it after all");
  await tap("Log the purchase");
  await tap("Save");
  expect(rowsOf("outsidePurchases")).toMatchObject([
    { title: "Headphones", amountMinor: 34999, date: "2027-01-06" },
  ]);
  seeNo("Log the purchase");
});

test("a double tap marks it and stops there", async () => {
  await openFirst();
  await tapFast("Bought it after all");
  await tapFast("Take the mark back");
  await wait();
  see("Marked as bought later");
});

test("Want it again joins the end of the chain, and then leads to that wait", async () => {
  await openFirst(SECOND);
  await tap("Want it again");
  await tap("Save");
  expect(rowsOf("items").at(-1)).toMatchObject({
    state: "waiting",
    linkedToId: "second",
  });
  await relaunch("/screens/ItemDetail?id=first");
  seeNo("Want it again");
  await tap("It's in your stash again");
  see("Decide early");
});

test("buying the end of a chain marks its skips, until that is undone", async () => {
  await withGoalAndPay();
  await openDecide({ linkedToId: "second" }, FIRST, SECOND);
  await tap("Buy it");
  await tap("Done");
  see("$649.99 of it was bought later");
  expect(moneyKept()).toHaveTextContent("$649.99");
  goalIs(0);
  await tap("Undo");
  seeNo(/bought later/);
  goalIs(29);
});

test("a second skip of one thing says why the goal stays", async () => {
  await withGoalAndPay();
  await openDecide({ linkedToId: "first" }, FIRST);
  await tap("Skip it");
  goalIs(29);
  see(/counts toward the goal once/);
});

test("deleting in mid-chain keeps the mark, and deleting the buy removes it", async () => {
  const deleteAndGoHome = async (id) => {
    await relaunch(`/screens/ItemDetail?id=${id}`);
    await tap("Delete");
    fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
    await wait();
  };
  await openFirst(SECOND, { id: "buy", state: "bought", linkedToId: "second" });
  see("You bought it later, on Jan 5");
  seeNo("Bought it after all");

  await deleteAndGoHome("second");
  expect(itemById("buy").linkedToId).toBe("first");
  see("$349.99 of it was bought later");
  await deleteAndGoHome("buy");
  seeNo(/bought later/);
});
