import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { darkPalette, lightPalette } from "../../utils/palette";

const stylesOf = memoize((palette) =>
  mapValues(
    { ink: "color", fill: "backgroundColor", border: "borderColor" },
    (property) =>
      StyleSheet.create(mapValues(palette, (value) => ({ [property]: value }))),
  ),
);

/**
 * The palette as styles, such as `ink.muted`, `fill.card` and `border.edge`. A browser compiles an
 * inline style at each render and these only once, which tells in the most common components.
 */
const usePaints = () => stylesOf(useTheme().dark ? darkPalette : lightPalette);

export default usePaints;
