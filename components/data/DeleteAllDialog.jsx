import { useState } from "react";
import { deleteAllData } from "../../services/commands/deleteAll";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";
import Field from "../ui/Field";

const DeleteAllDialog = ({ onDismiss }) => {
  const [text, setText] = useState("");
  const word = t("data.deleteAll.word");
  const typed = text.trim();

  const confirm = () => {
    onDismiss();
    attempt(deleteAllData());
  };

  return (
    <ConfirmDialog
      danger
      title={t("data.deleteAll.title")}
      message={t("data.deleteAll.message")}
      confirmLabel={t("data.deleteAll.confirm")}
      disabled={typed !== word}
      onConfirm={confirm}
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
    </ConfirmDialog>
  );
};

export default DeleteAllDialog;
