import { StyleSheet, View } from "react-native";

/** Children side by side, wrapping when text is large. `spread` pushes them to the two ends. */
const Inline = ({ spread, style, ...props }) => (
  <View style={[styles.inline, spread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  inline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
    maxWidth: "100%",
  },
  spread: { justifyContent: "space-between" },
});

export default Inline;
