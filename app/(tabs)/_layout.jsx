import { Redirect } from "expo-router";
import TabNavigator from "../../components/shell/TabNavigator";
import useFlag from "../../components/store/useFlag";

const TABS = [
  { name: "index", title: "stash.title", icon: "hourglass" },
  { name: "Progress", title: "progress.title", icon: "stats-chart" },
  { name: "Spending", title: "spending.title", icon: "wallet" },
  { name: "Settings", title: "settings.title", icon: "settings" },
];

const TabsLayout = () => {
  if (!useFlag("onboarded")) return <Redirect href="/screens/Onboarding" />;
  return <TabNavigator tabs={TABS} />;
};

export default TabsLayout;
