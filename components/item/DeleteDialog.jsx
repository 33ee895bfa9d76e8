import { deleteItem } from "../../services/commands/items";
import { priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";

const DeleteDialog = ({ item, onDismiss, onDeleted }) => {
  const lowersKept = item.state === "skipped" && item.priceMinor > 0;
  const confirm = async () => {
    onDismiss();
    if (await attempt(deleteItem(item.id))) onDeleted?.();
  };
  return (
    <ConfirmDialog
      danger
      title={t("item.deleteTitle", { name: item.title })}
      message={
        lowersKept
          ? t("item.deleteSkipped", { amount: priceLabel(item) })
          : t("item.deleteMessage")
      }
      confirmLabel={t("common.delete")}
      onConfirm={confirm}
      onDismiss={onDismiss}
    />
  );
};

export default DeleteDialog;
