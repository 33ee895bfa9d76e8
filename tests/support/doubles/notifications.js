// The native side of expo-notifications, refusing what iOS and Android refuse.
import { Platform } from "react-native";

export const system = {};

export const resetSystem = () =>
  Object.assign(system, {
    permission: { status: "granted", granted: true, canAskAgain: true },
    channels: new Map(),
    categories: new Map(),
    scheduled: new Map(),
    presented: [],
    badge: 0,
    lastResponse: null,
  });

const LIMIT = Platform.OS === "ios" ? 64 : 500;

export const scheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (Platform.OS === "android" && !system.channels.has(trigger.channelId)) {
      throw new Error(`No channel ${trigger.channelId}`);
    }
    if (
      content.categoryIdentifier &&
      !system.categories.has(content.categoryIdentifier)
    ) {
      throw new Error(`No category ${content.categoryIdentifier}`);
    }
    if (
      Platform.OS === "ios" &&
      Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now()
    ) {
      throw new Error("time interval must be greater than 0");
    }
    system.scheduled.set(identifier, { identifier, content, trigger });
    if (system.scheduled.size > LIMIT)
      throw new Error("The system would drop a notification");
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) =>
    void system.scheduled.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
};

export const presenter = {
  getPresentedNotificationsAsync: async () => system.presented,
  async dismissNotificationAsync(identifier) {
    system.presented = system.presented.filter(
      ({ request }) => request.identifier !== identifier,
    );
  },
};

export const permissions = {
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => system.permission,
};

export const badge = {
  async setBadgeCountAsync(count) {
    if (Platform.OS === "android" && count === 0) system.presented = [];
    system.badge = count;
  },
};

export const categories = {
  setNotificationCategoryAsync: async (identifier, actions) =>
    void system.categories.set(identifier, actions),
};

export const channels = {
  setNotificationChannelAsync: async (id, channel) =>
    void system.channels.set(id, channel),
};

export const emitter = {
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse() {
    system.lastResponse = null;
  },
};

export const handler = {
  setNotificationHandler({ handleNotification }) {
    handler.showsBanner = async (request) => {
      const { shouldShowBanner, shouldPlaySound } = await handleNotification({
        request,
      });
      return shouldShowBanner && (Platform.OS === "ios" || shouldPlaySound);
    };
  },
};
