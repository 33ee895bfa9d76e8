import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { blankItem } from "../../rules/forms/item";
import { overviewStore } from "../../services/sync/live";

/** The item that a form opens with: the draft that `isDraft` picks, or a blank one with `fields`. */
const useNewItem = ({ isDraft, listId, fields }) => {
  const [start] = useState(() => {
    const overview = overviewStore.getState();
    const draft = isDraft && overview.drafts.find(isDraft);
    return {
      item: draft || {
        ...blankItem(overview, listId),
        ...fields,
        id: randomUUID(),
      },
      isDraft: Boolean(draft),
    };
  });
  return start;
};

export default useNewItem;
