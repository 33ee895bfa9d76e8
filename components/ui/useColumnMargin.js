import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, GUTTER, TWO_COLUMNS } from "../Theme";
import useIsWide from "./useIsWide";

/** The space on each side of the centred content, for a view that spans the screen. `wide` makes room for `Columns`. */
const useColumnMargin = (wide) => {
  const { left, right } = useSafeAreaInsets();
  const { maxWidth } = useIsWide() && wide ? TWO_COLUMNS : COLUMN;
  const spare = useWindowDimensions().width - left - right - maxWidth;
  return GUTTER + Math.max(0, spare / 2);
};

export default useColumnMargin;
