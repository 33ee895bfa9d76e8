import { useState } from "react";
import { stashItem } from "../../services/commands/items";
import { read } from "../../services/db/connection";
import { findTwin } from "../../services/queries/saving";
import DuplicateDialog from "./DuplicateDialog";

/**
 * Stashing for a new `item`, with the question about a link that the app already has.
 * `stash(fields)` gives `{ id, outcome }`, or null if the user backed out. The outcome is
 * "stashed", "draft", or "known" when the thing is the record `id` and nothing was written.
 * `answerFor(twin)` may settle the question without asking. Draw `dialog`.
 */
const useStash = (item) => {
  const [question, setQuestion] = useState(null);

  const ask = (twin) =>
    new Promise((resolve) => setQuestion({ twin, resolve }));
  const answer = (choice) => {
    setQuestion(null);
    question?.resolve(choice);
  };

  const stash = async (entered, answerFor) => {
    const fields = { ...entered, id: item.id, linkedToId: item.linkedToId };
    const twin = await read((db) => findTwin(db, fields));
    const choice = twin ? (answerFor?.(twin) ?? (await ask(twin))) : "another";
    if (!choice) return null;

    if (choice !== "another") {
      const { id, linkedToId } = twin.record;
      if (choice === "leave" || twin.kind === "stashed")
        return { id, outcome: "known" };
      Object.assign(
        fields,
        twin.kind === "draft" ? { id, linkedToId } : { linkedToId: id },
      );
    }
    return { id: fields.id, outcome: await stashItem(fields) };
  };

  return {
    stash,
    answer,
    dialog: question && (
      <DuplicateDialog twin={question.twin} onAnswer={answer} />
    ),
  };
};

export default useStash;
