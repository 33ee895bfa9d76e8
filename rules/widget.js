import range from "lodash/range";
import sortedLastIndex from "lodash/sortedLastIndex";
import union from "lodash/union";
import { DAY_MS, MINUTE_MS } from "../utils/dates";

export const REFRESH_MINUTES = 30;
/** iOS draws every entry ahead of time in little memory. Each sync tops the due times up. */
export const MAX_DUE_TIMES = 100;

const REFRESH_MS = REFRESH_MINUTES * MINUTE_MS;
const COUNTDOWN_MS = 2 * DAY_MS;

/** Whether a drawing is under half an hour old. A clock that was set back makes it stale. */
export const isFresh = (drawnAt, now) =>
  now >= drawnAt && now < drawnAt + REFRESH_MS;

/** What is ready at an instant, given a snapshot taken before it. `dueTimes` is in order. */
export const readyAt = ({ readyCount, dueTimes }, at) =>
  readyCount + sortedLastIndex(dueTimes, at);

/**
 * When the widget must change with the app closed: now, each half hour for two days, and each
 * due time. Entries after the half hours stay up indefinitely, so they can't count down.
 */
export const timelineOf = ({ dueTimes }, now) => {
  const halfHours = range(now, now + COUNTDOWN_MS + 1, REFRESH_MS);
  return union(
    halfHours,
    dueTimes.filter((due) => due > now),
  )
    .sort((a, b) => a - b)
    .map((at) => ({ at, countsDown: at < now + COUNTDOWN_MS }));
};
