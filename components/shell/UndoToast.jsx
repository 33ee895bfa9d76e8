import { useState } from "react";
import { StyleSheet } from "react-native";
import { UNDO_MS, undoEndsAt } from "../../rules/decision";
import clock from "../../services/device/clock";
import { undoDecision } from "../../services/commands/decisions";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import { GUTTER } from "../Theme";
import Text from "../ui/Text";
import Toast from "../ui/Toast";
import Touchable from "../ui/Touchable";

const UndoToast = ({ undo, onDismiss }) => {
  const [msLeft] = useState(() => undoEndsAt(undo) - clock.now());
  const message = t(`ui.undo.toast.${undo.state}`, { name: undo.title });
  return (
    <Toast
      message={message}
      lines={1}
      msLeft={msLeft}
      msTotal={UNDO_MS}
      onDismiss={onDismiss}
    >
      <Touchable
        label={t("ui.undo.label")}
        hint={message}
        onPress={() => attempt(undoDecision(undo.itemId))}
        style={styles.action}
      >
        <Text variant="small" weight="bold" tone="toastAction">
          {t("ui.undo.label")}
        </Text>
      </Touchable>
    </Toast>
  );
};

const styles = StyleSheet.create({ action: { paddingHorizontal: GUTTER } });

export default UndoToast;
