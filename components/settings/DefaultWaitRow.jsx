import { useState } from "react";
import { readWait, toWaitValues, waitSchema } from "../../rules/forms/wait";
import { changeSettings } from "../../services/commands/settings";
import { waitLength } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import WaitField from "../inputs/WaitField";
import useOverview from "../store/useOverview";
import Row from "../ui/Row";

const DefaultWaitRow = () => {
  const { defaultCooldownMinutes } = useOverview("settings");
  const [isOpen, setOpen] = useState(false);
  const label = t("settings.defaultWait");

  const save = (values) =>
    changeSettings({ defaultCooldownMinutes: readWait(values) });

  return (
    <>
      <Row
        icon="hourglass-outline"
        label={label}
        value={waitLength(defaultCooldownMinutes)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FormDialog
          title={label}
          initialValues={toWaitValues(defaultCooldownMinutes)}
          schema={waitSchema}
          onSave={save}
          onDismiss={() => setOpen(false)}
        >
          <WaitField />
        </FormDialog>
      )}
    </>
  );
};

export default DefaultWaitRow;
