import { use } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { FONTS, RADIUS, TOUCH } from "../Theme";
import { growsWithText, textSize } from "./platform";
import { NearestScroller, noteTypingIn } from "./Scroller";
import Text from "./Text";

/** A labelled text input with its error under it. `trailing` sits beside the input. With `multiline` it grows with its text. */
const Field = ({ label, hideLabel, error, trailing, onFocus, ...props }) => {
  const scroller = use(NearestScroller);
  const { colors, dark } = useTheme();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="small" weight="semibold" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? "dark" : "light"}
          onFocus={(event) => {
            noteTypingIn(scroller);
            onFocus?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            {
              color: colors.ink,
              backgroundColor: colors.card,
              borderColor: error ? colors.red : colors.edge,
            },
          ]}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="red">
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: "row", gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    paddingHorizontal: 12,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: textSize(16),
  },
  multiline: { textAlignVertical: "top", minHeight: 72, ...growsWithText },
});

export default Field;
