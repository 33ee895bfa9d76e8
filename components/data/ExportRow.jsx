import { exportData } from "../../services/export/exportData";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import useProgress from "./useProgress";
import WorkRow from "./WorkRow";

const ExportRow = () => {
  const [share, track] = useProgress();
  return (
    <WorkRow
      icon="share-outline"
      label={t("data.export.label")}
      detail={t("data.export.hint")}
      working={t("data.export.working")}
      share={share}
      onPress={() => attempt(track(exportData), t("data.export.failed"))}
    />
  );
};

export default ExportRow;
