import { useWindowDimensions } from "react-native";
import { useFontScale } from "./platform";

/** True on short screens and with large text, where extras should leave room for the content. */
const useIsCramped = () => useWindowDimensions().height / useFontScale() < 600;

export default useIsCramped;
