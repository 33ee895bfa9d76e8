import { useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../utils/i18n";
import { COLUMN, FONTS, RADIUS } from "../Theme";
import ActionSheet from "./ActionSheet";
import { textSize } from "./platform";
import { closeMenu, useOpenMenu } from "./useActionMenu";

const FONT = { fontFamily: FONTS.regular, fontSize: textSize(16) };

/** Draws the menu that `useActionMenu` opened. Any navigation closes it, so it never outlives its screen. */
const ActionMenu = () => {
  const menu = useOpenMenu();
  const { colors, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigationContainerRef();
  useEffect(() => navigation.addListener("state", closeMenu), [navigation]);
  useEffect(() => closeMenu, []);
  if (!menu) return null;

  const { title, actions } = menu;
  const dangerIndex = actions.findIndex(({ danger }) => danger);
  return (
    <ActionSheet
      options={{
        title,
        options: [...actions.map(({ label }) => label), t("common.cancel")],
        cancelButtonIndex: actions.length,
        ...(dangerIndex >= 0 && { destructiveButtonIndex: dangerIndex }),
        destructiveColor: colors.red,
        userInterfaceStyle: dark ? "dark" : "light",
        titleTextStyle: { ...FONT, color: colors.muted, maxWidth: "100%" },
        textStyle: { ...FONT, color: colors.ink },
        containerStyle: {
          ...COLUMN,
          marginHorizontal: "auto",
          backgroundColor: colors.card,
          paddingBottom: bottom,
          borderTopLeftRadius: RADIUS.dialog,
          borderTopRightRadius: RADIUS.dialog,
        },
      }}
      onSelect={(index) => {
        closeMenu();
        actions[index]?.onPress();
      }}
    />
  );
};

export default ActionMenu;
