import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useFormikContext } from "formik";
import { useEffect, useId, useState } from "react";
import { t } from "../../utils/i18n";
import unsavedForms from "../shell/unsavedForms";
import ConfirmDialog from "../ui/ConfirmDialog";

/** Asks before a screen with unsaved typing is left, by any route. Saving is free to leave. */
const LeaveGuard = () => {
  const { dirty, isSubmitting } = useFormikContext();
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState(null);
  usePreventRemove(dirty && !isSubmitting, ({ data }) =>
    setBlocked(data.action),
  );

  const id = useId();
  useEffect(() => {
    if (dirty) unsavedForms.add(id);
    return () => void unsavedForms.delete(id);
  }, [dirty, id]);

  return (
    blocked && (
      <ConfirmDialog
        danger
        title={t("form.leaveTitle")}
        confirmLabel={t("common.discard")}
        cancelLabel={t("form.keepEditing")}
        onConfirm={() => {
          setBlocked(null);
          navigation.dispatch(blocked);
        }}
        onDismiss={() => setBlocked(null)}
      />
    )
  );
};

export default LeaveGuard;
