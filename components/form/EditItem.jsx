import pickBy from "lodash/pickBy";
import { useRef } from "react";
import { toItemFields } from "../../rules/forms/item";
import { editItem } from "../../services/commands/items";
import { deviceLocale } from "../../services/device/locale";
import { readItem } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import { goBack } from "../shell/routes";
import { attempt } from "../store/notices";
import useQuery from "../store/useQuery";
import ItemForm from "./ItemForm";

const EditItem = ({ id }) => {
  const item = useQuery(readItem, { id });
  const form = useRef(null);
  if (!item) return <ItemGone item={item} title={t("form.editTitle")} />;

  // Only what the user changed is written, so a change made elsewhere meanwhile stays.
  const save = async (values, { resetForm }) => {
    const before = toItemFields(form.current.initialValues, deviceLocale());
    const changes = pickBy(
      toItemFields(values, deviceLocale()),
      (value, field) => value !== before[field],
    );
    if ("priceMinor" in changes) changes.currency = values.currency;
    if (!(await attempt(editItem(id, changes)))) return;
    resetForm({ values });
    goBack();
  };

  return (
    <ItemForm
      title={t("form.editTitle")}
      item={item}
      formRef={form}
      onSubmit={save}
    />
  );
};

export default EditItem;
