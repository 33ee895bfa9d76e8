import { chooseExport } from "../../services/export/chooseExport";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import useRestore from "./useRestore";
import WorkProgress from "./WorkProgress";

/** Restore from export, for a screen that has no Settings behind it. */
const RestoreButton = ({ kind = "text", onDone }) => {
  const { share, start, dialog } = useRestore("restore", onDone);
  return (
    <>
      {share ? (
        <WorkProgress label={t("data.restore.checking")} share={share} />
      ) : (
        <Button
          kind={kind}
          label={t("data.restore.label")}
          onPress={() => start(chooseExport)}
        />
      )}
      {dialog}
    </>
  );
};

export default RestoreButton;
