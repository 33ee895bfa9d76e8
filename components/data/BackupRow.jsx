import { dayAndTime } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useFlag from "../store/useFlag";
import useBackUp from "./useBackUp";
import WorkRow from "./WorkRow";

const BackupRow = () => {
  const [share, start] = useBackUp();
  const backupAt = useFlag("backupAt");
  return (
    <WorkRow
      icon="archive-outline"
      label={t("data.backup.label")}
      detail={
        backupAt
          ? t("data.backup.last", { time: dayAndTime(backupAt) })
          : t("data.backup.never")
      }
      working={t("data.backup.working")}
      share={share}
      onPress={start}
    />
  );
};

export default BackupRow;
