import { t } from "../../utils/i18n";
import Button from "./Button";
import Dialog from "./Dialog";
import useTapGuard from "./useTapGuard";

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = t("common.cancel"),
  danger,
  disabled,
  onConfirm,
  children,
  ...props
}) => {
  // A double tap on whatever opened the dialog must not confirm a loss.
  const locked = useTapGuard() && danger;
  return (
    <Dialog {...props}>
      {children}
      <Button
        kind={danger ? "danger" : "primary"}
        label={confirmLabel}
        disabled={disabled}
        locked={locked}
        onPress={onConfirm}
      />
      <Button kind="text" label={cancelLabel} onPress={props.onDismiss} />
    </Dialog>
  );
};

export default ConfirmDialog;
