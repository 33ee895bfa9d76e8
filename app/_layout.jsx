import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import AppStack from "../components/shell/AppStack";
import Providers from "../components/shell/Providers";
import Trouble from "../components/data/Trouble";
import useAppStart from "../components/store/useAppStart";
import { FONT_FILES } from "../components/Theme";
import { relaunch } from "../services/device/relaunch";

SplashScreen.preventAutoHideAsync();

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export const ErrorBoundary = ({ retry }) => (
  <Providers>
    <Trouble reason="screen" onRetry={retry} />
  </Providers>
);

const RootLayout = () => {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { loaded, error } = useAppStart();
  const isReady = Boolean((hasFonts || fontError) && (loaded || error));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers>
      {error ? (
        <Trouble reason={error.reason ?? "database"} onRetry={relaunch} />
      ) : (
        <AppStack />
      )}
    </Providers>
  );
};

export default RootLayout;
