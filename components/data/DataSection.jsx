import { useState } from "react";
import { t } from "../../utils/i18n";
import Note from "../ui/Note";
import Row from "../ui/Row";
import Section from "../ui/Section";
import DeleteAllDialog from "./DeleteAllDialog";
import ExportRow from "./ExportRow";
import RestoreRow from "./RestoreRow";

const DataSection = () => {
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <Section title={t("data.title")}>
        <ExportRow />
        <RestoreRow />
        <Row
          danger
          icon="trash-outline"
          label={t("data.deleteAll.label")}
          onPress={() => setDeleting(true)}
        />
      </Section>
      <Note icon="lock-closed-outline">{t("data.deviceOnly")}</Note>
      {isDeleting && <DeleteAllDialog onDismiss={() => setDeleting(false)} />}
    </>
  );
};

export default DataSection;
