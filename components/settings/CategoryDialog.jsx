import { object } from "yup";
import { MAX_NAME_LENGTH } from "../../rules/categories";
import { nameField } from "../../rules/forms/checks";
import { saveCategory } from "../../services/commands/categories";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import FormField from "../ui/FormField";

const schema = object({ name: nameField(MAX_NAME_LENGTH) });

/** Renames `category`, or adds one when it has no id. */
const CategoryDialog = ({ category, onDismiss }) => (
  <FormDialog
    title={t(`settings.categories.${category.id ? "renameTitle" : "addTitle"}`)}
    initialValues={category}
    schema={schema}
    failureField="name"
    onSave={saveCategory}
    onDismiss={onDismiss}
  >
    {({ submitForm }) => (
      <FormField
        autoFocus
        name="name"
        label={t("settings.categories.name")}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    )}
  </FormDialog>
);

export default CategoryDialog;
