import { Linking, Platform } from "react-native";
import { forgetArmed } from "./syncNotifications";

const ANDROID_12 = 31;

const open = () => {
  // An alarm set without the permission stays inexact, so all are set again on the way back.
  forgetArmed();
  return Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
};

export const openExactAlarmSetting =
  Platform.Version < ANDROID_12 ? null : open;
