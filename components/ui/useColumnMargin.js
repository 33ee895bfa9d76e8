import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, GUTTER } from "../Theme";

/** The space on each side of the centred content, for a view that spans the screen. */
const useColumnMargin = () => {
  const { left, right } = useSafeAreaInsets();
  const spare = useWindowDimensions().width - left - right - COLUMN.maxWidth;
  return GUTTER + Math.max(0, spare / 2);
};

export default useColumnMargin;
