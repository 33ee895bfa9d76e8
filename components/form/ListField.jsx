import { useFormikContext } from "formik";
import { useState } from "react";
import { canChooseList, canChooseWait } from "../../rules/tier";
import { t } from "../../utils/i18n";
import ManyChoices from "../inputs/ManyChoices";
import useOverview from "../store/useOverview";

/** The Formik value `listId`, which also sets `wait`. An item's own list outlives a lapse. */
const ListField = () => {
  const { values, setValues } = useFormikContext();
  const lists = useOverview("lists");
  const pro = useOverview("pro");
  const [own] = useState(values.listId);
  if (lists.length < 2) return null;

  const choose = (listId) => {
    if (listId === values.listId) return;
    const { cooldownMinutes } = lists.find(({ id }) => id === listId);
    const wait = canChooseWait(pro, cooldownMinutes)
      ? cooldownMinutes
      : values.wait;
    setValues((current) => ({ ...current, listId, wait }));
  };

  return (
    <ManyChoices
      label={t("pro.lists.list")}
      moreLabel={t("form.allLists")}
      options={lists.map((list) => ({
        value: list.id,
        label: list.name,
        disabled: list.id !== own && !canChooseList(pro, list),
      }))}
      value={values.listId}
      onChange={choose}
    />
  );
};

export default ListField;
