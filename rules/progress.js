import { DAY_MS } from "../utils/dates";
import { MIN_REGRET_ANSWERS } from "./decision";
import { addWeeks } from "./weekly";

/** The groups of `{ answered, regretted }` that are large enough to say something, with their rate. */
export const withRegretRates = (groups) =>
  groups
    .filter(({ answered }) => answered >= MIN_REGRET_ANSWERS)
    .map((group) => ({
      ...group,
      percent: Math.round((100 * group.regretted) / group.answered),
    }));

/** Fills each gap in a list of weeks, newest first, with one `{ week, oldest, quietWeeks }`. */
export const withQuietRuns = (weeks) =>
  weeks.flatMap((row, index) => {
    const later = (weeks[index - 1] ?? row).week;
    const quietWeeks =
      (Date.parse(later) - Date.parse(row.week)) / (7 * DAY_MS) - 1;
    if (quietWeeks < 1) return [row];
    const week = addWeeks(later, -1);
    return [{ week, oldest: addWeeks(row.week, 1), quietWeeks }, row];
  });
