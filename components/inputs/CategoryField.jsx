import { useField } from "formik";
import { categoryName } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Choices from "../ui/Choices";

const CategoryField = () => {
  const [{ value }, , { setValue }] = useField("categoryId");
  const options = useOverview("categories").map((category) => ({
    value: category.id,
    label: categoryName(category),
  }));
  return (
    <Choices
      label={t("form.category")}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
};

export default CategoryField;
