import { StyleSheet, View } from "react-native";
import { t } from "../../utils/i18n";
import Bar from "../ui/Bar";
import Text from "../ui/Text";

const WorkProgress = ({ label, share }) => {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text amount variant="caption" tone="muted">
        {t("data.percent", { percent })}
      </Text>
      <Bar share={share} />
    </View>
  );
};

const styles = StyleSheet.create({ progress: { minWidth: 56, gap: 4 } });

export default WorkProgress;
