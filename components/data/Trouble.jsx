import { ScrollView, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

/** Stands in for the whole app. `reason` is a key under `data.trouble`. Children replace Try again. */
const Trouble = ({ reason, onRetry, children }) => {
  const { colors } = useTheme();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t(`data.trouble.${reason}.title`)}
        hint={t(`data.trouble.${reason}.hint`)}
      >
        {children ?? (
          <Button label={t("common.tryAgain")} onPress={() => onRetry()} />
        )}
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});

export default Trouble;
