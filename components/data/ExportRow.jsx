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
      label={t("data.export.label")}
      detail={t("data.export.hint")}
      trailing={
        share ? (
          <WorkProgress label={t("data.export.working")} share={share} />
        ) : null
      }
      onPress={() => attempt(track(exportData), t("data.export.failed"))}
    />
  );
};

export default ExportRow;
