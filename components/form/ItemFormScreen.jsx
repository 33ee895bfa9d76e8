import { useLocalSearchParams } from "expo-router";
import { wantedAgain } from "../../rules/forms/item";
import { readItem } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import useItemId from "../item/useItemId";
import useQuery from "../store/useQuery";
import AddItem from "./AddItem";
import EditItem from "./EditItem";

const AddAgain = ({ id }) => {
  const skipped = useQuery(readItem, { id });
  if (!skipped) return <ItemGone item={skipped} title={t("form.addTitle")} />;
  return (
    <AddItem
      isDraft={({ linkedToId }) => linkedToId === id}
      fields={wantedAgain(skipped)}
    />
  );
};

/** Edits the item `id`, continues the kept `draft`, wants a skipped item `again`, or starts a new item in `list`. */
const ItemFormScreen = () => {
  const id = useItemId();
  const { draft, again, list } = useLocalSearchParams();
  if (id) return <EditItem key={id} id={id} />;
  if (again) return <AddAgain key={again} id={String(again)} />;
  return (
    <AddItem key={draft} isDraft={(one) => one.id === draft} listId={list} />
  );
};

export default ItemFormScreen;
