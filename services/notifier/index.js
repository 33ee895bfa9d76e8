import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import {
  nextWeeklyAt,
  REMINDER_ACTIONS,
  targetOf,
  WEEKLY_HOUR,
  WEEKLY_ID,
} from "../../rules/reminders";
import { toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";
import clock from "../device/clock";

const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
const DUE = "due";
const SUMMARY = "summary";
const QUIET = "quiet";
// The library numbers Sunday as 1.
const MONDAY = 2;

const isIos = Platform.OS === "ios";

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const isLoud = !request.content.data?.isQuiet;
    return {
      shouldShowBanner: isLoud,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: isLoud && !isIos,
      // An open app keeps the badge itself.
      shouldSetBadge: false,
    };
  },
});

let isPrepared = false;

// Android 13 shows its permission prompt only once a channel exists.
const prepare = async () => {
  if (isPrepared) return;
  if (!isIos) {
    const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(DUE, {
      name: t("notifications.dueChannel"),
      importance: HIGH,
    });
    await Notifications.setNotificationChannelAsync(QUIET, {
      name: t("notifications.quietChannel"),
      importance: LOW,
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
  // Monday's names no item, and any other names its own unless it lists several.
  itemIds:
    identifier === WEEKLY_ID ? [] : (content.data?.itemIds ?? [identifier]),
});

const toResponse = ({ actionIdentifier, notification }) => ({
  ...targetOf(toEntry(notification.request)),
  action: REMINDER_ACTIONS.includes(actionIdentifier) ? actionIdentifier : null,
  deliveredAt: notification.date * (isIos ? 1000 : 1),
});

const schedule = async (
  identifier,
  dueAt,
  { isQuiet, hasButtons, itemIds, ...content },
  trigger,
) => {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      ...content,
      data: { dueAt, isQuiet, itemIds },
      sound: !isQuiet && trigger.channelId === DUE,
      ...(hasButtons && { categoryIdentifier: DUE }),
      ...(isQuiet && { interruptionLevel: "passive" }),
    },
    trigger: { ...trigger, ...(isQuiet && { channelId: QUIET }) },
  });
};

const Notifier = {
  // iOS keeps 64 pending notifications, and Android refuses an app's 501st alarm.
  places: isIos ? 64 : 450,
  hasBadges: isIos,

  permission: async () => toStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await prepare();
    return toStatus(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),

  schedule: async (id, dueAt, content) => {
    await prepare();
    // iOS drops the milliseconds, and rejects a time that is then not in the future.
    const seconds = Math.ceil(
      Math.max(Date.parse(dueAt), clock.now() + 1000) / 1000,
    );
    return schedule(id, dueAt, content, {
      type: DATE,
      date: seconds * 1000,
      channelId: DUE,
    });
  },

  scheduleWeekly: async (content) => {
    await prepare();
    return schedule(WEEKLY_ID, toIso(nextWeeklyAt(clock.now())), content, {
      type: WEEKLY,
      weekday: MONDAY,
      hour: WEEKLY_HOUR,
      minute: 0,
      channelId: SUMMARY,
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
    if (isIos) await Notifications.setBadgeCountAsync(count);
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
