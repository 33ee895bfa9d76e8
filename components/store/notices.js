import { create } from "zustand";
import Refusal from "../../rules/Refusal";
import clock from "../../services/device/clock";
import report from "../../services/device/report";
import { t } from "../../utils/i18n";
import { announce } from "../ui/platform";

export const NOTICE_MS = 6000;

/** The passing message, and the Undo toasts that were swiped away. */
export const useNotices = create(() => ({ notice: null, swipedUndos: [] }));

let timer;

export const clearNotice = () => useNotices.setState({ notice: null });

export const showNotice = (message) => {
  useNotices.setState({ notice: { message, endsAt: clock.now() + NOTICE_MS } });
  announce(message);
  clearTimeout(timer);
  timer = setTimeout(clearNotice, NOTICE_MS);
};

export const failureMessage = (error, fallback = t("common.writeFailed")) => {
  if (error instanceof Refusal) return error.message;
  report(error);
  return fallback;
};

/** Waits for a command and gives `{ value }`. If it fails, says why and gives null. */
export const attempt = (promise, fallback) =>
  promise.then(
    (value) => ({ value }),
    (error) => {
      showNotice(failureMessage(error, fallback));
      return null;
    },
  );
