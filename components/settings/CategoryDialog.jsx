import { Formik } from "formik";
import { object } from "yup";
import { MAX_NAME_LENGTH } from "../../rules/categories";
import { nameField } from "../../rules/itemForm";
import { saveCategory } from "../../services/commands/categories";
import { t } from "../../utils/i18n";
import { failureMessage } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";
import FormField from "../ui/FormField";

const schema = object({ name: nameField(MAX_NAME_LENGTH) });

/** Renames `category`, or adds one when it has no id. */
const CategoryDialog = ({ category, onDismiss }) => {
  const save = (values, { setFieldError }) =>
    saveCategory(values).then(onDismiss, (error) =>
      setFieldError("name", failureMessage(error)),
    );

  return (
    <Formik
      initialValues={category}
      validationSchema={schema}
      validateOnBlur={false}
      onSubmit={save}
    >
      {({ submitForm, isSubmitting }) => (
        <ConfirmDialog
          title={t(
            `settings.categories.${category.id ? "renameTitle" : "addTitle"}`,
          )}
          confirmLabel={t("common.save")}
          disabled={isSubmitting}
          onConfirm={submitForm}
          onDismiss={onDismiss}
        >
          <FormField
            autoFocus
            name="name"
            label={t("settings.categories.name")}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </ConfirmDialog>
      )}
    </Formik>
  );
};

export default CategoryDialog;
