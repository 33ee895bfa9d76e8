import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import Notifier from "../../services/notifier";
import { askPermission } from "../../services/sync/askPermission";
import { permissionStore } from "../../services/notifier/syncNotifications";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Note from "../ui/Note";

const NotificationBanner = () => {
  const { status } = useStore(permissionStore);
  const { notifyDue, notifyWeekly } = useOverview("settings");
  const canAsk = status === "undetermined";
  if (!(notifyDue || notifyWeekly) || !(canAsk || status === "denied"))
    return null;

  // A page can't open its browser's settings.
  const fix = canAsk ? askPermission : Notifier.openSettings;
  return (
    <Card style={fix && styles.withAction}>
      <Note icon="notifications-off-outline">
        {t(fix ? "notifications.banner.off" : "notifications.banner.blocked")}
      </Note>
      {fix && (
        <Button
          kind="text"
          label={t(
            canAsk
              ? "notifications.banner.turnOn"
              : "notifications.banner.openSettings",
          )}
          onPress={() => fix()}
          style={styles.action}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  withAction: { gap: 0, paddingBottom: 0 },
  action: { alignSelf: "flex-end", paddingHorizontal: 0 },
});

export default NotificationBanner;
