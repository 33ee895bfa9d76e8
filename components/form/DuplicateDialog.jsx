import { shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

/** Asks whether a link is the same thing as its `twin`. The answer is "same", "another" or null. */
const DuplicateDialog = ({ twin: { kind, record }, onAnswer }) => {
  const day = record.decidedOn ?? record.stashedOn;
  return (
    <Dialog
      title={t(`form.duplicate.${kind}.title`)}
      message={t(`form.duplicate.${kind}.message`, {
        name: record.title,
        day: day && shortDay(day),
      })}
      onDismiss={() => onAnswer(null)}
      actions={
        <>
          <Button
            kind="text"
            label={t("common.cancel")}
            onPress={() => onAnswer(null)}
          />
          <Button
            kind="outline"
            label={t("form.duplicate.another")}
            onPress={() => onAnswer("another")}
          />
          <Button
            label={t("form.duplicate.same")}
            onPress={() => onAnswer("same")}
          />
        </>
      }
    />
  );
};

export default DuplicateDialog;
