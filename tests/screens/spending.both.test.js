import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { lightPalette } from "../../utils/palette";
import {
  choose,
  launch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { rowsOf, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsLapsed, startAsPro } from "../support/pro";
import { seedBudget, seedPurchases } from "../support/proData";
import { budgetFill, logPurchase } from "../support/spending";

// Android's Compose host asks its native half for the system colours.
jest.mock(
  "../../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule",
  () => ({ ExpoUIModule: { getMaterialColors: () => ({}) } }),
);

const open = async ({ items = [], purchases = [], budget } = {}) => {
  await seed(...items);
  seedPurchases(sqlite.handle, purchases);
  if (budget) seedBudget(sqlite.handle, budget);
  await launch("/Spending");
};

const spent = () => screen.getByTestId("month-spent");

const pickDate = async (date) => {
  if (Platform.OS === "android") await tap(/^Date:/);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  await wait();
};

describe("with Pro", () => {
  beforeEach(() => startAsPro());

  test("a month adds buys and outside purchases by category, never across currencies", async () => {
    const newYear = new Date(2027, 0, 1).getTime();
    await open({
      items: [
        { state: "bought", priceMinor: 4000, decidedAt: newYear },
        { state: "bought", priceMinor: 900, decidedAt: newYear - 1 },
        { state: "bought", priceMinor: null },
        { state: "skipped", priceMinor: 1500 },
        { state: "waiting", priceMinor: 99_900 },
      ],
      purchases: [
        { date: "2027-01-31", category: "Clothing", amountMinor: 1000 },
        { date: "2027-01-02", amountMinor: 1200, currency: "EUR" },
      ],
      budget: 10_000,
    });
    expect(spent()).toHaveTextContent("$50.00+ €12.00");
    expect(screen.getByTestId("category-Clothing")).toHaveTextContent(
      "ClothingSpent$50.00Kept$15.00",
    );
    see("1 with no price");
    see("$50.00 of $100.00");
    see("Only spending in USD counts towards this budget.");

    await tap("Previous month");
    see("December 2026");
    expect(spent()).toHaveTextContent("$9.00");
  });

  test("Remove budget removes the one that is chosen, and only that", async () => {
    const keys = () => rowsOf("budgets").map(({ monthKey }) => monthKey);
    await open({ budget: 10_000 });
    await tap("Change budget");
    see(/also changes past months/);
    await choose("January 2027 only");
    seeNo("Remove budget");
    await tap("Save");
    expect(keys()).toEqual(["default", "2027-01"]);

    await tap("Change budget");
    await choose("Every month");
    see("Saving replaces the budget that January 2027 has now.");
    await tap("Remove budget");
    expect(keys()).toEqual(["2027-01"]);
  });

  test("a month's own budget comes before the default", async () => {
    await open({ purchases: [{ date: "2027-01-02" }], budget: 10_000 });
    await tap("Change budget");
    await type("Amount", "19.99");
    await choose("January 2027 only");
    await tap("Save");
    see("Over by $0.01");
    expect(budgetFill().backgroundColor).toBe(lightPalette.redFill);

    await tap("Next month");
    see("$0.00 of $100.00");
    await tap("Previous month");
    await tap("Change budget");
    await tap("Remove budget");
    see("$20.00 of $100.00");
  });

  test("an outside purchase is logged, moved to another month and deleted", async () => {
    await open();
    await logPurchase("Train", "1,234.50");
    expect(spent()).toHaveTextContent("$1,234.50");

    await tap("Train");
    await type("Amount", "34.5");
    await choose("Hobbies");
    await pickDate(new Date(2026, 11, 31, 23, 30));
    await tap("Save");
    see("December 2026");
    see("Hobbies · Dec 31, 2026");
    expect(spent()).toHaveTextContent("$34.50");

    await tap("Delete Train");
    await tap("Delete");
    see("No spending logged this month");
  });

  test("a bad name, amount or date gets a message at its field", async () => {
    await open();
    await logPurchase("", "0");
    see("Enter a name.");
    see("Enter an amount above zero.");
    await type("Amount", "€5");
    see(/another currency/);
    await pickDate(new Date(2027, 0, 7));
    see("Choose today or an earlier date.");
    expect(rowsOf("outsidePurchases")).toEqual([]);
  });

  test("a failed save says so and keeps what was typed", async () => {
    await open();
    sqlite.failOn = /INSERT INTO outsidePurchases/;
    await logPurchase("Train", "12");
    see(/Couldn't save that/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Train");
    expect(takeReports()).toHaveLength(1);
  });
});

test("someone who never had Pro sees the offer, and Spending once they buy", async () => {
  await open();
  see("See where the month went");
  await tap("Upgrade to Pro");
  see("Spending comes with Pro");
  await tap(/^Lifetime:/);
  see("No spending logged this month");
});

test.each([
  ["after a lapse", startAsLapsed],
  ["restored from an export on the free plan", () => {}],
])("records %s are shown read-only", async (_, start) => {
  await start();
  await open({ purchases: [{ date: "2027-01-02" }], budget: 10_000 });
  see("Spending is read-only without Pro.");
  see("Groceries");
  see("$20.00 of $100.00");
  seeNo("Log a purchase");
  expect(screen.queryByRole("button", { name: /Groceries|budget/ })).toBeNull();
});
