import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../Theme";
import Icon from "./Icon";
import Inline from "./Inline";
import Text from "./Text";
import Touchable from "./Touchable";

/** One choice among chips. Each option is `{ value, label, disabled }`. */
const Choices = ({ label, hideLabel, options, value, locked, onChange }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {!hideLabel && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      <Inline role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={checked}
              disabled={option.disabled || locked}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View
                style={[
                  styles.chip,
                  checked
                    ? {
                        backgroundColor: colors.greenTint,
                        borderColor: colors.green,
                      }
                    : {
                        backgroundColor: colors.card,
                        borderColor: colors.track,
                      },
                ]}
              >
                {checked && <Icon name="checkmark" size={16} tone="green" />}
                {option.disabled && (
                  <Icon name="lock-closed-outline" size={14} />
                )}
                <Text
                  variant="small"
                  weight="semibold"
                  tone={
                    (checked && "green") || (option.disabled ? "muted" : "ink")
                  }
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Inline>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 2 },
  options: { rowGap: 0 },
  target: { maxWidth: "100%", paddingVertical: 4 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  label: { flexShrink: 1 },
});

export default Choices;
