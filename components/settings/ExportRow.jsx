import { exportData } from "../../services/export/exportData";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import Row from "../ui/Row";
import useProgress from "./useProgress";
import WorkProgress from "./WorkProgress";

const ExportRow = () => {
  const [share, track] = useProgress();
  return (
    <Row
      icon="share-outline"
      label={t("settings.export.label")}
      detail={t("settings.export.hint")}
      trailing={
        share ? (
          <WorkProgress label={t("settings.export.working")} share={share} />
        ) : null
      }
      onPress={() => attempt(track(exportData), t("settings.export.failed"))}
    />
  );
};

export default ExportRow;
