import { useTheme } from "react-native-paper";
import { t } from "../../utils/i18n";
import { FONTS, RADIUS, TOUCH } from "../Theme";
import { textSize } from "../ui/platform";

const DateInput = ({ value, latest, onChange }) => {
  const { colors, dark } = useTheme();
  return (
    <input
      type="date"
      aria-label={t("spending.date")}
      defaultValue={value}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: TOUCH,
        padding: "0 12px",
        border: `1px solid ${colors.edge}`,
        borderRadius: RADIUS.button,
        background: colors.card,
        color: colors.ink,
        colorScheme: dark ? "dark" : "light",
        fontFamily: FONTS.regular,
        fontSize: textSize(16),
      }}
    />
  );
};

export default DateInput;
