import { t } from "../../utils/i18n";
import Button from "./Button";
import Dialog from "./Dialog";

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = t("common.cancel"),
  danger,
  disabled,
  onConfirm,
  ...props
}) => (
  <Dialog
    actions={
      <>
        <Button kind="text" label={cancelLabel} onPress={props.onDismiss} />
        <Button
          kind={danger ? "danger" : "primary"}
          label={confirmLabel}
          disabled={disabled}
          onPress={onConfirm}
        />
      </>
    }
    {...props}
  />
);

export default ConfirmDialog;
