import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import AppStack from "../components/shell/AppStack";
import Providers from "../components/shell/Providers";
import Recovery from "../components/data/Recovery";
import Trouble from "../components/data/Trouble";
import useAppStart from "../components/store/useAppStart";
import { FONT_FILES } from "../components/Theme";
import { lookForDamage } from "../services/backup/upkeep";
import { relaunch } from "../services/device/relaunch";

SplashScreen.preventAutoHideAsync();

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export const ErrorBoundary = ({ retry }) => {
  // A screen whose query met damage ends here. Starting over shows it repaired, or the recovery.
  useEffect(() => {
    lookForDamage().then((wasDamaged) => wasDamaged && retry());
  }, [retry]);
  return (
    <Providers>
      <Trouble reason="screen" onRetry={retry} />
    </Providers>
  );
};

const RootLayout = () => {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { status, resume } = useAppStart();
  const isReady = Boolean((hasFonts || fontError) && status !== "loading");

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers>
      {status === "running" ? (
        <AppStack />
      ) : status === "damaged" ? (
        <Recovery onDone={resume} />
      ) : (
        <Trouble reason={status} onRetry={relaunch} />
      )}
    </Providers>
  );
};

export default RootLayout;
