import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { endOfDay, localDay, localMinute, toIso } from "../utils/dates";
import { catchUpAfter, isQuietMinute, ringsQuietly } from "./quietHours";
import { nextWeeklyAt, WEEKLY_HOUR, WEEKLY_ID } from "./reminders";

const CATCH_UP = "catch-up-";

export const isCatchUp = ({ id }) => id.startsWith(CATCH_UP);

const reminders = ({ items, readyCount, settings }) =>
  items
    .filter(({ state }) => state === "waiting")
    .map((item, index) => ({
      id: item.id,
      dueAt: item.dueAt,
      isQuiet: ringsQuietly(item, settings),
      items: [item],
      // The ready count that it brings, for when the app is closed.
      badge: readyCount + index + 1,
    }));

// `caughtUpAt` holds the rule of one catch-up an item and a day through travel and new quiet hours.
const catchUps = ({ items, settings, now, caughtUpAt }) => {
  const timeOf = ({ dueAt }) =>
    catchUpAfter(Math.max(Date.parse(dueAt), endOfDay(caughtUpAt)), settings);
  const missed = items.filter(
    (item) =>
      Date.parse(item.dueAt) > caughtUpAt && ringsQuietly(item, settings),
  );
  return Object.entries(groupBy(missed, timeOf))
    .map(([time, group]) => [Number(time), group])
    .filter(([time]) => time > now)
    .map(([time, group]) => ({
      id: CATCH_UP + localDay(time),
      dueAt: toIso(time),
      isQuiet: isQuietMinute(localMinute(time), settings),
      items: group,
    }));
};

const weekly = ({ settings, now }) => ({
  id: WEEKLY_ID,
  dueAt: toIso(nextWeeklyAt(now)),
  isQuiet: isQuietMinute(WEEKLY_HOUR * 60, settings),
  items: [],
});

/**
 * Every notification that should be pending: the soonest that fit in `places` beside Monday's.
 * It takes the undecided `items` in order of `dueAt`, `readyCount`, `settings`, `now`, and the time
 * of the last catch-up (or 0) as `caughtUpAt`.
 */
export const planNotifications = (facts) => {
  const { notifyDue, notifyWeekly, onboarded } = facts.settings;
  const monday =
    notifyWeekly && onboarded && facts.places > 0 ? [weekly(facts)] : [];
  const others = notifyDue
    ? sortBy([...reminders(facts), ...catchUps(facts)], "dueAt")
    : [];
  return [...others.slice(0, facts.places - monday.length), ...monday];
};

/** Whether a notification that was handed to the system is still true of the items that it names. */
export const stillHolds = (entry, itemsById) =>
  entry.itemIds.every((id) => {
    const item = itemsById[id];
    if (!item || item.decidedAt) return false;
    return isCatchUp(entry)
      ? item.dueAt <= entry.dueAt
      : item.dueAt === entry.dueAt;
  });

/** The app can see a notification's time come a moment before the system delivers it. */
export const isOnItsWay = (entry, itemsById, now) =>
  stillHolds(entry, itemsById) &&
  (isCatchUp(entry)
    ? Date.parse(entry.dueAt) <= now
    : itemsById[entry.id].state === "ready");
