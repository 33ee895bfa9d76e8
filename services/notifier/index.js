import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import {
  nextWeeklyAt,
  REMINDER_ACTIONS,
  WEEKLY_HOUR,
  WEEKLY_ID,
} from "../../rules/reminders";
import { toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";
import clock from "../device/clock";

const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
const DUE = "due";
const SUMMARY = "summary";
// The library numbers Sunday as 1.
const MONDAY = 2;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === "android",
    shouldSetBadge: true,
  }),
});

let isPrepared = false;

// Android 13 shows its permission prompt only once a channel exists.
const prepare = async () => {
  if (isPrepared) return;
  if (Platform.OS === "android") {
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(DUE, {
      name: t("notifications.dueChannel"),
      importance: HIGH,
    });
    await Notifications.setNotificationChannelAsync(SUMMARY, {
      name: t("notifications.weeklyChannel"),
      importance: DEFAULT,
      showBadge: false,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    DUE,
    REMINDER_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: t(`notifications.actions.${action}`),
      // A button that stays in the background does nothing once the app is killed.
      options: { opensAppToForeground: true },
    })),
  );
  isPrepared = true;
};

// `status` also covers notifications switched off in Android's settings, which `granted` misses.
const toStatus = ({ status, granted, canAskAgain }) => {
  if (status === "granted") return status;
  return canAskAgain && !granted ? "undetermined" : "denied";
};

const toEntry = ({ identifier, content }) => ({
  id: identifier,
  dueAt: content.data?.dueAt,
});

const toResponse = ({ actionIdentifier, notification }) => ({
  ...toEntry(notification.request),
  action: REMINDER_ACTIONS.includes(actionIdentifier) ? actionIdentifier : null,
  deliveredAt: notification.date * (Platform.OS === "ios" ? 1000 : 1),
});

const Notifier = {
  permission: async () => toStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await prepare();
    return toStatus(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),

  schedule: async (itemId, dueAt, content) => {
    await prepare();
    // iOS drops the milliseconds, and rejects a time that is then not in the future.
    const seconds = Math.ceil(
      Math.max(Date.parse(dueAt), clock.now() + 1000) / 1000,
    );
    await Notifications.scheduleNotificationAsync({
      identifier: itemId,
      content: {
        ...content,
        data: { dueAt },
        categoryIdentifier: DUE,
        sound: true,
      },
      trigger: { type: DATE, date: seconds * 1000, channelId: DUE },
    });
  },
  scheduleWeekly: async (content) => {
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: WEEKLY_ID,
      content: {
        ...content,
        data: { dueAt: toIso(nextWeeklyAt(clock.now())) },
      },
      trigger: {
        type: WEEKLY,
        weekday: MONDAY,
        hour: WEEKLY_HOUR,
        minute: 0,
        channelId: SUMMARY,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(toEntry),

  delivered: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) =>
      toEntry(request),
    ),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  setBadge: async (count) => {
    // Android's badge follows the tray by itself, and setting zero would clear an unread summary.
    if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
  },

  /** Calls `listener` with the tap that launched the app, if any, and with each later one. */
  onResponse: (listener) => {
    const hear = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(toResponse(response));
    };
    const subscription =
      Notifications.addNotificationResponseReceivedListener(hear);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) hear(launchResponse);
    return () => subscription.remove();
  },
};

export default Notifier;
