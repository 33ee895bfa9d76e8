import { localDay, toIso } from "../../utils/dates";
import { update } from "../db/rows";
import command from "./command";

const goalColumns = (goal) => ({
  goalName: goal?.name ?? null,
  goalMinor: goal?.amountMinor ?? null,
  goalCurrency: goal?.currency ?? null,
});

/** Replaces any goal with `{ name, amountMinor, currency }`, from zero. Null removes the goal. */
export const setGoal = command((db, { now }, goal) =>
  update(db, "settings", 1, {
    ...goalColumns(goal),
    goalSetAt: goal && toIso(now),
    goalSetOn: goal && localDay(now),
  }),
);

/** Corrects the goal and keeps its start. */
export const editGoal = command((db, _, goal) =>
  update(db, "settings", 1, goalColumns(goal)),
);

/** Takes an hour's `{ amountMinor, currency }`, or null to remove it. */
export const setPay = command((db, _, pay) =>
  update(db, "settings", 1, {
    payMinor: pay?.amountMinor ?? null,
    payCurrency: pay?.currency ?? null,
  }),
);
