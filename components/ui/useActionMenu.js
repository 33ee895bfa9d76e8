import { useActionSheet } from "@expo/react-native-action-sheet";
import { useCallback } from "react";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../utils/i18n";
import { COLUMN, FONTS, RADIUS } from "../Theme";
import { textSize } from "./platform";

/** Gives `show(title, actions)`, where each action is `{ label, onPress, danger }`. */
const useActionMenu = () => {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return useCallback(
    (title, actions) => {
      const dangerIndex = actions.findIndex(({ danger }) => danger);
      const font = { fontFamily: FONTS.regular, fontSize: textSize(16) };
      showActionSheetWithOptions(
        {
          title,
          options: [...actions.map(({ label }) => label), t("common.cancel")],
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: dangerIndex < 0 ? undefined : dangerIndex,
          destructiveColor: colors.red,
          userInterfaceStyle: dark ? "dark" : "light",
          useModal: true,
          titleTextStyle: { ...font, color: colors.muted, maxWidth: "100%" },
          textStyle: { ...font, color: colors.ink },
          containerStyle: {
            ...COLUMN,
            marginHorizontal: "auto",
            backgroundColor: colors.card,
            paddingBottom: bottom,
            borderTopLeftRadius: RADIUS.dialog,
            borderTopRightRadius: RADIUS.dialog,
          },
        },
        (index) => actions[index]?.onPress(),
      );
    },
    [showActionSheetWithOptions, colors, dark, bottom],
  );
};

export default useActionMenu;
