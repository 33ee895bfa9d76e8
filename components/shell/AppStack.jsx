import { Stack } from "expo-router";
import useUndoAnnouncements from "../decide/useUndoAnnouncements";
import useReminderLinks from "./useReminderLinks";

const AppStack = () => {
  useReminderLinks();
  useUndoAnnouncements();
  return <Stack screenOptions={{ headerShown: false }} />;
};

export default AppStack;
