import { isActive } from "../../rules/item";
import Refusal from "../../rules/Refusal";
import { scoreAnswers } from "../../rules/worthIt";
import { localDay } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { update } from "../db/rows";
import command from "./command";
import { requireItem } from "./items";

/** A last keystroke may arrive after its item was deleted, which is no failure. */
export const saveNote = command((db, _, id, note) =>
  update(db, "items", id, { reflectionNote: note.trim() ? note : null }),
);

/** `isFirstTake` stays true while the user corrects their first set of answers. */
export const saveAnswers = command(
  async (db, { now }, id, answers, { isFirstTake }) => {
    const item = await requireItem(db, id);
    if (!isActive(item)) throw new Refusal(t("worthIt.frozen"));
    const score = scoreAnswers(answers);
    await update(db, "items", id, {
      answers,
      worthItScore: score,
      ...((isFirstTake || item.firstScore === null) && {
        firstScore: score,
        firstScoredOn: localDay(now),
      }),
    });
  },
);
