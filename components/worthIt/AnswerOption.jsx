import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { asCaption } from "../ui/platform";
import Text from "../ui/Text";

const AnswerOption = ({ label, help, checked, ...props }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.edge,
        { borderColor: checked ? colors.accent : "transparent" },
      ]}
    >
      <Card
        role="radio"
        label={label}
        caption={help}
        aria-checked={checked}
        style={[
          styles.option,
          checked && { backgroundColor: colors.greenTint },
        ]}
        {...props}
      >
        <View style={styles.text}>
          <Text weight="semibold">{label}</Text>
          {help && (
            <Text variant="small" tone="muted" {...asCaption}>
              {help}
            </Text>
          )}
        </View>
        <Icon
          name={checked ? "radio-button-on" : "radio-button-off"}
          tone={checked ? "green" : "muted"}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  edge: { borderWidth: 2, borderRadius: 18, margin: -2 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    minHeight: 56,
  },
  text: { flex: 1 },
});

export default AnswerOption;
