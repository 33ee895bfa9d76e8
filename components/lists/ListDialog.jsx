import { Formik } from "formik";
import { readWait, toWaitValues } from "../../rules/itemForm";
import { listSchema } from "../../rules/lists";
import { saveList } from "../../services/commands/lists";
import { t } from "../../utils/i18n";
import WaitField from "../form/WaitField";
import { failureMessage } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";
import FormField from "../ui/FormField";

/** Changes `list`, or adds one when it has no id. */
const ListDialog = ({
  list: { id, name, cooldownMinutes, isDefault },
  onDismiss,
}) => {
  const save = (values, { setFieldError }) =>
    saveList({ id, name: values.name, cooldownMinutes: readWait(values) }).then(
      onDismiss,
      (error) => setFieldError("name", failureMessage(error)),
    );

  return (
    <Formik
      initialValues={{ name, ...toWaitValues(cooldownMinutes) }}
      validationSchema={listSchema}
      validateOnBlur={false}
      onSubmit={save}
    >
      {({ submitForm, isSubmitting }) => (
        <ConfirmDialog
          title={t(id ? "pro.lists.edit" : "pro.lists.add")}
          confirmLabel={t("common.save")}
          disabled={isSubmitting}
          onConfirm={submitForm}
          onDismiss={onDismiss}
        >
          <FormField name="name" label={t("pro.lists.name")} />
          <WaitField withShort={!isDefault} />
        </ConfirmDialog>
      )}
    </Formik>
  );
};

export default ListDialog;
