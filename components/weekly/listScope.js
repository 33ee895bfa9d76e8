import { groupFromLink, patternFromLink } from "../../rules/patterns";
import { sundayOf, weekFromLink } from "../../rules/weekly";
import {
  readItemSections,
  readPatternSections,
} from "../../services/queries/itemLists";
import { shortDay, weekdayName } from "../../services/wording/format";
import { isDay } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { groupName } from "../patterns/wording";
import { weekRange } from "./wording";

const EVERYTHING = ["skipped", "bought", "stashed"];
const OF_A_WEEK = [...EVERYTHING, "kept", "answered", "due", "elsewhere"];
const UNDATED = new Map([
  ["boughtLater", ["boughtLater"]],
  ["left", ["ready", "prompts"]],
]);

const sections = (name, title, args) => ({
  name,
  title,
  query: readItemSections,
  args: { lists: name === "everything" ? EVERYTHING : [name], ...args },
});

/**
 * What a link to the items screen asks for (see `openItems`): the list's `name`, its `title`, and
 * its `query` with `args`. A link that makes no sense gives everything in a week.
 */
export const listScope = (params, { today, categories }) => {
  const { list, day, to } = params;

  const candidate = list === "pattern" && patternFromLink(params);
  if (candidate) {
    return {
      name: list,
      title: t("patterns.one"),
      query: readPatternSections,
      args: { candidate, to: isDay(to) ? to : undefined },
    };
  }
  const group =
    list === "answered" && groupFromLink(params, ["category", "band"]);
  if (group) {
    const category = categories.find(({ id }) => id === group.group);
    const title =
      groupName({ ...group, category }) || t("weekly.lists.answered");
    return sections(list, title, group);
  }
  if (UNDATED.has(list)) {
    return sections(list, t(`weekly.titles.${list}`), {
      lists: UNDATED.get(list),
    });
  }
  if (isDay(day)) {
    const title = t("weekly.day", {
      weekday: weekdayName(day),
      date: shortDay(day),
    });
    return sections("everything", title, { from: day, to: day });
  }
  const from = weekFromLink(params.week, today);
  const sunday = sundayOf(from);
  return sections(
    OF_A_WEEK.includes(list) ? list : "everything",
    list === "kept"
      ? t("weekly.upTo", { day: shortDay(sunday) })
      : weekRange(from),
    { from, to: sunday },
  );
};
