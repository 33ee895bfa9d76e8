import pickBy from "lodash/pickBy";
import { toItemFields } from "../../rules/forms/item";
import { editItem } from "../../services/commands/items";
import { deviceLocale } from "../../services/device/locale";
import { readItem } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import { goBack } from "../shell/routes";
import useQuery from "../store/useQuery";
import ItemForm from "./ItemForm";
import useItemForm from "./useItemForm";

const EditForm = ({ item }) => {
  const editor = useItemForm({ item });

  // Only what the user changed is written, so a change made elsewhere meanwhile stays.
  const write = async (fields) => {
    const before = toItemFields(editor.opened, deviceLocale());
    const changes = pickBy(fields, (value, field) => value !== before[field]);
    if ("priceMinor" in changes) changes.currency = fields.currency;
    if (fields.priceMinor === item.priceMinor) changes.priceUnseen = false;
    await editItem(item.id, changes);
    goBack();
    return item.id;
  };

  return (
    <ItemForm
      title={t("form.editTitle")}
      editor={editor}
      onSave={() => editor.submit(write)}
    />
  );
};

const EditItem = ({ id }) => {
  const item = useQuery(readItem, { id });
  return item ? (
    <EditForm item={item} />
  ) : (
    <ItemGone item={item} title={t("form.editTitle")} />
  );
};

export default EditItem;
