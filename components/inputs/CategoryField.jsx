import { useField } from "formik";
import { useState } from "react";
import { categoryName } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Chip from "../ui/Chip";
import ChoiceDialog from "./ChoiceDialog";
import ManyChoices from "./ManyChoices";

/** The Formik value `categoryId`. `compact` shows only the chosen one, which opens the rest. */
const CategoryField = ({ compact }) => {
  const [{ value }, , { setValue }] = useField("categoryId");
  const [isOpen, setOpen] = useState(false);
  const options = useOverview("categories").map((category) => ({
    value: category.id,
    label: categoryName(category),
  }));
  const choice = {
    label: t("form.category"),
    options,
    value,
    onChange: setValue,
  };
  if (!compact)
    return <ManyChoices {...choice} moreLabel={t("form.allCategories")} />;

  const name = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={name}
        aria-label={t("form.categoryIs", { name })}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
};

export default CategoryField;
