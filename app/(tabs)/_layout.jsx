import { Redirect } from "expo-router";
import TabNavigator from "../../components/shell/TabNavigator";
import useWarmUp from "../../components/shell/useWarmUp";
import useFlag from "../../components/store/useFlag";

const TABS = [
  { name: "index", title: "stash.title", icon: "hourglass" },
  { name: "Progress", title: "progress.title", icon: "stats-chart" },
  { name: "Spending", title: "spending.title", icon: "wallet" },
  { name: "Settings", title: "settings.title", icon: "settings" },
];

const SOON_NEEDED = [
  () => require("../screens/ItemForm"),
  () => require("formik"),
  () => require("../screens/Decide"),
  () => require("react-native-reanimated"),
  () => require("react-native-gesture-handler"),
  () => require("./Progress"),
  () => require("../screens/WeeklySummary"),
  () => require("../screens/WorthIt"),
  () => require("../screens/ItemDetail"),
];

const TabsLayout = () => {
  useWarmUp(SOON_NEEDED);
  if (!useFlag("onboarded")) return <Redirect href="/screens/Onboarding" />;
  return <TabNavigator tabs={TABS} />;
};

export default TabsLayout;
