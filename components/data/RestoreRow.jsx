import { useState } from "react";
import { chooseExport } from "../../services/export/chooseExport";
import { t } from "../../utils/i18n";
import { failureMessage } from "../store/notices";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Row from "../ui/Row";
import ReplaceDialog from "./ReplaceDialog";
import useProgress from "./useProgress";
import WorkProgress from "./WorkProgress";

const RestoreRow = () => {
  const [share, track] = useProgress();
  const [data, setData] = useState(null);
  const [problem, setProblem] = useState(null);

  const choose = () =>
    track((onProgress) =>
      chooseExport(onProgress).then(setData, (error) =>
        setProblem(failureMessage(error, t("data.restore.unreadable"))),
      ),
    );

  return (
    <>
      <Row
        icon="download-outline"
        label={t("data.restore.label")}
        detail={t("data.restore.hint")}
        trailing={
          share ? (
            <WorkProgress label={t("data.restore.checking")} share={share} />
          ) : null
        }
        onPress={choose}
      />
      {data && <ReplaceDialog data={data} onDismiss={() => setData(null)} />}
      {problem && (
        <Dialog
          title={t("data.restore.refused")}
          message={t("data.restore.untouched", { problem })}
          onDismiss={() => setProblem(null)}
        >
          <Button label={t("common.close")} onPress={() => setProblem(null)} />
        </Dialog>
      )}
    </>
  );
};

export default RestoreRow;
