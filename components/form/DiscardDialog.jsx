import { t } from "../../utils/i18n";
import ConfirmDialog from "../ui/ConfirmDialog";

const DiscardDialog = ({ onDiscard, onKeep }) => (
  <ConfirmDialog
    danger
    title={t("form.leaveTitle")}
    confirmLabel={t("common.discard")}
    cancelLabel={t("form.keepEditing")}
    onConfirm={onDiscard}
    onDismiss={onKeep}
  />
);

export default DiscardDialog;
