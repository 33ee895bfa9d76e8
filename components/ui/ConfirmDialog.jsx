import { t } from "../../utils/i18n";
import Button from "./Button";
import Dialog from "./Dialog";

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = t("common.cancel"),
  danger,
  disabled,
  onConfirm,
  children,
  ...props
}) => (
  <Dialog {...props}>
    {children}
    <Button
      kind={danger ? "danger" : "primary"}
      label={confirmLabel}
      disabled={disabled}
      onPress={onConfirm}
    />
    <Button kind="text" label={cancelLabel} onPress={props.onDismiss} />
  </Dialog>
);

export default ConfirmDialog;
