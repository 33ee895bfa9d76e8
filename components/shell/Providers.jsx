import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
// PaperProvider would add a second icon font, for components that the app does not use.
import { ThemeProvider as PaperTheme } from "react-native-paper";
import report from "../../services/device/report";
import useFlag from "../store/useFlag";
import { THEMES } from "../Theme";

const Providers = ({ children }) => {
  const system = useColorScheme();
  const theme = THEMES[useFlag("theme")] ?? THEMES[system] ?? THEMES.light;

  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    const { page, card, track } = theme.colors;
    return {
      ...base,
      colors: { ...base.colors, background: page, card, border: track },
    };
  }, [theme]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page).catch(report);
  }, [theme]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <PaperTheme theme={theme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={theme.dark ? "light" : "dark"} />
          <ActionSheetProvider>{children}</ActionSheetProvider>
        </ThemeProvider>
      </PaperTheme>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default Providers;
