import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "react-native-paper";

/** Decorative: the control or text beside it carries the meaning. */
const Icon = ({ name, size = 22, tone = "muted" }) => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
};

export default Icon;
