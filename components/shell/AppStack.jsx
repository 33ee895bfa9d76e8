import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { onExtensionShare } from "../../services/incoming/extension";
import ActionMenu from "../ui/ActionMenu";
import UndoAnnouncer from "./UndoAnnouncer";
import useReminderLinks from "./useReminderLinks";

const AppStack = () => {
  useReminderLinks();
  useEffect(() => onExtensionShare((route) => router.push(route)), []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* Each share gets its own sheet, so a second one loses nothing typed in the first. */}
        <Stack.Screen
          name="share"
          dangerouslySingular={(_, params) => JSON.stringify(params)}
          options={{ animation: "fade" }}
        />
      </Stack>
      <ActionMenu />
      <UndoAnnouncer />
    </>
  );
};

export default AppStack;
