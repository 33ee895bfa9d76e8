import { requirePro } from "../../rules/tier";
import { insert, one, remove, update } from "../db/rows";
import command from "./command";

const proCommand = (write) =>
  command((db, { pro }, ...args) => {
    requirePro(pro);
    return write(db, ...args);
  });

/** The form owns the id, so a second tap on Save finds the first one's record. */
export const saveOutsidePurchase = proCommand(async (db, purchase) =>
  (await one(db, "SELECT id FROM outsidePurchases WHERE id = ?", [purchase.id]))
    ? update(db, "outsidePurchases", purchase.id, purchase)
    : insert(db, "outsidePurchases", purchase),
);

export const deleteOutsidePurchase = proCommand((db, id) =>
  remove(db, "outsidePurchases", id),
);

const clearBudget = (db, monthKey) =>
  db.runAsync("DELETE FROM budgets WHERE monthKey = ?", [monthKey]);

/** Makes `budget` the one that applies in `month`, so a new default replaces that month's own. */
export const setBudget = proCommand(async (db, month, budget) => {
  await clearBudget(db, month);
  await clearBudget(db, budget.monthKey);
  await insert(db, "budgets", budget);
});

export const removeBudget = proCommand(clearBudget);
