import report from "../device/report";
import { createLocalNotifier } from "./localNotifier";

// A page can notify only while it is open, so the entries live in memory.
const local = createLocalNotifier();
const CHECK_MS = 15_000;
const STATUSES = {
  default: "undetermined",
  granted: "granted",
  denied: "denied",
};
const onScreen = new Map();

const show = (entry) => {
  const notification = new Notification(entry.title, {
    body: entry.body,
    tag: entry.id,
    silent: entry.isQuiet,
  });
  notification.onclick = () => {
    window.focus();
    notification.close();
    local.press(entry);
  };
  onScreen.set(entry.id, notification);
};

const showDue = async () => local.fireDue().forEach(show);
setInterval(() => showDue().catch(report), CHECK_MS);

const permission = async () =>
  STATUSES[window.Notification?.permission] ?? "unavailable";

const Notifier = {
  ...local,
  permission,
  requestPermission: async () => {
    await window.Notification?.requestPermission();
    return permission();
  },
  // The app asks at each due time, which makes the reminder punctual.
  pending: () => showDue().then(local.pending),
  dismiss: async (id) => {
    onScreen.get(id)?.close();
    onScreen.delete(id);
    await local.dismiss(id);
  },
};

export default Notifier;
