import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { COLUMN, RADIUS } from "../Theme";
import Backdrop from "./Backdrop";

/** A card at the foot of the screen, as tall as its content. A tap above it dismisses it. */
const Sheet = ({ onDismiss, children }) => {
  const { colors } = useTheme();
  return (
    <>
      <Backdrop onPress={onDismiss} style={styles.above} />
      <View style={[COLUMN, styles.sheet, { backgroundColor: colors.card }]}>
        <View style={[styles.handle, { backgroundColor: colors.track }]} />
        {children}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  above: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    borderRadius: 2,
    marginVertical: 10,
  },
});

export default Sheet;
