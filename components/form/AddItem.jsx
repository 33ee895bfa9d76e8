import { useState } from "react";
import { t } from "../../utils/i18n";
import { openPaywall } from "../shell/routes";
import { followSave } from "./followSave";
import ItemForm from "./ItemForm";
import KeptDraft from "./KeptDraft";
import useItemForm from "./useItemForm";
import useNewItem from "./useNewItem";
import useStash from "./useStash";

const AddForm = ({ start, refused, onRefused }) => {
  const { item } = useNewItem(start);
  const editor = useItemForm({ item });
  const { stash, dialog } = useStash(item);

  const write = async (fields) => {
    const saved = await stash(fields);
    if (saved?.outcome === "draft") {
      onRefused({ id: saved.id, title: fields.title });
      openPaywall("limit");
    } else if (saved) followSave(saved, { justSaved: "1" });
    return saved?.id;
  };

  return (
    <ItemForm
      title={t("form.addTitle")}
      editor={editor}
      onSave={() => editor.submit(write)}
    >
      {refused && <KeptDraft draft={refused} isInUse={editor.form.dirty} />}
      {dialog}
    </ItemForm>
  );
};

/**
 * Adds an item, from `start` (see `useNewItem`). A save that the limit keeps as a draft leaves a
 * fresh form, so that the next thing typed can't replace it.
 */
const AddItem = (start) => {
  const [refusals, setRefusals] = useState([]);
  const refused = refusals.at(-1);
  return (
    <AddForm
      key={refusals.length}
      start={refused ? { listId: start.listId } : start}
      refused={refused}
      onRefused={(draft) => setRefusals([...refusals, draft])}
    />
  );
};

export default AddItem;
