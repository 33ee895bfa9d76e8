import { useLocalSearchParams } from "expo-router";
import useItemId from "../item/useItemId";
import AddItem from "./AddItem";
import EditItem from "./EditItem";

/** Edits the item `id`, continues the kept `draft`, or starts a new item. */
const ItemFormScreen = () => {
  const id = useItemId();
  const { draft } = useLocalSearchParams();
  return id ? (
    <EditItem key={id} id={id} />
  ) : (
    <AddItem key={draft} draftId={draft} />
  );
};

export default ItemFormScreen;
