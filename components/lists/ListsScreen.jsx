import { useState } from "react";
import { deleteList } from "../../services/commands/lists";
import { t } from "../../utils/i18n";
import UpgradeCard from "../pro/UpgradeCard";
import Screen from "../shell/Screen";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import ConfirmDialog from "../ui/ConfirmDialog";
import Note from "../ui/Note";
import ListDialog from "./ListDialog";
import ListRows from "./ListRows";

const ListsScreen = () => {
  const pro = useOverview("pro");
  const home = useOverview("lists").find(({ isDefault }) => isDefault);
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);

  const add = () =>
    setEditing({ name: "", cooldownMinutes: home.cooldownMinutes });
  const confirmDelete = () => {
    setDeleting(null);
    attempt(deleteList(deleting));
  };

  return (
    <Screen
      title={t("pro.lists.title")}
      footer={
        pro ? (
          <Button icon="add" label={t("pro.lists.add")} onPress={add} />
        ) : null
      }
    >
      <UpgradeCard reason="lists" message={t("pro.lists.readOnly")} />
      <ListRows onEdit={setEditing} onDelete={setDeleting} />
      <Note>{t("pro.lists.hint")}</Note>
      {editing && (
        <ListDialog list={editing} onDismiss={() => setEditing(null)} />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title={t("pro.lists.deleteTitle", deleting)}
          message={t("pro.lists.deleteMessage", home)}
          confirmLabel={t("common.delete")}
          onConfirm={confirmDelete}
          onDismiss={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
};

export default ListsScreen;
