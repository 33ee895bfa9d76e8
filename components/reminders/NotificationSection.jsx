import { WEEKLY_HOUR } from "../../rules/reminders";
import { changeSettings } from "../../services/commands/settings";
import { openExactAlarmSetting } from "../../services/notifier/exactAlarms";
import { timeOfDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import NotificationBanner from "./NotificationBanner";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Row from "../ui/Row";
import Section from "../ui/Section";
import SwitchRow from "../ui/SwitchRow";
import QuietHoursRow from "./QuietHoursRow";

const TOGGLES = {
  notifyDue: "notifications-outline",
  notifyWeekly: "calendar-outline",
};

const NotificationSection = () => {
  const settings = useOverview("settings");
  return (
    <>
      <Section title={t("notifications.settings.title")}>
        {Object.entries(TOGGLES).map(([key, icon]) => (
          <SwitchRow
            key={key}
            icon={icon}
            label={t(`notifications.settings.${key}`)}
            detail={t(`notifications.settings.${key}Hint`, {
              time: timeOfDay(WEEKLY_HOUR * 60),
            })}
            isOn={settings[key]}
            onChange={(isOn) => attempt(changeSettings({ [key]: isOn }))}
          />
        ))}
        <QuietHoursRow />
        {openExactAlarmSetting && (
          <Row
            icon="alarm-outline"
            label={t("notifications.settings.exact")}
            detail={t("notifications.settings.exactHint")}
            onPress={() =>
              attempt(
                openExactAlarmSetting(),
                t("notifications.settings.exactFailed"),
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
