import { chooseExport } from "../../services/export/chooseExport";
import { t } from "../../utils/i18n";
import useRestore from "./useRestore";
import WorkRow from "./WorkRow";

const RestoreRow = () => {
  const { share, start, dialog } = useRestore("restore");
  return (
    <>
      <WorkRow
        icon="download-outline"
        label={t("data.restore.label")}
        detail={t("data.restore.hint")}
        working={t("data.restore.checking")}
        share={share}
        onPress={() => start(chooseExport)}
      />
      {dialog}
    </>
  );
};

export default RestoreRow;
