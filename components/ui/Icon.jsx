import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "react-native-paper";

/** The style of a row that holds an icon and a label. An arrow that opens a choice follows its label. */
export const iconOrder = (name) =>
  name === "chevron-down" && { flexDirection: "row-reverse" };

/** Decorative: the control or text beside it carries the meaning. */
const Icon = ({ name, size = 22, tone = "muted" }) => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
};

export default Icon;
