import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { t } from "../../utils/i18n";
import { RADIUS } from "../Theme";
import Text from "../ui/Text";

export const scoreLabel = (score) =>
  score === null ? t("worthIt.notScored") : t("worthIt.chip", { score });

/** One view, since every row has one. */
const ScoreChip = ({ score }) => {
  const { colors } = useTheme();
  return (
    <Text
      variant="caption"
      weight="semibold"
      style={[styles.chip, { backgroundColor: colors.page }]}
    >
      {scoreLabel(score)}
    </Text>
  );
};

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.chip,
    paddingHorizontal: 8,
    paddingVertical: 4,
    overflow: "hidden",
  },
});

export default ScoreChip;
