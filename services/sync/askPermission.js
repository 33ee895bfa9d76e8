import report from "../device/report";
import { sync } from ".";
import Notifier from "../notifier";

/** Shows the system's prompt, then schedules whatever it allowed. Never rejects. */
export const askPermission = () =>
  Notifier.requestPermission().then(sync, report);
