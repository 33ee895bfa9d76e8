import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useFormikContext } from "formik";
import { useEffect, useId, useState } from "react";
import unsavedForms from "./unsavedForms";
import DiscardDialog from "../ui/DiscardDialog";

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
