import { isActive } from "../../rules/item";
import { toNote } from "../../rules/reflection";
import Refusal from "../../rules/Refusal";
import { scoreAnswers } from "../../rules/worthIt";
import { localDay, toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { transact } from "../db/connection";
import { update } from "../db/rows";
import clock from "../device/clock";
import command, { lightCommand } from "./command";
import { requireItem } from "./items";

/** A last keystroke may arrive after its item was deleted, which is no failure. */
const writeNote = (db, { now }, id, typed) => {
  const note = toNote(typed);
  return db.runAsync(
    `UPDATE items SET reflectionNote = $note, noteWrittenAt = $writtenAt
     WHERE id = $id AND reflectionNote IS NOT $note`,
    { $id: id, $note: note, $writtenAt: note && toIso(now) },
  );
};

export const saveNote = lightCommand(writeNote);

/** Keeps a note that is still being typed. Only its own box shows it, so nothing is read again. */
export const saveNoteSoFar = (id, typed) =>
  transact((db) => writeNote(db, { now: clock.now() }, id, typed));

/**
 * Takes all four answers, or those that change. With `isFirstTake` the user is correcting their
 * first set, which on any later day counts as a retake.
 */
export const saveAnswers = command(
  async (db, { now }, id, given, { isFirstTake } = {}) => {
    const item = await requireItem(db, id);
    if (!isActive(item)) throw new Refusal(t("worthIt.frozen"));
    const answers = { ...item.answers, ...given };
    const score = scoreAnswers(answers);
    const today = localDay(now);
    const isFirst =
      item.firstScore === null || (isFirstTake && item.firstScoredOn === today);
    await update(db, "items", id, {
      answers,
      worthItScore: score,
      ...(isFirst && {
        firstAnswers: answers,
        firstScore: score,
        firstScoredOn: today,
      }),
    });
  },
);
