import { t } from "../../utils/i18n";
import ConfirmDialog from "./ConfirmDialog";

const DiscardDialog = ({ onDiscard, onKeep }) => (
  <ConfirmDialog
    danger
    title={t("ui.leaveTitle")}
    confirmLabel={t("common.discard")}
    cancelLabel={t("ui.keepEditing")}
    onConfirm={onDiscard}
    onDismiss={onKeep}
  />
);

export default DiscardDialog;
