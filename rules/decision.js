import { DAY_MS, MINUTE_MS } from "../utils/dates";
import { extendedWait } from "./item";
import { hasRoom } from "./tier";

export const UNDO_MS = 10_000;
export const REGRET_DELAY_DAYS = 14;
export const REGRET_DELAY_MS = REGRET_DELAY_DAYS * DAY_MS;
export const REGRET_ANSWERS = ["glad", "regret", "unsure"];
/** Fewer answers than this say nothing about a group of buys. */
export const MIN_REGRET_ANSWERS = 3;

export const undoEndsAt = ({ decidedAt }) => Date.parse(decidedAt) + UNDO_MS;

/**
 * Undo only puts back what was there, so it may pass the free limit (as after a lapse),
 * unless a save since the decision has taken the slot.
 */
export const canUndo = (undo, { now, pro, activeCount }) =>
  now >= Date.parse(undo.decidedAt) &&
  now < undoEndsAt(undo) &&
  (!undo.savedSince || hasRoom(pro, activeCount));

/** An early buy gets one offer to sleep on it. */
export const shouldOfferSleep = ({ state, sleepOffered }) =>
  state === "waiting" && !sleepOffered;

const NIGHT_MS = 8 * 60 * MINUTE_MS;

/** The wait once the user has chosen to sleep on it: a day longer if it has no night left. */
export const waitAfterSleep = (item, now) =>
  extendedWait(item, Date.parse(item.dueAt) - now < NIGHT_MS ? 1 : 0, now);
