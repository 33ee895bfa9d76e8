import { changeSettings } from "../../services/commands/settings";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Section from "../ui/Section";
import CurrencyRow from "./CurrencyRow";
import DefaultWaitRow from "./DefaultWaitRow";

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
    </Screen>
  );
};

export default SettingsScreen;
