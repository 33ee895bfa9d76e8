import noop from "lodash/noop";
import { useState } from "react";
import { failureMessage } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";
import Note from "../ui/Note";
import useProgress from "./useProgress";
import WorkProgress from "./WorkProgress";

/**
 * Asks, then holds the screen while `work(onProgress)` runs, under the title `working`.
 * A failure shows in the dialog, since the recovery screen has no toasts.
 */
const WorkDialog = ({ work, working, failed, children, ...props }) => {
  const [share, track] = useProgress();
  const [failure, setFailure] = useState(null);
  const confirm = () =>
    track(work).catch((error) => setFailure(failureMessage(error, failed)));

  return share === null ? (
    <ConfirmDialog {...props} onConfirm={confirm}>
      {children}
      {failure && (
        <Note role="alert" icon="alert-circle-outline" tone="red">
          {failure}
        </Note>
      )}
    </ConfirmDialog>
  ) : (
    <ConfirmDialog title={working} actions={null} onDismiss={noop}>
      <WorkProgress label={working} share={share} />
    </ConfirmDialog>
  );
};

export default WorkDialog;
