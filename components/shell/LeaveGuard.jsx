import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useFormikContext } from "formik";
import { useEffect, useId, useState } from "react";
import DiscardDialog from "../ui/DiscardDialog";
import { useBrowserBack, useUnloadWarning } from "../ui/useBrowserBack";
import { goBack } from "./routes";
import unsavedForms from "./unsavedForms";

/** Asks before a screen with unsaved typing is left, by any route. Saving is free to leave. */
const LeaveGuard = () => {
  const { dirty, isSubmitting } = useFormikContext();
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState(null);
  const isAtRisk = dirty && !isSubmitting;
  usePreventRemove(isAtRisk, ({ data }) => setBlocked(data.action));
  useBrowserBack(useIsFocused() && isAtRisk, goBack);
  useUnloadWarning(isAtRisk);

  const id = useId();
  useEffect(() => {
    if (dirty) unsavedForms.add(id);
    return () => void unsavedForms.delete(id);
  }, [dirty, id]);

  return (
    blocked && (
      <DiscardDialog
        onDiscard={() => {
          setBlocked(null);
          navigation.dispatch(blocked);
        }}
        onKeep={() => setBlocked(null)}
      />
    )
  );
};

export default LeaveGuard;
