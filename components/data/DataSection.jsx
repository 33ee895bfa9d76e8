import { useState } from "react";
import { t } from "../../utils/i18n";
import Note from "../ui/Note";
import Row from "../ui/Row";
import Section from "../ui/Section";
import BackupRow from "./BackupRow";
import DeleteAllDialog from "./DeleteAllDialog";
import ExportRow from "./ExportRow";
import RestoreRow from "./RestoreRow";
import SnapshotsDialog from "./SnapshotsDialog";

const DataSection = () => {
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return (
    <>
      <Section title={t("data.title")}>
        <BackupRow />
        <ExportRow />
        <RestoreRow />
        <Row
          icon="time-outline"
          label={t("data.snapshots.label")}
          detail={t("data.snapshots.hint")}
          onPress={() => setDialog("snapshots")}
        />
        <Row
          danger
          icon="trash-outline"
          label={t("data.deleteAll.label")}
          onPress={() => setDialog("delete")}
        />
      </Section>
      <Note icon="lock-closed-outline">{t("data.deviceOnly")}</Note>
      {dialog === "snapshots" && <SnapshotsDialog onDismiss={close} />}
      {dialog === "delete" && <DeleteAllDialog onDismiss={close} />}
    </>
  );
};

export default DataSection;
