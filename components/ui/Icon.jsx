import Ionicons from "@expo/vector-icons/Ionicons";
import memoize from "lodash/memoize";
import { StyleSheet, Text } from "react-native";
import usePaints from "./usePaints";

const glyphStyle = memoize(
  (fontSize) =>
    StyleSheet.create({
      glyph: { fontFamily: Ionicons.getFontFamily(), fontSize },
    }).glyph,
);

/** The style of a row that holds an icon and a label. An arrow that opens a choice follows its label. */
export const iconOrder = (name) =>
  name === "chevron-down" && { flexDirection: "row-reverse" };

/**
 * Decorative: the control or text beside it carries the meaning. The root has loaded the font, so
 * this is one `Text` where the library's component is three.
 */
const Icon = ({ name, size = 22, tone = "muted" }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={[glyphStyle(size), usePaints().ink[tone]]}
  >
    {String.fromCodePoint(Ionicons.glyphMap[name])}
  </Text>
);

export default Icon;
