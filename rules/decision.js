import { DAY_MS } from "../utils/dates";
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
