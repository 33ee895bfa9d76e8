import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import TabBar from "../../components/shell/TabBar";
import useFlag from "../../components/store/useFlag";

const TABS = [
  { name: "index", title: "stash.title", icon: "hourglass" },
  { name: "Progress", title: "progress.title", icon: "stats-chart" },
  { name: "Spending", title: "spending.title", icon: "wallet" },
  { name: "Settings", title: "settings.title", icon: "settings" },
];

const TabsLayout = () => {
  if (!useFlag("onboarded")) return <Redirect href="/screens/Onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
};

export default TabsLayout;
