import { stashItem } from "../../services/commands/items";
import { deleteList, moveList, saveList } from "../../services/commands/lists";
import {
  deleteOutsidePurchase,
  removeBudget,
  saveOutsidePurchase,
  setBudget,
} from "../../services/commands/spending";
import { rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsLapsed, startAsPro } from "../support/pro";
import { seedBudget, seedLists } from "../support/proData";
import { insertRow } from "../support/seed";

const fieldsFor = (id) => ({
  id,
  title: id,
  priceMinor: null,
  currency: "USD",
  imageUri: null,
  sourceUrl: null,
  categoryId: rowsOf("categories")[0].id,
  listId: rowsOf("lists")[0].id,
  cooldownMinutes: 1440,
});

test("two saves racing for the last free slot make one item and one draft", async () => {
  await seed({}, {}, {}, {});
  const outcomes = await Promise.all(
    ["first", "second"].map((id) => stashItem(fieldsFor(id))),
  );
  expect(outcomes).toEqual(["stashed", "draft"]);
  expect(rowsOf("items")).toHaveLength(5);
  expect(rowsOf("drafts")).toMatchObject([{ id: "second" }]);
});

test.each(
  Object.entries({
    saveList,
    moveList,
    deleteList,
    saveOutsidePurchase,
    deleteOutsidePurchase,
    setBudget,
    removeBudget,
  }),
)("%s is refused after a lapse", async (_, change) => {
  await startAsLapsed();
  await seed();
  await expect(change({})).rejects.toThrow("That needs Pro.");
});

describe("with Pro", () => {
  beforeEach(async () => {
    await startAsPro();
    await seed();
  });

  test("deleting a list moves its drafts, and the default list stays", async () => {
    seedLists(sqlite.handle, { Snacks: 30 });
    insertRow(sqlite.handle, "drafts", {
      ...fieldsFor("draft"),
      listId: "Snacks",
    });
    await deleteList({ id: "Snacks" });
    const [home] = rowsOf("lists");
    expect(rowsOf("drafts")).toMatchObject([{ listId: home.id }]);
    await expect(deleteList(home)).rejects.toThrow("can't be deleted");
    await expect(deleteList({ id: "Snacks" })).rejects.toThrow("was deleted");
  });

  test("a new default budget replaces only the shown month's own", async () => {
    seedBudget(sqlite.handle, 100, "2026-12");
    seedBudget(sqlite.handle, 200, "2027-01");
    await setBudget("2027-01", {
      monthKey: "default",
      amountMinor: 300,
      currency: "USD",
    });
    expect(rowsOf("budgets").map(({ monthKey }) => monthKey)).toEqual([
      "2026-12",
      "default",
    ]);
  });
});
