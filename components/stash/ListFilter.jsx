import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Choices from "../ui/Choices";

/** `value` is a list's id, or null for all of them. */
const ListFilter = (props) => {
  const lists = useOverview("lists");
  if (lists.length < 2) return null;
  return (
    <Choices
      hideLabel
      label={t("pro.lists.list")}
      options={[
        { value: null, label: t("pro.lists.all") },
        ...lists.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...props}
    />
  );
};

export default ListFilter;
