import report from "../report";
import { sync } from "../sync";
import Notifier from ".";

/** Shows the system's prompt, then schedules whatever it allowed. Never rejects. */
export const askPermission = () =>
  Notifier.requestPermission().then(sync, report);
