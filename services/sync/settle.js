import { canUndo, REGRET_DELAY_MS } from "../../rules/decision";
import { toIso } from "../../utils/dates";
import { countActive } from "../queries/items";
import { readUndos } from "../queries/undos";

/** Records what time has changed, so that a clock set back can't reverse it. Each write stands alone. */
export const settle = async (db, context) => {
  const now = toIso(context.now);
  const [undos, activeCount] = await Promise.all([
    readUndos(db),
    countActive(db),
  ]);
  await db.runAsync(
    "UPDATE items SET state = 'ready' WHERE state = 'waiting' AND dueAt <= ?",
    [now],
  );
  await db.runAsync(
    `UPDATE items INDEXED BY buysUnanswered SET regretAskedAt = ?
     WHERE state = 'bought' AND regret IS NULL AND regretAskedAt IS NULL AND decidedAt <= ?`,
    [now, toIso(context.now - REGRET_DELAY_MS)],
  );
  for (const undo of undos) {
    if (!canUndo(undo, { ...context, activeCount })) {
      await db.runAsync("DELETE FROM undos WHERE itemId = ?", [undo.itemId]);
    }
  }
};
