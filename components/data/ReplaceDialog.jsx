import noop from "lodash/noop";
import { replaceData } from "../../services/commands/restore";
import { t } from "../../utils/i18n";
import { attempt, showNotice } from "../store/notices";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";
import useProgress from "./useProgress";
import WorkProgress from "./WorkProgress";

const PARTS = ["items", "lists", "categories", "outsidePurchases", "budgets"];

const describe = (data) =>
  PARTS.filter((part) => part === "items" || data[part].length > 0)
    .map((part) => t(`data.restore.${part}`, { count: data[part].length }))
    .join(", ");

const ReplaceDialog = ({ data, onDismiss }) => {
  const { active, decided } = useOverview("counts");
  const [share, track] = useProgress();

  const replace = () =>
    track(async (onProgress) => {
      const restored = await attempt(replaceData(data, onProgress));
      onDismiss();
      if (restored)
        showNotice(t("data.restore.done", { count: data.items.length }));
    });

  const isWorking = share !== null;
  return (
    <Dialog
      title={t("data.restore.title")}
      message={t("data.restore.holds", { parts: describe(data) })}
      onDismiss={isWorking ? noop : onDismiss}
    >
      <Text>{t("data.restore.replaces", { count: active + decided })}</Text>
      {isWorking ? (
        <WorkProgress label={t("data.restore.working")} share={share} />
      ) : (
        <>
          <Button
            kind="danger"
            label={t("data.restore.confirm")}
            onPress={replace}
          />
          <Button kind="text" label={t("common.cancel")} onPress={onDismiss} />
        </>
      )}
    </Dialog>
  );
};

export default ReplaceDialog;
