import { StyleSheet } from "react-native";
import { t } from "../../utils/i18n";
import { goBack } from "../shell/routes";
import Button from "../ui/Button";
import Inline from "../ui/Inline";

const ResultButtons = ({ onNext }) => (
  <Inline>
    <Button
      kind={onNext ? "text" : "primary"}
      label={t("common.done")}
      onPress={goBack}
      style={styles.done}
    />
    {onNext && (
      <Button label={t("decide.next")} onPress={onNext} style={styles.next} />
    )}
  </Inline>
);

const styles = StyleSheet.create({
  done: { flexGrow: 1 },
  next: { flexGrow: 3 },
});

export default ResultButtons;
