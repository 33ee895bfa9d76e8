import { recalledTime } from "../../rules/reflection";
import {
  shortDay,
  timeOfDay,
  weekdayName,
} from "../../services/wording/format";
import { DAY_MS, localDay, localMinute } from "../../utils/dates";
import { t } from "../../utils/i18n";

const WEEK_DAYS = 7;
const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** A message that names the end of an item's wait, as nearly as people would: by hour, weekday or date. */
export const untilDue = (scope, { dueAt }, today) => {
  const day = localDay(dueAt);
  const days = daysBetween(today, day);
  if (days <= 0)
    return t(`${scope}.today`, { when: timeOfDay(localMinute(dueAt)) });
  if (days === 1) return t(`${scope}.tomorrow`);
  return days < WEEK_DAYS
    ? t(`${scope}.weekday`, { when: weekdayName(day) })
    : t(`${scope}.date`, { when: shortDay(day) });
};

/** "You, on Wednesday night". */
export const writtenLine = ({ noteWrittenAt }, now) => {
  if (!noteWrittenAt) return t("item.written.unknown");
  const { day, part } = recalledTime(noteWrittenAt);
  const days = daysBetween(day, recalledTime(now).day);
  if (days < 0 || days >= WEEK_DAYS)
    return t("item.written.date", { day: shortDay(localDay(noteWrittenAt)) });
  const recency = ["today", "yesterday"][days] ?? "weekday";
  return t(`item.written.${recency}.${part}`, { weekday: weekdayName(day) });
};
