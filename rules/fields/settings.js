import { DAY_MINUTES, localDay } from "../../utils/dates";
import { MAX_NAME_LENGTH } from "../categories";
import { MAX_WAIT_DAYS } from "../item";
import { QUIET_HOURS } from "../quietHours";
import {
  amount,
  boolean,
  currency,
  day,
  instant,
  integer,
  line,
  onlyIf,
  optional,
  when,
} from "./values";

const hasGoal = ({ goalCurrency }) => goalCurrency;
const minuteOfDay = integer(0, DAY_MINUTES - 1);

/** Every setting. A field comes after those that it depends on. */
export const SETTINGS_FIELDS = {
  currency,
  defaultCooldownMinutes: when(
    (minutes) =>
      Number.isInteger(minutes) &&
      integer(1, MAX_WAIT_DAYS).read(minutes / DAY_MINUTES),
  ),
  notifyDue: boolean,
  notifyWeekly: boolean,
  // A restore stands in for onboarding, whatever the file says.
  onboarded: { ...boolean, read: () => true },
  quietFrom: optional(minuteOfDay, () => QUIET_HOURS.quietFrom),
  quietTo: optional(minuteOfDay, () => QUIET_HOURS.quietTo),
  goalCurrency: optional(currency),
  goalMinor: onlyIf(hasGoal, amount(1, "goalCurrency")),
  goalName: onlyIf(hasGoal, line(MAX_NAME_LENGTH)),
  goalSetAt: onlyIf(hasGoal, instant),
  goalSetOn: onlyIf(
    hasGoal,
    optional(day, ({ goalSetAt }) => localDay(goalSetAt)),
  ),
  payCurrency: optional(currency),
  payMinor: onlyIf(({ payCurrency }) => payCurrency, amount(1, "payCurrency")),
};
