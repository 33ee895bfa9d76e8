import { nextMidnight } from "../utils/dates";
import { REGRET_DELAY_MS, undoEndsAt } from "./decision";
import { proEndsAt } from "./tier";

/** The next instant at which time alone changes what the app shows. */
export const nextChangeAt = (overview, entitlement, now) => {
  const { nextDueAt, oldestUnaskedBuyAt, undos, pro } = overview;
  const instants = [
    nextMidnight(now),
    nextDueAt && Date.parse(nextDueAt),
    oldestUnaskedBuyAt && Date.parse(oldestUnaskedBuyAt) + REGRET_DELAY_MS,
    pro && entitlement && proEndsAt(entitlement),
    ...undos.map(undoEndsAt),
  ];
  return Math.min(...instants.filter(Boolean));
};
