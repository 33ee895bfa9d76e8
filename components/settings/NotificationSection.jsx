import { changeSettings } from "../../services/commands/settings";
import { openExactAlarmSetting } from "../../services/notifier/exactAlarms";
import { t } from "../../utils/i18n";
import NotificationBanner from "../stash/NotificationBanner";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Row from "../ui/Row";
import Section from "../ui/Section";
import SwitchRow from "./SwitchRow";

const TOGGLES = {
  notifyDue: "notifications-outline",
  notifyWeekly: "calendar-outline",
};

const NotificationSection = () => {
  const settings = useOverview("settings");
  return (
    <>
      <Section title={t("settings.notifications.title")}>
        {Object.entries(TOGGLES).map(([key, icon]) => (
          <SwitchRow
            key={key}
            icon={icon}
            label={t(`settings.notifications.${key}`)}
            detail={t(`settings.notifications.${key}Hint`)}
            isOn={settings[key]}
            onChange={(isOn) => attempt(changeSettings({ [key]: isOn }))}
          />
        ))}
        {openExactAlarmSetting && (
          <Row
            icon="alarm-outline"
            label={t("settings.notifications.exact")}
            detail={t("settings.notifications.exactHint")}
            onPress={() =>
              attempt(
                openExactAlarmSetting(),
                t("settings.notifications.exactFailed"),
              )
            }
          />
        )}
      </Section>
      <NotificationBanner />
    </>
  );
};

export default NotificationSection;
