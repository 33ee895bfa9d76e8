import { StyleSheet } from "react-native";
import { shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Inline from "../ui/Inline";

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
        <Button
          kind="text"
          label={t("common.cancel")}
          onPress={() => onAnswer(null)}
        />
      }
    >
      <Inline>
        {["same", "another"].map((answer) => (
          <Button
            key={answer}
            kind="outline"
            label={t(`form.duplicate.${answer}`)}
            onPress={() => onAnswer(answer)}
            style={styles.answer}
          />
        ))}
      </Inline>
    </Dialog>
  );
};

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });

export default DuplicateDialog;
