import { object } from "yup";
import { DAY_MINUTES } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { toAsciiNumber } from "../../utils/money";
import { MAX_WAIT_DAYS, suggestLongerWait } from "../item";
import { checked } from "./checks";

/** The value of `wait` while the user types a number of days. */
export const CUSTOM_WAIT = "custom";

/** The chosen wait in minutes, or null while the typed days are not valid. */
export const readWait = ({ wait, customDays = "" }) => {
  if (wait !== CUSTOM_WAIT) return wait;
  const days = Number(
    toAsciiNumber(customDays).match(/^(\d+)([.,]0{0,2})?( ?d(ays?)?)?$/i)?.[1],
  );
  return days >= 1 && days <= MAX_WAIT_DAYS ? days * DAY_MINUTES : null;
};

export const waitSchema = object({
  customDays: checked(
    (_, values) =>
      !readWait(values) && t("form.errors.wait", { max: MAX_WAIT_DAYS }),
  ),
});

export const toWaitValues = (minutes) => ({ wait: minutes, customDays: "" });

const WAIT_AFTER_REGRET = 14 * DAY_MINUTES;

/** A longer wait to suggest, in minutes, for the item's price or a `pattern` of regret. Null if the chosen one will do. */
export const suggestWait = (item, pattern) => {
  if (!item.cooldownMinutes) return null;
  const minutes = Math.max(
    (suggestLongerWait(item) ?? 0) * DAY_MINUTES,
    pattern ? WAIT_AFTER_REGRET : 0,
  );
  return minutes > item.cooldownMinutes ? minutes : null;
};
