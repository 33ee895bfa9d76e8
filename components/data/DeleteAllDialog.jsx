import { useState } from "react";
import { deleteAllData } from "../../services/commands/deleteAll";
import { t } from "../../utils/i18n";
import Field from "../ui/Field";
import WorkDialog from "./WorkDialog";

const DeleteAllDialog = ({ onDismiss }) => {
  const [text, setText] = useState("");
  const word = t("data.deleteAll.word");
  const typed = text.trim();

  return (
    <WorkDialog
      danger
      title={t("data.deleteAll.title")}
      message={t("data.deleteAll.message")}
      confirmLabel={t("data.deleteAll.confirm")}
      disabled={typed !== word}
      working={t("data.deleteAll.working")}
      failed={t("data.deleteAll.failed")}
      work={(onProgress) => deleteAllData(onProgress).then(onDismiss)}
      onDismiss={onDismiss}
    >
      <Field
        label={t("data.deleteAll.prompt", { word })}
        value={text}
        error={
          typed !== word &&
          typed.toUpperCase() === word &&
          t("data.deleteAll.capitals")
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setText}
      />
    </WorkDialog>
  );
};

export default DeleteAllDialog;
