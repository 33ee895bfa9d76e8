import { useWindowDimensions } from "react-native";
import { useFontScale } from "./platform";

/** True when two columns fit, as on a tablet whose text is not very large. */
const useIsWide = () => useWindowDimensions().width / useFontScale() >= 720;

export default useIsWide;
