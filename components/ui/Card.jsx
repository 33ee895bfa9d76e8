import { StyleSheet, View } from "react-native";
import { GUTTER, RADIUS } from "../Theme";
import Touchable from "./Touchable";
import usePaints from "./usePaints";

/** A button when given `onPress` and a `label`. `flush` lets content reach the edges. */
const Card = ({ flush, style, ...props }) => {
  const { fill } = usePaints();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        fill.card,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    boxShadow: "0 1px 2px rgba(0, 0, 0, 0.08)",
  },
  padded: { padding: GUTTER, gap: 8 },
  flush: { overflow: "hidden" },
});

export default Card;
