import partition from "lodash/partition";
import { useState } from "react";
import { deleteCategory } from "../../services/commands/categories";
import { categoryName, joinList } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import ConfirmDialog from "../ui/ConfirmDialog";
import Row from "../ui/Row";
import Section from "../ui/Section";
import useActionMenu from "../ui/useActionMenu";
import CategoryDialog from "./CategoryDialog";

const CategorySection = () => {
  const [builtIn, custom] = partition(useOverview("categories"), "builtIn");
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const showMenu = useActionMenu();

  const offerActions = (category) =>
    showMenu(category.name, [
      {
        label: t("settings.categories.rename"),
        onPress: () => setEditing(category),
      },
      {
        label: t("common.delete"),
        danger: true,
        onPress: () => setDeleting(category),
      },
    ]);

  const confirmDelete = () => {
    setDeleting(null);
    attempt(deleteCategory(deleting.id));
  };

  return (
    <>
      <Section title={t("settings.categories.title")}>
        <Row
          icon="pricetags-outline"
          label={t("settings.categories.builtIn")}
          detail={joinList(builtIn.map(categoryName))}
        />
        {custom.map((category) => (
          <Row
            key={category.id}
            icon="pricetag-outline"
            label={category.name}
            onPress={() => offerActions(category)}
          />
        ))}
        <Row
          icon="add-circle-outline"
          label={t("settings.categories.add")}
          onPress={() => setEditing({ name: "" })}
        />
      </Section>
      {editing && (
        <CategoryDialog category={editing} onDismiss={() => setEditing(null)} />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title={t("settings.categories.deleteTitle", { name: deleting.name })}
          message={t("settings.categories.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={confirmDelete}
          onDismiss={() => setDeleting(null)}
        />
      )}
    </>
  );
};

export default CategorySection;
