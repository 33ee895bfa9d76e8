import { shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import ConfirmDialog from "../ui/ConfirmDialog";

const DuplicateDialog = ({ twin, ...props }) => {
  const kind = twin.state === "skipped" ? "skipped" : "stashed";
  return (
    <ConfirmDialog
      title={t(`form.duplicate.${kind}.title`)}
      message={t(`form.duplicate.${kind}.message`, {
        name: twin.title,
        day: shortDay(twin.decidedOn ?? twin.stashedOn),
      })}
      confirmLabel={t("form.duplicate.saveAnyway")}
      {...props}
    />
  );
};

export default DuplicateDialog;
