import { changeSettings } from "../../services/commands/settings";
import { t } from "../../utils/i18n";
import GoalSection from "../kept/GoalSection";
import ProSection from "../pro/ProSection";
import Screen from "../shell/Screen";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Section from "../ui/Section";
import CategorySection from "./CategorySection";
import CurrencyRow from "../inputs/CurrencyRow";
import DataSection from "../data/DataSection";
import DefaultWaitRow from "./DefaultWaitRow";
import NotificationSection from "../reminders/NotificationSection";
import ThemeSection from "./ThemeSection";

const SettingsScreen = () => {
  const settings = useOverview("settings");
  return (
    <Screen tab title={t("settings.title")}>
      <Section title={t("settings.shopping")}>
        <CurrencyRow
          value={settings.currency}
          detail={t("settings.currencyHint")}
          onChange={(currency) => attempt(changeSettings({ currency }))}
        />
        <DefaultWaitRow />
      </Section>
      <GoalSection />
      <NotificationSection />
      <CategorySection />
      <ThemeSection />
      <ProSection />
      <DataSection />
    </Screen>
  );
};

export default SettingsScreen;
