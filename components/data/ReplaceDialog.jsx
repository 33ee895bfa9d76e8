import { useState } from "react";
import { replaceData } from "../../services/commands/restore";
import { damageStore } from "../../services/db/connection";
import { overviewStore } from "../../services/sync/live";
import { joinFacts, joinList } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { showNotice } from "../store/notices";
import Text from "../ui/Text";
import WorkDialog from "./WorkDialog";

const PARTS = [
  "items",
  "drafts",
  "lists",
  "categories",
  "outsidePurchases",
  "budgets",
];

const describe = (data) =>
  joinList(
    PARTS.filter((part) => part === "items" || data[part].length > 0).map(
      (part) => t(`data.restore.${part}`, { count: data[part].length }),
    ),
  );

const countItemsHere = () => {
  const counts = !damageStore.getState() && overviewStore.getState()?.counts;
  return counts ? counts.active + counts.decided : 0;
};

const ReplaceDialog = ({ source, data, onDismiss, onDone }) => {
  const [itemsHere] = useState(countItemsHere);

  const replace = async (onProgress) => {
    const leftOut = await replaceData(data, onProgress);
    onDismiss();
    onDone?.();
    showNotice(
      joinFacts([
        t("data.restore.done", { count: data.items.length }),
        leftOut && t("data.photosLeftOut", { count: leftOut }),
      ]),
    );
  };

  return (
    <WorkDialog
      danger={itemsHere > 0}
      title={t(`data.${source}.title`)}
      message={t(`data.${source}.holds`, { parts: describe(data) })}
      confirmLabel={t(`data.restore.${itemsHere ? "confirm" : "confirmFirst"}`)}
      working={t("data.restore.working")}
      work={replace}
      onDismiss={onDismiss}
    >
      {itemsHere > 0 && (
        <Text>{t("data.restore.replaces", { count: itemsHere })}</Text>
      )}
    </WorkDialog>
  );
};

export default ReplaceDialog;
