import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { REFRESH_MINUTES } from "../../rules/widget";
import { overviewStore } from "../sync/live";
import report from "../device/report";
import { loadApp } from ".";
import { sync, syncEffects } from "../sync";
import { onWidgetRequest } from "../widget";

const TASK_NAME = "cooldown-sync";

// The system may have started the process for this alone, with no screen to load the app.
const wake = () =>
  overviewStore.getState() ? sync() : loadApp().then(syncEffects).catch(report);

/** Has the system run the sync step while the app is closed. Call it as the bundle loads. */
export const syncInBackground = () => {
  onWidgetRequest(wake);
  defineTask(TASK_NAME, () => wake().then(() => BackgroundTaskResult.Success));
  registerTaskAsync(TASK_NAME, { minimumInterval: REFRESH_MINUTES }).catch(
    report,
  );
};
