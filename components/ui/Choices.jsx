import { StyleSheet, View } from "react-native";
import Chip from "./Chip";
import Inline from "./Inline";
import Text from "./Text";

const LOCKED = { icon: "lock-closed-outline", tone: "muted" };

/** One choice among chips. Each option is `{ value, label, disabled }`, with any other props of a `Chip`. `children` follow them. */
const Choices = ({
  label,
  hideLabel,
  options,
  value,
  locked,
  onChange,
  children,
}) => (
  <View style={styles.group}>
    {!hideLabel && (
      <Text variant="small" weight="semibold">
        {label}
      </Text>
    )}
    <Inline role="radiogroup" aria-label={label} style={styles.options}>
      {options.map(({ value: own, disabled, ...option }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          aria-checked={own === value}
          disabled={disabled || locked}
          onPress={() => onChange(own)}
          {...(disabled && own !== value && LOCKED)}
          {...option}
        />
      ))}
      {children}
    </Inline>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: 2 },
  options: { rowGap: 0, columnGap: 6 },
});

export default Choices;
