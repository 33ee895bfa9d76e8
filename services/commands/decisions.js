import { canUndo, waitAfterSleep } from "../../rules/decision";
import { extendedWait, isActive } from "../../rules/item";
import Refusal from "../../rules/Refusal";
import { localDay, toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { insert, update } from "../db/rows";
import { countActive, readItem } from "../queries/items";
import { readUndos } from "../queries/undos";
import command from "./command";

/** A command that does nothing, and gives false, unless its item is waiting or ready. */
const activeItemCommand = (write) =>
  command(async (db, { now }, id, choice) => {
    const item = await readItem(db, { id });
    if (!item || !isActive(item)) return false;
    return (await write(db, now, item, choice)) !== false;
  });

const decide = async (db, now, item, outcome) => {
  await update(db, "items", item.id, {
    state: outcome,
    decidedAt: toIso(now),
    decidedOn: localDay(now),
    decidedEarly: item.state === "waiting" && now < Date.parse(item.dueAt),
  });
  await insert(db, "undos", {
    itemId: item.id,
    priorState: item.state,
    savedSince: false,
  });
};

const extend = (db, now, item, days) =>
  update(db, "items", item.id, extendedWait(item, days, now));

/** Takes the id and "bought" or "skipped". */
export const decideItem = activeItemCommand(decide);

/** Takes the id and a number of days. */
export const extendWait = activeItemCommand(extend);

/** Records that an early buy has had its one offer to sleep on it. */
export const offerSleep = activeItemCommand((db, _, item) =>
  update(db, "items", item.id, { sleepOffered: true }),
);

export const sleepOnIt = activeItemCommand((db, now, item) =>
  update(db, "items", item.id, waitAfterSleep(item, now)),
);

const REMINDER_CHOICES = {
  skip: (db, now, item) => decide(db, now, item, "skipped"),
  buy: (db, now, item) => decide(db, now, item, "bought"),
  wait: (db, now, item) => extend(db, now, item, 1),
};

/**
 * Applies a notification's button. The system can deliver one press again, even after an Undo,
 * so each due time's reminder acts once.
 */
export const actOnReminder = activeItemCommand(
  async (db, now, item, { action, dueAt }) => {
    if (dueAt !== item.dueAt || dueAt === item.actedDueAt) return false;
    await update(db, "items", item.id, { actedDueAt: dueAt });
    await REMINDER_CHOICES[action](db, now, item);
  },
);

export const undoDecision = command(async (db, context, id) => {
  const undo = (await readUndos(db)).find(({ itemId }) => itemId === id);
  if (!undo) return;
  if (!canUndo(undo, { ...context, activeCount: await countActive(db) })) {
    throw new Refusal(t("decide.undoEnded"));
  }
  await db.runAsync("DELETE FROM undos WHERE itemId = ?", [id]);
  await update(db, "items", id, {
    state: undo.priorState,
    decidedAt: null,
    decidedOn: null,
    decidedEarly: false,
    boughtLaterAt: null,
  });
});

/** Marks a skip by hand as bought after all, or takes the mark back. */
export const markBoughtLater = command((db, { now }, id, isBought) =>
  db.runAsync(
    `UPDATE items SET boughtLaterAt = iif(?, coalesce(boughtLaterAt, ?), NULL)
     WHERE id = ? AND state = 'skipped'`,
    [isBought, toIso(now), id],
  ),
);

/** A corrected answer keeps the day of the first, so it stays in that week's summary. */
export const answerRegret = command((db, { now }, id, regret) =>
  db.runAsync(
    `UPDATE items SET regret = ?, regretOn = coalesce(regretOn, ?),
       regretAskedAt = coalesce(regretAskedAt, ?)
     WHERE id = ? AND state = 'bought'`,
    [regret, localDay(now), toIso(now), id],
  ),
);
