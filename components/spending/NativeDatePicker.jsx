import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { useTheme } from "react-native-paper";
import { localDay, noonOn } from "../../utils/dates";

/** The system's picker, on calendar dates. */
const NativeDatePicker = ({ value, latest, onChange, ...props }) => {
  const { colors, dark } = useTheme();
  return (
    <DateTimePicker
      value={noonOn(value)}
      maximumDate={noonOn(latest)}
      accentColor={colors.green}
      themeVariant={dark ? "dark" : "light"}
      onValueChange={(_, date) => onChange(localDay(date))}
      {...props}
    />
  );
};

export default NativeDatePicker;
