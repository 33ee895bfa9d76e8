import { REGRET_DELAY_MS } from "../../rules/decision";
import { toIso } from "../../utils/dates";
import { LIST } from "../db/rows";

/** The writes that record what time has changed in an overview, so that a clock set back can't reverse it. */
export const overdueWrites = (overview, time) => {
  const { nextDueAt, oldestUnaskedBuyAt, endedUndoIds } = overview;
  const [now, boughtBy] = [time, time - REGRET_DELAY_MS].map(toIso);
  return [
    nextDueAt &&
      nextDueAt <= now && [
        "UPDATE items SET state = 'ready' WHERE state = 'waiting' AND dueAt <= ?",
        [now],
      ],
    oldestUnaskedBuyAt &&
      oldestUnaskedBuyAt <= boughtBy && [
        `UPDATE items INDEXED BY buysUnanswered SET regretAskedAt = ?
         WHERE state = 'bought' AND regret IS NULL AND regretAskedAt IS NULL AND decidedAt <= ?`,
        [now, boughtBy],
      ],
    endedUndoIds.length > 0 && [
      `DELETE FROM undos WHERE itemId IN ${LIST}`,
      [JSON.stringify(endedUndoIds)],
    ],
  ].filter(Boolean);
};
