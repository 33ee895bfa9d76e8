import { readWait, toWaitValues } from "../../rules/forms/wait";
import { listSchema } from "../../rules/forms/lists";
import { saveList } from "../../services/commands/lists";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import WaitField from "../inputs/WaitField";
import FormField from "../ui/FormField";

/** Changes `list`, or adds one when it has no id. */
const ListDialog = ({
  list: { id, name, cooldownMinutes, isDefault },
  onDismiss,
}) => (
  <FormDialog
    title={t(id ? "pro.lists.edit" : "pro.lists.add")}
    initialValues={{ name, ...toWaitValues(cooldownMinutes) }}
    schema={listSchema}
    failureField="name"
    onSave={(values) =>
      saveList({ id, name: values.name, cooldownMinutes: readWait(values) })
    }
    onDismiss={onDismiss}
  >
    <FormField name="name" label={t("pro.lists.name")} />
    <WaitField withShort={!isDefault} />
  </FormDialog>
);

export default ListDialog;
