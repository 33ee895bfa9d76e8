import { deleteOutsidePurchase } from "../../services/commands/spending";
import { money } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";

const DeletePurchaseDialog = ({ purchase, onDismiss }) => (
  <ConfirmDialog
    danger
    title={t("spending.outside.deleteTitle", purchase)}
    message={t("spending.outside.deleteMessage", {
      amount: money(purchase.amountMinor, purchase.currency),
    })}
    confirmLabel={t("common.delete")}
    onConfirm={() => {
      onDismiss();
      attempt(deleteOutsidePurchase(purchase.id));
    }}
    onDismiss={onDismiss}
  />
);

export default DeletePurchaseDialog;
