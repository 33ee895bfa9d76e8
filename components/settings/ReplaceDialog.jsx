import noop from "lodash/noop";
import { replaceData } from "../../services/commands/data";
import { t } from "../../utils/i18n";
import { attempt, showNotice } from "../store/notices";
import useOverview from "../store/useOverview";
import ConfirmDialog from "../ui/ConfirmDialog";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";
import useProgress from "./useProgress";
import WorkProgress from "./WorkProgress";

const PARTS = ["items", "lists", "categories", "outsidePurchases", "budgets"];

const describe = (data) =>
  PARTS.filter((part) => part === "items" || data[part].length > 0)
    .map((part) => t(`settings.restore.${part}`, { count: data[part].length }))
    .join(", ");

const ReplaceDialog = ({ data, onDismiss }) => {
  const { active, decided } = useOverview("counts");
  const [share, track] = useProgress();

  const replace = () =>
    track(async (onProgress) => {
      const restored = await attempt(replaceData(data, onProgress));
      onDismiss();
      if (restored)
        showNotice(t("settings.restore.done", { count: data.items.length }));
    });

  if (share !== null) {
    const label = t("settings.restore.working");
    return (
      <Dialog title={label} onDismiss={noop}>
        <WorkProgress label={label} share={share} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      danger
      title={t("settings.restore.title")}
      message={t("settings.restore.holds", { parts: describe(data) })}
      confirmLabel={t("settings.restore.confirm")}
      onConfirm={replace}
      onDismiss={onDismiss}
    >
      <Text>{t("settings.restore.replaces", { count: active + decided })}</Text>
    </ConfirmDialog>
  );
};

export default ReplaceDialog;
