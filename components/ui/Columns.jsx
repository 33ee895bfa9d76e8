import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "../Theme";
import useIsWide from "./useIsWide";

/** Two children, side by side on a `wide` screen of a tablet and stacked on a phone. Each may be a fragment of cards. */
const Columns = ({ children: [first, second] }) => {
  const isWide = useIsWide();
  const column = isWide ? styles.column : styles.stack;
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={column}>{first}</View>
      {second && <View style={column}>{second}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER },
  column: { flex: 1, gap: GAP },
  stack: { gap: GAP },
});

export default Columns;
