import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useFormikContext } from "formik";
import { useState } from "react";
import { t } from "../../utils/i18n";
import ConfirmDialog from "../ui/ConfirmDialog";

/** Asks before a screen with unsaved typing is left, by any route. Saving is free to leave. */
const LeaveGuard = () => {
  const { dirty, isSubmitting } = useFormikContext();
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState(null);
  usePreventRemove(dirty && !isSubmitting, ({ data }) =>
    setBlocked(data.action),
  );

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
