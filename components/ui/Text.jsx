import mapValues from "lodash/mapValues";
import { StyleSheet, Text as NativeText } from "react-native";
import { FONTS } from "../Theme";
import { textSize } from "./platform";
import usePaints from "./usePaints";

/** `variant` is a key of `TYPE`, `tone` a palette colour, and `amount` gives tabular figures. */
const Text = ({
  variant = "body",
  tone = "ink",
  weight,
  amount,
  center,
  style,
  ...props
}) => {
  const { ink } = usePaints();
  return (
    <NativeText
      style={[
        TYPE[variant],
        ink[tone],
        WEIGHTS[weight],
        amount && styles.amount,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
};

const type = (size, lineHeight, weight) => ({
  fontSize: textSize(size),
  lineHeight: textSize(lineHeight),
  fontFamily: FONTS[weight],
  maxWidth: "100%",
});

export const TYPE = StyleSheet.create({
  caption: type(12, 16, "regular"),
  small: type(14, 20, "regular"),
  body: type(16, 22, "regular"),
  title: type(18, 24, "semibold"),
  heading: type(22, 28, "bold"),
  figure: type(40, 48, "bold"),
});

export const WEIGHTS = StyleSheet.create(
  mapValues(FONTS, (fontFamily) => ({ fontFamily })),
);

const styles = StyleSheet.create({
  amount: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});

export default Text;
