import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import report from "../../services/device/report";
import useFlag from "../store/useFlag";
import { THEMES } from "../Theme";
import ArrivalGuard from "../ui/ArrivalGuard";
import { paperSettings, setSystemScheme } from "../ui/platform";
// Loaded now, since it must listen before the router does.
import "../ui/useBrowserBack";

const Providers = ({ children }) => {
  const system = useColorScheme();
  const choice = useFlag("theme");
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.light;

  useEffect(() => {
    setSystemScheme(THEMES[choice] && choice);
  }, [choice]);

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
      <PaperProvider theme={theme} settings={paperSettings}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={theme.dark ? "light" : "dark"} />
          <ArrivalGuard>{children}</ArrivalGuard>
        </ThemeProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default Providers;
