import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { darkPalette, lightPalette } from "../utils/palette";

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};
export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const RADIUS = { card: 16, button: 12, chip: 8, dialog: 20 };
export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 48;
/** Centres content on tablets and wide windows. */
export const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" };
export const TWO_COLUMNS = { ...COLUMN, maxWidth: 1000 };

// Paper copies its theme for each control, so this holds only what its components here read.
const paperTheme = (dark, palette) => ({
  dark,
  fonts: { labelLarge: {} },
  colors: {
    ...palette,
    primary: palette.green,
    onSurface: palette.ink,
    onSecondaryContainer: palette.ink,
    secondaryContainer: palette.card,
    surface: palette.card,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, "transparent"]),
    ),
  },
});

export const THEMES = {
  light: paperTheme(false, lightPalette),
  dark: paperTheme(true, darkPalette),
};
