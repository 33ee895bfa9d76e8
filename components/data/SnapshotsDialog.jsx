import { readSnapshot } from "../../services/db/snapshots";
import { dayAndTime, joinFacts } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import useRestore from "./useRestore";
import useSnapshots from "./useSnapshots";

const SnapshotsDialog = ({ onDismiss, onDone = onDismiss }) => {
  const snapshots = useSnapshots();
  const { start, dialog } = useRestore("snapshots", onDone);
  if (!snapshots) return null;

  return (
    <Dialog
      title={t("data.snapshots.label")}
      message={t(`data.snapshots.${snapshots.length > 0 ? "about" : "none"}`)}
      actions={
        <Button kind="text" label={t("common.close")} onPress={onDismiss} />
      }
      onDismiss={onDismiss}
    >
      {snapshots.map((snapshot) => (
        <Button
          key={snapshot.id}
          kind="outline"
          label={dayAndTime(snapshot.at)}
          caption={joinFacts([
            t(`data.snapshots.kinds.${snapshot.kind}`),
            t("data.restore.items", { count: snapshot.items }),
          ])}
          onPress={() => start(() => readSnapshot(snapshot))}
        />
      ))}
      {dialog}
    </Dialog>
  );
};

export default SnapshotsDialog;
