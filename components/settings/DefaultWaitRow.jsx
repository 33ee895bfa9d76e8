import { Formik } from "formik";
import { useState } from "react";
import { readWait, toWaitValues, waitSchema } from "../../rules/itemForm";
import { changeSettings } from "../../services/commands/settings";
import { waitLength } from "../../services/format";
import { t } from "../../utils/i18n";
import WaitField from "../form/WaitField";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import ConfirmDialog from "../ui/ConfirmDialog";
import Row from "../ui/Row";

const DefaultWaitRow = () => {
  const { defaultCooldownMinutes } = useOverview("settings");
  const [isOpen, setOpen] = useState(false);
  const label = t("settings.defaultWait");

  const save = (values) => {
    setOpen(false);
    return attempt(
      changeSettings({ defaultCooldownMinutes: readWait(values) }),
    );
  };

  return (
    <>
      <Row
        icon="hourglass-outline"
        label={label}
        value={waitLength(defaultCooldownMinutes)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Formik
          initialValues={toWaitValues(defaultCooldownMinutes)}
          validationSchema={waitSchema}
          onSubmit={save}
        >
          {({ submitForm }) => (
            <ConfirmDialog
              title={label}
              confirmLabel={t("common.save")}
              onConfirm={submitForm}
              onDismiss={() => setOpen(false)}
            >
              <WaitField />
            </ConfirmDialog>
          )}
        </Formik>
      )}
    </>
  );
};

export default DefaultWaitRow;
