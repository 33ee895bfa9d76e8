import { useState } from "react";
import { t } from "../../utils/i18n";
import { failureMessage } from "../store/notices";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import ReplaceDialog from "./ReplaceDialog";
import useProgress from "./useProgress";

/**
 * The way from a choice to restored data. `start(open)` checks what `open(onProgress)` gives, and
 * `dialog` then asks or says why not. `source` is the group of text: "restore" or "snapshots".
 */
const useRestore = (source, onDone) => {
  const [share, track] = useProgress();
  const [{ data, problem }, setChoice] = useState({});

  const start = (open) =>
    track((onProgress) =>
      open(onProgress).then(
        (opened) => setChoice({ data: opened }),
        (error) =>
          setChoice({
            problem: failureMessage(error, t(`data.${source}.unreadable`)),
          }),
      ),
    );

  const close = () => {
    data?.close?.();
    setChoice({});
  };

  const dialog = data ? (
    <ReplaceDialog
      source={source}
      data={data}
      onDismiss={close}
      onDone={onDone}
    />
  ) : (
    problem && (
      <Dialog
        title={t(`data.${source}.refused`)}
        message={t("data.restore.untouched", { problem })}
        actions={<Button label={t("common.close")} onPress={close} />}
        onDismiss={close}
      />
    )
  );
  return { share, start, dialog };
};

export default useRestore;
