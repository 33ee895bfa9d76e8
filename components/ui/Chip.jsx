import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../Theme";
import Text from "./Text";

const Chip = ({ label, tinted }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: tinted ? colors.greenTint : colors.page },
      ]}
    >
      <Text variant="caption" weight="semibold" tone={tinted ? "green" : "ink"}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.chip,
    paddingHorizontal: 8,
    paddingVertical: 4,
    maxWidth: "100%",
  },
});

export default Chip;
